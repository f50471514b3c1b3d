import { addDuration, type Timestamp } from '@vanity/core/rules/time';
import type { LocalFile } from '../device.ts';
import { getDevice } from '../state/current-device.ts';
import {
  discardDraftFiles,
  localDrafts,
  removeQueuedDraft,
  uploadProgress,
  type ListingDraft,
  type QueuedDraft,
} from '../state/drafts.ts';
import { session } from '../state/session.ts';
import { callApi, FILE_TRANSFER_TIMEOUT_MS, isTransientFailure, toRefusal } from './client.ts';
import { queryClient } from './query-client.ts';

let isSyncing = false;

export async function uploadPhoto(
  key: 'POST /v1/photos' | 'POST /v1/ownership/certificates',
  file: LocalFile,
): Promise<string> {
  uploadProgress[file.handle] = 0;
  try {
    const body = await getDevice().files.createUploadBody(file);
    const { id } = await callApi(
      key,
      { body },
      {
        timeout: FILE_TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => {
          if (file.handle in uploadProgress) uploadProgress[file.handle] = progress;
        },
      },
    );
    return id;
  } finally {
    delete uploadProgress[file.handle];
  }
}

/** Stores each id on the draft as it arrives, so that a retry uploads only the remaining photos. */
export async function uploadDraftPhotos(draft: ListingDraft): Promise<string[]> {
  for (const photo of draft.photos) {
    if (photo.id === null && typeof photo.source !== 'string')
      photo.id = await uploadPhoto('POST /v1/photos', photo.source);
  }
  return draft.photos.flatMap(({ id }) => id ?? []);
}

/** An auction's duration counts from `publishedAt`, which is null for a draft. */
export function toListingInput(draft: ListingDraft, publishedAt: Timestamp | null) {
  const {
    type,
    value,
    plateCode,
    region,
    saleMode,
    price,
    startBid,
    reserve,
    minIncrement,
    description,
    auctionEnd,
  } = draft;
  const endsAt =
    typeof auctionEnd === 'string'
      ? auctionEnd
      : publishedAt && addDuration(publishedAt, auctionEnd);
  return {
    type,
    value,
    plateCode,
    region,
    saleMode,
    price,
    startBid,
    reserve,
    minIncrement,
    description,
    endsAt,
  };
}

async function syncDraft(queued: QueuedDraft): Promise<void> {
  const { draft, idempotencyKey } = queued;
  try {
    const body = { ...toListingInput(draft, null), photos: await uploadDraftPhotos(draft) };
    // The draft may have been deleted, or its owner signed out, during the upload.
    if (!localDrafts.queue.includes(queued)) return;
    if (draft.listingId)
      await callApi('PATCH /v1/listings/:id', { id: draft.listingId, body, idempotencyKey });
    else await callApi('POST /v1/listings', { body, idempotencyKey });
  } catch (error) {
    const refusal = toRefusal(error);
    if (isTransientFailure(error) || refusal?.code === 'unauthenticated') throw error;
    // A reused key means that another window of the app has already synced this draft.
    if (refusal?.code !== 'idempotency_key_reused') {
      queued.refusal = refusal;
      return;
    }
  }
  removeQueuedDraft(idempotencyKey);
  discardDraftFiles(draft.photos);
  void queryClient.invalidateQueries();
}

/** Sends the queued drafts in order. After a transient failure the rest wait for the next call. */
export async function syncQueuedDrafts(): Promise<void> {
  if (isSyncing) return;
  isSyncing = true;
  const findNextDraft = () =>
    session.token ? localDrafts.queue.find(({ refusal }) => refusal === null) : undefined;
  try {
    for (let queued = findNextDraft(); queued; queued = findNextDraft()) await syncDraft(queued);
  } catch {
    // The draft stays queued and is shown as waiting to sync.
  } finally {
    isSyncing = false;
  }
}
