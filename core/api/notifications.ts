import { z } from 'zod';
import { isNotificationKind, NOTIFICATION_KINDS } from '../rules/notifications.ts';
import {
  definePage,
  defineRequiredText,
  emptyReply,
  pageQuery,
  timestampSchema,
  uuidInput,
  type EndpointTable,
} from './definition.ts';

export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(Object.keys(NOTIFICATION_KINDS).filter(isNotificationKind)),
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationEndpoints = {
  'GET /v1/notifications': {
    summary: 'List your notifications',
    access: 'signed_in',
    query: pageQuery,
    reply: definePage(notificationSchema),
  },
  'POST /v1/notifications/read': {
    summary: 'Mark one notification, or all, as read',
    access: 'signed_in',
    body: z.object({ id: uuidInput.optional() }),
    reply: emptyReply,
  },
  'GET /v1/me/unread': {
    summary: 'Count unread notifications and conversations, up to 100 each',
    access: 'signed_in',
    reply: z.object({ notificationCount: z.number(), conversationCount: z.number() }),
  },
  'PUT /v1/me/device-token': {
    summary: 'Send this session’s push notifications to a device',
    access: 'signed_in',
    body: z.object({ token: defineRequiredText(300), platform: z.enum(['ios', 'android']) }),
    reply: emptyReply,
  },
} satisfies EndpointTable;
