import type { PriceGuide } from '@vanity/core/api/price-guide';
import { parseNumber, type TypedNumber } from '@vanity/core/rules/numbers';
import { isRefusal } from '@vanity/core/rules/refusal';
import { MINUTE_MS } from '@vanity/core/rules/time';
import { useApiQuery, type QueryState } from './queries.ts';

/** Has no data while `typedNumber` is not a valid number. */
export function usePriceGuide(typedNumber: TypedNumber): QueryState<PriceGuide> {
  const number = parseNumber(typedNumber);
  const query = isRefusal(number) ? undefined : number;
  return useApiQuery(
    'GET /v1/price-guide',
    { query },
    { enabled: query !== undefined, staleTime: 10 * MINUTE_MS },
  );
}
