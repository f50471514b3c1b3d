import type { Listing } from '@vanity/core/api/listings';
import { checkCanEdit, checkCanWithdraw } from '@vanity/core/rules/listings';
import type { ReactNode } from 'react';
import { callApi } from '../api/client.ts';
import { toNumberParams } from '../navigation/number-params.ts';
import { useAppNavigation } from '../navigation/routes.ts';
import { useTranslator } from '../state/preferences.ts';
import { useServerNowUntil } from '../state/server-time.ts';
import { Button, type ButtonProps } from './button.tsx';
import { Row } from './layout.tsx';
import { PromptButton } from './prompt.tsx';

interface Props extends Pick<ButtonProps, 'kind'> {
  listing: Listing;
}

/** Relisting goes through the form too, since its price or end usually changes. */
export function EditListingButton({ listing, kind }: Props) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  if (checkCanEdit(listing)) return null;
  return (
    <Button
      grow={1}
      kind={kind}
      label={translate(listing.status === 'expired' ? 'sell.relist' : 'sell.edit')}
      onPress={() => navigation.navigate('EditListing', { id: listing.id })}
    />
  );
}

/** The actions that a listing's state offers its seller. */
export function SellerActions({ listing, kind, children }: Props & { children?: ReactNode }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const { id, status } = listing;
  const canWithdraw = checkCanWithdraw(listing, useServerNowUntil(listing.holdExpiresAt)) === null;
  const canVerify = status === 'active' && !listing.ownerVerified;
  if (!children && !canWithdraw && !canVerify && status !== 'draft') return null;
  return (
    <Row wraps gap={kind === 'link' ? 0 : 8}>
      {children}
      {canWithdraw && (
        <>
          <PromptButton
            grow={1}
            kind={kind}
            title={translate('sell.end')}
            message={translate('sell.endMessage')}
            send={(attempt) => callApi('POST /v1/listings/:id/end', { ...attempt, id })}
          />
          <PromptButton
            grow={1}
            kind={kind}
            title={translate('sell.markSold')}
            message={translate('sell.markSoldMessage')}
            send={(attempt) => callApi('POST /v1/listings/:id/mark-sold', { ...attempt, id })}
          />
        </>
      )}
      {canVerify && (
        <Button
          grow={1}
          kind={kind}
          label={translate('sell.verify')}
          onPress={() => navigation.navigate('Ownership', toNumberParams(listing))}
        />
      )}
      {status === 'draft' && (
        <PromptButton
          grow={1}
          kind={kind}
          isDestructive
          title={translate('sell.deleteDraft')}
          message={translate('sell.deleteDraftMessage')}
          send={(attempt) => callApi('DELETE /v1/listings/:id', { ...attempt, id })}
          onDone={() => navigation.popTo('MyListings', { status })}
        />
      )}
    </Row>
  );
}
