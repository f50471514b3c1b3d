import { toTimestamp } from '@vanity/core/rules/time';
import type { CodeSender, PaymentGateway, PhotoStore, Ports } from '@vanity/server/ports';
import { createDirectoryPhotoStore } from './adapters/directory-photo-store.ts';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import { createRaygunErrorReporter } from './adapters/raygun-error-reporter.ts';
import { createS3PhotoStore } from './adapters/s3-photo-store.ts';
import { createSmtpCodeSender } from './adapters/smtp-code-sender.ts';
import { createStripeGateway } from './adapters/stripe-gateway.ts';
import { createTwilioCodeSender } from './adapters/twilio-code-sender.ts';
import type { Environment } from './environment.ts';

function createEmailSender({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Environment): CodeSender {
  const from = MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`;
  return createSmtpCodeSender({ url: SMTP_URL, from });
}

function createSmsSender({
  TWILIO_ACCOUNT_SID: accountSid,
  TWILIO_AUTH_TOKEN: authToken,
  TWILIO_FROM: from,
}: Environment): CodeSender | null {
  if (!accountSid || !authToken || !from) return null;
  return createTwilioCodeSender({ accountSid, authToken, from });
}

function createPaymentGateway({
  STRIPE_SECRET_KEY: secretKey,
  STRIPE_WEBHOOK_SECRET: webhookSecret,
}: Environment): PaymentGateway | null {
  return secretKey && webhookSecret ? createStripeGateway({ secretKey, webhookSecret }) : null;
}

function createPhotoStore({
  S3_BUCKET: bucket,
  S3_REGION: region,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
  S3_ENDPOINT: endpoint,
  PHOTO_DIRECTORY: directory,
}: Environment): PhotoStore {
  return bucket && region && accessKeyId && secretAccessKey
    ? createS3PhotoStore({ bucket, region, accessKeyId, secretAccessKey, endpoint })
    : createDirectoryPhotoStore(directory);
}

export function createPorts(environment: Environment, reportError: (error: unknown) => void) {
  const { EXPO_ACCESS_TOKEN: accessToken, RAYGUN_API_KEY: apiKey } = environment;
  return {
    clock: { getNow: () => toTimestamp(Date.now()) },
    emailSender: createEmailSender(environment),
    smsSender: createSmsSender(environment),
    paymentGateway: createPaymentGateway(environment),
    pushSender: accessToken ? createExpoPushSender({ accessToken, reportError }) : null,
    photoStore: createPhotoStore(environment),
    errorReporter: apiKey ? createRaygunErrorReporter({ apiKey }) : null,
  } satisfies Ports;
}
