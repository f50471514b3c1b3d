import type { RouteRateLimitName } from '@vanity/core/api/definition';
import type { Money } from '@vanity/core/rules/money';
import type { NumberType } from '@vanity/core/rules/numbers';
import type { LevelWithSilent } from 'pino';

export type RateLimitName = RouteRateLimitName | 'signInPerAccount' | 'codePerRecipient';

export interface RateLimit {
  requestCount: number;
  windowSeconds: number;
}

export interface ServerSettings {
  databaseUrl: string;
  databasePoolSize: number;
  tokenSecret: string;
  /** The origin that users reach the server at, without a trailing slash. */
  publicUrl: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  /** The directory of the exported browser app, or null to serve the API alone. */
  webAppDirectory: string | null;
  bankAccount: { bankName: string; accountName: string; iban: string };
  /** Lowers the gateway's own card limit. */
  cardLimit: Money | null;
  tradedTypes: NumberType[];
  requiresVerifiedContact: boolean;
  /** Calling codes without the plus sign, such as `971`. */
  smsCountryCodes: string[];
  rateLimits: Record<RateLimitName, RateLimit>;
  termsUrl: string | null;
  privacyUrl: string | null;
  /** The phone apps that may open this site's links. */
  iosApp: { teamId: string; bundleId: string } | null;
  androidApp: { packageName: string; certificateFingerprints: string[] } | null;
  logLevel: LevelWithSilent;
}
