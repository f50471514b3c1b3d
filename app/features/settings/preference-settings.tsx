import { useMutation } from '@tanstack/react-query';
import type { User } from '@vanity/core/api/accounts';
import { CONTACT_MODES } from '@vanity/core/rules/accounts';
import { PUSH_GROUPS } from '@vanity/core/rules/notifications';
import { updateCurrentUser } from '../../api/auth.ts';
import { callApi, toRefusal } from '../../api/client.ts';
import { useConfig } from '../../api/queries.ts';
import { queryClient } from '../../api/query-client.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import type { CurrentUser } from '../../state/session.ts';
import { Section } from '../../ui/layout.tsx';
import { Menu, MenuRow, SwitchRow } from '../../ui/menu-row.tsx';
import { FieldError } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';

type Preferences = Pick<User, 'contactMode' | 'hideLastSeen' | 'mutedPushGroups'>;

/** Shows a change at once, and saves changes in order so that a quick second one keeps the first. */
function usePreferences(user: CurrentUser) {
  const { mutate, isPending, variables, error } = useMutation({
    scope: { id: 'preferences' },
    mutationFn: (body: Partial<Preferences>) => callApi('PATCH /v1/me', { body }),
    onSuccess: (updatedUser) => {
      updateCurrentUser(updatedUser);
      void queryClient.invalidateQueries();
    },
  });
  const pendingChanges = isPending ? variables : {};
  return {
    ...user,
    ...pendingChanges,
    refusal: toRefusal(error),
    saveChanges: (changes: Partial<Preferences>) => mutate({ ...pendingChanges, ...changes }),
  };
}

export function PrivacySettings({ user }: { user: CurrentUser }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const { contactMode: selectedMode, hideLastSeen, refusal, saveChanges } = usePreferences(user);
  const canHavePhone = useConfig()?.hasSms || user.phone !== null;
  return (
    <Section title={translate('settings.privacy')}>
      <Text variant="caption">{translate('settings.contactMode')}</Text>
      <Menu>
        {CONTACT_MODES.filter((mode) => canHavePhone || mode !== 'chat_phone').map(
          (contactMode) => (
            <MenuRow
              key={contactMode}
              label={translate(`settings.${contactMode}`)}
              detail={translate(`settings.${contactMode}_detail`)}
              isSelected={selectedMode === contactMode}
              onPress={() => saveChanges({ contactMode })}
            />
          ),
        )}
      </Menu>
      <FieldError refusal={refusal} />
      <Menu>
        <SwitchRow
          label={translate('settings.hideLastSeen')}
          isOn={hideLastSeen}
          onChange={(isOn) => saveChanges({ hideLastSeen: isOn })}
        />
        <MenuRow
          label={translate('settings.blockedPeople')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </Menu>
    </Section>
  );
}

export function PushSettings({ user }: { user: CurrentUser }) {
  const { translate } = useTranslator();
  const { mutedPushGroups, refusal, saveChanges } = usePreferences(user);
  if (!useConfig()?.hasPush) return null;
  return (
    <Section title={translate('settings.push')}>
      <Text variant="caption">{translate('settings.pushDetail')}</Text>
      <Menu>
        {PUSH_GROUPS.map((group) => (
          <SwitchRow
            key={group}
            label={translate(`settings.push_${group}`)}
            isOn={!mutedPushGroups.includes(group)}
            onChange={(isOn) =>
              saveChanges({
                mutedPushGroups: isOn
                  ? mutedPushGroups.filter((muted) => muted !== group)
                  : [...mutedPushGroups, group],
              })
            }
          />
        ))}
      </Menu>
      <FieldError refusal={refusal} />
    </Section>
  );
}
