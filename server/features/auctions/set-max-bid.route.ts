import { defineRoute } from '../../define.ts';
import { submitBid } from './bid-queue.ts';

export default defineRoute(
  'PUT /v1/listings/:id/max-bid',
  (context, { id, user, body, idempotency }) =>
    submitBid(context, {
      listingId: id,
      bidderId: user.id,
      kind: 'maximum',
      amount: body.amount,
      idempotency,
    }),
);
