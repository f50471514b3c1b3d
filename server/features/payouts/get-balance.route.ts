import { defineRoute } from '../../define.ts';
import { loadBalance } from './load-balance.ts';

export default defineRoute('GET /v1/me/balance', (context, { user }) =>
  loadBalance(context, user.id),
);
