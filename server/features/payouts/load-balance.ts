import type { Balance } from '@vanity/core/api/orders';
import { ZERO_AMOUNT } from '@vanity/core/rules/money';
import type { Context } from '../../context.ts';

export async function loadBalance({ db, getNow }: Context, sellerId: string): Promise<Balance> {
  const row = await db
    .selectFrom('users')
    .leftJoin('sellerBalances', 'sellerId', 'users.id')
    .select(['held', 'payable', 'paid', 'iban', 'accountName', 'payoutsPausedUntil'])
    .where('id', '=', sellerId)
    .executeTakeFirstOrThrow();
  const isPaused = row.payoutsPausedUntil !== null && row.payoutsPausedUntil > getNow();
  return {
    ...row,
    held: row.held ?? ZERO_AMOUNT,
    payable: row.payable ?? ZERO_AMOUNT,
    paid: row.paid ?? ZERO_AMOUNT,
    payoutsPausedUntil: isPaused ? row.payoutsPausedUntil : null,
  };
}
