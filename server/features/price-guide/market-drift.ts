import { DAY_MS, getDurationMs } from '@vanity/core/rules/time';
import type { Term } from './regression.ts';

/** A change of the price level between two consecutive periods that have sales. */
export interface DriftStep {
  startsOn: string;
  elapsedYears: number;
}

/** Log prices follow a random walk for the whole market, plus one for each series. */
const MARKET_VARIANCE_PER_YEAR = 0.1 ** 2;
const SERIES_VARIANCE_PER_YEAR = 0.1 ** 2;
const MAX_STEP_COUNT = 12;
const MIN_PERIOD_SALE_COUNT = 5;

export function getElapsedYears(startDate: string, endDate: string): number {
  return Math.max(0, getDurationMs(startDate, endDate) / (365 * DAY_MS));
}

/** Periods are quarters during the year before `priceLevelDate`, and calendar years before that. */
function getPeriodStart(date: string, priceLevelDate: string): string {
  const monthIndex = getElapsedYears(date, priceLevelDate) < 1 ? Number(date.slice(5, 7)) - 1 : 0;
  const startMonth = monthIndex - (monthIndex % 3) + 1;
  return `${date.slice(0, 4)}-${String(startMonth).padStart(2, '0')}-01`;
}

/** Returns the latest date since which enough numbers have sold to show the price level. */
export function findPriceLevelDate(saleDates: string[]): string | undefined {
  return saleDates.toSorted().slice(-MIN_PERIOD_SALE_COUNT)[0];
}

/** A period with too few sales is merged into the one before it. */
export function findDriftSteps(saleDates: string[], priceLevelDate: string): DriftStep[] {
  const starts = [...Map.groupBy(saleDates, (date) => getPeriodStart(date, priceLevelDate))]
    .filter(([, dates]) => dates.length >= MIN_PERIOD_SALE_COUNT)
    .map(([startsOn]) => startsOn)
    .sort();
  return starts
    .map((startsOn, index) => ({
      startsOn,
      elapsedYears: getElapsedYears(starts[index - 1] ?? startsOn, startsOn),
    }))
    .slice(1)
    .slice(-MAX_STEP_COUNT);
}

/** A sale has a term for each later step, so a prediction without any is for the newest period. */
export function getDriftTerms(steps: DriftStep[], soldOn: string, series: string): Term[] {
  return steps
    .filter(({ startsOn }) => startsOn > soldOn)
    .flatMap(({ startsOn, elapsedYears }) => [
      {
        name: `drift:${startsOn}`,
        value: 1,
        priorVariance: MARKET_VARIANCE_PER_YEAR * elapsedYears,
      },
      {
        name: `series drift:${series}:${startsOn}`,
        value: 1,
        priorVariance: SERIES_VARIANCE_PER_YEAR * elapsedYears,
      },
    ]);
}

export function getDriftVariance(startDate: string, endDate: string): number {
  return (
    (MARKET_VARIANCE_PER_YEAR + SERIES_VARIANCE_PER_YEAR) * getElapsedYears(startDate, endDate)
  );
}
