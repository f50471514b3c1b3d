import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Icon } from './icon.tsx';
import { Column } from './layout.tsx';
import { Menu, MenuRow } from './menu-row.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { CONTROL_RADIUS, usePalette } from './theme.ts';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  selected: Value;
  getLabel: (option: Value) => string;
  onSelect: (option: Value) => void;
}

export function OptionSheet<Value extends string>({
  label,
  options,
  selected,
  getLabel,
  onSelect,
  onClose,
}: Props<Value> & { onClose: () => void }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <Menu>
        {options.map((option) => (
          <MenuRow
            key={option}
            label={getLabel(option)}
            isSelected={option === selected}
            onPress={() => {
              onSelect(option);
              onClose();
            }}
          />
        ))}
      </Menu>
    </Sheet>
  );
}

export function SelectField<Value extends string>({
  isDisabled,
  ...props
}: Props<Value> & { isDisabled?: boolean }) {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = props.getLabel(props.selected);
  return (
    <Column gap={4}>
      <Text variant="caption" aria-hidden numberOfLines={1}>
        {props.label}
      </Text>
      <TouchableRipple
        role="button"
        aria-label={`${props.label}: ${selectedLabel}`}
        borderless
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[
          styles.frame,
          {
            backgroundColor: palette[isDisabled ? 'quietBackground' : 'surface'],
            borderColor: palette.inputLine,
          },
        ]}
      >
        <>
          <Text fills numberOfLines={1}>
            {selectedLabel}
          </Text>
          <Icon name="expand" size={18} />
        </>
      </TouchableRipple>
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    paddingEnd: 10,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
});
