import type { Session } from '@vanity/core/api/accounts';
import { parseDisplayName, parseEmail, parseNewPassword } from '@vanity/core/rules/accounts';
import { parseAccountPhone } from '@vanity/core/rules/phone';
import { useState } from 'react';
import { startSession } from '../api/auth.ts';
import { callApi, toRefusal } from '../api/client.ts';
import { useAction } from '../api/use-action.ts';
import { useTranslator } from '../state/preferences.ts';
import { EmailField, NameField, PasswordField, PhoneField } from './account-fields.tsx';
import { Button } from './button.tsx';
import { CodeForm } from './code-form.tsx';
import { Notice } from './notice.tsx';
import { RefusalNotice, type RefusalNoticeProps } from './refusal-notice.tsx';
import { useForm } from './use-form.ts';

interface FormProps {
  onSignedIn: () => void;
  /** Fixes the e-mail address or phone, for signing in again to the current account. */
  fixedIdentifier?: string;
  isSignUp?: boolean;
}

function SignInFailure({ action, fields }: RefusalNoticeProps) {
  const { translate } = useTranslator();
  const code = action.refusal?.code;
  if (code !== 'network_error' && code !== 'service_unavailable')
    return <RefusalNotice action={action} fields={fields} />;
  return (
    <Notice tone="urgent" icon="offline" text={translate('account.cannotSignIn')}>
      <Button label={translate('common.retry')} onPress={action.retry} />
    </Notice>
  );
}

function completeSignIn(session: Session, onSignedIn: () => void): void {
  startSession(session);
  onSignedIn();
}

export function EmailSignInForm({ onSignedIn, fixedIdentifier, isSignUp }: FormProps) {
  const { translate } = useTranslator();
  const form = useForm({ displayName: '', email: fixedIdentifier ?? '', password: '' });
  const action = useAction(
    () =>
      isSignUp
        ? callApi('POST /v1/auth/sign-up', { body: form.values })
        : callApi('POST /v1/auth/sign-in', { body: form.values }),
    (session) => completeSignIn(session, onSignedIn),
  );
  const parsers = isSignUp
    ? { displayName: parseDisplayName, email: parseEmail, password: parseNewPassword }
    : { email: parseEmail };
  const submitForm = () => form.validateFields(parsers) && action.run();
  return (
    <>
      {isSignUp && <NameField {...form.getFieldProps('displayName', action)} />}
      <EmailField
        {...form.getFieldProps('email', action)}
        readOnly={fixedIdentifier !== undefined}
      />
      <PasswordField
        {...form.getFieldProps('password', action)}
        isNew={isSignUp}
        onSubmitEditing={submitForm}
      />
      <SignInFailure action={action} fields={Object.keys(form.values)} />
      <Button
        kind="primary"
        label={translate(isSignUp ? 'account.createAccount' : 'account.signIn')}
        isBusy={action.isPending}
        onPress={submitForm}
      />
    </>
  );
}

export function PhoneSignInForm({ onSignedIn, fixedIdentifier, isSignUp }: FormProps) {
  const { translate } = useTranslator();
  const form = useForm({ displayName: '', phone: fixedIdentifier ?? '' });
  const { phone, displayName } = form.values;
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [isNewAccount, setIsNewAccount] = useState(false);
  const needsName = isSignUp || isNewAccount;
  const sendAction = useAction(
    () => callApi('POST /v1/auth/request-code', { body: { phone } }),
    () => setSentTo(phone),
  );
  const verifyAction = useAction(
    (_attempt, code: string) =>
      callApi('POST /v1/auth/verify-code', {
        body: { phone, code, displayName: needsName ? displayName : undefined },
      }).catch((error: unknown) => {
        if (toRefusal(error)?.code === 'display_name_required') setIsNewAccount(true);
        throw error;
      }),
    (session) => completeSignIn(session, onSignedIn),
  );
  const sendCode = () => form.validateFields({ phone: parseAccountPhone }) && sendAction.run();
  return (
    <>
      {needsName && <NameField {...form.getFieldProps('displayName', verifyAction)} />}
      <PhoneField
        {...form.getFieldProps('phone', sendAction)}
        readOnly={fixedIdentifier !== undefined}
        onSubmitEditing={sendCode}
      />
      <CodeForm
        sentTo={sentTo === phone ? sentTo : null}
        sendAction={sendAction}
        onSend={sendCode}
        verifyAction={verifyAction}
        verifyLabel={translate(needsName ? 'account.createAccount' : 'account.signIn')}
      >
        <SignInFailure action={sendAction} fields={['phone']} />
        <SignInFailure action={verifyAction} fields={['code', 'displayName']} />
      </CodeForm>
    </>
  );
}
