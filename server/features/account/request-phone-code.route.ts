import { assertAllowed } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { sendOneTimeCode } from '../../steps/one-time-codes.ts';
import { checkCanRequestContactCode } from './contact-changes.ts';

export default defineRoute(
  'POST /v1/me/phone/request-code',
  async (context, { user, body, translator }) => {
    assertAllowed(await checkCanRequestContactCode(context, user, body.phone));
    await sendOneTimeCode(
      context,
      { purpose: 'contact', recipient: body.phone, userId: user.id },
      translator,
    );
    return {};
  },
);
