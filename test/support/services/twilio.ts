import { startLocalService } from './local-service.ts';

export const TWILIO_ACCOUNT = { accountSid: `AC${'0'.repeat(32)}`, authToken: 'test-auth-token' };
export const UNREACHABLE_PHONE = '+971500000000';

export function createTwilioError(status, code, message) {
  return { status, body: { code, message, status } };
}

/** Implements "Create a Message" of Twilio's Messaging API. */
export async function startTwilioService() {
  const { accountSid, authToken } = TWILIO_ACCOUNT;
  const messages = [];
  const service = await startLocalService(({ path, headers, body }) => {
    if (headers.authorization !== `Basic ${btoa(`${accountSid}:${authToken}`)}`)
      return createTwilioError(401, 20003, 'Authenticate');
    if (path !== `/2010-04-01/Accounts/${accountSid}/Messages.json`)
      return createTwilioError(404, 20404, 'Not found');
    const message = Object.fromEntries(new URLSearchParams(body.toString()));
    if (message.To === UNREACHABLE_PHONE)
      return createTwilioError(400, 21211, `Invalid 'To' Phone Number: ${message.To}`);
    messages.push(message);
    return { status: 201, body: { sid: `SM${messages.length}`, status: 'queued' } };
  });
  return { ...service, messages };
}
