import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { CONTROL_RADIUS, usePalette, type Tone } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

export function Tag({
  label,
  tone = 'accent',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const palette = usePalette();
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: palette[`${tone}Background`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function Notice({
  text,
  tone = 'accent',
  icon,
  children,
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}) {
  const palette = usePalette();
  useAnnouncement(tone === 'urgent' ? text : null);
  return (
    <View style={[styles.notice, { backgroundColor: palette[`${tone}Background`] }]}>
      <Row gap={10} role={tone === 'urgent' ? 'alert' : 'status'}>
        {icon && <Icon name={icon} size={20} color={tone} />}
        <Text fills color={tone === 'quiet' ? 'text' : tone} style={styles.noticeText}>
          {text}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6 },
  notice: { gap: 8, padding: 12, borderRadius: CONTROL_RADIUS },
  noticeText: { fontSize: 14, lineHeight: 22 },
});
