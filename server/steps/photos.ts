import { hash, randomUUID } from 'node:crypto';
import { MAX_PHOTO_PIXELS, UNATTACHED_PHOTO_LIFETIME_MS } from '@vanity/core/rules/limits';
import { RefusalError } from '@vanity/core/rules/refusal';
import { addDuration } from '@vanity/core/rules/time';
import sharp from 'sharp';
import type { Context } from '../context.ts';
import { isAnyOf } from '../db/expressions.ts';
import { runIdempotentTransaction, type Idempotency } from '../db/idempotency.ts';
import type { PhotoKind } from '../db/row-types.ts';
import type { Transaction } from '../db/transaction.ts';
import { callOutsideService } from './outside-services.ts';

const MAX_STORED_DIMENSION = 1600;
/** SVG is excluded: it is a document that can reference other resources. */
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

async function normalizePhoto(content: Buffer): Promise<Buffer> {
  try {
    // Reading the header alone refuses an oversized image before any pixel is decoded.
    const { format, width, height } = await sharp(content, { limitInputPixels: false }).metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported image format ${format}`);
    if (width * height > MAX_PHOTO_PIXELS) {
      throw new RefusalError('photo_too_many_pixels', {
        field: 'file',
        megapixels: MAX_PHOTO_PIXELS / 1e6,
      });
    }
    // sharp writes no metadata unless asked, so the location and camera details are dropped.
    return await sharp(content, {
      limitInputPixels: MAX_PHOTO_PIXELS,
      autoOrient: true,
      failOn: 'error',
    })
      .resize(MAX_STORED_DIMENSION, MAX_STORED_DIMENSION, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    throw error instanceof RefusalError
      ? error
      : new RefusalError('not_a_photo', { field: 'file' });
  }
}

/** Returns the photo's id. The photo is deleted later unless a listing or a proof takes it. */
export async function storePhoto(
  context: Context,
  { ownerId, kind, content }: { ownerId: string; kind: PhotoKind; content: Buffer },
  idempotency: Idempotency | null,
): Promise<string> {
  const jpeg = await normalizePhoto(content);
  // The request hash of a multipart request does not cover its file.
  const uploadIdempotency = idempotency && {
    ...idempotency,
    requestHash: idempotency.requestHash + hash('sha256', jpeg),
  };
  // The row comes first, so that the store never holds a file that nothing would delete.
  const { id } = await runIdempotentTransaction(context, uploadIdempotency, (tx) =>
    tx.db
      .insertInto('photos')
      .values({
        id: randomUUID(),
        ownerId,
        kind,
        deleteDueAt: addDuration(tx.getNow(), UNATTACHED_PHOTO_LIFETIME_MS),
      })
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  // A repeat saves the file again, since the first save may have failed, unless it was deleted since.
  const photo = await context.db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (photo) await callOutsideService(context, () => context.ports.photoStore.savePhoto(id, jpeg));
  return id;
}

/** Makes `listing.photos` the listing's only photos, and queues its others for deletion. */
export async function attachPhotos(
  tx: Transaction,
  listing: { id: string; sellerId: string; photos: string[] },
): Promise<void> {
  const now = tx.getNow();
  const attached = await tx.db
    .updateTable('photos')
    .set({ listingId: listing.id, deleteDueAt: null })
    .where(isAnyOf('id', listing.photos))
    .where('ownerId', '=', listing.sellerId)
    .where('kind', '=', 'listing')
    .where((eb) => eb.or([eb('listingId', '=', listing.id), eb('deleteDueAt', '>', now)]))
    .returning('id')
    .execute();
  if (attached.length !== listing.photos.length)
    throw new RefusalError('photo_unavailable', { field: 'photos' });
  await tx.db
    .updateTable('photos')
    .set({ listingId: null, deleteDueAt: now })
    .where('listingId', '=', listing.id)
    .where((eb) => eb.not(isAnyOf('id', listing.photos)))
    .execute();
}
