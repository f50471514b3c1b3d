import { defineTransactionRoute } from '../../define.ts';
import { reviseOwnListing } from './revise-own-listing.ts';

export default defineTransactionRoute(
  'PATCH /v1/listings/:id',
  (tx, { id, user, body: { publish, ...patch } }) =>
    reviseOwnListing(tx, user.id, id, { patch, activation: publish ? 'publish' : null }),
);
