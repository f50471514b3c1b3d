import type { z } from 'zod';
import { accountEndpoints } from './accounts.ts';
import { auctionEndpoints } from './auctions.ts';
import { chatEndpoints } from './chat.ts';
import { listingEndpoints } from './listings.ts';
import { moderationEndpoints } from './moderation.ts';
import { notificationEndpoints } from './notifications.ts';
import { orderEndpoints } from './orders.ts';
import { priceGuideEndpoints } from './price-guide.ts';
import { searchEndpoints } from './search.ts';
import { sharingEndpoints } from './sharing.ts';
import { stockEndpoints } from './stock.ts';
import { systemEndpoints } from './system.ts';

export const ENDPOINTS = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...listingEndpoints,
  ...searchEndpoints,
  ...auctionEndpoints,
  ...orderEndpoints,
  ...chatEndpoints,
  ...notificationEndpoints,
  ...moderationEndpoints,
  ...priceGuideEndpoints,
  ...sharingEndpoints,
  ...stockEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointKey = keyof Endpoints;

type SchemaOf<Key extends EndpointKey, Part extends string> =
  Endpoints[Key] extends Record<Part, infer Schema extends z.ZodType> ? Schema : z.ZodUndefined;

export type QueryInput<Key extends EndpointKey> = z.input<SchemaOf<Key, 'query'>>;
export type BodyInput<Key extends EndpointKey> = z.input<SchemaOf<Key, 'body'>>;
export type ParsedQuery<Key extends EndpointKey> = z.output<SchemaOf<Key, 'query'>>;
export type ParsedBody<Key extends EndpointKey> = z.output<SchemaOf<Key, 'body'>>;

/** `File` is the representation of a file reply on the side that uses this type. */
export type Reply<
  Key extends EndpointKey,
  File = ArrayBuffer,
> = Endpoints[Key]['reply'] extends z.ZodType ? z.output<Endpoints[Key]['reply']> : File;
