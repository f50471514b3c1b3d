import Big from 'big.js';
import {
  CHECKOUT_HOLD_COOLDOWN_MS,
  CHECKOUT_HOLD_DURATION_MS,
  MAX_CHECKOUT_HOLDS,
} from './limits.ts';
import type { Money } from './money.ts';
import type { Refusal } from './refusal.ts';
import { addDuration, type Timestamp } from './time.ts';
import { checkTransition, ORDER_TRANSITIONS, type OrderStatus } from './transitions.ts';

export const ORDER_SOURCES = ['buy_now', 'auction', 'offer', 'runner_up'] as const;
export type OrderSource = (typeof ORDER_SOURCES)[number];

export const PAYMENT_METHODS = ['card', 'bank_transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const BANK_TRANSFER_STATUSES = [
  'reservation_requested',
  'reservation_declined',
  'awaiting_funds',
  'reported',
] as const;
type BankTransferStatus = (typeof BANK_TRANSFER_STATUSES)[number];

export const CANCEL_REASONS = [
  'unpaid',
  'buyer_cancelled',
  'sold_to_other',
  'terms_changed',
  'listing_withdrawn',
  'moderation',
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const DISPUTE_REASONS = [
  'buyer_request',
  'seller_request',
  'transfer_overdue',
  'listing_hidden',
  'chargeback',
  'ownership_claim',
] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

export const PAID_ORDER_STATUSES: readonly OrderStatus[] = ['awaiting_transfer', 'completed'];

export type OrderRole = 'buyer' | 'seller';

export interface OrderState {
  status: OrderStatus;
  source: OrderSource;
  paymentDueAt: Timestamp;
  bankTransferStatus: BankTransferStatus | null;
  isDisputed: boolean;
}

/** True when the number is held until the order's deadline and the bank details are shown. */
export function hasBankInstructions({
  bankTransferStatus,
}: Pick<OrderState, 'bankTransferStatus'>): boolean {
  return bankTransferStatus === 'awaiting_funds' || bankTransferStatus === 'reported';
}

/** A commitment is a win, an accepted offer or a reservation. Not paying it counts against the buyer. */
export function isCommitment(order: OrderState): boolean {
  if (order.source === 'buy_now') return hasBankInstructions(order);
  return order.source !== 'runner_up';
}

export function isPaymentOverdue(order: OrderState, now: Timestamp): boolean {
  return order.bankTransferStatus !== 'reported' && now >= order.paymentDueAt;
}

function checkIsPayable(order: OrderState, now: Timestamp): Refusal | null {
  const refusal = checkTransition(ORDER_TRANSITIONS.pay, order.status);
  if (refusal) return refusal;
  if (order.bankTransferStatus === 'reported') return { code: 'bank_transfer_under_review' };
  return isPaymentOverdue(order, now) ? { code: 'order_not_pending' } : null;
}

function checkIsInUndisputedTransfer(order: OrderState): Refusal | null {
  const refusal = checkTransition(ORDER_TRANSITIONS.complete, order.status);
  return refusal ?? (order.isDisputed ? { code: 'order_disputed' } : null);
}

interface OrderActionRule {
  roles: OrderRole[];
  check(order: OrderState, now: Timestamp): Refusal | null;
}

const ORDER_ACTIONS = {
  pay: { roles: ['buyer'], check: checkIsPayable },
  cancel: {
    roles: ['buyer'],
    check: (order, now) =>
      checkIsPayable(order, now) ?? (isCommitment(order) ? { code: 'order_is_commitment' } : null),
  },
  answerReservation: {
    roles: ['seller'],
    check: (order, now) =>
      order.bankTransferStatus === 'reservation_requested'
        ? checkIsPayable(order, now)
        : { code: 'no_reservation_request' },
  },
  reportBankTransfer: {
    roles: ['buyer'],
    check: (order, now) =>
      hasBankInstructions(order) ? checkIsPayable(order, now) : { code: 'no_bank_instructions' },
  },
  confirm: { roles: ['buyer', 'seller'], check: checkIsInUndisputedTransfer },
  dispute: { roles: ['buyer', 'seller'], check: checkIsInUndisputedTransfer },
  refund: {
    roles: ['seller'],
    check: (order) => checkTransition(ORDER_TRANSITIONS.refund, order.status),
  },
  rate: {
    roles: ['buyer'],
    check: (order) => (order.status === 'completed' ? null : { code: 'order_not_completed' }),
  },
  chat: {
    roles: ['buyer', 'seller'],
    check: (order) =>
      PAID_ORDER_STATUSES.includes(order.status) ? null : { code: 'order_not_paid' },
  },
} satisfies Record<string, OrderActionRule>;

export type OrderAction = keyof typeof ORDER_ACTIONS;

export function checkOrderAction(
  action: OrderAction,
  order: OrderState,
  role: OrderRole,
  now: Timestamp,
): Refusal | null {
  const rule: OrderActionRule = ORDER_ACTIONS[action];
  return rule.roles.includes(role) ? rule.check(order, now) : { code: 'forbidden' };
}

/** `cardLimit` is null when no payment gateway is configured. */
export function checkCanPayByCard(total: Money, cardLimit: Money | null): Refusal | null {
  if (cardLimit === null) return { code: 'cards_unavailable' };
  return Big(total).gt(cardLimit) ? { code: 'above_card_limit', limit: cardLimit } : null;
}

/** A retry after a decline gets a full hold this many times. Later ones resume the previous hold. */
export const MAX_HOLD_RESTARTS = 3;

interface CheckoutHoldHistory {
  /** The buyer's unexpired checkout holds on other listings. */
  activeHoldCount: number;
  /** When the buyer's previous checkout hold on this listing ends or ended. */
  previousEndsAt: Timestamp | null;
}

/** Returns when a new checkout hold ends. Cancelling and buying again does not restart the hold. */
export function decideCheckoutHold(
  { activeHoldCount, previousEndsAt }: CheckoutHoldHistory,
  now: Timestamp,
): Timestamp | Refusal {
  if (activeHoldCount >= MAX_CHECKOUT_HOLDS) return { code: 'too_many_holds' };
  if (previousEndsAt !== null) {
    if (now < previousEndsAt) return previousEndsAt;
    const retryAt = addDuration(previousEndsAt, CHECKOUT_HOLD_COOLDOWN_MS);
    if (now < retryAt) return { code: 'hold_cooldown', retryAt };
  }
  return addDuration(now, CHECKOUT_HOLD_DURATION_MS);
}
