import { formatIban } from '@vanity/core/locales/format';
import { callApi } from '../../api/client.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useTranslator } from '../../state/preferences.ts';
import { DetailRow } from '../../ui/layout.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { Text } from '../../ui/text.tsx';
import { createAmountField, createReferenceField } from './bank-fields.ts';
import { QueueList } from './queue-list.tsx';

export function PayoutQueue() {
  const translator = useTranslator();
  const { translate, formatMoney } = translator;
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/payouts')}
      renderContent={({ id, sellerName, amount, iban, accountName }) => (
        <>
          <DetailRow isTotal label={sellerName ?? ''} value={formatMoney(amount)} />
          <DetailRow label={translate('order.accountName')} value={accountName ?? ''} />
          <Text variant="strong" selectable>
            {formatIban(iban ?? '')}
          </Text>
          <PromptButton
            kind="primary"
            title={translate('moderation.record_payout')}
            message={translate('moderation.sendFirst')}
            confirmLabel={translate('common.confirm')}
            fields={[createAmountField(translator, amount), createReferenceField(translator)]}
            send={(attempt, body) =>
              callApi('POST /v1/moderation/users/:id/payouts', { ...attempt, id, body })
            }
          />
        </>
      )}
    />
  );
}

export function RefundQueue() {
  const translator = useTranslator();
  const { translate, formatMoney } = translator;
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/refunds')}
      renderContent={({ id, buyerName, amount, orderReference, paymentReferences }) => (
        <>
          <DetailRow
            isTotal
            label={buyerName ?? translate('account.deletedAccount')}
            value={formatMoney(amount)}
          />
          <DetailRow label={translate('order.reference')} value={orderReference} />
          <Text variant="caption" selectable>
            {translate('moderation.refundSource', { references: paymentReferences.join(', ') })}
          </Text>
          <PromptButton
            kind="primary"
            title={translate('moderation.record_refund')}
            message={translate('moderation.sendFirst')}
            confirmLabel={translate('common.confirm')}
            fields={[createReferenceField(translator)]}
            send={(attempt, body) =>
              callApi('POST /v1/moderation/refunds/:id/record', { ...attempt, id, body })
            }
          />
        </>
      )}
    />
  );
}
