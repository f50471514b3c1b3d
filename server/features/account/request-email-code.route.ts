import { assertAllowed } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { sendOneTimeCode } from '../../steps/one-time-codes.ts';
import { checkCanRequestContactCode } from './contact-changes.ts';

export default defineRoute(
  'POST /v1/me/email/request-code',
  async (context, { user, body, translator }) => {
    assertAllowed(await checkCanRequestContactCode(context, user, body.email));
    await sendOneTimeCode(
      context,
      { purpose: 'contact', recipient: body.email, userId: user.id },
      translator,
    );
    return {};
  },
);
