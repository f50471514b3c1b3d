import { parseNumber, pickNumber } from '@vanity/core/rules/numbers';
import { unwrapResult } from '@vanity/core/rules/refusal';
import { sql } from 'kysely';
import { defineRoute } from '../../define.ts';

const MIN_SALE_COUNT = 5;

export default defineRoute('GET /v1/price-guide', async ({ db }, { query }) => {
  const number = unwrapResult(parseNumber(query));
  const sales = await db
    .selectFrom('referenceSales')
    .selectAll()
    .where('type', '=', number.type)
    .where('region', 'is not distinct from', number.region)
    .where(sql`length(value)`, '=', number.value.length)
    .orderBy('soldOn', 'desc')
    .limit(200)
    .execute();
  const prices = sales.map(({ price }) => price).sort((a, b) => Number(a) - Number(b));
  const getQuantile = (fraction: number) =>
    prices.length < MIN_SALE_COUNT ? null : (prices[Math.floor(fraction * prices.length)] ?? null);
  return {
    estimate: getQuantile(0.5),
    low: getQuantile(0.1),
    high: getQuantile(0.9),
    comparables: sales.slice(0, 8).map((sale) => ({ ...sale, number: pickNumber(sale) })),
    saleCount: sales.length,
    usesMadeUpSales: sales.some(({ isMadeUp }) => isMadeUp),
  };
});
