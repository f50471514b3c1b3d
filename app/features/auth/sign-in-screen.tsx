import { useState } from 'react';
import { useConfig } from '../../api/queries.ts';
import { useGoBack, type ScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceChips } from '../../ui/chip.tsx';
import { Column } from '../../ui/layout.tsx';
import { LegalLinks } from '../../ui/legal-links.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmailSignInForm, PhoneSignInForm } from '../../ui/sign-in-forms.tsx';
import { Text } from '../../ui/text.tsx';

const METHODS = ['email', 'phone'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { translate } = useTranslator();
  const goBack = useGoBack();
  const hasSms = useConfig()?.hasSms;
  const [method, setMethod] = useState<(typeof METHODS)[number]>('email');
  const [isSignUp, setIsSignUp] = useState(false);
  const Form = method === 'email' ? EmailSignInForm : PhoneSignInForm;
  return (
    <Screen title={translate(isSignUp ? 'account.createAccount' : 'account.signIn')}>
      <Column gap={0}>
        <Text variant="title">
          {translate(isSignUp ? 'account.welcome' : 'account.welcomeBack')}
        </Text>
        <Text color="quiet">{translate('account.signInMessage')}</Text>
      </Column>
      {hasSms && (
        <ChoiceChips
          label={translate('account.signInMethod')}
          options={METHODS}
          selected={method}
          getLabel={(option) => translate(`account.${option}Method`)}
          onSelect={setMethod}
        />
      )}
      <Form isSignUp={isSignUp} onSignedIn={goBack} />
      <Column gap={0}>
        {method === 'email' && !isSignUp && (
          <Button
            kind="link"
            label={translate('account.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
        )}
        <Button
          kind="link"
          label={translate(isSignUp ? 'account.switchToSignIn' : 'account.switchToSignUp')}
          onPress={() => setIsSignUp(!isSignUp)}
        />
      </Column>
      {(isSignUp || method === 'phone') && (
        <LegalLinks introduction={translate('account.agreement')} />
      )}
    </Screen>
  );
}
