import { RefusalError } from '@vanity/core/rules/refusal';
import { SECOND_MS } from '@vanity/core/rules/time';
import ipaddr from 'ipaddr.js';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { defineServerState, type Context } from '../context.ts';
import type { RateLimitName } from '../settings.ts';
import { createKeyedHash } from '../signing.ts';

/** These protect no secret and cost no money, so each process counts them in memory. */
const PER_PROCESS_LIMITS: RateLimitName[] = ['search', 'message'];

const getLimiters = defineServerState(() => new Map<RateLimitName, RateLimiterAbstract>());

function createLimiter({ settings, pool }: Context, name: RateLimitName): RateLimiterAbstract {
  const { requestCount, windowSeconds } = settings.rateLimits[name];
  const options = { keyPrefix: name, points: requestCount, duration: windowSeconds };
  if (PER_PROCESS_LIMITS.includes(name)) return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** One IPv6 subscriber holds a whole /64 network, so its addresses count as one subject. */
function normalizeSubject(subject: string): string {
  if (!ipaddr.IPv6.isValid(subject)) return subject;
  const address = ipaddr.process(subject);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Call this outside transactions: it takes its own connection from the pool. */
export async function consumeRateLimit(
  context: Context,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const limiters = getLimiters(context);
  const limiter = limiters.get(name) ?? createLimiter(context, name);
  limiters.set(name, limiter);
  try {
    await limiter.consume(createKeyedHash(context, 'rate-limit', normalizeSubject(subject)));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RefusalError('rate_limited', {
      retryAfterSeconds: Math.ceil(error.msBeforeNext / SECOND_MS),
    });
  }
}
