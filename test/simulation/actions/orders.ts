export const selectOrders = (predicate) => (snapshot) => snapshot.orders.filter(predicate);
export const hasBankStatus =
  (...statuses) =>
  (order) =>
    isPending(order) && statuses.includes(order.bankTransferStatus);

const isPending = ({ status }) => status === 'pending_payment';
const isInTransfer = ({ status }) => status === 'awaiting_transfer';
const lacksConfirmation = (role) => (order) =>
  isInTransfer(order) && !order.isDisputed && !order[`${role}Confirmed`];

const definePartyAction = (weight, role, path, predicate, createBody = (_random) => undefined) => ({
  weight,
  getTargets: selectOrders(predicate),
  run: ({ callAs, random }, order) =>
    callAs(order[`${role}Id`], `POST /v1/orders/:id/${path}`, {
      id: order.id,
      body: createBody(random),
    }),
});

const createDisputeBody = () => ({ note: 'Simulated dispute' });

export const ORDER_ACTIONS = {
  startCardPayment: definePartyAction(110, 'buyer', 'payments', isPending),
  closeCardPage: definePartyAction(15, 'buyer', 'payments/close', isPending),
  cancelOrder: definePartyAction(8, 'buyer', 'cancel', isPending),
  startBankTransfer: definePartyAction(30, 'buyer', 'payments', hasBankStatus(null), () => ({
    method: 'bank_transfer',
  })),
  answerReservation: definePartyAction(
    40,
    'seller',
    'reservation',
    hasBankStatus('reservation_requested'),
    (random) => ({ accept: random.nextFraction() < 0.8 }),
  ),
  reportBankTransfer: definePartyAction(
    30,
    'buyer',
    'bank-transfer',
    hasBankStatus('awaiting_funds'),
    () => ({ reference: 'SENT' }),
  ),
  confirmAsBuyer: definePartyAction(35, 'buyer', 'confirm', lacksConfirmation('buyer')),
  confirmAsSeller: definePartyAction(35, 'seller', 'confirm', lacksConfirmation('seller')),
  disputeAsBuyer: definePartyAction(6, 'buyer', 'dispute', isInTransfer, createDisputeBody),
  disputeAsSeller: definePartyAction(3, 'seller', 'dispute', isInTransfer, createDisputeBody),
  cancelSale: definePartyAction(10, 'seller', 'refund', isInTransfer),
  rateSeller: definePartyAction(
    15,
    'buyer',
    'rating',
    ({ status }) => status === 'completed',
    (random) => ({ stars: random.nextInteger(1, 5) }),
  ),
};
