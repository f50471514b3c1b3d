import type { Offer } from '@vanity/core/api/chat';
import { getOfferStatus } from '@vanity/core/rules/chat';
import type { OfferStatus } from '@vanity/core/rules/transitions';
import { callApi } from '../../api/client.ts';
import { useAction } from '../../api/use-action.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { useServerNowUntil } from '../../state/server-time.ts';
import { ActionFeedback } from '../../ui/action-feedback.tsx';
import { Button, WriteButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Tag } from '../../ui/notice.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { Text } from '../../ui/text.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<OfferStatus, Tone> = {
  open: 'quiet',
  accepted: 'good',
  declined: 'urgent',
  expired: 'quiet',
};

export function OfferContent({ offer, isOwn }: { offer: Offer; isOwn: boolean }) {
  const { translate, formatMoney } = useTranslator();
  const navigation = useAppNavigation();
  const { id, amount, orderId } = offer;
  const status = getOfferStatus(offer, useServerNowUntil(offer.expiresAt));
  const declineAction = useAction((attempt) =>
    callApi('POST /v1/offers/:id/decline', { ...attempt, id }),
  );
  return (
    <Column gap={4} style={{ minWidth: 200 }}>
      <Row spreads>
        <Text variant="caption">{translate('chat.offer')}</Text>
        <Tag tone={STATUS_TONES[status]} label={translate(`chat.offer_${status}`)} />
      </Row>
      <Text variant="title">{formatMoney(amount)}</Text>
      {status === 'open' && (
        <Text variant="caption">{translate('chat.offerExpires', { time: offer.expiresAt })}</Text>
      )}
      {status === 'open' && !isOwn && (
        <Row>
          <WriteButton
            grow={1}
            label={translate('common.decline')}
            action={declineAction}
            onPress={declineAction.run}
          />
          <PromptButton
            grow={1}
            kind="primary"
            title={translate('chat.accept')}
            message={translate('chat.acceptMessage', { amount })}
            confirmLabel={translate('common.confirm')}
            send={(attempt) => callApi('POST /v1/offers/:id/accept', { ...attempt, id })}
          />
        </Row>
      )}
      {orderId !== null && (
        <Button
          kind="primary"
          label={translate('order.viewOrder')}
          onPress={() => navigation.navigate('Order', { id: orderId }, { pop: true })}
        />
      )}
      <ActionFeedback action={declineAction} />
    </Column>
  );
}
