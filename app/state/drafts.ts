import type { SaleMode } from '@vanity/core/rules/listings';
import type { NumberType } from '@vanity/core/rules/numbers';
import type { Refusal } from '@vanity/core/rules/refusal';
import { DEFAULT_REGION, type Region } from '@vanity/core/rules/regions';
import { DAY_MS, type Timestamp } from '@vanity/core/rules/time';
import { randomUUID } from 'expo-crypto';
import { proxy } from 'valtio';
import type { LocalFile } from '../device.ts';
import { clearChatDrafts } from './chat-drafts.ts';
import { getDevice } from './current-device.ts';

export const DEFAULT_AUCTION_DURATION_MS = 3 * DAY_MS;

export interface NumberFields {
  type: NumberType;
  region: Region;
  plateCode: string;
  value: string;
}

export interface DraftPhoto {
  /** Null until the photo is uploaded. */
  id: string | null;
  /** A picked file, or the URL of a stored photo. */
  source: LocalFile | string;
}

export interface ListingDraft extends NumberFields {
  localId: string;
  /** The stored listing that this draft edits, if any. */
  listingId: string | null;
  saleMode: SaleMode;
  price: string;
  startBid: string;
  reserve: string;
  minIncrement: string;
  /** A duration in milliseconds from publication, or a fixed time. */
  auctionEnd: number | Timestamp;
  description: string;
  photos: readonly DraftPhoto[];
}

export interface QueuedDraft {
  idempotencyKey: string;
  draft: ListingDraft;
  refusal: Refusal | null;
}

export const EMPTY_NUMBER: NumberFields = {
  type: 'plate',
  region: DEFAULT_REGION,
  plateCode: '',
  value: '',
};

export function createEmptyDraft(): ListingDraft {
  return {
    ...EMPTY_NUMBER,
    localId: randomUUID(),
    listingId: null,
    saleMode: 'fixed',
    price: '',
    startBid: '',
    reserve: '',
    minIncrement: '',
    auctionEnd: DEFAULT_AUCTION_DURATION_MS,
    description: '',
    photos: [],
  };
}

interface LocalDrafts {
  ownerId: string | null;
  newListing: ListingDraft;
  /** Unsaved edits by listing id. */
  edits: Record<string, ListingDraft>;
  queue: QueuedDraft[];
}

export const localDrafts = proxy<LocalDrafts>({
  ownerId: null,
  newListing: createEmptyDraft(),
  edits: {},
  queue: [],
});

/** Upload progress from 0 to 1, by file handle. */
export const uploadProgress = proxy<Record<string, number>>({});

export function discardDraftFiles(photos: readonly DraftPhoto[]): void {
  for (const { source } of photos)
    if (typeof source !== 'string') void getDevice().files.discardFile(source);
}

export function removeQueuedDraft(idempotencyKey: string): void {
  localDrafts.queue = localDrafts.queue.filter(
    (queued) => queued.idempotencyKey !== idempotencyKey,
  );
}

/** Moves a refused draft back to its form. Whatever that form held takes its place in the queue. */
export function reopenQueuedDraft(idempotencyKey: string): void {
  const draft = localDrafts.queue.find((queued) => queued.idempotencyKey === idempotencyKey)?.draft;
  if (!draft) return;
  removeQueuedDraft(idempotencyKey);
  if (draft.listingId) {
    localDrafts.edits[draft.listingId] = draft;
    return;
  }
  if (localDrafts.newListing.value !== '') enqueueDraft(localDrafts.newListing);
  localDrafts.newListing = draft;
}

export function enqueueDraft(draft: ListingDraft): void {
  localDrafts.queue.push({ idempotencyKey: randomUUID(), draft, refusal: null });
}

export function clearLocalDrafts(): void {
  clearChatDrafts();
  const { newListing, edits, queue } = localDrafts;
  for (const draft of [newListing, ...Object.values(edits), ...queue.map((queued) => queued.draft)])
    discardDraftFiles(draft.photos);
  Object.assign(localDrafts, {
    ownerId: null,
    newListing: createEmptyDraft(),
    edits: {},
    queue: [],
  });
}
