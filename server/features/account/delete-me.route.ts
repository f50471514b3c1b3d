import { isPositive } from '@vanity/core/rules/money';
import { RefusalError, type RefusalCode } from '@vanity/core/rules/refusal';
import { sql } from 'kysely';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import { defineRoute } from '../../define.ts';
import { expireListings } from '../../steps/end-listings.ts';
import { updateListings } from '../../steps/listing-writes.ts';
import { lockUserListings } from '../../steps/lock-user-listings.ts';
import { lockUser } from '../../steps/locks.ts';
import { expireOffers } from '../../steps/offers.ts';
import { erasePersonalData } from './erase-personal-data.ts';

async function hasOpenOrders({ db }: Transaction, userId: string): Promise<boolean> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.or([eb('buyerId', '=', userId), eb('sellerId', '=', userId)]))
    .where((eb) =>
      eb.or([eb('status', 'in', ['pending_payment', 'awaiting_transfer']), eb.ref('isDisputed')]),
    )
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

export default defineRoute('DELETE /v1/me', (context, { user, translator }) =>
  runTransaction(context, async (tx) => {
    await lockUser(tx, user.id);
    const { ownListings, biddingListings } = await lockUserListings(tx, user.id);
    const activeListings = ownListings.filter((listing) => listing.status === 'active');
    const balance = await tx.db
      .selectFrom('sellerBalances')
      .leftJoin('startedPayouts', 'startedPayouts.sellerId', 'sellerBalances.sellerId')
      .select(['payable', 'amount as startedAmount'])
      .where('sellerBalances.sellerId', '=', user.id)
      .executeTakeFirst();

    const blockers: RefusalCode[] = [];
    if (biddingListings.some((listing) => listing.highBidderId === user.id))
      blockers.push('leading_bids');
    if (activeListings.some((listing) => listing.bidCount > 0)) blockers.push('auctions_with_bids');
    if (await hasOpenOrders(tx, user.id)) blockers.push('open_orders');
    if (balance && (isPositive(balance.payable) || balance.startedAmount !== null))
      blockers.push('unpaid_payouts');
    if (blockers.length > 0) {
      const blockerList = new Intl.ListFormat(translator.locale).format(
        blockers.map((code) => translator.describeRefusal({ code })),
      );
      throw new RefusalError('deletion_blocked', { blockers, blockerList });
    }

    await expireListings(tx, activeListings);
    await updateListings(
      tx,
      ownListings.map((listing) => ({ listing, changes: { description: '', photos: [] } })),
    );
    await expireOffers(tx, sql`offers.buyer_id = ${user.id}`);
    await erasePersonalData(tx, user.id);
    return {};
  }),
);
