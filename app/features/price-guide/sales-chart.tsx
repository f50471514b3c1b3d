import type { PriceGuide } from '@vanity/core/api/price-guide';
import type { Money } from '@vanity/core/rules/money';
import { Circle, Line, Rect } from 'react-native-svg';
import { useTranslator } from '../../state/preferences.ts';
import { ChartFrame } from '../../ui/chart-frame.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';

const HEIGHT = 120;
const INSET = 10;

interface Props {
  sales: PriceGuide['comparables'];
  estimate: Money;
  low: Money;
  high: Money;
}

/** Plots the similar sales in date order against the range, on a logarithmic price scale. */
export function SalesChart({ sales, estimate, low, high }: Props) {
  const palette = usePalette();
  const { translate, formatDay } = useTranslator();
  const orderedSales = [...sales].sort((first, second) =>
    first.soldOn.localeCompare(second.soldOn),
  );
  const logPrices = [low, high, ...sales.map(({ price }) => price)].map((price) =>
    Math.log(Number(price)),
  );
  const top = Math.max(...logPrices);
  const span = top - Math.min(...logPrices) || 1;
  const getY = (price: Money) =>
    INSET + ((top - Math.log(Number(price))) / span) * (HEIGHT - 2 * INSET);
  return (
    <Column gap={4}>
      <ChartFrame
        label={translate('priceGuide.chart')}
        height={HEIGHT}
        renderShapes={(width) => (
          <>
            <Rect
              x={0}
              y={getY(high)}
              width={width}
              height={getY(low) - getY(high)}
              rx={8}
              fill={palette.accentBackground}
            />
            <Line
              x1={0}
              x2={width}
              y1={getY(estimate)}
              y2={getY(estimate)}
              stroke={palette.accent}
              strokeDasharray="4 4"
            />
            {orderedSales.map(({ price }, index) => (
              <Circle
                key={index}
                cx={((index + 0.5) / sales.length) * width}
                cy={getY(price)}
                r={5}
                fill={palette.text}
              />
            ))}
          </>
        )}
      />
      <Row spreads>
        {[orderedSales[0], orderedSales.at(-1)].map(
          (sale, index) =>
            sale && (
              <Text key={index} variant="caption">
                {formatDay(sale.soldOn)}
              </Text>
            ),
        )}
      </Row>
    </Column>
  );
}
