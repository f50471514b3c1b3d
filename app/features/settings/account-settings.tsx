import { isolateLeftToRight } from '@vanity/core/locales/format';
import { parseDisplayName } from '@vanity/core/rules/accounts';
import { formatPhone } from '@vanity/core/rules/phone';
import { useState } from 'react';
import { updateCurrentUser } from '../../api/auth.ts';
import { callApi } from '../../api/client.ts';
import { useConfig } from '../../api/queries.ts';
import { useTranslator } from '../../state/preferences.ts';
import type { CurrentUser } from '../../state/session.ts';
import { Section } from '../../ui/layout.tsx';
import { Menu, MenuRow } from '../../ui/menu-row.tsx';
import { PromptSheet } from '../../ui/prompt.tsx';
import { ContactSheet } from './contact-sheet.tsx';

export function AccountSettings({ user }: { user: CurrentUser }) {
  const { translate } = useTranslator();
  const hasSms = useConfig()?.hasSms;
  const [openSheet, setOpenSheet] = useState<'name' | 'email' | 'phone' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const describeContact = (contact: string | null) =>
    contact ? isolateLeftToRight(contact) : translate('settings.notAdded');
  return (
    <Section title={translate('common.accountTab')}>
      <Menu>
        <MenuRow
          label={translate('account.displayName')}
          detail={user.displayName}
          onPress={() => setOpenSheet('name')}
        />
        <MenuRow
          label={translate('account.email')}
          detail={describeContact(user.email)}
          onPress={() => setOpenSheet('email')}
        />
        {hasSms && (
          <MenuRow
            label={translate('account.phone')}
            detail={describeContact(user.phone && formatPhone(user.phone))}
            onPress={() => setOpenSheet('phone')}
          />
        )}
      </Menu>
      {openSheet === 'name' && (
        <PromptSheet
          title={translate('settings.changeName')}
          confirmLabel={translate('common.save')}
          fields={[
            {
              name: 'displayName',
              label: translate('account.displayName'),
              parse: parseDisplayName,
              initialValue: user.displayName,
            },
          ]}
          send={(attempt, body) =>
            callApi('PATCH /v1/me', { ...attempt, body }).then(updateCurrentUser)
          }
          onClose={closeSheet}
        />
      )}
      {(openSheet === 'email' || openSheet === 'phone') && (
        <ContactSheet kind={openSheet} user={user} onClose={closeSheet} />
      )}
    </Section>
  );
}
