import { downloadFile } from '../../api/client.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useTranslator } from '../../state/preferences.ts';
import { DecisionButton } from '../../ui/decision-button.tsx';
import { DownloadButton } from '../../ui/download-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Tag } from '../../ui/notice.tsx';
import { Text, UserText } from '../../ui/text.tsx';
import { QueueList } from './queue-list.tsx';

export function ModerationLog() {
  const { translate, describeNumber, formatDateTime } = useTranslator();
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/log')}
      header={
        <DownloadButton
          label={translate('moderation.exportLedger')}
          download={() => downloadFile('GET /v1/moderation/ledger', 'ledger.csv')}
        />
      }
      renderContent={(entry) => (
        <>
          <Row spreads wraps>
            <Tag tone="quiet" label={translate(`moderation.${entry.action}`)} />
            <Text variant="caption">{formatDateTime(entry.createdAt)}</Text>
          </Row>
          <Text variant="strong">
            {entry.number
              ? describeNumber(entry.number)
              : (entry.userName ?? translate('account.deletedAccount'))}
          </Text>
          <UserText text={entry.reason || translate('moderation.provedByCode')} />
          {entry.moderatorName !== null && <Text variant="caption">{entry.moderatorName}</Text>}
          {entry.canUndo && (
            <DecisionButton
              id={entry.targetId}
              endpoint={
                entry.action === 'hide_listing'
                  ? 'POST /v1/moderation/listings/:id/restore'
                  : 'POST /v1/moderation/users/:id/restore'
              }
              titleKey="moderation.undo"
            />
          )}
        </>
      )}
    />
  );
}
