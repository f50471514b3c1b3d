import { getNumberKey } from '@vanity/core/rules/numbers';
import { getNumberTraits, type NumberTraits } from './number-traits.ts';
import type { Sale } from './sales.ts';

/** A limit for each segment and shape class, so that common shapes cannot displace rare ones. */
const MAX_SALES_PER_STRATUM = 150;
const MAX_SALE_COUNT = 20_000;

/**
 * Returns the sales to learn from, newest first. Of the orders between two accounts, and of the
 * orders for one number, only the newest counts: staged orders would otherwise confirm each other.
 */
export function selectSales(sales: Sale[]): { sale: Sale; traits: NumberTraits }[] {
  const orderKeys = new Set<string>();
  const stratumSizes = new Map<string, number>();
  const selectedSales = [];
  for (const sale of sales.toSorted((first, second) => second.soldOn.localeCompare(first.soldOn))) {
    if (sale.accountPair !== null) {
      if (orderKeys.has(sale.accountPair) || orderKeys.has(getNumberKey(sale))) continue;
      orderKeys.add(sale.accountPair).add(getNumberKey(sale));
    }
    const traits = getNumberTraits(sale);
    const stratum = `${traits.series}:${traits.shapeClass}`;
    const stratumSize = stratumSizes.get(stratum) ?? 0;
    if (stratumSize === MAX_SALES_PER_STRATUM) continue;
    stratumSizes.set(stratum, stratumSize + 1);
    selectedSales.push({ sale, traits });
    if (selectedSales.length === MAX_SALE_COUNT) break;
  }
  return selectedSales;
}
