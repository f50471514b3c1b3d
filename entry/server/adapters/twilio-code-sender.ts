import { ONE_TIME_CODE_LIFETIME_MS } from '@vanity/core/rules/limits';
import { SECOND_MS } from '@vanity/core/rules/time';
import type { CodeSender } from '@vanity/server/ports';
import twilio from 'twilio';
import { SERVICE_TIMEOUT_MS } from '../network.ts';

export interface TwilioOptions {
  accountSid: string;
  authToken: string;
  from: string;
  /** Replaces the origin of Twilio's API. */
  apiUrl?: string;
}

export function createTwilioCodeSender(options: TwilioOptions): CodeSender {
  // `autoRetry` repeats only requests refused with status 429, so it cannot send a message twice.
  const client = twilio(options.accountSid, options.authToken, {
    autoRetry: true,
    timeout: SERVICE_TIMEOUT_MS,
  });
  if (options.apiUrl) client.api.baseUrl = options.apiUrl;
  return {
    async sendCode({ to, text }) {
      try {
        await client.messages.create({
          to,
          from: options.from,
          body: text,
          validityPeriod: ONE_TIME_CODE_LIFETIME_MS / SECOND_MS,
        });
      } catch (error) {
        if (!(error instanceof twilio.RestException)) throw error;
        // Twilio's message quotes the recipient, which must stay out of logs and reports.
        throw new Error(`Twilio replied with status ${error.status} and error code ${error.code}`);
      }
    },
  };
}
