import type { VanityNumber } from '@vanity/core/rules/numbers';
import type { NumberTraits } from './number-traits.ts';
import type { Sale } from './sales.ts';

export interface FittedSale extends Sale {
  ageYears: number;
  /** The absolute error of predicting this sale from the others, in standard deviations. */
  errorScore: number;
}

/** The sales of one series and digit count. */
export interface Segment {
  series: string;
  digitCount: number;
  sales: FittedSale[];
  /** The shape scores of `sales`, concatenated. */
  shapeScores: Float32Array;
}

const NEIGHBOUR_COUNT = 24;
/** In the unit of the squared distance between shape scores. */
const DISTANCES = { series: 24, perDigit: 40, code: 2, value: 2, perYear: 2 };

export function groupIntoSegments(sales: { sale: FittedSale; traits: NumberTraits }[]): Segment[] {
  const salesBySeries = Map.groupBy(sales, ({ traits }) => traits.series);
  return [...salesBySeries].flatMap(([series, seriesSales]) =>
    [...Map.groupBy(seriesSales, ({ traits }) => traits.digits.length)].map(
      ([digitCount, members]) => ({
        series,
        digitCount,
        sales: members.map(({ sale }) => sale),
        shapeScores: Float32Array.from(members.flatMap(({ traits }) => traits.shapeScores)),
      }),
    ),
  );
}

function getSegmentDistance({ series, digitCount }: Segment, traits: NumberTraits): number {
  return (
    (series === traits.series ? 0 : DISTANCES.series) +
    DISTANCES.perDigit * Math.abs(digitCount - traits.digits.length)
  );
}

function getShapeDistance(segment: Segment, saleIndex: number, shapeScores: number[]): number {
  const offset = saleIndex * shapeScores.length;
  return shapeScores.reduce(
    (sum, score, index) => sum + (score - (segment.shapeScores[offset + index] ?? 0)) ** 2,
    0,
  );
}

/** Returns the sales that are most similar to `number`, most similar first. */
export function findNeighbours(
  segments: Segment[],
  number: VanityNumber,
  traits: NumberTraits,
): FittedSale[] {
  const rankedSegments = segments
    .map((segment) => ({ segment, segmentDistance: getSegmentDistance(segment, traits) }))
    .sort((first, second) => first.segmentDistance - second.segmentDistance);
  const nearest: { sale: FittedSale; distance: number }[] = [];
  const getDistanceLimit = () => nearest[NEIGHBOUR_COUNT - 1]?.distance ?? Infinity;

  for (const { segment, segmentDistance } of rankedSegments) {
    if (segmentDistance >= getDistanceLimit()) break;
    for (const [saleIndex, sale] of segment.sales.entries()) {
      const distance =
        segmentDistance +
        getShapeDistance(segment, saleIndex, traits.shapeScores) +
        (sale.plateCode === number.plateCode ? 0 : DISTANCES.code) +
        (sale.value === number.value ? 0 : DISTANCES.value) +
        DISTANCES.perYear * sale.ageYears;
      if (distance >= getDistanceLimit()) continue;
      const rank = nearest.findLastIndex((other) => other.distance <= distance) + 1;
      nearest.splice(rank, 0, { sale, distance });
      nearest.splice(NEIGHBOUR_COUNT);
    }
  }
  return nearest.map(({ sale }) => sale);
}
