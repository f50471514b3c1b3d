import { defineRoute } from '../../define.ts';

export default defineRoute('POST /v1/auth/sign-out', async ({ db }, { user }) => {
  // The session's device tokens are deleted with it.
  await db.deleteFrom('sessions').where('id', '=', user.sessionId).execute();
  return {};
});
