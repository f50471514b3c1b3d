import { toMoney } from '@vanity/core/rules/money';
import { selectListings } from './listings.ts';
import { hasBankStatus, selectOrders } from './orders.ts';

const selectUsers = (predicate) => (snapshot) => snapshot.users.filter(predicate);
const selectDisputes = selectOrders(({ isDisputed }) => isDisputed);

const defineDecision = (weight, path, getTargets) => ({
  weight,
  getTargets,
  run: ({ sendDecision }, { id }) => sendDecision(`POST /v1/moderation/${path}`, id),
});

const defineReceiptAction = (weight, predicate) => ({
  weight,
  getTargets: selectOrders(predicate),
  run: ({ recordBankMovement, random }, { id, total }) =>
    recordBankMovement(
      'POST /v1/moderation/orders/:id/bank-receipts',
      id,
      random.pickOne([total, total, toMoney(total / 2), toMoney(total * 1.1)]),
    ),
});

export function recordPayout({ recordBankMovement }, sellerId, amount) {
  return recordBankMovement('POST /v1/moderation/users/:id/payouts', sellerId, `-${amount}`);
}

export const MODERATION_ACTIONS = {
  hideListing: defineDecision(
    6,
    'listings/:id/hide',
    selectListings(({ status }) => status !== 'hidden'),
  ),
  restoreListing: defineDecision(
    8,
    'listings/:id/restore',
    selectListings(({ status }) => status === 'hidden'),
  ),
  suspendUser: defineDecision(4, 'users/:id/suspend', ({ users }) => users),
  restoreUser: defineDecision(
    25,
    'users/:id/restore',
    selectUsers(({ status }) => status === 'suspended'),
  ),
  clearRestriction: defineDecision(
    20,
    'users/:id/clear-restriction',
    selectUsers(({ isBuyingRestricted }) => isBuyingRestricted),
  ),
  voidBid: defineDecision(8, 'bids/:id/void', ({ bids }) => bids),
  completeDisputedOrder: defineDecision(15, 'orders/:id/complete', selectDisputes),
  refundDisputedOrder: defineDecision(15, 'orders/:id/refund', selectDisputes),
  rejectBankTransfer: defineDecision(
    30,
    'orders/:id/reject-bank-transfer',
    selectOrders(hasBankStatus('reported')),
  ),
  recordExpectedReceipt: defineReceiptAction(25, hasBankStatus('awaiting_funds', 'reported')),
  recordUnexpectedReceipt: defineReceiptAction(6, () => true),
  recordBankRefund: {
    weight: 15,
    getTargets: ({ bankRefunds }) => bankRefunds,
    run: ({ recordBankMovement }, { id, amount }) =>
      recordBankMovement('POST /v1/moderation/refunds/:id/record', id, `-${amount}`),
  },
  // This ignores the queue of due payouts, so the server must refuse whatever is not due.
  recordPayout: {
    weight: 25,
    getTargets: selectUsers(({ payable, iban }) => payable > 0 && iban),
    run: (simulation, { id, payable }) =>
      recordPayout(simulation, id, toMoney(payable * simulation.random.pickOne([1, 1, 0.5]))),
  },
};
