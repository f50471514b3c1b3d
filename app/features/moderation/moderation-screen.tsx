import type { ComponentType } from 'react';
import { findOption, type UserScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { TabChips } from '../../ui/chip.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { ModerationLog } from './moderation-log.tsx';
import { BankTransferQueue, DisputeQueue } from './order-queues.tsx';
import { PayoutQueue, RefundQueue } from './outgoing-money-queues.tsx';
import { ProofQueue, ReportQueue, RestrictedUserQueue } from './review-queues.tsx';

const QUEUE_NAMES = [
  'reports',
  'transfers',
  'disputes',
  'payouts',
  'refunds',
  'proofs',
  'restricted',
  'log',
] as const;

const QUEUES: Record<(typeof QUEUE_NAMES)[number], ComponentType> = {
  reports: ReportQueue,
  transfers: BankTransferQueue,
  disputes: DisputeQueue,
  payouts: PayoutQueue,
  refunds: RefundQueue,
  proofs: ProofQueue,
  restricted: RestrictedUserQueue,
  log: ModerationLog,
};

export const ModerationScreen = withCurrentUser(
  'moderation.title',
  function Moderation({ route, navigation, user }: UserScreenProps<'Moderation'>) {
    const { translate } = useTranslator();
    const title = translate('moderation.title');
    if (user.role !== 'moderator')
      return (
        <Screen title={title}>
          <EmptyState icon="moderation" title={translate('refusal.forbidden')} />
        </Screen>
      );
    const queueName = findOption(QUEUE_NAMES, route.params?.queue) ?? 'reports';
    const Queue = QUEUES[queueName];
    return (
      <Screen
        isWide
        hasList
        title={title}
        toolbar={
          <TabChips
            label={title}
            options={QUEUE_NAMES}
            selected={queueName}
            getLabel={(name) => translate(`moderation.${name}`)}
            onSelect={(queue) => navigation.setParams({ queue })}
          />
        }
      >
        <Queue />
      </Screen>
    );
  },
);
