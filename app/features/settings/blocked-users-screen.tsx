import { callApi } from '../../api/client.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Card, Row } from '../../ui/layout.tsx';
import { getItemId, PagedList } from '../../ui/paged-list.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { withCurrentUser } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';

export const BlockedUsersScreen = withCurrentUser(
  'settings.blockedPeople',
  function BlockedUsers() {
    const { translate } = useTranslator();
    const blockedUsers = usePagedQuery('GET /v1/me/blocks');
    return (
      <Screen hasList title={translate('settings.blockedPeople')}>
        <PagedList
          query={blockedUsers}
          getKey={getItemId}
          renderItem={({ id, displayName }) => (
            <Card key={id}>
              <Row>
                <Text fills variant="strong">
                  {displayName ?? translate('account.deletedAccount')}
                </Text>
                <PromptButton
                  title={translate('account.unblock')}
                  message={translate('account.unblockMessage')}
                  send={() => callApi('DELETE /v1/users/:id/block', { id })}
                />
              </Row>
            </Card>
          )}
          empty={
            <EmptyState
              icon="block"
              title={translate('settings.nobodyBlocked')}
              message={translate('settings.nobodyBlockedMessage')}
            />
          }
        />
      </Screen>
    );
  },
);
