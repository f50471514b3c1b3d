import type { ModeratedOrder } from '@vanity/core/api/moderation';
import { isPositive } from '@vanity/core/rules/money';
import { useState } from 'react';
import { callApi } from '../../api/client.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { DecisionButton } from '../../ui/decision-button.tsx';
import { DetailRow, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text, UserText } from '../../ui/text.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { createAmountField, createReferenceField } from './bank-fields.ts';
import { QueueList } from './queue-list.tsx';

function OrderFacts({ order }: { order: ModeratedOrder }) {
  const { translate, formatMoney } = useTranslator();
  const deletedName = translate('account.deletedAccount');
  return (
    <>
      <NumberPlate number={order.number} />
      <DetailRow
        isTotal
        label={translate(`order.${order.status}`)}
        value={formatMoney(order.total)}
      />
      <DetailRow label={translate('order.reference')} value={order.reference} />
      <DetailRow label={translate('order.buyer')} value={order.buyerName ?? deletedName} />
      <DetailRow label={translate('order.seller')} value={order.sellerName ?? deletedName} />
    </>
  );
}

export function BankTransferQueue() {
  const translator = useTranslator();
  const { translate, formatMoney } = translator;
  const [typedReference, setTypedReference] = useState('');
  const reference = useDebouncedValue(typedReference.trim()) || undefined;
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/bank-transfers', { query: { reference } })}
      header={
        <TextField
          label={translate('moderation.findOrder')}
          value={typedReference}
          onChangeText={setTypedReference}
          autoCapitalize="characters"
          isLeftToRight
        />
      }
      renderContent={(order) => (
        <>
          <OrderFacts order={order} />
          <DetailRow
            label={translate('moderation.received')}
            value={formatMoney(order.receivedAmount)}
          />
          {order.reportedReference !== null && (
            <Notice
              icon="bank"
              text={translate('moderation.reportedAs', { reference: order.reportedReference })}
            />
          )}
          <PromptButton
            kind="primary"
            title={translate('moderation.record_bank_receipt')}
            message={translate('moderation.receiptMessage')}
            confirmLabel={translate('common.confirm')}
            fields={[createAmountField(translator), createReferenceField(translator)]}
            send={(attempt, body) =>
              callApi('POST /v1/moderation/orders/:id/bank-receipts', {
                ...attempt,
                id: order.id,
                body,
              })
            }
          />
          {order.bankTransferStatus === 'reported' && (
            <DecisionButton
              id={order.id}
              endpoint="POST /v1/moderation/orders/:id/reject-bank-transfer"
              titleKey="moderation.reject_bank_transfer"
            />
          )}
        </>
      )}
    />
  );
}

export function DisputeQueue() {
  const { translate, formatMoney } = useTranslator();
  const navigation = useAppNavigation();
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/disputes')}
      renderContent={(order) => (
        <>
          <OrderFacts order={order} />
          {isPositive(order.chargedBackAmount) && (
            <DetailRow
              label={translate('moderation.chargedBack')}
              value={formatMoney(order.chargedBackAmount)}
            />
          )}
          {(['buyer', 'seller'] as const).map((role) => (
            <Text key={role} variant="caption">
              {translate(
                order[`${role}Confirmed`] ? `order.${role}Confirmed` : `order.${role}NotConfirmed`,
              )}
            </Text>
          ))}
          {order.disputes.map(({ reason, note }) => (
            <Notice key={reason} text={translate(`moderation.dispute_${reason}`)}>
              {note !== '' && <UserText text={note} />}
            </Notice>
          ))}
          <Button
            icon="chat"
            label={translate('moderation.readChat')}
            onPress={() => navigation.navigate('DisputeChat', { id: order.id })}
          />
          <Row wraps>
            <DecisionButton
              grow={1}
              id={order.id}
              endpoint="POST /v1/moderation/orders/:id/complete"
              titleKey="moderation.complete_order"
              message={translate('moderation.completeMessage')}
            />
            <DecisionButton
              grow={1}
              kind="danger"
              id={order.id}
              endpoint="POST /v1/moderation/orders/:id/refund"
              titleKey="moderation.refund_order"
              message={translate('order.refundMessage', { amount: order.total })}
            />
          </Row>
        </>
      )}
    />
  );
}
