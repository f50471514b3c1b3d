import { timingSafeEqual } from 'node:crypto';
import { PUBLIC_LISTING_STATUSES } from '@vanity/core/rules/listings';
import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import type { Context } from '../../context.ts';
import { defineRoute } from '../../define.ts';
import { callOutsideService } from '../../steps/outside-services.ts';
import { signPhoto } from '../../views/photos.ts';

function hasValidSignature(
  context: Context,
  photoId: string,
  { expires = 0, signature = '' },
): boolean {
  const expected = Buffer.from(signPhoto(context, photoId, expires));
  const actual = Buffer.from(signature);
  return (
    expires > Date.parse(context.getNow()) &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}

export default defineRoute('GET /v1/photos/:id', async (context, { id, query }) => {
  const { status, deleteDueAt } = requireFound(
    await context.db
      .selectFrom('photos')
      .leftJoin('listings', 'listings.id', 'photos.listingId')
      .select(['status', 'deleteDueAt'])
      .where('photos.id', '=', id)
      .executeTakeFirst(),
  );
  const isDeleted = deleteDueAt !== null && deleteDueAt <= context.getNow();
  const isPublic = status !== null && PUBLIC_LISTING_STATUSES.includes(status);
  if (isDeleted || !(isPublic || hasValidSignature(context, id, query)))
    throw new RefusalError('not_found');
  const content = requireFound(
    await callOutsideService(context, () => context.ports.photoStore.readPhoto(id)),
  );
  return { content, contentType: 'image/jpeg', cacheControl: 'private, max-age=3600' };
});
