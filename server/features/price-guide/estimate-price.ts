import type { PriceGuide } from '@vanity/core/api/price-guide';
import { MAX_PRICE, MIN_PRICE } from '@vanity/core/rules/limits';
import { toMoney, type Money } from '@vanity/core/rules/money';
import { pickNumber, type VanityNumber } from '@vanity/core/rules/numbers';
import { RANGE_COVERAGE, type PriceModel } from './fit-models.ts';
import { getDriftVariance } from './market-drift.ts';
import { findNeighbours, type FittedSale, type Segment } from './neighbours.ts';
import { getNumberTraits, type NumberTraits } from './number-traits.ts';
import { getPriceTerms } from './price-terms.ts';
import { getQuantile } from './quantile.ts';
import { encodeTerms, getFittedVariance, multiplyRow } from './regression.ts';

const COMPARABLE_COUNT = 8;
const MIN_SERIES_SALE_COUNT = 5;
const MIN_DIGIT_COUNT_SALE_COUNT = 5;
/** The largest uncertainty about the typical log price at which an estimate is given. */
const MAX_MODEL_VARIANCE = 0.5 ** 2;
/** The range's half-width under a normal distribution, and the sale count that it is worth. */
const PRIOR_RANGE = { score: 1.2816, saleCount: 10 };
const NO_ESTIMATE = { estimate: null, low: null, high: null };

function hasEnoughSales({ segments }: PriceModel, traits: NumberTraits): boolean {
  const countSales = (isIncluded: (segment: Segment) => boolean) =>
    segments.filter(isIncluded).reduce((count, { sales }) => count + sales.length, 0);
  return (
    countSales(({ series }) => series === traits.series) >= MIN_SERIES_SALE_COUNT &&
    countSales(({ digitCount }) => digitCount === traits.digits.length) >=
      MIN_DIGIT_COUNT_SALE_COUNT
  );
}

/**
 * Returns the range's half-width in standard deviations, from the errors on held-out sales. It is
 * wider where `neighbours` were harder to predict than the rest of the market.
 */
function calibrateRange(model: PriceModel, neighbours: FittedSale[]): number {
  const localScore = getQuantile(
    neighbours.map(({ errorScore }) => errorScore),
    RANGE_COVERAGE,
  );
  const sampleShare = model.saleCount / (model.saleCount + PRIOR_RANGE.saleCount);
  return (
    sampleShare * Math.max(localScore, model.rangeScore) + (1 - sampleShare) * PRIOR_RANGE.score
  );
}

/** Rounds to three significant digits, since more would overstate the precision. */
function convertToPrice(logPrice: number): Money {
  const price = Math.max(Number(MIN_PRICE), Math.min(Number(MAX_PRICE), Math.exp(logPrice)));
  return toMoney(Math.round(Number(price.toPrecision(3))));
}

function applyModel(model: PriceModel, number: VanityNumber, today: string): PriceGuide {
  const { regression, saleCount, usesMadeUpSales, priceLevelDate } = model;
  const traits = getNumberTraits(number);
  const neighbours = findNeighbours(model.segments, number, traits);
  const comparables = neighbours.slice(0, COMPARABLE_COUNT).map((sale) => ({
    number: pickNumber(sale),
    price: sale.price,
    soldOn: sale.soldOn,
    isMadeUp: sale.isMadeUp,
  }));
  const evidence = { comparables, saleCount, usesMadeUpSales };

  const row = encodeTerms(regression.columnByName, getPriceTerms(number, traits));
  const modelVariance = getFittedVariance(row, regression.covariance) + row.omittedVariance;
  if (!hasEnoughSales(model, traits) || modelVariance > MAX_MODEL_VARIANCE)
    return { ...NO_ESTIMATE, ...evidence };

  const logPrice = model.medianLogPrice + multiplyRow(row, regression.coefficients);
  const variance =
    modelVariance + regression.noiseVariance + getDriftVariance(priceLevelDate, today);
  const halfWidth = calibrateRange(model, neighbours) * Math.sqrt(variance);
  return {
    estimate: convertToPrice(logPrice),
    low: convertToPrice(logPrice - halfWidth),
    high: convertToPrice(logPrice + halfWidth),
    ...evidence,
  };
}

/** Answers from the first of the number type's `models` that has enough evidence. */
export function estimatePrice(
  models: PriceModel[],
  number: VanityNumber,
  today: string,
): PriceGuide {
  const guides = models
    .filter(({ type }) => type === number.type)
    .map((model) => applyModel(model, number, today));
  return (
    guides.find(({ estimate }) => estimate !== null) ??
    guides[0] ?? { ...NO_ESTIMATE, comparables: [], saleCount: 0, usesMadeUpSales: false }
  );
}
