import type { ComponentType } from 'react';
import type { TextKey } from '@vanity/core/locales/texts';
import { useAppNavigation } from '../navigation/routes.ts';
import { useTranslator } from '../state/preferences.ts';
import { session, useCurrentUser, type CurrentUser } from '../state/session.ts';
import { Button } from './button.tsx';
import { Screen } from './screen.tsx';
import { EmptyState } from './states.tsx';

/** Returns a function that runs its argument for a signed-in user and sends a guest to sign in. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useAppNavigation();
  return (action) => (session.token ? action() : navigation.navigate('SignIn'));
}

export function SignInPrompt() {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="account"
      title={translate('account.signInTitle')}
      message={translate('account.signInMessage')}
    >
      <Button
        kind="primary"
        label={translate('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </EmptyState>
  );
}

/** Wraps a screen that needs an account. Its state is discarded when the user changes. */
export function withCurrentUser<Props extends object>(
  titleKey: TextKey,
  Component: ComponentType<Props & { user: CurrentUser }>,
  { isTab = false } = {},
) {
  return function SignedInScreen(props: Props) {
    const { translate } = useTranslator();
    const user = useCurrentUser();
    if (user) return <Component key={user.id} {...props} user={user} />;
    return (
      <Screen title={translate(titleKey)} isTab={isTab}>
        <SignInPrompt />
      </Screen>
    );
  };
}
