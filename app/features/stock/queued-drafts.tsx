import { parseNumber } from '@vanity/core/rules/numbers';
import { isRefusal } from '@vanity/core/rules/refusal';
import { useSnapshot } from 'valtio';
import { useAppNavigation, useOpenTab } from '../../navigation/routes.ts';
import {
  discardDraftFiles,
  localDrafts,
  removeQueuedDraft,
  reopenQueuedDraft,
  type QueuedDraft,
} from '../../state/drafts.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { Tag } from '../../ui/notice.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { Photo } from '../../ui/photo.tsx';
import { FieldError } from '../../ui/text-field.tsx';

function QueuedDraftCard({ queued: { draft, refusal, idempotencyKey } }: { queued: QueuedDraft }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const number = parseNumber(draft);

  function editDraft() {
    reopenQueuedDraft(idempotencyKey);
    if (draft.listingId) navigation.navigate('EditListing', { id: draft.listingId });
    else openTab({ screen: 'Sell' });
  }

  function deleteDraft() {
    discardDraftFiles(draft.photos);
    removeQueuedDraft(idempotencyKey);
  }

  return (
    <Card>
      <Row spreads wraps>
        {!isRefusal(number) && <NumberPlate number={number} width={140} />}
        <Tag
          tone={refusal ? 'urgent' : 'quiet'}
          label={translate(refusal ? 'stock.notSynced' : 'stock.waitingToSync')}
        />
      </Row>
      {draft.photos.length > 0 && (
        <Row wraps>
          {draft.photos.map(({ source }, index) => (
            <Photo
              key={index}
              source={source}
              label={translate('sell.photoLabel', { position: index + 1 })}
            />
          ))}
        </Row>
      )}
      <FieldError refusal={refusal} />
      {refusal && (
        <Row>
          <Button grow={1} kind="link" label={translate('sell.edit')} onPress={editDraft} />
          <Button
            grow={1}
            kind="link"
            label={translate('sell.deleteDraft')}
            onPress={deleteDraft}
          />
        </Row>
      )}
    </Card>
  );
}

/** The drafts that are saved on this device and not yet on the server. */
export function QueuedDrafts() {
  return useSnapshot(localDrafts).queue.map((queued) => (
    <QueuedDraftCard key={queued.idempotencyKey} queued={queued} />
  ));
}
