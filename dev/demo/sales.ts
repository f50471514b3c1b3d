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

/** Also marks a demo order as made up, since the price guide prefers an order's reference sale. */
export async function insertMadeUpSales(
  { context }: DevServer,
  sales: ReturnType<typeof generateSale>[],
): Promise<void> {
  await context.db
    .insertInto('referenceSales')
    .values(sales.map((sale) => ({ ...sale, isMadeUp: true })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Adds the made-up sales once, and returns when the price guide has learned them. */
export async function seedDemoSales(server: DevServer): Promise<void> {
  const { db, getNow } = server.context;
  const { saleCount } = await db
    .selectFrom('referenceSales')
    .select(db.fn.countAll<number>().as('saleCount'))
    .where('isMadeUp', '=', true)
    .executeTakeFirstOrThrow();
  if (saleCount < DEMO_SALE_COUNT) {
    const random = createRandom(DEMO_SALE_SEED);
    const sales = Array.from({ length: DEMO_SALE_COUNT }, () => generateSale(random, getNow()));
    await insertMadeUpSales(server, sales);
  }
  await refreshModels(server.context);
}
