import { parseOneTimeCode } from '@vanity/core/rules/accounts';
import type { ReactNode } from 'react';
import type { Action, ActionState } from '../api/use-action.ts';
import { useTranslator } from '../state/preferences.ts';
import { CodeField } from './account-fields.tsx';
import { Button } from './button.tsx';
import { Text } from './text.tsx';
import { useForm } from './use-form.ts';

interface Props {
  /** Where the code went, or null before one is sent. */
  sentTo: string | null;
  sendAction: ActionState;
  onSend: () => void;
  verifyAction: Action<string>;
  verifyLabel: string;
  /** Fields and messages that go between the code and the buttons. */
  children?: ReactNode;
}

/** The two steps of every one-time code flow: send the code, then enter it. */
export function CodeForm({
  sentTo,
  sendAction,
  onSend,
  verifyAction,
  verifyLabel,
  children,
}: Props) {
  const { translate } = useTranslator();
  const form = useForm({ code: '' });
  const submitCode = () =>
    form.validateFields({ code: parseOneTimeCode }) && verifyAction.run(form.values.code);
  if (sentTo === null) {
    return (
      <>
        {children}
        <Button
          kind="primary"
          label={translate('account.sendCode')}
          isBusy={sendAction.isPending}
          onPress={onSend}
        />
      </>
    );
  }
  return (
    <>
      <Text color="quiet">{translate('account.codeSent', { recipient: sentTo })}</Text>
      <CodeField {...form.getFieldProps('code', verifyAction)} onSubmitEditing={submitCode} />
      {children}
      <Button
        kind="primary"
        label={verifyLabel}
        isBusy={verifyAction.isPending}
        onPress={submitCode}
      />
      <Button
        kind="link"
        label={translate('account.resendCode')}
        isBusy={sendAction.isPending}
        onPress={onSend}
      />
    </>
  );
}
