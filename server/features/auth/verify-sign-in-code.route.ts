import { RefusalError } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { redeemOneTimeCode } from '../../steps/one-time-codes.ts';
import { startSession } from './start-session.ts';

export default defineRoute('POST /v1/auth/verify-code', (context, { body, translator }) => {
  const { phone, code, displayName } = body;
  return redeemOneTimeCode(context, { purpose: 'sign_in', recipient: phone, code }, async (tx) => {
    const existingUser = await tx.db
      .selectFrom('users')
      .selectAll()
      .where('phone', '=', phone)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (existingUser) return startSession(tx, existingUser);
    if (!displayName) throw new RefusalError('display_name_required', { field: 'displayName' });
    const newUser = await tx.db
      .insertInto('users')
      .values({
        phone,
        displayName,
        locale: translator.locale,
        mutedPushGroups: [],
        createdAt: tx.getNow(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return startSession(tx, newUser);
  });
});
