import type { BodyInput } from '@vanity/core/api/endpoints';
import { CONTACT_MODES } from '@vanity/core/rules/accounts';
import { PUSH_GROUPS } from '@vanity/core/rules/notifications';
import { updateCurrentUser } from '../../api/auth.ts';
import { callApi } from '../../api/client.ts';
import { useConfig } from '../../api/queries.ts';
import { useAction } from '../../api/use-action.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import type { CurrentUser } from '../../state/session.ts';
import { Section } from '../../ui/layout.tsx';
import { Menu, MenuRow, SwitchRow } from '../../ui/menu-row.tsx';
import { RefusalNotice } from '../../ui/refusal-notice.tsx';
import { Text } from '../../ui/text.tsx';

function useUpdateAction() {
  return useAction(
    (attempt, body: BodyInput<'PATCH /v1/me'>) => callApi('PATCH /v1/me', { ...attempt, body }),
    updateCurrentUser,
  );
}

export function PrivacySettings({ user }: { user: CurrentUser }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const action = useUpdateAction();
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
              isSelected={user.contactMode === contactMode}
              onPress={() => action.run({ contactMode })}
            />
          ),
        )}
      </Menu>
      <RefusalNotice action={action} />
      <Menu>
        <SwitchRow
          label={translate('settings.hideLastSeen')}
          isOn={user.hideLastSeen}
          onChange={(hideLastSeen) => action.run({ hideLastSeen })}
        />
        <MenuRow
          label={translate('settings.blockedPeople')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </Menu>
    </Section>
  );
}

export function PushSettings({ user: { mutedPushGroups } }: { user: CurrentUser }) {
  const { translate } = useTranslator();
  const action = useUpdateAction();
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
              action.run({
                mutedPushGroups: isOn
                  ? mutedPushGroups.filter((muted) => muted !== group)
                  : [...mutedPushGroups, group],
              })
            }
          />
        ))}
      </Menu>
      <RefusalNotice action={action} />
    </Section>
  );
}
