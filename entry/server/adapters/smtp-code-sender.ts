import { getErrorCode } from '@vanity/server/db/connection-errors';
import type { CodeSender } from '@vanity/server/ports';
import { createTransport } from 'nodemailer';
import { isLoopbackUrl, SERVICE_TIMEOUT_MS } from '../network.ts';

export interface SmtpOptions {
  url: string;
  from: string;
}

export function createSmtpCodeSender({ url, from }: SmtpOptions): CodeSender {
  const transport = createTransport({
    url,
    // A code resets a password, so it crosses a network unencrypted only if `url` asks for that.
    requireTLS: !isLoopbackUrl(url) && new URL(url).searchParams.get('requireTLS') !== 'false',
    dnsTimeout: SERVICE_TIMEOUT_MS,
    connectionTimeout: SERVICE_TIMEOUT_MS,
    greetingTimeout: SERVICE_TIMEOUT_MS,
    socketTimeout: SERVICE_TIMEOUT_MS,
  });
  return {
    async sendCode({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        // The server's reply can quote the recipient, which must stay out of logs and reports.
        const cause = String(error).replaceAll(/\S+@\S+/g, '[address]');
        throw new Error(`SMTP delivery failed with code ${getErrorCode(error)}: ${cause}`);
      }
    },
  };
}
