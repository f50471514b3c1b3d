import { defineRoute } from '../../define.ts';
import { sendOneTimeCode } from '../../steps/one-time-codes.ts';

export default defineRoute('POST /v1/auth/request-code', async (context, { body, translator }) => {
  await sendOneTimeCode(context, { purpose: 'sign_in', recipient: body.phone }, translator);
  return {};
});
