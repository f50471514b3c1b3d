import type { PriceGuide } from '@vanity/core/api/price-guide';
import { parseNumber } from '@vanity/core/rules/numbers';
import { isRefusal } from '@vanity/core/rules/refusal';
import { useEffect, useState } from 'react';
import { usePriceGuide } from '../../api/price-guide.ts';
import { parseNumberParams, toNumberParams } from '../../navigation/number-params.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Card, Column, Row, Section } from '../../ui/layout.tsx';
import { Notice, Tag } from '../../ui/notice.tsx';
import { NumberInputs, NumberPreview } from '../../ui/number-inputs.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { PriceRange } from '../../ui/price-range.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryFallback } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { SalesChart } from './sales-chart.tsx';

function GuideResult({
  guide: { estimate, low, high, comparables, usesMadeUpSales },
}: {
  guide: PriceGuide;
}) {
  const { translate, formatMoney, formatDay } = useTranslator();
  const range = estimate && low && high ? { estimate, low, high } : null;
  return (
    <>
      {range ? (
        <Card gap={4}>
          <Text variant="caption">{translate('priceGuide.estimate')}</Text>
          <Text variant="display">{formatMoney(range.estimate)}</Text>
          <PriceRange {...range} marker={range.estimate} />
          <Text variant="caption">{translate('priceGuide.rangeExplanation')}</Text>
        </Card>
      ) : (
        <EmptyState
          icon="chart"
          title={translate('priceGuide.noEstimate')}
          message={translate('priceGuide.tooLittleEvidence')}
        />
      )}
      {usesMadeUpSales && <Notice text={translate('priceGuide.madeUpNotice')} />}
      {comparables.length > 0 && (
        <Section title={translate('priceGuide.similarSales')}>
          <Card gap={12}>
            {range && <SalesChart {...range} sales={comparables} />}
            {comparables.map(({ number, price, soldOn, isMadeUp }, index) => (
              <Row key={index} spreads>
                <NumberPlate number={number} width={132} />
                <Column fills gap={0}>
                  <Text variant="strong" align="end">
                    {formatMoney(price)}
                  </Text>
                  <Row wraps gap={4} style={{ justifyContent: 'flex-end' }}>
                    {isMadeUp && <Tag tone="quiet" label={translate('priceGuide.madeUp')} />}
                    <Text variant="caption">{formatDay(soldOn)}</Text>
                  </Row>
                </Column>
              </Row>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function PriceGuideScreen({ route, navigation }: ScreenProps<'PriceGuide'>) {
  const { translate } = useTranslator();
  const [fields, setFields] = useState(() => parseNumberParams(route.params));
  const settledFields = useDebouncedValue(fields);
  const guide = usePriceGuide(settledFields);
  useEffect(
    () => navigation.replaceParams(toNumberParams(settledFields)),
    [navigation, settledFields],
  );
  const number = parseNumber(settledFields);
  const refusal = isRefusal(number) ? number : null;
  return (
    <Screen title={translate('priceGuide.title')}>
      <NumberPreview fields={fields} />
      <NumberInputs
        fields={fields}
        onChange={(changes) => setFields({ ...fields, ...changes })}
        refusals={refusal?.field && refusal.code !== 'required' ? { [refusal.field]: refusal } : {}}
      />
      {refusal && (
        <EmptyState
          icon="chart"
          title={translate('priceGuide.promptTitle')}
          message={translate('priceGuide.prompt')}
        />
      )}
      {!refusal &&
        (guide.data ? <GuideResult guide={guide.data} /> : <QueryFallback query={guide} />)}
    </Screen>
  );
}
