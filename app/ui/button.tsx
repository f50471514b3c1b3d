import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { ActionState } from '../api/use-action.ts';
import { useIsReadOnly } from '../state/connection.ts';
import { CountBadge } from './count-badge.tsx';
import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';
import { CONTROL_RADIUS, TOUCH_TARGET, usePalette, type ColorName } from './theme.ts';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** The button's share of its row's width. */
  grow?: number;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'urgent',
  link: 'accent',
} as const;

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  grow,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const palette = usePalette();
  const color = LABEL_COLORS[kind];
  const appearance =
    kind === 'primary'
      ? { backgroundColor: palette.primary, borderColor: palette.primary }
      : { backgroundColor: palette.surface, borderColor: palette.inputLine };
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      borderless
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        kind === 'link' ? styles.link : appearance,
        { flexGrow: grow },
        isDisabled && styles.disabled,
      ]}
    >
      <>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette[color]} />
        ) : (
          icon && <Icon name={icon} size={18} color={color} />
        )}
        <Text variant="strong" color={color} align="center">
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

/** A button that writes to the server, so it is disabled while the app is read-only. */
export function WriteButton({
  action,
  isDisabled,
  ...props
}: ButtonProps & { action?: ActionState }) {
  const isReadOnly = useIsReadOnly();
  return <Button {...props} isBusy={action?.isPending} isDisabled={isDisabled || isReadOnly} />;
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  badge?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  size,
  color,
  isFilled,
  isDisabled,
  badge,
}: IconButtonProps) {
  return (
    <View>
      <TouchableRipple
        role="button"
        aria-label={badge ? `${label} (${badge})` : label}
        borderless
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.iconButton, isDisabled && styles.disabled]}
      >
        <Icon name={icon} size={size} color={color} isFilled={isFilled} />
      </TouchableRipple>
      {badge ? <CountBadge aria-hidden text={badge} style={styles.badge} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    borderWidth: 0,
    paddingHorizontal: 4,
    paddingVertical: 0,
    gap: 6,
  },
  disabled: { opacity: 0.45 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 2, end: 0, pointerEvents: 'none' },
});
