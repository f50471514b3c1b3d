import { unwrapResult } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { sendOneTimeCode } from '../../steps/one-time-codes.ts';
import { parseMobileNumber } from './parse-mobile-number.ts';

export default defineRoute(
  'POST /v1/ownership/request-code',
  async (context, { user, body, translator }) => {
    const { recipient } = unwrapResult(parseMobileNumber(body));
    await sendOneTimeCode(
      context,
      { purpose: 'ownership', recipient, userId: user.id },
      translator,
    );
    return {};
  },
);
