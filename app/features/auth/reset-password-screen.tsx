import { parseEmail } from '@vanity/core/rules/accounts';
import { useState } from 'react';
import { startSession } from '../../api/auth.ts';
import { callApi } from '../../api/client.ts';
import { useAction } from '../../api/use-action.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { EmailField, PasswordField } from '../../ui/account-fields.tsx';
import { CodeForm } from '../../ui/code-form.tsx';
import { RefusalNotice } from '../../ui/refusal-notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useForm } from '../../ui/use-form.ts';

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>) {
  const { translate } = useTranslator();
  const form = useForm({ email: '', password: '' });
  const { email } = form.values;
  const [sentTo, setSentTo] = useState<string | null>(null);
  const sendAction = useAction(
    () => callApi('POST /v1/auth/request-password-reset', { body: { email } }),
    () => setSentTo(email),
  );
  const resetAction = useAction(
    (_attempt, code: string) =>
      callApi('POST /v1/auth/reset-password', { body: { ...form.values, code } }),
    (session) => {
      startSession(session);
      const cameFromSignIn = navigation.getState().routes.at(-2)?.name === 'SignIn';
      navigation.pop(cameFromSignIn ? 2 : 1);
    },
  );
  const sendCode = () => form.validateFields({ email: parseEmail }) && sendAction.run();
  const isSent = sentTo === email;
  return (
    <Screen title={translate('account.resetPassword')}>
      <Text color="quiet">{translate('account.resetPasswordMessage')}</Text>
      <EmailField {...form.getFieldProps('email', sendAction)} onSubmitEditing={sendCode} />
      <CodeForm
        sentTo={isSent ? sentTo : null}
        sendAction={sendAction}
        onSend={sendCode}
        verifyAction={resetAction}
        verifyLabel={translate('account.resetPassword')}
      >
        {isSent && (
          <PasswordField
            {...form.getFieldProps('password', resetAction)}
            label={translate('account.newPassword')}
            isNew
          />
        )}
        <RefusalNotice action={sendAction} fields={['email']} />
        <RefusalNotice action={resetAction} fields={['code', 'password']} />
      </CodeForm>
    </Screen>
  );
}
