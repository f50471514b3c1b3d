import type { Reply } from '@vanity/core/api/endpoints';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { useTranslator } from '../../state/preferences.ts';
import { ChartFrame } from '../../ui/chart-frame.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';

const HEIGHT = 48;
const MIN_BAR_HEIGHT = 2;
const SERIES = [
  { field: 'viewCount', color: 'text', labelKey: 'listing.viewCount' },
  { field: 'bidCount', color: 'good', labelKey: 'auction.bidCount' },
] as const;

export function ActivityChart({ days }: Pick<Reply<'GET /v1/me/listings/summary'>, 'days'>) {
  const palette = usePalette();
  const { translate } = useTranslator();
  const highestCount = Math.max(
    1,
    ...days.flatMap(({ viewCount, bidCount }) => [viewCount, bidCount]),
  );
  return (
    <Card>
      <Row wraps>
        <Text variant="strong" style={styles.title}>
          {translate('stock.activityPeriod', { days: days.length })}
        </Text>
        {SERIES.map(({ field, color, labelKey }) => (
          <Row key={field} gap={4}>
            <View style={[styles.swatch, { backgroundColor: palette[color] }]} />
            <Text variant="caption">
              {translate(labelKey, { count: days.reduce((sum, day) => sum + day[field], 0) })}
            </Text>
          </Row>
        ))}
      </Row>
      <ChartFrame
        label={translate('stock.activityChart')}
        height={HEIGHT}
        renderShapes={(width) => {
          const dayWidth = width / days.length;
          const barWidth = dayWidth * 0.38;
          return days.flatMap((day, dayIndex) =>
            SERIES.map(({ field, color }, seriesIndex) => {
              const height = Math.max(MIN_BAR_HEIGHT, (day[field] / highestCount) * HEIGHT);
              return (
                <Rect
                  key={`${day.day}:${field}`}
                  x={dayIndex * dayWidth + seriesIndex * barWidth}
                  y={HEIGHT - height}
                  width={barWidth}
                  height={height}
                  rx={1}
                  fill={palette[day[field] > 0 ? color : 'line']}
                />
              );
            }),
          );
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
