import { createDevCodeSender } from '@vanity/dev/stand-ins/code-sender';
import { createSmtpCodeSender } from '@vanity/entry-server/adapters/smtp-code-sender';
import { createTwilioCodeSender } from '@vanity/entry-server/adapters/twilio-code-sender';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startSmtpServer, UNKNOWN_MAILBOX } from '../support/services/smtp.ts';
import { setUpStandInDatabase } from '../support/services/stand-in-database.ts';
import {
  createTwilioError,
  startTwilioService,
  TWILIO_ACCOUNT,
  UNREACHABLE_PHONE,
} from '../support/services/twilio.ts';

const EMAIL = 'buyer@example.test';
const PHONE = '+971501234567';
const MAIL_FROM = 'codes@example.test';

const database = setUpStandInDatabase();

const createMessage = (to, code = '012345') => ({
  to,
  code,
  subject: 'رمز التحقق',
  text: `رمزك هو ${code}`,
});

async function startStandIn() {
  const sender = createDevCodeSender(database.pool, () => {});
  return { sender, findLastText: (to) => sender.findLastCode(to) };
}

async function startSmtp(editUrl = (url) => url) {
  const server = await startSmtpServer();
  onTestFinished(server.stop);
  return {
    ...server,
    sender: createSmtpCodeSender({ url: editUrl(server.url), from: MAIL_FROM }),
    findLastText: (to) => server.mails.findLast((mail) => mail.to === to).text,
  };
}

async function startTwilio() {
  const service = await startTwilioService();
  return {
    ...service,
    sender: createTwilioCodeSender({ ...TWILIO_ACCOUNT, from: 'Numbers', apiUrl: service.url }),
    findLastText: (to) => service.messages.findLast(({ To }) => To === to).Body,
  };
}

describe.each([
  ['the stand-in, by e-mail', startStandIn, EMAIL],
  ['the stand-in, by SMS', startStandIn, PHONE],
  ['SMTP', startSmtp, EMAIL],
  ['Twilio', startTwilio, PHONE],
])('CodeSender contract: %s', (_name, startProvider, to) => {
  test('the provider holds each code by the time sendCode resolves', async () => {
    const { sender, findLastText } = await startProvider();

    for (const code of ['012345', '678900']) {
      await sender.sendCode(createMessage(to, code));
      expect(await findLastText(to)).toContain(code);
    }
  });
});

describe('SMTP', () => {
  test('an Arabic subject and text arrive unchanged', async () => {
    const { sender, mails } = await startSmtp();

    await sender.sendCode(createMessage(EMAIL));

    expect(mails).toEqual([
      { from: MAIL_FROM, to: EMAIL, subject: 'رمز التحقق', text: 'رمزك هو 012345' },
    ]);
  });

  test('a refused recipient is left out of the error', async () => {
    const { sender } = await startSmtp();

    await expect(sender.sendCode(createMessage(UNKNOWN_MAILBOX))).rejects.toThrow(
      /^[^@]*EENVELOPE[^@]*550[^@]*$/,
    );
  });

  test('a wrong password rejects', async () => {
    const { sender } = await startSmtp((url) => url.replace('word', 'wrong'));

    await expect(sender.sendCode(createMessage(EMAIL))).rejects.toThrow('EAUTH');
  });

  test('a host that is not named as loopback must offer TLS', async () => {
    // This spelling reaches the same local server.
    const { sender } = await startSmtp((url) => url.replace('127.0.0.1', '127.1'));

    await expect(sender.sendCode(createMessage(EMAIL))).rejects.toThrow('ETLS');
  });
});

describe('Twilio', () => {
  test('a message stays queued no longer than its code is valid', async () => {
    const { sender, messages } = await startTwilio();

    await sender.sendCode(createMessage(PHONE));

    expect(messages).toEqual([
      { To: PHONE, From: 'Numbers', Body: 'رمزك هو 012345', ValidityPeriod: '300' },
    ]);
  });

  test('a rate-limited request is retried', async () => {
    const { sender, messages, overrides } = await startTwilio();
    overrides.push(() => createTwilioError(429, 20429, 'Too many requests'));

    await sender.sendCode(createMessage(PHONE));

    expect(messages).toHaveLength(1);
  });

  test('a server error is not retried, since the message may have been sent', async () => {
    const { sender, overrides } = await startTwilio();
    overrides.push(() => createTwilioError(500, 20500, 'Internal server error'));

    await expect(sender.sendCode(createMessage(PHONE))).rejects.toThrow('status 500');
  });

  test('a refused recipient is left out of the error', async () => {
    const { sender } = await startTwilio();

    await expect(sender.sendCode(createMessage(UNREACHABLE_PHONE))).rejects.toEqual(
      new Error('Twilio replied with status 400 and error code 21211'),
    );
  });
});
