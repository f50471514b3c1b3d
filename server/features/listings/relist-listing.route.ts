import { defineTransactionRoute } from '../../define.ts';
import { reviseOwnListing } from './revise-own-listing.ts';

export default defineTransactionRoute('POST /v1/listings/:id/relist', (tx, { id, user, body }) =>
  reviseOwnListing(tx, user.id, id, { patch: body, activation: 'relist' }),
);
