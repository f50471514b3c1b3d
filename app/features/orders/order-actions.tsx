import type { Order } from '@vanity/core/api/orders';
import { MAX_NOTE_LENGTH, MAX_RATING_COMMENT_LENGTH } from '@vanity/core/rules/limits';
import { checkOrderAction, type OrderAction, type OrderRole } from '@vanity/core/rules/orders';
import { useState } from 'react';
import { callApi } from '../../api/client.ts';
import { useAction } from '../../api/use-action.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { useServerNowUntil } from '../../state/server-time.ts';
import { ActionFeedback } from '../../ui/action-feedback.tsx';
import { Button, IconButton, WriteButton } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { STAR_VALUES } from '../../ui/seller-summary.tsx';
import { NoteField } from '../../ui/text-field.tsx';

interface Props {
  order: Order;
  role: OrderRole;
}

function useIsAllowed({ order, role }: Props): (action: OrderAction) => boolean {
  const now = useServerNowUntil(order.paymentDueAt);
  return (action) => checkOrderAction(action, order, role, now) === null;
}

function RateSellerButton({ id }: { id: string }) {
  const { translate } = useTranslator();
  const [stars, setStars] = useState(STAR_VALUES.length);
  return (
    <PromptButton
      kind="primary"
      title={translate('order.rateSeller')}
      confirmLabel={translate('order.sendRating')}
      fields={[
        {
          name: 'comment',
          label: translate('order.ratingComment'),
          Input: NoteField,
          parse: String,
          maxLength: MAX_RATING_COMMENT_LENGTH,
        },
      ]}
      send={(attempt, { comment }) =>
        callApi('POST /v1/orders/:id/rating', { ...attempt, id, body: { stars, comment } })
      }
    >
      <Row style={{ justifyContent: 'center' }}>
        {STAR_VALUES.map((count) => (
          <IconButton
            key={count}
            icon="star"
            size={34}
            color="accent"
            isFilled={count <= stars}
            label={translate('order.starCount', { count })}
            onPress={() => setStars(count)}
          />
        ))}
      </Row>
    </PromptButton>
  );
}

function ReservationButtons({ id }: { id: string }) {
  const { translate } = useTranslator();
  const action = useAction((attempt, accept: boolean) =>
    callApi('POST /v1/orders/:id/reservation', { ...attempt, id, body: { accept } }),
  );
  return (
    <>
      <ActionFeedback action={action} />
      <Row gap={10}>
        <WriteButton
          grow={1}
          label={translate('common.decline')}
          isDisabled={action.isPending}
          onPress={() => action.run(false)}
        />
        <WriteButton
          grow={2}
          kind="primary"
          label={translate('order.reserve')}
          action={action}
          onPress={() => action.run(true)}
        />
      </Row>
    </>
  );
}

/** The one action that moves the order forward for this party. */
export function MainOrderAction(props: Props) {
  const { order, role } = props;
  const { id } = order;
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const isAllowed = useIsAllowed(props);
  if (isAllowed('pay'))
    return (
      <Button
        kind="primary"
        label={translate('order.goToCheckout')}
        onPress={() => navigation.navigate('Checkout', { id }, { pop: true })}
      />
    );
  if (isAllowed('answerReservation')) return <ReservationButtons id={id} />;
  if (isAllowed('rate') && order.ratingStars === null) return <RateSellerButton id={id} />;
  if (isAllowed('confirm') && !order[`${role}Confirmed`]) {
    return (
      <PromptButton
        kind="primary"
        title={translate('order.confirmTransfer')}
        message={translate(`order.${role}ConfirmMessage`)}
        confirmLabel={translate('common.confirm')}
        send={(attempt) => callApi('POST /v1/orders/:id/confirm', { ...attempt, id })}
      />
    );
  }
  return (
    <Button
      label={translate('order.myOrders')}
      onPress={() => navigation.navigate('Orders', undefined, { pop: true })}
    />
  );
}

export function OtherOrderActions(props: Props) {
  const { order, role } = props;
  const { id } = order;
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const isAllowed = useIsAllowed(props);
  const chatAction = useAction(
    () => callApi('POST /v1/orders/:id/conversation', { id }),
    (conversation) => navigation.navigate('Conversation', { id: conversation.id }, { pop: true }),
  );
  return (
    <>
      {isAllowed('chat') && (
        <WriteButton
          icon="chat"
          label={translate(role === 'buyer' ? 'order.chatWithSeller' : 'order.chatWithBuyer')}
          action={chatAction}
          onPress={chatAction.run}
        />
      )}
      <ActionFeedback action={chatAction} />
      {role === 'buyer' && order.paidAt !== null && (
        <Button
          icon="order"
          label={translate('order.receipt')}
          onPress={() => navigation.navigate('Receipt', { id })}
        />
      )}
      {isAllowed('dispute') && (
        <PromptButton
          icon="report"
          title={translate('order.dispute')}
          message={translate('order.disputeMessage')}
          confirmLabel={translate('order.sendToModerator')}
          fields={[
            {
              name: 'note',
              label: translate('order.disputeNote'),
              Input: NoteField,
              maxLength: MAX_NOTE_LENGTH,
            },
          ]}
          send={(attempt, body) => callApi('POST /v1/orders/:id/dispute', { ...attempt, id, body })}
        />
      )}
      {isAllowed('cancel') && (
        <PromptButton
          isDestructive
          title={translate('order.cancel')}
          message={translate('order.cancelMessage')}
          send={(attempt) => callApi('POST /v1/orders/:id/cancel', { ...attempt, id })}
        />
      )}
      {isAllowed('refund') && (
        <PromptButton
          isDestructive
          title={translate('order.refund')}
          message={translate('order.refundMessage', { amount: order.total })}
          send={(attempt) => callApi('POST /v1/orders/:id/refund', { ...attempt, id })}
        />
      )}
    </>
  );
}
