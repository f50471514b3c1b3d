import type { Listing } from '@vanity/core/api/listings';
import type { FieldRefusals } from '@vanity/core/forms/fields';
import { validateListingForm } from '@vanity/core/forms/listing-form';
import { checkCanChangeTerms } from '@vanity/core/rules/listings';

import { useState } from 'react';
import { useSnapshot } from 'valtio';
import { callApi } from '../../api/client.ts';
import { syncQueuedDrafts, toListingInput, uploadDraftPhotos } from '../../api/drafts.ts';
import { useAction, type Attempt } from '../../api/use-action.ts';
import { toNumberParams } from '../../navigation/number-params.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { discardDraftFiles, enqueueDraft, type ListingDraft } from '../../state/drafts.ts';
import { useTranslator } from '../../state/preferences.ts';
import { getServerNow, useServerNowUntil } from '../../state/server-time.ts';
import { showToast } from '../../state/toast.ts';
import { ActionFeedback } from '../../ui/action-feedback.tsx';
import { Button, WriteButton } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { NumberInputs, NumberPreview } from '../../ui/number-inputs.tsx';
import { useRequireSignIn } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { NoteField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { PhotosField } from './photos-field.tsx';
import { SaleTermsFields } from './sale-terms-fields.tsx';

const FIELD_LABEL_KEYS = {
  type: 'number.type',
  plateCode: 'number.plateCode',
  value: 'number.value',
  price: 'sell.price',
  startBid: 'sell.startBid',
  endsAt: 'sell.auctionEnd',
  reserve: 'sell.reserve',
  minIncrement: 'sell.minIncrement',
  description: 'sell.description',
} as const;
const FORM_FIELDS = Object.keys(FIELD_LABEL_KEYS);

interface Props {
  /** The valtio proxy that the form edits. */
  storedDraft: ListingDraft;
  listing: Listing | null;
  onFinish: () => void;
}

async function submitDraft(
  draft: ListingDraft,
  listing: Listing | null,
  { idempotencyKey, startedAt }: Attempt,
): Promise<Listing> {
  const photos = await uploadDraftPhotos(draft);
  const hasLockedTerms = listing && checkCanChangeTerms(listing, startedAt);
  const body = { ...toListingInput(draft, startedAt), photos, publish: true };
  const id = draft.listingId;
  if (id === null) return callApi('POST /v1/listings', { body, idempotencyKey });
  if (listing?.status === 'expired')
    return callApi('POST /v1/listings/:id/relist', { id, body, idempotencyKey });
  return callApi('PATCH /v1/listings/:id', {
    id,
    body: hasLockedTerms ? { description: draft.description, photos } : body,
    idempotencyKey,
  });
}

export function ListingEditor({ storedDraft, listing, onFinish }: Props) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const draft = useSnapshot(storedDraft, { sync: true });
  const now = useServerNowUntil(listing?.holdExpiresAt ?? null);
  const [localRefusals, setLocalRefusals] = useState<FieldRefusals>({});
  const [revision, setRevision] = useState(0);
  const status = listing?.status ?? 'draft';

  // The input is the draft's revision, so only an unchanged draft repeats an idempotency key.
  const submitAction = useAction<Listing, number>(
    (attempt) => submitDraft(storedDraft, listing, attempt),
    ({ id }) => {
      discardDraftFiles(storedDraft.photos);
      showToast(translate(status === 'active' ? 'sell.saved' : 'sell.published'));
      onFinish();
      if (!listing) navigation.navigate('Listing', { id });
    },
  );

  function updateDraft(changes: Partial<ListingDraft>) {
    Object.assign(storedDraft, changes);
    setRevision((current) => current + 1);
    setLocalRefusals((current) =>
      Object.fromEntries(
        Object.entries(current).filter(([field]) => !(field in changes) && field !== 'endsAt'),
      ),
    );
    submitAction.reset();
  }

  function validateDraft(isDraft: boolean): boolean {
    const { refusals } = validateListingForm(
      toListingInput(draft, getServerNow()),
      isDraft ? { isDraft } : { isDraft, auctionStart: null },
    );
    setLocalRefusals(refusals ?? {});
    return refusals === null;
  }

  function queueDraft() {
    enqueueDraft(storedDraft);
    onFinish();
    void syncQueuedDrafts();
    navigation.navigate('MyListings', { status: 'draft' }, { pop: true });
  }

  const serverRefusal = submitAction.refusal;
  const refusals =
    serverRefusal?.field && FORM_FIELDS.includes(serverRefusal.field)
      ? { [serverRefusal.field]: serverRefusal }
      : localRefusals;
  const refusedLabels = Object.entries(FIELD_LABEL_KEYS).flatMap(([field, key]) =>
    field in refusals ? translate(key) : [],
  );
  const submitLabel = translate(status === 'expired' ? 'sell.relist' : 'sell.publish');
  return (
    <Screen
      isTab={!listing}
      title={translate(listing ? 'sell.editTitle' : 'sell.title')}
      headerActions={
        listing && (
          <Button kind="link" label={translate('sell.discardChanges')} onPress={onFinish} />
        )
      }
      footer={
        <>
          <ActionFeedback action={submitAction} fields={FORM_FIELDS} />
          {refusedLabels.length > 0 && (
            <Text variant="caption" color="urgent" align="center">
              {translate('sell.checkFields', {
                labels: refusedLabels.join(translate('common.listSeparator')),
              })}
            </Text>
          )}
          <Row gap={10}>
            {status === 'draft' && (
              <Button
                grow={0.5}
                label={translate('sell.saveDraft')}
                isDisabled={submitAction.isPending}
                onPress={() => validateDraft(true) && requireSignIn(queueDraft)}
              />
            )}
            <WriteButton
              grow={2}
              kind="primary"
              label={status === 'active' ? translate('common.save') : submitLabel}
              action={submitAction}
              onPress={() =>
                validateDraft(false) && requireSignIn(() => submitAction.run(revision))
              }
            />
          </Row>
        </>
      }
    >
      <NumberPreview fields={draft} />
      <NumberInputs
        fields={draft}
        onChange={updateDraft}
        refusals={refusals}
        isLocked={status !== 'draft'}
      />
      {serverRefusal?.code === 'number_already_listed' && (
        <Notice text={translate('ownership.claimPrompt')}>
          <Button
            label={translate('ownership.claim')}
            onPress={() => navigation.navigate('Ownership', toNumberParams(draft))}
          />
        </Notice>
      )}
      <SaleTermsFields
        draft={draft}
        onChange={updateDraft}
        refusals={refusals}
        lockRefusal={listing && checkCanChangeTerms(listing, now)}
      />
      <NoteField
        label={translate('sell.description')}
        value={draft.description}
        onChangeText={(description) => updateDraft({ description })}
        refusal={refusals['description']}
      />
      <PhotosField
        photos={draft.photos}
        updatePhotos={(update) => updateDraft({ photos: update(storedDraft.photos) })}
      />
    </Screen>
  );
}
