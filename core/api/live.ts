import { z } from 'zod';
import { bidSchema } from './auctions.ts';
import { messageSchema } from './chat.ts';
import { uuidInput } from './definition.ts';
import { listingStateSchema } from './listings.ts';
import { notificationSchema } from './notifications.ts';

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('watch'), listingId: uuidInput }),
  z.object({ type: z.literal('unwatch'), listingId: uuidInput }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('listing'),
    listingId: z.string(),
    ...listingStateSchema.shape,
    bids: z.array(bidSchema),
  }),
  z.object({ type: z.literal('listing_unavailable'), listingId: z.string() }),
  z.object({ type: z.literal('authenticated') }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
  z.object({ type: z.literal('message'), message: messageSchema }),
  z.object({ type: z.literal('resync') }).describe('Frames may have been lost: fetch again'),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('error'), code: z.string() }),
]);
export type ServerFrame = z.output<typeof serverFrameSchema>;
export type ListingFrame = Extract<ServerFrame, { type: 'listing' }>;
