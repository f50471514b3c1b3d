import { pickNumber } from '@vanity/core/rules/numbers';
import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { sql } from 'kysely';
import { defineTransactionRoute } from '../../define.ts';
import { findVisibleListing } from '../../views/listings.ts';

export default defineTransactionRoute('POST /v1/reports', async (tx, { user, body }) => {
  const listing =
    body.targetType === 'listing' ? await findVisibleListing(tx, body.targetId, user) : null;
  const reportedUser = requireFound(
    await tx.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', listing?.sellerId ?? body.targetId)
      .executeTakeFirst(),
  );
  if (reportedUser.id === user.id) throw new RefusalError(listing ? 'own_listing' : 'own_account');
  return tx.db
    .insertInto('reports')
    .values({
      ...body,
      reporterId: user.id,
      reportedUserId: reportedUser.id,
      number: listing && pickNumber(listing),
      createdAt: tx.getNow(),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'reporterId'])
        .where('status', '=', sql.lit('open'))
        .doUpdateSet({ reason: body.reason, note: body.note }),
    )
    .returning(['id', 'status'])
    .executeTakeFirstOrThrow();
});
