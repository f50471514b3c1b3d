import type { ListingRow } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';
import { findPartyIds } from '../../steps/listing-parties.ts';

export function findInvolvedUserIds(tx: Transaction, listing: ListingRow): Promise<string[]> {
  return findPartyIds(tx, [listing]);
}
