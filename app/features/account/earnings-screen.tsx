import type { Balance } from '@vanity/core/api/orders';
import { formatIban } from '@vanity/core/locales/format';
import { parseIban } from '@vanity/core/rules/iban';
import { CARD_PAYOUT_DELAY_MS, IBAN_CHANGE_PAYOUT_DELAY_MS } from '@vanity/core/rules/limits';
import { DAY_MS, HOUR_MS } from '@vanity/core/rules/time';
import { callApi, downloadFile } from '../../api/client.ts';
import { useApiQuery, usePagedQuery } from '../../api/queries.ts';
import { useTranslator } from '../../state/preferences.ts';
import { DownloadButton } from '../../ui/download-button.tsx';
import { Card, DetailRow, Section } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryFallback } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';

function BankAccountCard({
  balance: { iban, accountName, payoutsPausedUntil },
}: {
  balance: Balance;
}) {
  const { translate } = useTranslator();
  return (
    <Card>
      {iban ? (
        <Text variant="strong" selectable>
          {formatIban(iban)}
        </Text>
      ) : null}
      <Text color="quiet">{accountName ?? translate('earnings.noIban')}</Text>
      {payoutsPausedUntil !== null && (
        <Notice icon="clock" text={translate('earnings.paused', { time: payoutsPausedUntil })} />
      )}
      <PromptButton
        kind={iban ? 'secondary' : 'primary'}
        title={translate(iban ? 'earnings.changeIban' : 'earnings.addIban')}
        message={translate('earnings.ibanMessage', {
          hours: IBAN_CHANGE_PAYOUT_DELAY_MS / HOUR_MS,
        })}
        confirmLabel={translate('common.save')}
        fields={[
          {
            name: 'iban',
            label: translate('order.iban'),
            parse: parseIban,
            autoCapitalize: 'characters',
            isLeftToRight: true,
          },
          {
            name: 'accountName',
            label: translate('order.accountName'),
            initialValue: accountName ?? '',
          },
        ]}
        send={(attempt, body) => callApi('PUT /v1/me/iban', { ...attempt, body })}
      />
    </Card>
  );
}

export const EarningsScreen = withCurrentUser('earnings.title', function Earnings() {
  const { translate, formatMoney, formatDate } = useTranslator();
  const query = useApiQuery('GET /v1/me/balance');
  const payouts = usePagedQuery('GET /v1/me/payouts');
  const balance = query.data;
  const title = translate('earnings.title');
  if (!balance)
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );
  return (
    <Screen hasList title={title}>
      <PagedList
        query={payouts}
        getKey={getItemId}
        header={
          <>
            <Card gap={4}>
              <Text variant="caption">{translate('earnings.payable')}</Text>
              <Text variant="display" testID="payable-balance">
                {formatMoney(balance.payable)}
              </Text>
              <DetailRow label={translate('earnings.held')} value={formatMoney(balance.held)} />
              <DetailRow label={translate('earnings.paid')} value={formatMoney(balance.paid)} />
              <Text variant="caption">
                {translate('earnings.explanation', { days: CARD_PAYOUT_DELAY_MS / DAY_MS })}
              </Text>
            </Card>
            <Section title={translate('earnings.bankAccount')}>
              <BankAccountCard balance={balance} />
            </Section>
            <DownloadButton
              label={translate('earnings.exportSales')}
              download={() => downloadFile('GET /v1/me/sales/export', 'sales.xlsx')}
            />
            <Section title={translate('earnings.payouts')} />
          </>
        }
        renderItem={({ amount, reference, createdAt }) => (
          <Card gap={0}>
            <DetailRow isTotal label={formatDate(createdAt)} value={formatMoney(amount)} />
            <DetailRow label={translate('order.bankReference')} value={reference} />
          </Card>
        )}
        empty={<Text color="quiet">{translate('earnings.noPayouts')}</Text>}
      />
    </Screen>
  );
});
