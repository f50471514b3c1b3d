import { getNumberKey, parseNumber } from '@vanity/core/rules/numbers';
import { RefusalError, unwrapResult } from '@vanity/core/rules/refusal';
import { defineTransactionRoute } from '../../define.ts';
import { lockActiveUser } from '../../steps/locks.ts';

export default defineTransactionRoute('POST /v1/ownership/proofs', async (tx, { user, body }) => {
  const number = unwrapResult(parseNumber(body));
  await lockActiveUser(tx, user.id);
  const certificate = await tx.db
    .updateTable('photos')
    .set({ deleteDueAt: null })
    .where('id', '=', body.certificateId)
    .where('ownerId', '=', user.id)
    .where('kind', '=', 'certificate')
    .where('deleteDueAt', '>', tx.getNow())
    .returning('id')
    .executeTakeFirst();
  if (!certificate) throw new RefusalError('photo_unavailable', { field: 'certificateId' });
  return tx.db
    .insertInto('ownershipProofs')
    .values({
      userId: user.id,
      number,
      numberKey: getNumberKey(number),
      certificateId: certificate.id,
      createdAt: tx.getNow(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
});
