import { once } from 'node:events';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const UNKNOWN_MAILBOX = 'unknown@example.test';

/** Starts a loopback SMTP server that requires a password and offers no TLS. */
export async function startSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address === UNKNOWN_MAILBOX ? new Error(`<${address}>: no such mailbox`) : null),
    onData: callbackify(async (stream, { envelope }) => {
      const { from, subject, text } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      mails.push({ from: from.value[0].address, to, subject, text: text.trim() });
    }),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://mailer:p%40ss%20word@127.0.0.1:${server.server.address().port}`,
    mails,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
