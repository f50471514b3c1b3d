import { LANGUAGE_NAMES, LOCALES } from '@vanity/core/locales/catalog';
import { signOut } from '../../api/auth.ts';
import { callApi } from '../../api/client.ts';
import { useOpenTab } from '../../navigation/routes.ts';
import { changeLocale, useTranslator } from '../../state/preferences.ts';
import { useCurrentUser } from '../../state/session.ts';
import { showToast } from '../../state/toast.ts';
import { ChoiceChips } from '../../ui/chip.tsx';
import { Column, Section } from '../../ui/layout.tsx';
import { LegalLinks } from '../../ui/legal-links.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { SignInPrompt } from '../../ui/require-sign-in.tsx';
import { Screen } from '../../ui/screen.tsx';
import { AccountSettings } from './account-settings.tsx';
import { PrivacySettings, PushSettings } from './preference-settings.tsx';

export function SettingsScreen() {
  const { translate, locale } = useTranslator();
  const openTab = useOpenTab();
  const user = useCurrentUser();

  async function deleteAccount() {
    await callApi('DELETE /v1/me');
    await signOut();
    showToast(translate('settings.accountDeleted'));
    openTab({ screen: 'Home' });
  }

  return (
    <Screen title={translate('settings.title')}>
      <Column gap={20}>
        <Section title={translate('settings.language')}>
          <ChoiceChips
            label={translate('settings.language')}
            options={LOCALES}
            selected={locale}
            getLabel={(option) => LANGUAGE_NAMES[option]}
            onSelect={(option) => void changeLocale(option)}
          />
        </Section>
        {user ? (
          <>
            <AccountSettings user={user} />
            <PrivacySettings user={user} />
            <PushSettings user={user} />
            <PromptButton
              isDestructive
              title={translate('settings.deleteAccount')}
              message={translate('settings.deleteAccountMessage')}
              send={deleteAccount}
            />
          </>
        ) : (
          <SignInPrompt />
        )}
        <LegalLinks />
      </Column>
    </Screen>
  );
}
