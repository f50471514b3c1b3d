import { randomUUID } from 'node:crypto';
import { Agent } from 'undici';
import { startLocalService } from './local-service.ts';

const MAX_MESSAGE_COUNT = 100;
const MAX_MESSAGE_BYTES = 4096;
const MAX_RECEIPT_COUNT = 1000;

export const EXPO_ACCESS_TOKEN = 'test-access-token';
export const PUSH_TOKENS = {
  unregistered: 'ExponentPushToken[unregistered]',
  unregisteredInReceipt: 'ExponentPushToken[unregistered-in-receipt]',
  otherProject: 'ExponentPushToken[other-project]',
};

export function createExpoError(status, code) {
  return { status, body: { errors: [{ code, message: `Request failed with ${code}` }] } };
}

const createErrorTicket = (error) => ({ status: 'error', message: error, details: { error } });

/** Implements the send and receipt endpoints of Expo's push service. */
export async function startExpoService() {
  const messages = [];
  const receipts = new Map();

  function createTicket(message) {
    if (message.to === PUSH_TOKENS.unregistered) return createErrorTicket('DeviceNotRegistered');
    if (Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES)
      return createErrorTicket('MessageTooBig');
    const id = randomUUID();
    const isDelivered = message.to !== PUSH_TOKENS.unregisteredInReceipt;
    receipts.set(id, isDelivered ? { status: 'ok' } : createErrorTicket('DeviceNotRegistered'));
    messages.push(message);
    return { status: 'ok', id };
  }

  function sendMessages(batch) {
    if (batch.length > MAX_MESSAGE_COUNT)
      return createExpoError(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (new Set(batch.map(({ to }) => to === PUSH_TOKENS.otherProject)).size > 1)
      return createExpoError(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    return { body: { data: batch.map(createTicket) } };
  }

  function getReceipts({ ids }) {
    if (ids.length > MAX_RECEIPT_COUNT) return createExpoError(400, 'PUSH_TOO_MANY_RECEIPTS');
    return { body: { data: Object.fromEntries(ids.map((id) => [id, receipts.get(id)])) } };
  }

  const service = await startLocalService(({ path, headers, body }) => {
    if (headers.authorization !== `Bearer ${EXPO_ACCESS_TOKEN}`)
      return createExpoError(401, 'UNAUTHORIZED');
    return (path === '/--/api/v2/push/send' ? sendMessages : getReceipts)(JSON.parse(body));
  });
  // The SDK has no option for its address, so the dispatcher replaces each request's origin.
  const agent = new Agent();
  const httpAgent = {
    dispatch: (options, handler) => agent.dispatch({ ...options, origin: service.url }, handler),
  };
  return { ...service, messages, httpAgent };
}
