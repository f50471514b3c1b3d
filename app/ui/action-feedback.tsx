import { useState } from 'react';
import { updateCurrentUser } from '../api/auth.ts';
import { callApi } from '../api/client.ts';
import { useAction, type ActionState } from '../api/use-action.ts';
import { useTranslator } from '../state/preferences.ts';
import { useCurrentUser, type CurrentUser } from '../state/session.ts';
import { CodeForm } from './code-form.tsx';
import { RefusalNotice, type RefusalNoticeProps } from './refusal-notice.tsx';
import { Sheet } from './sheet.tsx';
import { EmailSignInForm, PhoneSignInForm } from './sign-in-forms.tsx';
import { Text } from './text.tsx';

function VerificationSheet({ email, action }: { email: string; action: ActionState }) {
  const { translate } = useTranslator();
  const [isSent, setIsSent] = useState(false);
  const sendAction = useAction(
    () => callApi('POST /v1/me/email/request-code', { body: { email } }),
    () => setIsSent(true),
  );
  const verifyAction = useAction(
    (_attempt, code: string) => callApi('PUT /v1/me/email', { body: { email, code } }),
    (user) => {
      updateCurrentUser(user);
      action.retry();
    },
  );
  return (
    <Sheet title={translate('account.confirmEmail')} onClose={action.reset}>
      <Text>{translate('account.confirmEmailMessage', { email })}</Text>
      <CodeForm
        sentTo={isSent ? email : null}
        sendAction={sendAction}
        onSend={sendAction.run}
        verifyAction={verifyAction}
        verifyLabel={translate('common.continue')}
      >
        <RefusalNotice action={sendAction} />
        <RefusalNotice action={verifyAction} fields={['code']} />
      </CodeForm>
    </Sheet>
  );
}

function FreshSignInSheet({ user, action }: { user: CurrentUser; action: ActionState }) {
  const { translate } = useTranslator();
  return (
    <Sheet title={translate('account.signIn')} onClose={action.reset}>
      <Text>{translate('refusal.fresh_sign_in_required')}</Text>
      {user.email ? (
        <EmailSignInForm fixedIdentifier={user.email} onSignedIn={action.retry} />
      ) : (
        <PhoneSignInForm fixedIdentifier={user.phone ?? undefined} onSignedIn={action.retry} />
      )}
    </Sheet>
  );
}

/** Shows why a write was refused. If the user can clear the cause here, the write then continues. */
export function ActionFeedback({ action, fields }: RefusalNoticeProps) {
  const user = useCurrentUser();
  if (action.refusal?.code === 'verification_required' && user?.email)
    return <VerificationSheet email={user.email} action={action} />;
  if (action.refusal?.code === 'fresh_sign_in_required' && user)
    return <FreshSignInSheet user={user} action={action} />;
  return <RefusalNotice action={action} fields={fields} />;
}
