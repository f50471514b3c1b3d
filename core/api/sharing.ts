import type { EndpointTable } from './definition.ts';

export const SHARE_IMAGE_SIZE = { width: 1200, height: 630 };

export const sharingEndpoints = {
  'GET /v1/listings/:id/share.png': {
    summary: 'Get the PNG that previews a public listing’s link',
    access: 'public',
    rateLimit: 'search',
    reply: 'file',
  },
} satisfies EndpointTable;
