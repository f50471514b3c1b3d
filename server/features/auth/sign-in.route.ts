import { defineRoute } from '../../define.ts';
import { signInWithPassword } from './sign-in-with-password.ts';

export default defineRoute('POST /v1/auth/sign-in', (context, { body }) =>
  signInWithPassword(context, body),
);
