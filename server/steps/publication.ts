import type { ListingValues, SaleTerms } from '@vanity/core/forms/listing-form';
import { AUCTION_REMINDER_LEAD_MS, FIXED_PRICE_LIFETIME_MS } from '@vanity/core/rules/limits';
import { getNumberKey, type VanityNumber } from '@vanity/core/rules/numbers';
import { detectPatterns } from '@vanity/core/rules/patterns';
import { toAccountPhone } from '@vanity/core/rules/phone';
import { assertAllowed, type Refusal } from '@vanity/core/rules/refusal';
import { addDuration, type Timestamp } from '@vanity/core/rules/time';
import { isAnyOf } from '../db/expressions.ts';
import { selectNumberHolders } from '../db/listing-rows.ts';
import type { Transaction } from '../db/transaction.ts';
import type { UserRow } from '../views/users.ts';
import { checkContactVerified } from './account-checks.ts';

/** Returns validated form values together with the columns that are derived from them. */
export function getContentColumns(values: ListingValues) {
  return { ...values, numberKey: getNumberKey(values), patterns: detectPatterns(values) };
}

export function getDeadlineColumns({ endsAt }: SaleTerms, listedAt: Timestamp, now: Timestamp) {
  if (endsAt === null)
    return { expiresAt: addDuration(listedAt, FIXED_PRICE_LIFETIME_MS), reminderDueAt: null };
  const reminderDueAt = addDuration(endsAt, -AUCTION_REMINDER_LEAD_MS);
  return { expiresAt: null, reminderDueAt: reminderDueAt > now ? reminderDueAt : null };
}

export function checkCanPublishNumber(
  { settings }: Transaction,
  seller: UserRow,
  number: VanityNumber,
): Refusal | null {
  if (!settings.tradedTypes.includes(number.type))
    return { code: 'type_not_traded', field: 'type' };
  const isOnlySignInMethod =
    seller.passwordHash === null && seller.phone === toAccountPhone(number.value);
  return isOnlySignInMethod ? { code: 'sign_in_number_listed', field: 'value' } : null;
}

interface NumberOwnership {
  /** The number keys that the seller has proved they own. */
  verifiedKeys: Set<string>;
  /** The number keys that are listed, or that an upheld claim reserves for another user. */
  takenKeys: Set<string>;
}

/** Every path that makes a listing active must consult this. */
export async function findNumberOwnership(
  tx: Transaction,
  sellerId: string,
  numberKeys: string[],
): Promise<NumberOwnership> {
  const ownership: NumberOwnership = { verifiedKeys: new Set(), takenKeys: new Set() };
  if (numberKeys.length === 0) return ownership;

  // A claim replaces a listing with a reservation. Reading in this order sees at least one of them.
  const listings = await selectNumberHolders(tx)
    .clearSelect()
    .select('numberKey')
    .where(isAnyOf('numberKey', numberKeys))
    .execute();
  for (const { numberKey } of listings) ownership.takenKeys.add(numberKey);

  const now = tx.getNow();
  const proofs = await tx.db
    .selectFrom('verifiedOwners')
    .select(['numberKey', 'userId', 'reservedUntil'])
    .where(isAnyOf('numberKey', numberKeys))
    .where('expiresAt', '>', now)
    .execute();
  for (const { numberKey, userId, reservedUntil } of proofs) {
    if (userId === sellerId) ownership.verifiedKeys.add(numberKey);
    else if (reservedUntil !== null && now < reservedUntil) ownership.takenKeys.add(numberKey);
  }
  return ownership;
}

/** Records that a locked seller is publishing, and returns the ownership of `numberKeys`. */
export async function beginPublication(
  tx: Transaction,
  seller: UserRow,
  numberKeys: string[],
): Promise<NumberOwnership> {
  if (numberKeys.length > 0) {
    assertAllowed(checkContactVerified(tx, seller));
    const lastListedAt = tx.getNow();
    await tx.db.updateTable('users').set({ lastListedAt }).where('id', '=', seller.id).execute();
  }
  return findNumberOwnership(tx, seller.id, numberKeys);
}
