import { z } from 'zod';
import { LISTING_STATUSES } from '../rules/transitions.ts';
import { definePage, pageQuery, type EndpointTable } from './definition.ts';
import { listingSchema } from './listings.ts';

export const stockEndpoints = {
  'GET /v1/me/listings': {
    summary: 'List your own listings',
    access: 'signed_in',
    query: pageQuery.extend({ status: z.enum(LISTING_STATUSES).optional() }),
    reply: definePage(listingSchema),
  },
} satisfies EndpointTable;
