import type { Money } from '@vanity/core/rules/money';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../state/preferences.ts';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

const RANGE_START_PERCENT = 20;
const RANGE_WIDTH_PERCENT = 60;
const MARKER_SIZE = 16;

/** Shows where `marker` lies relative to the range, on a logarithmic scale. */
export function PriceRange({ low, high, marker }: { low: Money; high: Money; marker: Money }) {
  const palette = usePalette();
  const { formatMoney } = useTranslator();
  const fraction =
    Math.log(Number(marker) / Number(low)) / Math.log(Number(high) / Number(low)) || 0;
  const markerPercent = Math.min(
    98,
    Math.max(2, RANGE_START_PERCENT + RANGE_WIDTH_PERCENT * fraction),
  );
  return (
    <Column gap={8} style={styles.container}>
      <View aria-hidden style={[styles.track, { backgroundColor: palette.line }]}>
        <View style={[styles.track, styles.range, { backgroundColor: palette.accent }]} />
        <View
          style={[
            styles.marker,
            {
              start: `${markerPercent}%`,
              backgroundColor: palette.text,
              borderColor: palette.surface,
            },
          ]}
        />
      </View>
      <Row spreads style={styles.labels}>
        <Text variant="caption">{formatMoney(low)}</Text>
        <Text variant="caption">{formatMoney(high)}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 6 },
  track: { height: 6, borderRadius: 3 },
  range: { marginStart: `${RANGE_START_PERCENT}%`, width: `${RANGE_WIDTH_PERCENT}%` },
  marker: {
    position: 'absolute',
    top: -5,
    marginStart: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
  labels: { paddingHorizontal: '8%' },
});
