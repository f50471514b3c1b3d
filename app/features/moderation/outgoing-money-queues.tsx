import type { StartedPayout } from '@vanity/core/api/moderation';
import { formatIban } from '@vanity/core/locales/format';
import { useState } from 'react';
import { callApi } from '../../api/client.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useAction } from '../../api/use-action.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button, WriteButton } from '../../ui/button.tsx';
import { DetailRow } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PromptButton, PromptSheet } from '../../ui/prompt.tsx';
import { RefusalNotice } from '../../ui/refusal-notice.tsx';
import { Text } from '../../ui/text.tsx';
import { createAmountField, createReferenceField } from './bank-fields.ts';
import { QueueList } from './queue-list.tsx';

interface PayoutSheetProps {
  sellerId: string;
  payout: StartedPayout;
  onClose: () => void;
}

function PayoutSheet({ sellerId: id, payout, onClose }: PayoutSheetProps) {
  const translator = useTranslator();
  const { translate } = translator;
  const [isCancelling, setIsCancelling] = useState(false);
  if (isCancelling)
    return (
      <PromptSheet
        isDestructive
        title={translate('moderation.cancel_payout')}
        message={translate('moderation.cancelPayoutMessage')}
        send={(attempt) =>
          callApi('POST /v1/moderation/users/:id/cancel-payout', { ...attempt, id })
        }
        onClose={onClose}
      />
    );
  return (
    <PromptSheet
      title={translate('moderation.record_payout')}
      confirmLabel={translate('common.confirm')}
      fields={[createAmountField(translator, payout.amount), createReferenceField(translator)]}
      send={(attempt, body) =>
        callApi('POST /v1/moderation/users/:id/payouts', { ...attempt, id, body })
      }
      onClose={onClose}
    >
      {payout.status === 'new' ? (
        <Text>{translate('moderation.sendFirst')}</Text>
      ) : (
        <Notice tone="urgent" text={translate(`moderation.payout_${payout.status}`)} />
      )}
      <DetailRow label={translate('order.accountName')} value={payout.accountName} />
      <Text variant="strong" selectable>
        {formatIban(payout.iban)}
      </Text>
      <Button label={translate('moderation.cancel_payout')} onPress={() => setIsCancelling(true)} />
    </PromptSheet>
  );
}

/** The IBAN is shown only after the start, so that whatever is sent to it can be recorded. */
function PayoutButton({ sellerId, isStarted }: { sellerId: string; isStarted: boolean }) {
  const { translate } = useTranslator();
  const [payout, setPayout] = useState<StartedPayout | null>(null);
  const action = useAction(
    () => callApi('POST /v1/moderation/users/:id/start-payout', { id: sellerId }),
    (started) => setPayout(started),
  );
  return (
    <>
      <WriteButton
        kind="primary"
        label={translate(isStarted ? 'moderation.record_payout' : 'moderation.start_payout')}
        action={action}
        onPress={() => action.run()}
      />
      <RefusalNotice action={action} />
      {payout && (
        <PayoutSheet sellerId={sellerId} payout={payout} onClose={() => setPayout(null)} />
      )}
    </>
  );
}

export function PayoutQueue() {
  const { translate, formatMoney } = useTranslator();
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/payouts')}
      renderContent={({ id, sellerName, amount, isStarted }) => (
        <>
          <DetailRow isTotal label={sellerName ?? ''} value={formatMoney(amount)} />
          {isStarted && <Notice icon="bank" text={translate('moderation.payoutStarted')} />}
          <PayoutButton sellerId={id} isStarted={isStarted} />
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
