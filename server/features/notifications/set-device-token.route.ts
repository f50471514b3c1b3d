import { defineTransactionRoute } from '../../define.ts';

export default defineTransactionRoute('PUT /v1/me/device-token', async ({ db }, { user, body }) => {
  const owner = { userId: user.id, sessionId: user.sessionId, platform: body.platform };
  // A session has one device, and a device belongs to whoever signed in on it last.
  await db.deleteFrom('deviceTokens').where('sessionId', '=', user.sessionId).execute();
  await db
    .insertInto('deviceTokens')
    .values({ token: body.token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
  return {};
});
