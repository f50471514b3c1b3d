import { RefusalError } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';

export default defineRoute('GET /v1/health', async ({ pool }) => {
  try {
    await pool.query('SELECT 1');
  } catch {
    throw new RefusalError('service_unavailable');
  }
  return { status: 'ok' as const };
});
