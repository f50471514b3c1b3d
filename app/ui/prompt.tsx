import { useState, type ComponentType, type ReactNode } from 'react';
import { useAction, type Attempt } from '../api/use-action.ts';
import { ActionFeedback } from './action-feedback.tsx';
import { WriteButton, type ButtonProps } from './button.tsx';
import { Sheet } from './sheet.tsx';
import { TextField, type TextFieldProps } from './text-field.tsx';
import { Text } from './text.tsx';
import { requireText, useForm, type FieldParser } from './use-form.ts';

export interface PromptField<Name extends string> extends TextFieldProps {
  name: Name;
  Input?: ComponentType<TextFieldProps>;
  /** The default requires any text. */
  parse?: FieldParser;
  initialValue?: string;
}

interface PromptProps<Name extends string> {
  title: string;
  message?: string;
  fields?: PromptField<Name>[];
  confirmLabel?: string;
  isDestructive?: boolean;
  send: (attempt: Attempt, values: Record<Name, string>) => Promise<unknown>;
  onDone?: () => void;
  children?: ReactNode;
}

/** A sheet that confirms one write, optionally after collecting text. */
export function PromptSheet<Name extends string>({
  title,
  message,
  fields = [],
  confirmLabel = title,
  isDestructive,
  send,
  onDone,
  onClose,
  children,
}: PromptProps<Name> & { onClose: () => void }) {
  const form = useForm(
    Object.fromEntries(fields.map(({ name, initialValue = '' }) => [name, initialValue])),
  );
  const action = useAction(send, () => {
    onClose();
    onDone?.();
  });
  const submitForm = () =>
    form.validateFields(
      Object.fromEntries(fields.map(({ name, parse = requireText }) => [name, parse])),
    ) && action.run(form.values);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <WriteButton
          grow={1}
          kind={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          action={action}
          onPress={submitForm}
        />
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
      {fields.map(
        ({
          name,
          Input = TextField,
          parse: _parse,
          initialValue: _initialValue,
          ...inputProps
        }) => (
          <Input key={name} {...inputProps} {...form.getFieldProps(name, action)} />
        ),
      )}
      <ActionFeedback action={action} fields={fields.map(({ name }) => name)} />
    </Sheet>
  );
}

/** A button labelled `title` that opens its prompt. */
export function PromptButton<Name extends string>({
  kind,
  icon,
  grow,
  isDisabled,
  ...prompt
}: PromptProps<Name> & Pick<ButtonProps, 'kind' | 'icon' | 'grow' | 'isDisabled'>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <WriteButton
        kind={kind ?? (prompt.isDestructive ? 'danger' : 'secondary')}
        icon={icon}
        grow={grow}
        isDisabled={isDisabled}
        label={prompt.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PromptSheet {...prompt} onClose={() => setIsOpen(false)} />}
    </>
  );
}
