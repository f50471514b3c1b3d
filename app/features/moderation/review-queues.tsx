import { usePagedQuery } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { DecisionButton } from '../../ui/decision-button.tsx';
import { DetailRow, Row } from '../../ui/layout.tsx';
import { Notice, Tag } from '../../ui/notice.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { Photo } from '../../ui/photo.tsx';
import { Text, UserText } from '../../ui/text.tsx';
import { TimeAgo } from '../../ui/time.tsx';
import { QueueList } from './queue-list.tsx';

export function ReportQueue() {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const deletedName = translate('account.deletedAccount');
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/reports')}
      renderContent={(report) => (
        <>
          <Row spreads>
            <Tag tone="urgent" label={translate(`moderation.${report.reason}`)} />
            <TimeAgo time={report.createdAt} />
          </Row>
          {report.number && <NumberPlate number={report.number} />}
          {report.note ? <UserText text={report.note} /> : null}
          <DetailRow
            label={translate(report.number ? 'order.seller' : 'moderation.reportedPerson')}
            value={report.reportedUserName ?? deletedName}
          />
          <DetailRow
            label={translate('moderation.reporter')}
            value={report.reporterName ?? deletedName}
          />
          <Row wraps>
            <Button
              grow={1}
              label={translate('common.open')}
              onPress={() =>
                navigation.push(report.number ? 'Listing' : 'Profile', { id: report.targetId })
              }
            />
            <DecisionButton
              grow={1}
              id={report.id}
              endpoint="POST /v1/moderation/reports/:id/dismiss"
              titleKey="moderation.dismiss_report"
            />
          </Row>
          <Row wraps>
            {report.number && (
              <DecisionButton
                grow={1}
                kind="danger"
                id={report.targetId}
                endpoint="POST /v1/moderation/listings/:id/hide"
                titleKey="moderation.hide_listing"
              />
            )}
            <DecisionButton
              grow={1}
              kind="danger"
              id={report.reportedUserId}
              endpoint="POST /v1/moderation/users/:id/suspend"
              titleKey="moderation.suspend_user"
            />
          </Row>
        </>
      )}
    />
  );
}

export function ProofQueue() {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/proofs')}
      renderContent={({ id, number, userName, certificateUrl, contestedListingId }) => (
        <>
          <NumberPlate number={number} />
          <Row gap={12}>
            <Photo source={certificateUrl} label={translate('ownership.certificate')} />
            <Text fills variant="strong">
              {userName}
            </Text>
          </Row>
          {contestedListingId !== null && (
            <Notice text={translate('moderation.contested')}>
              <Button
                label={translate('moderation.openListing')}
                onPress={() => navigation.push('Listing', { id: contestedListingId })}
              />
            </Notice>
          )}
          <Row wraps>
            <DecisionButton
              grow={1}
              id={id}
              endpoint="POST /v1/moderation/proofs/:id/reject"
              titleKey="moderation.reject_proof"
            />
            <DecisionButton
              grow={1}
              kind="primary"
              id={id}
              endpoint="POST /v1/moderation/proofs/:id/uphold"
              titleKey="moderation.uphold_proof"
            />
          </Row>
        </>
      )}
    />
  );
}

export function RestrictedUserQueue() {
  const { translate } = useTranslator();
  return (
    <QueueList
      query={usePagedQuery('GET /v1/moderation/restricted-users')}
      renderContent={({ id, displayName }) => (
        <>
          <Text variant="strong">{displayName}</Text>
          <Text variant="caption">{translate('moderation.restrictedDetail')}</Text>
          <DecisionButton
            id={id}
            endpoint="POST /v1/moderation/users/:id/clear-restriction"
            titleKey="moderation.clear_restriction"
          />
        </>
      )}
    />
  );
}
