import { useIsFocused } from '@react-navigation/native';
import type { Order } from '@vanity/core/api/orders';
import { MAX_BANK_REFERENCE_LENGTH } from '@vanity/core/rules/limits';
import { checkCanPayByCard, type PaymentMethod } from '@vanity/core/rules/orders';
import type { Money } from '@vanity/core/rules/money';
import { useEffect, useEffectEvent, useState } from 'react';
import { callApi } from '../../api/client.ts';
import { useApiQuery, useFallbackPolling } from '../../api/queries.ts';
import { useAction } from '../../api/use-action.ts';
import type { PaymentPageProps } from '../../device.ts';
import type { UserScreenProps } from '../../navigation/routes.ts';
import { getDevice } from '../../state/current-device.ts';
import { useTranslator } from '../../state/preferences.ts';
import { useServerNowUntil } from '../../state/server-time.ts';
import { ActionFeedback } from '../../ui/action-feedback.tsx';
import { Button, IconButton, WriteButton } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Menu, MenuRow } from '../../ui/menu-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { NumberStage } from '../../ui/number-stage.tsx';
import { PriceBreakdown } from '../../ui/price-breakdown.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryFallback } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { Countdown } from '../../ui/time.tsx';
import { BankTransferPanel } from './bank-transfer-panel.tsx';

type CardPage = Omit<PaymentPageProps, 'onReturn'>;

function PaymentDeadline({
  order: { holdExpiresAt, paymentDueAt, bankTransferStatus, source, bankInstructions },
}: {
  order: Order;
}) {
  const { translate } = useTranslator();
  const now = useServerNowUntil(holdExpiresAt);
  if (bankTransferStatus === 'reported') return null;
  const heldUntil = source === 'buy_now' && !bankInstructions ? holdExpiresAt : paymentDueAt;
  if (heldUntil === null || heldUntil <= now)
    return (
      <Text variant="caption" color="text" align="center">
        {translate('order.notHeld')}
      </Text>
    );
  return (
    <Row style={{ justifyContent: 'center' }}>
      <Text variant="caption" color="text">
        {translate('order.heldFor')}
      </Text>
      <Countdown endsAt={heldUntil} variant="strong" />
    </Row>
  );
}

interface FormProps {
  order: Order;
  cardLimit: Money | null;
  onCardPage: (cardPage: CardPage) => void;
  onViewOrder: () => void;
}

function CheckoutForm({ order, cardLimit, onCardPage, onViewOrder }: FormProps) {
  const { translate, describeRefusal } = useTranslator();
  const { id, bankTransferStatus } = order;
  const cardRefusal = checkCanPayByCard(order.total, cardLimit);
  const canPayByCard = cardRefusal === null && bankTransferStatus !== 'reported';
  const [chosenMethod, setChosenMethod] = useState<PaymentMethod>(
    bankTransferStatus ? 'bank_transfer' : 'card',
  );
  const method = canPayByCard ? chosenMethod : 'bank_transfer';
  const payAction = useAction(
    (attempt, paymentMethod: PaymentMethod) =>
      callApi('POST /v1/orders/:id/payments', { ...attempt, id, body: { method: paymentMethod } }),
    ({ url, returnUrl }) => url && returnUrl && onCardPage({ url, returnUrl }),
  );

  function renderMainAction() {
    if (method === 'card' || bankTransferStatus === null) {
      const bankLabel = translate(
        order.source === 'buy_now' ? 'order.requestReservation' : 'order.showBankDetails',
      );
      return (
        <WriteButton
          kind="primary"
          label={
            method === 'card' ? translate('order.payTotal', { amount: order.total }) : bankLabel
          }
          action={payAction}
          onPress={() => payAction.run(method)}
        />
      );
    }
    if (bankTransferStatus !== 'awaiting_funds')
      return <Button label={translate('order.viewOrder')} onPress={onViewOrder} />;
    return (
      <PromptButton
        kind="primary"
        title={translate('order.reportTransfer')}
        message={translate('order.reportTransferMessage')}
        confirmLabel={translate('common.confirm')}
        fields={[
          {
            name: 'reference',
            label: translate('order.bankReference'),
            maxLength: MAX_BANK_REFERENCE_LENGTH,
            isLeftToRight: true,
          },
        ]}
        send={(attempt, body) =>
          callApi('POST /v1/orders/:id/bank-transfer', { ...attempt, id, body })
        }
      />
    );
  }

  return (
    <Screen
      title={translate('order.checkout')}
      footer={
        <>
          <ActionFeedback action={payAction} />
          {renderMainAction()}
        </>
      }
    >
      {order.isCardDeclined && (
        <Notice tone="urgent" icon="card" text={translate('order.cardDeclined')} />
      )}
      <NumberStage number={order.number}>
        <PaymentDeadline order={order} />
      </NumberStage>
      <PriceBreakdown amount={order.amount} fee={order.fee} amountLabel={translate('sell.price')} />
      <Menu>
        {canPayByCard && (
          <MenuRow
            icon="card"
            label={translate('order.card')}
            isSelected={method === 'card'}
            onPress={() => setChosenMethod('card')}
          />
        )}
        <MenuRow
          icon="bank"
          label={translate('order.bank_transfer')}
          detail={
            cardRefusal?.code === 'above_card_limit' ? describeRefusal(cardRefusal) : undefined
          }
          isSelected={method === 'bank_transfer'}
          onPress={() => setChosenMethod('bank_transfer')}
        />
      </Menu>
      {method === 'bank_transfer' && <BankTransferPanel order={order} />}
      <Notice tone="good" icon="protection" text={translate('order.protection')} />
    </Screen>
  );
}

export const CheckoutScreen = withCurrentUser(
  'order.checkout',
  function Checkout({ route, navigation, user }: UserScreenProps<'Checkout'>) {
    const { translate } = useTranslator();
    const { PaymentPage } = getDevice();
    const { id, returned } = route.params;
    const orderQuery = useApiQuery('GET /v1/orders/:id', { id }, useFallbackPolling());
    const configQuery = useApiQuery('GET /v1/config');
    const order = orderQuery.data;
    const [cardPage, setCardPage] = useState<CardPage | null>(null);

    // Asking the gateway on return settles a payment whose event is late or lost.
    const closeAction = useAction(() =>
      callApi('POST /v1/orders/:id/payments/close', { id }).finally(() =>
        navigation.setParams({ returned: undefined }),
      ),
    );
    const closeCardSession = useEffectEvent(() => closeAction.run());
    useEffect(() => {
      if (returned) closeCardSession();
    }, [returned]);

    const hasNothingToPay =
      order !== undefined && (order.status !== 'pending_payment' || order.buyerId !== user.id);
    const shouldLeave = useIsFocused() && hasNothingToPay;
    useEffect(() => {
      if (shouldLeave) navigation.popTo('Order', { id });
    }, [navigation, id, shouldLeave]);

    function leaveCardPage() {
      setCardPage(null);
      navigation.setParams({ returned: 'true' });
    }

    if (cardPage) {
      return (
        <Screen
          hasList
          title={translate('order.card')}
          headerActions={
            <IconButton icon="close" label={translate('common.close')} onPress={leaveCardPage} />
          }
        >
          <PaymentPage {...cardPage} onReturn={leaveCardPage} />
        </Screen>
      );
    }
    if (!order || !configQuery.data || returned || hasNothingToPay) {
      return (
        <Screen title={translate('order.checkout')}>
          <QueryFallback query={order ? configQuery : orderQuery} />
        </Screen>
      );
    }
    return (
      <CheckoutForm
        order={order}
        cardLimit={configQuery.data.cardLimit}
        onCardPage={setCardPage}
        onViewOrder={() => navigation.popTo('Order', { id })}
      />
    );
  },
);
