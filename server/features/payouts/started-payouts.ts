import type { Context } from '../../context.ts';

/** Selects the same columns as `selectDuePayouts`, with the values that they had at the start. */
export function selectStartedPayouts({ db }: Context) {
  return db
    .selectFrom('startedPayouts')
    .innerJoin('users', 'users.id', 'startedPayouts.sellerId')
    .innerJoin('sellerBalances', 'sellerBalances.sellerId', 'users.id')
    .select([
      'users.id',
      'sellerBalances.sequence',
      'displayName as sellerName',
      'startedPayouts.iban',
      'startedPayouts.accountName',
      'amount',
    ]);
}

export function findStartedPayout(context: Context, sellerId: string) {
  return selectStartedPayouts(context).where('users.id', '=', sellerId).executeTakeFirst();
}
