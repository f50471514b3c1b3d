import { existsSync } from 'node:fs';
import path from 'node:path';
import { StartupError } from '@vanity/server/db/connection';
import { completeDatabaseUrl } from '@vanity/server/db/database-url';
import type { ServerSettings } from '@vanity/server/settings';
import type { Environment } from './environment.ts';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

const RATE_LIMITS: ServerSettings['rateLimits'] = {
  // Counted by IP address, which a mobile carrier shares between hundreds of subscribers.
  signUp: { requestCount: 200, windowSeconds: HOUR_SECONDS },
  signIn: { requestCount: 300, windowSeconds: 15 * MINUTE_SECONDS },
  codeRequest: { requestCount: 100, windowSeconds: HOUR_SECONDS },
  search: { requestCount: 3000, windowSeconds: MINUTE_SECONDS },
  // Counted by account or recipient.
  signInPerAccount: { requestCount: 20, windowSeconds: 15 * MINUTE_SECONDS },
  codePerRecipient: { requestCount: 6, windowSeconds: HOUR_SECONDS },
  message: { requestCount: 120, windowSeconds: MINUTE_SECONDS },
  report: { requestCount: 100, windowSeconds: HOUR_SECONDS },
  upload: { requestCount: 300, windowSeconds: HOUR_SECONDS },
};

function resolveWebAppDirectory(directory: string): string {
  if (existsSync(path.join(directory, 'index.html'))) return path.resolve(directory);
  throw new StartupError(`WEB_APP_DIRECTORY (${directory}) has no index.html. Run: npm run build`);
}

export function createSettings(environment: Environment): ServerSettings {
  const {
    APPLE_TEAM_ID: teamId,
    IOS_BUNDLE_ID: bundleId,
    ANDROID_PACKAGE: packageName,
    ANDROID_CERTIFICATE_FINGERPRINTS: certificateFingerprints,
  } = environment;
  // The server speaks plain HTTP, so an https address implies a proxy in front of it.
  const defaultProxyCount = environment.PUBLIC_URL.startsWith('https:') ? 1 : 0;
  return {
    databaseUrl: completeDatabaseUrl(environment.DATABASE_URL),
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    tokenSecret: environment.TOKEN_SECRET,
    publicUrl: environment.PUBLIC_URL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT ?? defaultProxyCount,
    webAppDirectory: resolveWebAppDirectory(environment.WEB_APP_DIRECTORY),
    bankAccount: {
      bankName: environment.BANK_NAME,
      accountName: environment.BANK_ACCOUNT_NAME,
      iban: environment.BANK_IBAN,
    },
    cardLimit: environment.CARD_LIMIT ?? null,
    tradedTypes: environment.TRADED_TYPES,
    requiresVerifiedContact: environment.REQUIRE_VERIFIED_CONTACT,
    smsCountryCodes: environment.SMS_COUNTRY_CODES,
    rateLimits: RATE_LIMITS,
    termsUrl: environment.TERMS_URL ?? null,
    privacyUrl: environment.PRIVACY_URL ?? null,
    iosApp: teamId && bundleId ? { teamId, bundleId } : null,
    androidApp:
      packageName && certificateFingerprints ? { packageName, certificateFingerprints } : null,
    logLevel: environment.LOG_LEVEL,
  };
}
