import { unwrapResult } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { lockActiveUser } from '../../steps/locks.ts';
import { redeemOneTimeCode } from '../../steps/one-time-codes.ts';
import { parseMobileNumber } from './parse-mobile-number.ts';
import { upholdOwnership } from './uphold-ownership.ts';

export default defineRoute(
  'POST /v1/ownership/verify-code',
  async (context, { user, body, idempotency }) => {
    const { number, recipient } = unwrapResult(parseMobileNumber(body));
    return redeemOneTimeCode(
      context,
      { purpose: 'ownership', recipient, userId: user.id, code: body.code, idempotency },
      async (tx) => {
        await lockActiveUser(tx, user.id);
        return {
          outcome: await upholdOwnership(tx, user.id, number, { moderatorId: null, reason: '' }),
        };
      },
    );
  },
);
