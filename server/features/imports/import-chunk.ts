import { getNumberKey, type VanityNumber } from '@vanity/core/rules/numbers';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import type { Region } from '@vanity/core/rules/regions';
import { indexById } from '../../db/expressions.ts';
import type { ListingRow } from '../../db/listing-rows.ts';
import type { Transaction } from '../../db/transaction.ts';
import { createListings } from '../../steps/create-listings.ts';
import { lockActiveUser, lockListings } from '../../steps/locks.ts';
import { reviseListings } from '../../steps/revise-listings.ts';
import type { UserRow } from '../../views/users.ts';
import { findListingsByValue, matchListing } from './match-listing.ts';
import type { ListingRowInput } from './parse-listing-row.ts';
import { planRow, type RowPlan } from './plan-row.ts';

export interface ImportOptions {
  sellerId: string;
  shouldPublish: boolean;
  defaultRegion: Region | null;
}

interface RowTarget {
  line: number;
  number: VanityNumber | null;
  /** The number key and the listing id that no later row of the file may refer to. */
  claimedKeys: string[];
}

type PlannedRow = RowTarget & { plan: RowPlan | Refusal };

export type ImportedRow = RowTarget & {
  result: { outcome: RowPlan['outcome']; listing: ListingRow } | Refusal;
};

function planRows(
  rows: ListingRowInput[],
  listingsByValue: Map<string, ListingRow[]>,
  earlierLineByKey: ReadonlyMap<string, number>,
  { defaultRegion, shouldPublish }: ImportOptions,
): PlannedRow[] {
  const lineByKey = new Map<string, number>();
  return rows.map(({ line, number: rowNumber, content, listingId }) => {
    const match = isRefusal(rowNumber)
      ? rowNumber
      : matchListing(
          rowNumber,
          listingId,
          listingsByValue.get(rowNumber.value) ?? [],
          defaultRegion,
        );
    if (isRefusal(match)) return { line, number: null, claimedKeys: [], plan: match };

    const { number, listing } = match;
    const numberKey = getNumberKey(number);
    // An export repeats a number that has several listings, each with its own id.
    const key = listing?.id === listingId ? listingId : numberKey;
    const firstLine = earlierLineByKey.get(key) ?? lineByKey.get(key);
    if (firstLine)
      return { line, number, claimedKeys: [], plan: { code: 'duplicate_row', firstLine } };

    const plan = isRefusal(content) ? content : planRow(match, content, shouldPublish);
    if (isRefusal(plan)) return { line, number, claimedKeys: [], plan };
    const claimedKeys = listing ? [numberKey, listing.id] : [numberKey];
    for (const claimedKey of claimedKeys) lineByKey.set(claimedKey, line);
    return { line, number, claimedKeys, plan };
  });
}

async function applyPlans(
  tx: Transaction,
  seller: UserRow,
  plans: RowPlan[],
  shouldPublish: boolean,
): Promise<Map<RowPlan, ListingRow | Refusal | undefined>> {
  const updates = plans.filter((plan) => plan.outcome === 'updated');
  // Only listings that change are locked, so an unchanged auction keeps taking bids.
  const lockedListings = indexById(
    await lockListings(
      tx,
      updates.map(({ revision }) => revision.listing.id),
    ),
  );
  const revisions = updates.flatMap((plan) => {
    const listing = lockedListings.get(plan.revision.listing.id);
    return listing ? [{ ...plan.revision, listing, plan }] : [];
  });
  const revised = await reviseListings(tx, seller, revisions);

  const creations = plans.filter((plan) => plan.outcome === 'created');
  const inputs = creations.map(({ input }) => input);
  const created = await createListings(tx, seller, inputs, shouldPublish);
  return new Map<RowPlan, ListingRow | Refusal | undefined>([
    ...revisions.map(({ plan }, index) => [plan, revised[index]] as const),
    ...creations.map((plan, index) => [plan, created[index]] as const),
  ]);
}

/** `earlierLineByKey` holds the line of each key that a row of an earlier chunk claimed. */
export async function importChunk(
  tx: Transaction,
  rows: ListingRowInput[],
  earlierLineByKey: ReadonlyMap<string, number>,
  options: ImportOptions,
): Promise<ImportedRow[]> {
  // Matching under the seller's lock stops concurrent imports from creating one number twice.
  const seller = await lockActiveUser(tx, options.sellerId);
  const values = rows.flatMap(({ number }) => (isRefusal(number) ? [] : number.value));
  const listingsByValue = await findListingsByValue(tx, seller.id, values);
  const plannedRows = planRows(rows, listingsByValue, earlierLineByKey, options);
  const plans = plannedRows.flatMap(({ plan }) => (isRefusal(plan) ? [] : plan));
  const savedByPlan = await applyPlans(tx, seller, plans, options.shouldPublish);

  return plannedRows.map(({ plan, ...target }): ImportedRow => {
    if (isRefusal(plan) || plan.outcome === 'unchanged') return { ...target, result: plan };
    // A draft that was deleted between the match and its lock has no result.
    const saved = savedByPlan.get(plan) ?? { code: 'not_found' };
    return {
      ...target,
      result: isRefusal(saved) ? saved : { outcome: plan.outcome, listing: saved },
    };
  });
}
