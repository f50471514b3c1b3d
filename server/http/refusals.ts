import { inputRefusalTexts } from '@vanity/core/locales/refusals';
import { RefusalError, type Refusal, type RefusalCode } from '@vanity/core/rules/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { getRequestTranslator } from './language.ts';

const STATUS_BY_CODE: Partial<Record<RefusalCode, number>> = {
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  account_suspended: 403,
  buying_restricted: 403,
  verification_required: 403,
  fresh_sign_in_required: 403,
  contact_disabled: 403,
  recipient_unavailable: 403,
  own_listing: 403,
  own_case: 403,
  not_found: 404,
  request_too_large: 413,
  file_too_large: 413,
  idempotency_key_reused: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export function sendRefusal(
  request: FastifyRequest,
  reply: FastifyReply,
  refusal: Refusal,
): FastifyReply {
  const status = STATUS_BY_CODE[refusal.code] ?? (refusal.code in inputRefusalTexts ? 400 : 409);
  if (refusal.code === 'rate_limited') reply.header('retry-after', refusal['retryAfterSeconds']);
  const message = getRequestTranslator(request).describeRefusal(refusal);
  return reply
    .code(status)
    .type('application/json')
    .send({ error: { ...refusal, message } });
}

/** Returns null for an error that the client did not cause. */
export function convertErrorToRefusal(error: unknown): Refusal | null {
  if (error instanceof RefusalError) return error.refusal;
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status === 413) return { code: 'request_too_large' };
  return status >= 400 && status < 500 ? { code: 'invalid_request' } : null;
}
