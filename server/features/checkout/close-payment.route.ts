import { RefusalError } from '@vanity/core/rules/refusal';
import { defineRoute } from '../../define.ts';
import { closeOrderCardSessions } from '../../steps/close-card-sessions.ts';
import { callOutsideService } from '../../steps/outside-services.ts';
import { loadOwnOrder } from '../../views/orders.ts';

export default defineRoute('POST /v1/orders/:id/payments/close', async (context, { id, user }) => {
  const { buyerId } = await loadOwnOrder(context, id, user.id);
  if (buyerId !== user.id) throw new RefusalError('forbidden');
  await callOutsideService(context, () => closeOrderCardSessions(context, id));
  return loadOwnOrder(context, id, user.id);
});
