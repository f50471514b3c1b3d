import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';
import { createPorts } from '@vanity/entry-server/create-ports';
import { createSettings } from '@vanity/entry-server/create-settings';
import { parseEnvironment } from '@vanity/entry-server/environment';
import { expect, test } from 'vitest';
import { REQUIRED_VARIABLES } from '../support/production-variables.ts';
import { S3_ACCOUNT, startS3Service } from '../support/services/s3.ts';
import { TWILIO_ACCOUNT } from '../support/services/twilio.ts';

const ADAPTER_VARIABLES = {
  TWILIO_ACCOUNT_SID: TWILIO_ACCOUNT.accountSid,
  TWILIO_AUTH_TOKEN: TWILIO_ACCOUNT.authToken,
  TWILIO_FROM: 'Numbers',
  STRIPE_SECRET_KEY: 'sk_test_local',
  STRIPE_WEBHOOK_SECRET: 'whsec_local',
  S3_BUCKET: S3_ACCOUNT.bucket,
  S3_REGION: S3_ACCOUNT.region,
  S3_ACCESS_KEY_ID: S3_ACCOUNT.accessKeyId,
  S3_SECRET_ACCESS_KEY: S3_ACCOUNT.secretAccessKey,
};

const parseWith = (variables) => parseEnvironment({ ...REQUIRED_VARIABLES, ...variables });

test('an unedited copy of .env.example names every required variable', async () => {
  const variables = parseEnv(await readFile('.env.example', 'utf8'));
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `${name} is required.`);

  expect(() => parseEnvironment(variables)).toThrow(expectedLines.join('\n'));
});

test.each([
  ['DATABASE_URL', 'mysql://role:secret-password@host/database'],
  ['TOKEN_SECRET', 'short-secret'],
  ['TOKEN_SECRET', 'changeme'.repeat(8)],
  ['PUBLIC_URL', 'numbers.example.test'],
  ['PUBLIC_URL', 'http://numbers.example.test'],
  ['PUBLIC_URL', 'https://example.test/numbers'],
  ['SMTP_URL', 'mail.example.test:587'],
  ['BANK_IBAN', 'AE070331234567890123457'],
  ['PORT', 'eighty'],
  ['TERMS_URL', 'javascript:alert(1)'],
  ['TRADED_TYPES', 'plate,boat'],
  ['SMS_COUNTRY_CODES', '971,,966'],
  ['CARD_LIMIT', '1e5'],
  ['REQUIRE_VERIFIED_CONTACT', 'sometimes'],
  ['STRIPE_SECRET_KEY', 'pk_live_publishable'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', '12:34'],
])('%s=%s is refused by name, without quoting the value', (name, value) => {
  const parseInvalidValue = () => parseWith({ [name]: value });

  expect(parseInvalidValue).toThrow(`${name} is invalid.`);
  expect(parseInvalidValue).not.toThrow(value);
});

test.each(Object.keys(ADAPTER_VARIABLES))('an adapter without %s is refused', (name) => {
  expect(() => parseWith({ ...ADAPTER_VARIABLES, [name]: '' })).toThrow(
    `${name} is required because`,
  );
});

test('the phone build’s identifiers are accepted without the link settings', () => {
  const variables = { IOS_BUNDLE_ID: 'test.numbers', ANDROID_PACKAGE: 'test.numbers' };

  expect(parseWith(variables)).toMatchObject(variables);
});

test('values are normalized', () => {
  const environment = parseWith({
    PUBLIC_URL: 'https://Numbers.example.test/',
    TRADED_TYPES: ' plate, landline ',
    CARD_LIMIT: '50,000',
  });

  expect(environment).toMatchObject({
    PUBLIC_URL: 'https://numbers.example.test',
    TRADED_TYPES: ['plate', 'landline'],
    CARD_LIMIT: '50000.00',
    BANK_IBAN: 'AE070331234567890123456',
  });
});

test('a missing browser build names the command that creates it', () => {
  expect(() => createSettings(parseWith({ WEB_APP_DIRECTORY: 'missing' }))).toThrow(
    'npm run build',
  );
});

test.each([
  ['smsSender', ADAPTER_VARIABLES],
  ['paymentGateway', ADAPTER_VARIABLES],
  ['pushSender', { EXPO_ACCESS_TOKEN: 'token' }],
  ['errorReporter', { RAYGUN_API_KEY: 'key' }],
])('%s exists only with its variables', (portName, variables) => {
  expect(createPorts(parseWith({}), console.error)[portName]).toBeNull();
  expect(createPorts(parseWith(variables), console.error)[portName]).not.toBeNull();
});

test('the S3 variables send photos to the bucket', async () => {
  const { url, requests } = await startS3Service();
  const environment = parseWith({ ...ADAPTER_VARIABLES, S3_ENDPOINT: url });

  await createPorts(environment, console.error).photoStore.savePhoto('id', Buffer.from('photo'));

  expect(requests).toMatchObject([{ method: 'PUT', path: '/photos/id.jpg' }]);
});
