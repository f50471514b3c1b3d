import { sql } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { selectNumberHolders } from '../../db/listing-rows.ts';
import { fetchPage, mapPage } from '../../db/pagination.ts';
import { defineRoute } from '../../define.ts';
import { getSignedPhotoUrl } from '../../views/photos.ts';

export default defineRoute('GET /v1/moderation/proofs', async (context, { user, query }) => {
  const ownContestedListings = selectNumberHolders(context)
    .clearSelect()
    .select('listings.id')
    .where('sellerId', '=', user.id)
    .where(sql<boolean>`listings.number_key = ownership_proofs.number_key`);
  const proofs = context.db
    .selectFrom('ownershipProofs')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('ownershipProofs')
    .select('displayName as userName')
    .where('ownershipProofs.status', '=', 'open')
    // A certificate would let a moderator pose as the owner of a number that they have listed.
    .where((eb) => eb.not(eb.exists(ownContestedListings)));
  const page = await fetchPage(proofs, 'ownershipProofs.sequence', query, 'asc');
  const listings = await selectNumberHolders(context)
    .where(
      isAnyOf(
        'numberKey',
        page.items.map(({ numberKey }) => numberKey),
      ),
    )
    .execute();
  return mapPage(page, (proof) => ({
    ...proof,
    certificateUrl: getSignedPhotoUrl(context, proof.certificateId),
    contestedListingId:
      listings.find(
        ({ numberKey, sellerId }) => numberKey === proof.numberKey && sellerId !== proof.userId,
      )?.id ?? null,
  }));
});
