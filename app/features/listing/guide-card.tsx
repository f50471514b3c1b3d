import type { Listing } from '@vanity/core/api/listings';
import { getShownPrice } from '@vanity/core/rules/listings';
import { usePriceGuide } from '../../api/price-guide.ts';
import { toNumberParams } from '../../navigation/number-params.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Card, Row } from '../../ui/layout.tsx';
import { PriceRange } from '../../ui/price-range.tsx';
import { Text } from '../../ui/text.tsx';

export function GuideCard({ listing }: { listing: Listing }) {
  const { translate } = useTranslator();
  const navigation = useAppNavigation();
  const guide = usePriceGuide(listing).data;
  if (!guide) return null;
  const { estimate, low, high } = guide;
  return (
    <Card onPress={() => navigation.push('PriceGuide', toNumberParams(listing))}>
      <Row spreads>
        <Text variant="strong">{translate('priceGuide.title')}</Text>
        {guide.comparables.length > 0 && (
          <Text variant="caption" color="accent">
            {translate('priceGuide.seeSimilar')}
          </Text>
        )}
      </Row>
      {estimate && low && high ? (
        <>
          <PriceRange low={low} high={high} marker={getShownPrice(listing) ?? estimate} />
          <Text variant="caption">
            {translate('priceGuide.estimateSentence', { amount: estimate })}{' '}
            {guide.usesMadeUpSales && translate('priceGuide.madeUpNotice')}
          </Text>
        </>
      ) : (
        <Text variant="caption">{translate('priceGuide.tooLittleEvidence')}</Text>
      )}
    </Card>
  );
}
