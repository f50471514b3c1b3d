import { defineRoute } from '../../define.ts';
import { sendOneTimeCode } from '../../steps/one-time-codes.ts';

export default defineRoute(
  'POST /v1/auth/request-password-reset',
  async (context, { body, translator }) => {
    const user = await context.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', body.email)
      .executeTakeFirst();
    if (user)
      await sendOneTimeCode(
        context,
        { purpose: 'password_reset', recipient: body.email },
        translator,
      );
    return {};
  },
);
