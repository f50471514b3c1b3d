import type { ComponentProps, KeyboardEvent } from 'react';
import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'onPress'> & { onPress: () => void };

/** A control that may be a radio, checkbox or tab. The web renderer gives Space only to buttons. */
export function Selectable({ onPress, ...props }: Props) {
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || props.role === 'button' || props.disabled) return;
    event.preventDefault();
    onPress();
  }
  const keyboardProps: object = Platform.OS === 'web' ? { onKeyDown: handleKeyDown } : {};
  return <TouchableRipple {...props} {...keyboardProps} onPress={() => onPress()} />;
}
