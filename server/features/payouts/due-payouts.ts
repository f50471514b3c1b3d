import type { Money } from '@vanity/core/rules/money';
import { sql, type NotNull } from 'kysely';
import type { Context } from '../../context.ts';

/** Selects each payable balance, less the proceeds of orders that are disputed or not yet due. */
export function selectDuePayouts({ db, getNow }: Context) {
  const now = getNow();
  // Credits are negative, so adding the withheld entries subtracts them.
  // Correlating on seller_balances, not users, lets the planner stop after one page of balances.
  const dueAmount = sql<Money>`payable + (
    SELECT coalesce(sum(entry.amount), 0)
    FROM (
      SELECT id FROM orders
      WHERE seller_id = seller_balances.seller_id AND status = 'completed' AND payout_due_at > ${now}
      UNION SELECT id FROM orders
      WHERE seller_id = seller_balances.seller_id AND status = 'completed' AND is_disputed
    ) AS withheld
    JOIN ledger_entries AS entry ON entry.order_id = withheld.id AND entry.account = 'seller_payable')`;
  return db
    .selectFrom('sellerBalances')
    .innerJoin('users', 'users.id', 'sellerId')
    .select([
      'users.id',
      'sellerBalances.sequence',
      'displayName as sellerName',
      'iban',
      'accountName',
      dueAmount.as('amount'),
    ])
    .where('payable', '>', '0')
    .where('status', '=', 'active')
    .where('iban', 'is not', null)
    .where('payoutsPausedUntil', '<=', now)
    .where(dueAmount, '>', '0')
    .$narrowType<{ iban: NotNull; accountName: NotNull }>();
}

export function findDuePayout(context: Context, sellerId: string) {
  return selectDuePayouts(context).where('users.id', '=', sellerId).executeTakeFirst();
}
