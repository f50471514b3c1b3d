import { defineParsedString } from '@vanity/core/api/definition';
import { parseIban } from '@vanity/core/rules/iban';
import { parsePrice } from '@vanity/core/rules/money';
import { NUMBER_TYPES } from '@vanity/core/rules/numbers';
import { isRefusal } from '@vanity/core/rules/refusal';
import { StartupError } from '@vanity/server/db/connection';
import { TRANSLATORS } from '@vanity/server/translators';
import { z } from 'zod';
import { isLoopbackUrl } from './network.ts';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 8;

function defineText(pattern: RegExp, expected: string) {
  return z.string().regex(pattern, `Expected ${expected}.`);
}

function defineList<Item extends z.ZodType<string, string>>(item: Item) {
  return z.preprocess((text) => String(text).split(/\s*,\s*/), z.array(item));
}

const port = z.coerce.number().int().min(0).max(65535);
const webUrl = z.url({ protocol: /^https?$/, abort: true, error: 'Expected an https:// URL.' });

const tokenSecret = z
  .string()
  .refine(
    (secret) =>
      secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
    `Expected at least ${MIN_SECRET_LENGTH} random characters. Generate them with: openssl rand -hex 32`,
  );

const publicUrl = webUrl
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'Expected an https:// URL.')
  .transform((url) => new URL(url))
  .refine(({ href, origin }) => href === `${origin}/`, 'Expected an origin with no path.')
  .transform(({ origin }) => origin);

const environmentSchema = z.object({
  DATABASE_URL: defineText(/^postgres(ql)?:\/\//, 'postgres://ROLE:PASSWORD@HOST:5432/DATABASE'),
  TOKEN_SECRET: tokenSecret,
  PUBLIC_URL: publicUrl,
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'Expected an smtp(s):// URL.' }),
  BANK_NAME: z.string(),
  BANK_ACCOUNT_NAME: z.string(),
  BANK_IBAN: defineParsedString<string>(parseIban),

  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  WEB_APP_DIRECTORY: z.string().default('entry/web/dist'),
  PHOTO_DIRECTORY: z.string().default('.data/photos'),
  MAIL_FROM: defineText(/\S@\S/, 'an e-mail address').optional(),
  TERMS_URL: webUrl.optional(),
  PRIVACY_URL: webUrl.optional(),
  TRADED_TYPES: defineList(z.enum(NUMBER_TYPES)).default([...NUMBER_TYPES]),
  REQUIRE_VERIFIED_CONTACT: z.stringbool().default(true),
  SMS_COUNTRY_CODES: defineList(defineText(/^[1-9]\d{0,3}$/, 'codes such as 971,966')).default([
    '971',
  ]),
  CARD_LIMIT: defineParsedString<string>(parsePrice).optional(),

  TWILIO_ACCOUNT_SID: defineText(/^AC\w{32}$/, 'AC and 32 more characters').optional(),
  TWILIO_AUTH_TOKEN: z.string().optional(),
  TWILIO_FROM: z.string().optional(),
  STRIPE_SECRET_KEY: defineText(/^[sr]k_./, 'a key that starts with sk_ or rk_').optional(),
  STRIPE_WEBHOOK_SECRET: defineText(/^whsec_./, 'a secret that starts with whsec_').optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_ENDPOINT: webUrl.optional(),
  RAYGUN_API_KEY: z.string().optional(),
  IOS_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: defineText(/^[A-Z\d]{10}$/, '10 upper-case letters and digits').optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: defineList(
    defineText(/^([\dA-F]{2}:){31}[\dA-F]{2}$/i, 'SHA-256 fingerprints as AB:CD:...').toUpperCase(),
  ).optional(),
});

export type Environment = z.output<typeof environmentSchema>;
type VariableName = keyof Environment;

/** Setting any variable of a group makes all of them required. */
const ADAPTER_GROUPS: VariableName[][] = [
  ['TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM'],
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET'],
  ['S3_BUCKET', 'S3_REGION', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

/** The phone build reads the two app identifiers as well, so they are valid on their own. */
const REQUIREMENTS: { name: VariableName; requires: VariableName[] }[] = [
  ...ADAPTER_GROUPS.flatMap((group) => group.map((name) => ({ name, requires: group }))),
  { name: 'S3_ENDPOINT', requires: ['S3_BUCKET'] },
  { name: 'APPLE_TEAM_ID', requires: ['IOS_BUNDLE_ID'] },
  { name: 'ANDROID_CERTIFICATE_FINGERPRINTS', requires: ['ANDROID_PACKAGE'] },
];

function describeIssue(issue: z.core.$ZodIssue): string {
  return issue.code === 'custom' && isRefusal(issue.params)
    ? TRANSLATORS.en.describeRefusal(issue.params)
    : issue.message;
}

/** Throws a `StartupError` that names every faulty variable and quotes no value. */
export function parseEnvironment(source: Record<string, string | undefined>): Environment {
  // A line such as `PORT=` in `.env` leaves the variable unset.
  const variables = Object.fromEntries(
    Object.entries(source).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(variables);
  const problems = new Map<string, string>();
  for (const issue of error?.issues ?? []) {
    const name = String(issue.path[0]);
    problems.set(name, variables[name] ? `is invalid. ${describeIssue(issue)}` : 'is required.');
  }
  for (const { name, requires } of REQUIREMENTS) {
    for (const requiredName of requires) {
      if (variables[name] && !variables[requiredName])
        problems.set(requiredName, `is required because ${name} is set.`);
    }
  }
  if (data && problems.size === 0) return data;
  const lines = [...problems].map(([name, problem]) => `${name} ${problem}`);
  throw new StartupError([...lines, 'See .env.example and docs/operations.md.'].join('\n'));
}
