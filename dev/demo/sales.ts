import { toMoney } from '@vanity/core/rules/money';
import { addDuration, DAY_MS, getUaeDate, type Timestamp } from '@vanity/core/rules/time';
import { refreshModels } from '@vanity/server/features/price-guide/model-cache';
import { createRandom, type Random } from '../random.ts';
import type { DevServer } from '../start-dev-server.ts';
import { generateNumber, generatePrice } from './numbers.ts';

const DEMO_SALE_COUNT = 900;
const DEMO_SALE_SEED = 1971;

/** Returns a sale from the year before `now`. */
export function generateSale(random: Random, now: Timestamp) {
  const number = generateNumber(random);
  return {
    ...number,
    price: toMoney(generatePrice(random, number)),
    soldOn: getUaeDate(addDuration(now, -random.nextInteger(1, 365) * DAY_MS)),
  };
}

/** Adds made-up sales if there are none, and returns once the price guide has learned them. */
export async function seedDemoSales({ context }: DevServer): Promise<void> {
  const existingSale = await context.db
    .selectFrom('referenceSales')
    .select('id')
    .where('isMadeUp', '=', true)
    .limit(1)
    .executeTakeFirst();
  if (!existingSale) {
    const random = createRandom(DEMO_SALE_SEED);
    const sales = Array.from({ length: DEMO_SALE_COUNT }, () => ({
      ...generateSale(random, context.getNow()),
      isMadeUp: true,
    }));
    await context.db
      .insertInto('referenceSales')
      .values(sales)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await refreshModels(context);
}
