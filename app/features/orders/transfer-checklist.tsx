import type { Order } from '@vanity/core/api/orders';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useTranslator } from '../../state/preferences.ts';
import { Icon } from '../../ui/icon.tsx';
import { Card, Row, Section } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';

const PLATE_STEPS = [
  'order.plateStep1',
  'order.plateStep2',
  'order.plateStep3',
  'order.plateStep4',
] as const;
const PHONE_STEPS = ['order.phoneStep1', 'order.phoneStep2', 'order.phoneStep3'] as const;

export function TransferChecklist({ order }: { order: Order }) {
  const palette = usePalette();
  const { translate, formatInteger } = useTranslator();
  const { region } = order.number;
  return (
    <Section title={translate('order.checklist')}>
      <Card gap={12}>
        {(region ? PLATE_STEPS : PHONE_STEPS).map((key, index) => (
          <Row key={key} gap={10}>
            <View style={[styles.stepNumber, { backgroundColor: palette.accentBackground }]}>
              <Text variant="label" color="accent">
                {formatInteger(index + 1)}
              </Text>
            </View>
            <Text fills>{translate(key, { region: region && translate(`number.${region}`) })}</Text>
          </Row>
        ))}
        <Divider />
        {(['buyer', 'seller'] as const).map((role) => {
          const isConfirmed = order[`${role}Confirmed`];
          return (
            <Row key={role} gap={10}>
              <Icon
                name={isConfirmed ? 'selected' : 'clock'}
                size={24}
                color={isConfirmed ? 'good' : 'quiet'}
              />
              <Text fills color={isConfirmed ? 'good' : 'quiet'}>
                {translate(isConfirmed ? `order.${role}Confirmed` : `order.${role}NotConfirmed`)}
              </Text>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  stepNumber: {
    minWidth: 24,
    minHeight: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
