import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Text } from './text.tsx';
import { CARD_RADIUS, GAP, usePalette } from './theme.ts';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  fills?: boolean;
}

export function Column({ gap = GAP, fills, style, ...props }: StackProps) {
  return <View {...props} style={[{ gap }, fills && styles.filling, style]} />;
}

export function Row({
  gap = 8,
  lineGap = gap,
  fills,
  wraps,
  spreads,
  style,
  ...props
}: StackProps & { wraps?: boolean; spreads?: boolean; lineGap?: number }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: gap, rowGap: lineGap },
        fills && styles.filling,
        wraps && styles.wrapping,
        spreads && styles.spreading,
        style,
      ]}
    />
  );
}

export function Card({
  onPress,
  gap = 8,
  style,
  children,
  ...props
}: Omit<StackProps, 'fills' | 'hitSlop'> & { onPress?: () => void }) {
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    { backgroundColor: palette.surface, borderColor: palette.line, gap },
    style,
  ];
  if (!onPress)
    return (
      <View {...props} style={cardStyle}>
        {children}
      </View>
    );
  return (
    <TouchableRipple {...props} role="button" borderless onPress={onPress} style={cardStyle}>
      <>{children}</>
    </TouchableRipple>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Column gap={action ? 0 : 8}>
      <Row spreads>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export function DetailRow({
  label,
  value,
  isTotal,
}: {
  label: string;
  value: string;
  isTotal?: boolean;
}) {
  return (
    <Row spreads>
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'quiet'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'heading' : 'body'} align="end" selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  filling: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
  spreading: { justifyContent: 'space-between' },
  card: { borderRadius: CARD_RADIUS, borderWidth: 1, padding: 14 },
});
