import { isolateLeftToRight } from '@vanity/core/locales/format';
import { formatPhone, toE164 } from '@vanity/core/rules/phone';
import { Linking } from 'react-native';
import { Button } from './button.tsx';

export function CallButton({ phone }: { phone: string }) {
  return (
    <Button
      icon="phone"
      label={isolateLeftToRight(formatPhone(phone))}
      onPress={() => void Linking.openURL(`tel:${toE164(phone)}`)}
    />
  );
}
