import { defineRoute } from '../../define.ts';
import { submitBid } from './bid-queue.ts';

export default defineRoute(
  'POST /v1/listings/:id/bids',
  (context, { id, user, body, idempotency }) =>
    submitBid(context, {
      listingId: id,
      bidderId: user.id,
      kind: 'plain',
      amount: body.amount,
      idempotency,
    }),
);
