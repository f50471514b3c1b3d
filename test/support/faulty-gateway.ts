export class InjectedGatewayError extends Error {}

export const NO_FAULTS = {
  /** Returns `request_lost`, `reply_lost` or null for one call of the gateway method `_method`. */
  getCallFault: (_method) => null,
  /** Returns the status that a pending refund has when it is created or polled. */
  getRefundStatus: (_request) => 'succeeded',
};

/** Wraps the dev gateway so that `faults` decides which calls fail and when refunds finish. */
export function createFaultyGateway(gateway, faults) {
  const refundsByKey = new Map();

  const injectFaults = (method, call) => async (argument) => {
    const fault = faults.getCallFault(method);
    if (fault === 'request_lost') throw new InjectedGatewayError(`${method}: ${fault}`);
    const result = await call(argument);
    if (fault === 'reply_lost') throw new InjectedGatewayError(`${method}: ${fault}`);
    return result;
  };

  async function getRefund(refundRef) {
    const refund = refundsByKey.get(refundRef);
    if (refund.status === 'pending') {
      const status = faults.getRefundStatus(refund.request);
      // The dev gateway still fails a refund that exceeds what remains of the payment.
      refund.status =
        status === 'succeeded' ? (await gateway.createRefund(refund.request)).status : status;
    }
    return { refundRef, status: refund.status };
  }

  function createRefund(request) {
    if (!refundsByKey.has(request.idempotencyKey))
      refundsByKey.set(request.idempotencyKey, { request, status: 'pending' });
    return getRefund(request.idempotencyKey);
  }

  return {
    ...gateway,
    createSession: injectFaults('createSession', (request) => gateway.createSession(request)),
    closeSession: injectFaults('closeSession', (sessionId) => gateway.closeSession(sessionId)),
    createRefund: injectFaults('createRefund', createRefund),
    getRefund: injectFaults('getRefund', getRefund),
  };
}

export function getSessionId(cardPageUrl) {
  return cardPageUrl.split('/').at(-1);
}

/** Posts a dev gateway event to the webhook route and returns the HTTP status. */
export async function postWebhook(serverUrl, eventId) {
  const response = await fetch(`${serverUrl}/v1/payments/webhook`, {
    method: 'POST',
    body: eventId,
  });
  await response.arrayBuffer();
  return response.status;
}
