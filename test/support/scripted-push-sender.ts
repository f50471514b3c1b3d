/** A `PushSender` that records every attempt and answers each token from its queued outcomes. */
export function createScriptedPushSender() {
  const attempts = [];
  const outcomesByToken = new Map();
  const unregisteredReceiptIds = new Set();

  function sendMessage(message) {
    const outcome = outcomesByToken.get(message.token)?.shift() ?? 'accepted';
    attempts.push({ ...message, outcome });
    if (outcome === 'error') throw new Error('Scripted push service error');
    if (outcome === 'failed' || outcome === 'unregistered') return { status: outcome };
    const receiptId = crypto.randomUUID();
    if (outcome === 'unregistered_receipt') unregisteredReceiptIds.add(receiptId);
    return { status: 'accepted', receiptId };
  }

  return {
    sendMessages: async (messages) => messages.map(sendMessage),
    findUnregisteredReceipts: async (ids) => ids.filter((id) => unregisteredReceiptIds.has(id)),
    queueOutcomes: (token, outcomes) => outcomesByToken.set(token, [...outcomes]),
    getAttempts: (token) => attempts.filter((attempt) => attempt.token === token),
  };
}
