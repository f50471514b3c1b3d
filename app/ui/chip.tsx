import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconName } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Selectable } from './selectable.tsx';
import { Text } from './text.tsx';
import { READING_WIDTH, SCREEN_PADDING, TOUCH_TARGET, usePalette } from './theme.ts';

interface ChipProps {
  label: string;
  onPress: () => void;
  example?: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  accessibleLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  example,
  icon,
  role = 'button',
  accessibleLabel,
  isSelected = false,
  isDisabled,
}: ChipProps) {
  const palette = usePalette();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Selectable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      borderless
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: palette[isSelected ? 'primary' : 'surface'],
          borderColor: palette[isSelected ? 'primary' : 'line'],
        },
        role === 'tab' && styles.tab,
        isDisabled && styles.disabled,
      ]}
    >
      <>
        <Text color={color} style={styles.label}>
          {label}
        </Text>
        {example ? (
          <Text variant="strong" color="accent" style={styles.label}>
            {example}
          </Text>
        ) : null}
        {icon && <Icon name={icon} size={16} color={color} />}
      </>
    </Selectable>
  );
}

/** A horizontal scroller that extends to the screen's edges. */
export function ScrollRow({ children, gap = 8 }: { children: ReactNode; gap?: number }) {
  // A mouse cannot swipe, so a wide window shows the scroll bar.
  const isWide = useWindowDimensions().width > READING_WIDTH;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={{ gap, paddingHorizontal: SCREEN_PADDING }}
    >
      {children}
    </ScrollView>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  selected: Value | undefined;
  getLabel: (option: Value) => string;
  onSelect: (option: Value) => void;
}

export function ChoiceChips<Value extends string | number>({
  label,
  options,
  selected,
  getLabel,
  onSelect,
  showsLabel,
  isDisabled,
}: ChoiceProps<Value> & { showsLabel?: boolean; isDisabled?: boolean }) {
  return (
    <Column gap={6}>
      {showsLabel && <Text variant="caption">{label}</Text>}
      <Row wraps role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getLabel(option)}
            isSelected={option === selected}
            isDisabled={isDisabled}
            onPress={() => onSelect(option)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function TabChips<Value extends string>({
  label,
  options,
  selected,
  getLabel,
  onSelect,
}: ChoiceProps<Value>) {
  return (
    <Row wraps role="tablist" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="tab"
          label={getLabel(option)}
          isSelected={option === selected}
          onPress={() => onSelect(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 15,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
  },
  tab: { flexGrow: 1, maxWidth: 220, paddingHorizontal: 8 },
  label: { fontSize: 14 },
  disabled: { opacity: 0.55 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
});
