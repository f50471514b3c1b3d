import { useState } from 'react';
import { useTranslator } from '../state/preferences.ts';
import { IconButton } from './button.tsx';
import { TextField, type TextFieldProps } from './text-field.tsx';

type Props = Partial<TextFieldProps>;

export function EmailField(props: Props) {
  const { translate } = useTranslator();
  return (
    <TextField
      label={translate('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      isLeftToRight
      {...props}
    />
  );
}

export function PhoneField(props: Props) {
  const { translate } = useTranslator();
  return (
    <TextField
      label={translate('account.phone')}
      inputMode="tel"
      autoComplete="tel"
      isLeftToRight
      {...props}
    />
  );
}

export function NameField(props: Props) {
  const { translate } = useTranslator();
  return (
    <TextField
      label={translate('account.displayName')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

export function CodeField(props: Props) {
  const { translate } = useTranslator();
  return (
    <TextField
      label={translate('account.code')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      isLeftToRight
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }) {
  const { translate } = useTranslator();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={translate('account.password')}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      isLeftToRight
      trailing={
        <IconButton
          icon={isVisible ? 'hide' : 'show'}
          color="quiet"
          label={translate(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
