import { NUMBER_TYPES, type NumberType } from '@vanity/core/rules/numbers';
import {
  findDriftSteps,
  findPriceLevelDate,
  getDriftTerms,
  getElapsedYears,
} from './market-drift.ts';
import { groupIntoSegments, type Segment } from './neighbours.ts';
import { getPriceTerms } from './price-terms.ts';
import { getQuantile } from './quantile.ts';
import type { Regression } from './regression.ts';
import { fitRobustRegression } from './robust-regression.ts';
import type { Sale } from './sales.ts';
import { selectSales } from './select-sales.ts';

export const RANGE_COVERAGE = 0.8;
/** From this many real sales of a number type, its made-up sales are ignored. */
const SUFFICIENT_REAL_SALE_COUNT = 100;

export interface PriceModel {
  type: NumberType;
  usesMadeUpSales: boolean;
  saleCount: number;
  /** The date whose prices the regression predicts. */
  priceLevelDate: string;
  /** The regression predicts the difference from this value. */
  medianLogPrice: number;
  regression: Regression;
  /** The `RANGE_COVERAGE` quantile of the sales' error scores. */
  rangeScore: number;
  segments: Segment[];
}

function fitModel(type: NumberType, sales: Sale[]): PriceModel | null {
  const selectedSales = selectSales(sales);
  const saleDates = selectedSales.map(({ sale }) => sale.soldOn);
  const priceLevelDate = findPriceLevelDate(saleDates);
  if (!priceLevelDate) return null;
  const getLogPrice = ({ price }: Sale) => Math.log(Number(price));
  const medianLogPrice = getQuantile(
    selectedSales.map(({ sale }) => getLogPrice(sale)),
    0.5,
  );
  const driftSteps = findDriftSteps(saleDates, priceLevelDate);
  const { regression, scoredSamples } = fitRobustRegression(
    selectedSales.map(({ sale, traits }) => ({
      sale,
      traits,
      terms: [
        ...getPriceTerms(sale, traits),
        ...getDriftTerms(driftSteps, sale.soldOn, traits.series),
      ],
      target: getLogPrice(sale) - medianLogPrice,
    })),
  );
  const fittedSales = scoredSamples.map(({ sample: { sale, traits }, errorScore }) => ({
    traits,
    sale: { ...sale, ageYears: getElapsedYears(sale.soldOn, priceLevelDate), errorScore },
  }));
  return {
    type,
    usesMadeUpSales: selectedSales.some(({ sale }) => sale.isMadeUp),
    saleCount: selectedSales.length,
    priceLevelDate,
    medianLogPrice,
    regression,
    rangeScore: getQuantile(
      fittedSales.map(({ sale }) => sale.errorScore),
      RANGE_COVERAGE,
    ),
    segments: groupIntoSegments(fittedSales),
  };
}

/**
 * Fits a model of the real sales for each number type. While those are few, it is followed by a
 * fallback model that includes the made-up sales.
 */
export function fitModels(sales: Sale[]): PriceModel[] {
  return NUMBER_TYPES.flatMap((type) => {
    const salesOfType = sales.filter((sale) => sale.type === type);
    const realSales = salesOfType.filter(({ isMadeUp }) => !isMadeUp);
    const needsFallback =
      realSales.length < Math.min(salesOfType.length, SUFFICIENT_REAL_SALE_COUNT);
    return [fitModel(type, realSales), needsFallback ? fitModel(type, salesOfType) : null];
  }).filter((model) => model !== null);
}
