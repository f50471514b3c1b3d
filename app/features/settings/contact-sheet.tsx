import { parseEmail } from '@vanity/core/rules/accounts';
import { parseAccountPhone } from '@vanity/core/rules/phone';
import { useState } from 'react';
import { updateCurrentUser } from '../../api/auth.ts';
import { callApi } from '../../api/client.ts';
import { useAction } from '../../api/use-action.ts';
import { useTranslator } from '../../state/preferences.ts';
import type { CurrentUser } from '../../state/session.ts';
import { EmailField, PasswordField, PhoneField } from '../../ui/account-fields.tsx';
import { ActionFeedback } from '../../ui/action-feedback.tsx';
import { CodeForm } from '../../ui/code-form.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useForm } from '../../ui/use-form.ts';

/** Adds or changes the account's e-mail address or phone number. */
export function ContactSheet({
  kind,
  user,
  onClose,
}: {
  kind: 'email' | 'phone';
  user: CurrentUser;
  onClose: () => void;
}) {
  const { translate } = useTranslator();
  const form = useForm({
    email: user.emailVerified ? '' : (user.email ?? ''),
    phone: '',
    password: '',
  });
  const { email, phone, password } = form.values;
  const [sentTo, setSentTo] = useState<string | null>(null);
  const isEmail = kind === 'email';
  const needsPassword = isEmail && user.email === null;

  const sendAction = useAction(
    () =>
      isEmail
        ? callApi('POST /v1/me/email/request-code', { body: { email } })
        : callApi('POST /v1/me/phone/request-code', { body: { phone } }),
    () => setSentTo(form.values[kind]),
  );
  const verifyAction = useAction(
    (attempt, code: string) =>
      isEmail
        ? callApi('PUT /v1/me/email', {
            ...attempt,
            body: { email, code, password: needsPassword ? password : undefined },
          })
        : callApi('PUT /v1/me/phone', { ...attempt, body: { phone, code } }),
    (updatedUser) => {
      updateCurrentUser(updatedUser);
      onClose();
    },
  );
  const sendCode = () =>
    form.validateFields({ [kind]: isEmail ? parseEmail : parseAccountPhone }) && sendAction.run();
  const isSent = sentTo === form.values[kind];
  const Field = isEmail ? EmailField : PhoneField;
  return (
    <Sheet title={translate(`account.${kind}`)} onClose={onClose}>
      <Field {...form.getFieldProps(kind, sendAction)} onSubmitEditing={sendCode} />
      <CodeForm
        sentTo={isSent ? sentTo : null}
        sendAction={sendAction}
        onSend={sendCode}
        verifyAction={verifyAction}
        verifyLabel={translate('common.save')}
      >
        {isSent && needsPassword && (
          <PasswordField
            {...form.getFieldProps('password', verifyAction)}
            label={translate('account.newPassword')}
            isNew
          />
        )}
        <ActionFeedback action={sendAction} fields={[kind]} />
        <ActionFeedback action={verifyAction} fields={['code', 'password']} />
      </CodeForm>
    </Sheet>
  );
}
