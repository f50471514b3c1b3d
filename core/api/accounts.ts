import { z } from 'zod';
import { LOCALES } from '../locales/catalog.ts';
import {
  CONTACT_MODES,
  parseDisplayName,
  parseEmail,
  parseNewPassword,
  parseOneTimeCode,
  USER_STATUSES,
} from '../rules/accounts.ts';
import { MAX_PASSWORD_LENGTH } from '../rules/limits.ts';
import { PUSH_GROUPS } from '../rules/notifications.ts';
import { parseAccountPhone } from '../rules/phone.ts';
import {
  definePage,
  defineParsedString,
  emptyReply,
  pageQuery,
  timestampSchema,
  type EndpointTable,
} from './definition.ts';

const email = defineParsedString<string>(parseEmail);
const phone = defineParsedString<string>(parseAccountPhone);
const newPassword = defineParsedString<string>(parseNewPassword);
const displayName = defineParsedString<string>(parseDisplayName);
const code = defineParsedString<string>(parseOneTimeCode);

const commonUserFields = {
  id: z.string(),
  contactMode: z.enum(CONTACT_MODES),
  showPhone: z.boolean(),
  phone: z.string().nullable(),
  ratingAvg: z.string(),
  ratingCount: z.number(),
  createdAt: timestampSchema,
};

export const profileSchema = z.object({
  ...commonUserFields,
  displayName: z.string().nullable().describe('Null for a deleted account'),
  lastSeenAt: timestampSchema.nullable(),
});
export type Profile = z.output<typeof profileSchema>;

const userSchema = z.object({
  ...commonUserFields,
  displayName: z.string(),
  email: z.string().nullable(),
  emailVerified: z.boolean(),
  locale: z.enum(LOCALES),
  role: z.enum(['user', 'moderator']),
  status: z.enum(USER_STATUSES),
  hideLastSeen: z.boolean(),
  mutedPushGroups: z.array(z.enum(PUSH_GROUPS)),
  isBuyingRestricted: z.boolean(),
});
export type User = z.output<typeof userSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

const reviewSchema = z.object({
  id: z.string(),
  stars: z.number(),
  comment: z.string(),
  raterName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Review = z.output<typeof reviewSchema>;

export const accountEndpoints = {
  'POST /v1/auth/sign-up': {
    summary: 'Create an account',
    access: 'public',
    rateLimit: 'signUp',
    body: z.object({ email, password: newPassword, displayName }),
    reply: sessionSchema,
  },
  'POST /v1/auth/sign-in': {
    summary: 'Sign in with an e-mail address and password',
    access: 'public',
    rateLimit: 'signIn',
    body: z.object({ email, password: z.string().max(MAX_PASSWORD_LENGTH) }),
    reply: sessionSchema,
  },
  'POST /v1/auth/request-code': {
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    rateLimit: 'codeRequest',
    body: z.object({ phone }),
    reply: emptyReply,
  },
  'POST /v1/auth/verify-code': {
    summary: 'Sign in or sign up with an SMS code',
    access: 'public',
    rateLimit: 'signIn',
    body: z.object({ phone, code, displayName: displayName.optional() }),
    reply: sessionSchema,
  },
  'POST /v1/auth/request-password-reset': {
    summary: 'Send a password reset code by e-mail',
    access: 'public',
    rateLimit: 'codeRequest',
    body: z.object({ email }),
    reply: emptyReply,
  },
  'POST /v1/auth/reset-password': {
    summary: 'Set a new password and end every other session',
    access: 'public',
    rateLimit: 'signIn',
    body: z.object({ email, code, password: newPassword }),
    reply: sessionSchema,
  },
  'POST /v1/auth/sign-out': { summary: 'End this session', access: 'signed_in', reply: emptyReply },
  'GET /v1/me': { summary: 'Get your account', access: 'signed_in', reply: userSchema },
  'PATCH /v1/me': {
    summary: 'Change your settings',
    access: 'signed_in',
    body: z
      .object({
        displayName,
        locale: z.enum(LOCALES),
        contactMode: z.enum(CONTACT_MODES),
        hideLastSeen: z.boolean(),
        mutedPushGroups: z.array(z.enum(PUSH_GROUPS)).max(PUSH_GROUPS.length),
      })
      .partial(),
    reply: userSchema,
  },
  'DELETE /v1/me': { summary: 'Delete your account', access: 'signed_in', reply: emptyReply },
  'POST /v1/me/email/request-code': {
    summary: 'Send a code that confirms an e-mail address',
    access: 'signed_in',
    rateLimit: 'codeRequest',
    body: z.object({ email }),
    reply: emptyReply,
  },
  'PUT /v1/me/email': {
    summary: 'Confirm, add or change your e-mail address',
    access: 'signed_in',
    body: z.object({ email, code, password: newPassword.optional() }),
    reply: userSchema,
  },
  'POST /v1/me/phone/request-code': {
    summary: 'Send a code that confirms a phone number',
    access: 'signed_in',
    rateLimit: 'codeRequest',
    body: z.object({ phone }),
    reply: emptyReply,
  },
  'PUT /v1/me/phone': {
    summary: 'Add or change your phone number',
    access: 'signed_in',
    body: z.object({ phone, code }),
    reply: userSchema,
  },
  'GET /v1/users/:id': {
    summary: 'Get a public profile',
    access: 'public',
    reply: profileSchema.extend({ isBlocked: z.boolean() }),
  },
  'GET /v1/users/:id/ratings': {
    summary: 'List a seller’s reviews',
    access: 'public',
    query: pageQuery,
    reply: definePage(reviewSchema),
  },
  'GET /v1/me/blocks': {
    summary: 'List the people you blocked',
    access: 'signed_in',
    query: pageQuery,
    reply: definePage(profileSchema.pick({ id: true, displayName: true })),
  },
  'PUT /v1/users/:id/block': { summary: 'Block a person', access: 'signed_in', reply: emptyReply },
  'DELETE /v1/users/:id/block': {
    summary: 'Unblock a person',
    access: 'signed_in',
    reply: emptyReply,
  },
} satisfies EndpointTable;
