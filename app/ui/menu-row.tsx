import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { Icon, type IconName } from './icon.tsx';
import { Card, Column, Row } from './layout.tsx';
import { Selectable } from './selectable.tsx';
import { Text } from './text.tsx';
import type { ReactNode } from 'react';

export function Menu({ children }: { children: ReactNode }) {
  return (
    <Card gap={0} style={styles.menu}>
      {children}
    </Card>
  );
}

function RowLabel({ label, detail }: { label: string; detail?: string }) {
  return (
    <Column fills gap={0}>
      <Text>{label}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Column>
  );
}

interface MenuRowProps {
  label: string;
  onPress: () => void;
  detail?: string;
  icon?: IconName;
  /** Makes the row one option of a choice. */
  isSelected?: boolean;
}

export function MenuRow({ label, onPress, detail, icon, isSelected }: MenuRowProps) {
  const isOption = isSelected !== undefined;
  return (
    <Selectable role={isOption ? 'radio' : 'button'} aria-checked={isSelected} onPress={onPress}>
      <Row gap={12} style={styles.row}>
        {icon && <Icon name={icon} color="accent" />}
        <RowLabel label={label} detail={detail} />
        {isOption ? (
          <Icon
            name={isSelected ? 'selected' : 'unselected'}
            color={isSelected ? 'primary' : 'quiet'}
          />
        ) : (
          <Icon name="forward" size={18} color="quiet" />
        )}
      </Row>
    </Selectable>
  );
}

export function SwitchRow({
  label,
  detail,
  isOn,
  onChange,
}: {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}) {
  return (
    <Row gap={12} style={styles.row}>
      <RowLabel label={label} detail={detail} />
      <Switch aria-label={label} value={isOn} onValueChange={onChange} style={styles.switch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  menu: { padding: 0, overflow: 'hidden' },
  row: { minHeight: 54, paddingHorizontal: 14, paddingVertical: 8 },
  switch: { height: 28 },
});
