import type { ListingDetail } from '@vanity/core/api/listings';
import { checkCanPurchase } from '@vanity/core/rules/accounts';
import { checkCanEdit, checkIsAvailable } from '@vanity/core/rules/listings';
import { useState } from 'react';
import { callApi } from '../../api/client.ts';
import { useAction } from '../../api/use-action.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { useServerNowUntil } from '../../state/server-time.ts';
import { useCurrentUser } from '../../state/session.ts';
import { ActionFeedback } from '../../ui/action-feedback.tsx';
import { BrowseButton } from '../../ui/browse-button.tsx';
import { Button, WriteButton } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { useRequireSignIn } from '../../ui/require-sign-in.tsx';
import { EditListingButton } from '../../ui/seller-actions.tsx';
import { Text } from '../../ui/text.tsx';
import { BidSheet } from './bid-sheet.tsx';

function ViewOrderButton({ orderId }: { orderId: string }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  return (
    <Button
      grow={2}
      kind="primary"
      label={translate('order.viewOrder')}
      onPress={() => navigation.navigate('Order', { id: orderId }, { pop: true })}
    />
  );
}

function SellerFooter({ listing }: { listing: ListingDetail }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const { orderId, runnerUpBid } = listing.viewer;
  if (orderId) return <ViewOrderButton orderId={orderId} />;
  if (checkCanEdit(listing))
    return (
      <Button
        label={translate('stock.title')}
        onPress={() => navigation.navigate('MyListings', { status: listing.status }, { pop: true })}
      />
    );
  return (
    <Row>
      {runnerUpBid !== null && (
        <PromptButton
          grow={1}
          title={translate('auction.offerToRunnerUp')}
          message={translate('auction.runnerUpMessage', { amount: runnerUpBid })}
          send={(attempt) =>
            callApi('POST /v1/listings/:id/runner-up-offer', { ...attempt, id: listing.id })
          }
        />
      )}
      <EditListingButton kind="primary" listing={listing} />
    </Row>
  );
}

function BuyerFooter({ listing }: { listing: ListingDetail }) {
  const { translate, describeRefusal } = useTranslator();
  const navigation = useAppNavigation();
  const requireSignIn = useRequireSignIn();
  const user = useCurrentUser();
  const [isBidding, setIsBidding] = useState(false);
  const { id, price, minNextBid, viewer } = listing;
  const now = useServerNowUntil(listing.holdExpiresAt ?? listing.endsAt);
  const buyAction = useAction(
    (attempt, seenPrice: string) =>
      callApi('POST /v1/listings/:id/buy', { ...attempt, id, body: { price: seenPrice } }),
    (order) => navigation.navigate('Checkout', { id: order.id }),
  );
  const chatAction = useAction(
    () => callApi('POST /v1/listings/:id/conversation', { id }),
    (conversation) => navigation.navigate('Conversation', { id: conversation.id }, { pop: true }),
  );

  if (listing.status !== 'active' && !viewer.orderId)
    return <BrowseButton params={{ type: listing.type, pattern: listing.patterns[0] }} />;
  const refusal =
    (user && checkCanPurchase(user, listing.sellerId)) ?? checkIsAvailable(listing, now);
  return (
    <>
      <ActionFeedback action={buyAction} />
      <ActionFeedback action={chatAction} />
      {refusal && refusal.code !== 'auction_ended' && !viewer.orderId && !buyAction.refusal && (
        <Text variant="caption" align="center">
          {describeRefusal(refusal)}
        </Text>
      )}
      <Row gap={10}>
        {listing.seller.contactMode !== 'none' && (
          <WriteButton
            grow={0.5}
            icon="chat"
            label={translate('chat.chat')}
            action={chatAction}
            onPress={() => requireSignIn(chatAction.run)}
          />
        )}
        {viewer.orderId ? (
          <ViewOrderButton orderId={viewer.orderId} />
        ) : (
          <WriteButton
            grow={2}
            kind="primary"
            label={translate(price ? 'listing.buyNow' : 'auction.placeBid')}
            action={buyAction}
            isDisabled={refusal !== null}
            onPress={() => requireSignIn(() => (price ? buyAction.run(price) : setIsBidding(true)))}
          />
        )}
      </Row>
      {isBidding && minNextBid !== null && (
        <BidSheet listing={listing} minNextBid={minNextBid} onClose={() => setIsBidding(false)} />
      )}
    </>
  );
}

export function ListingFooter({ listing }: { listing: ListingDetail }) {
  return useCurrentUser()?.id === listing.sellerId ? (
    <SellerFooter listing={listing} />
  ) : (
    <BuyerFooter listing={listing} />
  );
}
