import type { Review } from '@vanity/core/api/accounts';
import type { Reply } from '@vanity/core/api/endpoints';
import { useState } from 'react';
import { callApi } from '../../api/client.ts';
import { useApiQuery, usePagedQuery } from '../../api/queries.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { useCurrentUser } from '../../state/session.ts';
import { BrowseButton } from '../../ui/browse-button.tsx';
import { IconButton } from '../../ui/button.tsx';
import { CallButton } from '../../ui/call-button.tsx';
import { TabChips } from '../../ui/chip.tsx';
import { DecisionButton } from '../../ui/decision-button.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { COMPACT_CARD_WIDTH, FULL_CARD_WIDTH, ListingCard } from '../../ui/listing-card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { PromptSheet } from '../../ui/prompt.tsx';
import { ReportButton } from '../../ui/report-button.tsx';
import { useRequireSignIn } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SellerSummary, Stars } from '../../ui/seller-summary.tsx';
import { EmptyState, QueryFallback } from '../../ui/states.tsx';
import { Text, UserText } from '../../ui/text.tsx';
import { LastSeen, TimeAgo } from '../../ui/time.tsx';

const SECTIONS = ['activeListings', 'reviews'] as const;

function BlockButton({ profile: { id, isBlocked } }: { profile: Reply<'GET /v1/users/:id'> }) {
  const { translate } = useTranslator();
  const requireSignIn = useRequireSignIn();
  const [isOpen, setIsOpen] = useState(false);
  const action = isBlocked ? 'unblock' : 'block';
  return (
    <>
      <IconButton
        icon="block"
        color={isBlocked ? 'urgent' : 'text'}
        label={translate(`account.${action}`)}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      {isOpen && (
        <PromptSheet
          title={translate(`account.${action}`)}
          message={translate(`account.${action}Message`)}
          isDestructive={!isBlocked}
          send={() =>
            callApi(isBlocked ? 'DELETE /v1/users/:id/block' : 'PUT /v1/users/:id/block', { id })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ReviewCard({ review: { raterName, stars, comment, createdAt } }: { review: Review }) {
  const { translate } = useTranslator();
  return (
    <Card gap={4}>
      <Row spreads>
        <Text variant="strong" numberOfLines={1}>
          {raterName ?? translate('account.deletedAccount')}
        </Text>
        <Stars count={stars} />
      </Row>
      {comment !== '' && <UserText text={comment} />}
      <TimeAgo time={createdAt} />
    </Card>
  );
}

export function ProfileScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'Profile'>) {
  const { translate } = useTranslator();
  const user = useCurrentUser();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('activeListings');
  const query = useApiQuery('GET /v1/users/:id', { id });
  const listings = usePagedQuery('GET /v1/users/:id/listings', { id });
  const reviews = usePagedQuery(
    'GET /v1/users/:id/ratings',
    { id },
    { enabled: section === 'reviews' },
  );
  const profile = query.data;
  const title = translate('account.profile');
  if (!profile)
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );

  const isOtherUser = user?.id !== id && profile.displayName !== null;
  const header = (
    <>
      <Card>
        <Row>
          <SellerSummary profile={profile} />
        </Row>
        {profile.lastSeenAt !== null && <LastSeen time={profile.lastSeenAt} />}
        {profile.phone !== null && <CallButton phone={profile.phone} />}
        {profile.isBlocked && (
          <Notice tone="quiet" icon="block" text={translate('account.blockedNotice')} />
        )}
        {isOtherUser && user?.role === 'moderator' && (
          <DecisionButton
            id={id}
            kind="danger"
            endpoint="POST /v1/moderation/users/:id/suspend"
            titleKey="moderation.suspend_user"
          />
        )}
      </Card>
      <TabChips
        label={title}
        options={SECTIONS}
        selected={section}
        getLabel={(option) => translate(`account.${option}`)}
        onSelect={setSection}
      />
    </>
  );
  return (
    <Screen
      isWide
      hasList
      title={title}
      headerActions={
        isOtherUser && (
          <>
            <BlockButton profile={profile} />
            <ReportButton targetType="user" targetId={id} />
          </>
        )
      }
    >
      {section === 'reviews' ? (
        <PagedList
          query={reviews}
          header={header}
          minColumnWidth={FULL_CARD_WIDTH}
          getKey={getItemId}
          renderItem={(review) => <ReviewCard review={review} />}
          empty={
            <EmptyState
              icon="star"
              title={translate('account.noReviews')}
              message={translate('account.noReviewsMessage')}
            />
          }
        />
      ) : (
        <PagedList
          query={listings}
          header={header}
          minColumnWidth={COMPACT_CARD_WIDTH}
          getKey={getItemId}
          renderItem={(listing) => <ListingCard listing={listing} isCompact />}
          empty={
            <EmptyState icon="listing" title={translate('account.noActiveListings')}>
              <BrowseButton />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}
