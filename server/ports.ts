import type { Locale } from '@vanity/core/locales/catalog';
import type { Money } from '@vanity/core/rules/money';
import type { NotificationKind } from '@vanity/core/rules/notifications';
import type { Timestamp } from '@vanity/core/rules/time';

export interface Clock {
  getNow(): Timestamp;
}

export interface CodeMessage {
  /** An e-mail address, or a phone number in E.164 form. */
  to: string;
  code: string;
  subject: string;
  text: string;
}

export interface CodeSender {
  sendCode(message: CodeMessage): Promise<void>;
}

export interface CardPayment {
  orderId: string;
  sessionId: string;
  paymentRef: string;
  amount: Money;
  currency: string;
}

export interface Chargeback {
  chargebackRef: string;
  paymentRef: string;
  amount: Money;
}

export interface ChargebackReversal {
  chargebackRef: string;
  /** The total that the gateway has returned so far, which may be less than the chargeback. */
  reversedAmount: Money;
}

/** Events may arrive late, more than once, out of order or never. */
export type GatewayEvent =
  | { name: 'payment.succeeded'; data: CardPayment }
  | { name: 'payment.declined'; data: { orderId: string; sessionId: string } }
  | { name: 'payment.charged_back'; data: Chargeback }
  | { name: 'chargeback.reversed'; data: ChargebackReversal };

export interface CardSessionRequest {
  /** Requests with the same key have the same fields and must return the same session. */
  idempotencyKey: string;
  orderId: string;
  amount: Money;
  description: string;
  locale: Locale;
  returnUrl: string;
}

export interface RefundRequest {
  /** Requests with the same key must return the same refund, however far apart they are. */
  idempotencyKey: string;
  paymentRef: string;
  amount: Money;
}

export interface GatewayRefund {
  refundRef: string;
  status: 'pending' | 'succeeded' | 'failed';
}

export interface PaymentGateway {
  cardLimit: Money;
  /** The session must stay payable for 23 hours, unless it is closed. */
  createSession(request: CardSessionRequest): Promise<{ sessionId: string; url: string }>;
  /** Makes the session unpayable and returns its payment, if it was paid. Safe to repeat. */
  closeSession(sessionId: string): Promise<CardPayment | null>;
  createRefund(request: RefundRequest): Promise<GatewayRefund>;
  getRefund(refundRef: string): Promise<GatewayRefund>;
  /** Returns `ignored` for an authentic event that the marketplace does not act on. */
  parseWebhook(
    body: Buffer,
    headers: Record<string, string | string[] | undefined>,
  ): Promise<GatewayEvent | 'ignored' | 'invalid_signature'>;
}

export interface PushMessage {
  token: string;
  kind: NotificationKind;
  refId: string;
  title: string;
  body: string;
}

export type PushResult =
  | { status: 'accepted'; receiptId: string | null }
  | { status: 'unregistered' }
  | { status: 'failed' };

export interface PushSender {
  /** Returns one result for each message, in order. */
  sendMessages(messages: PushMessage[]): Promise<PushResult[]>;
  /** Returns the receipt ids whose devices turned out to be unregistered. */
  findUnregisteredReceipts(receiptIds: string[]): Promise<string[]>;
}

/** Stores JPEG files by UUID. */
export interface PhotoStore {
  savePhoto(id: string, content: Buffer): Promise<void>;
  readPhoto(id: string): Promise<Buffer | null>;
  /** Succeeds when the photo does not exist. */
  deletePhoto(id: string): Promise<void>;
}

export interface ErrorReporter {
  reportError(error: Error, userId: string | null): void;
}

/** A null port turns its feature off. */
export interface Ports {
  clock: Clock;
  emailSender: CodeSender;
  smsSender: CodeSender | null;
  paymentGateway: PaymentGateway | null;
  pushSender: PushSender | null;
  photoStore: PhotoStore;
  errorReporter: ErrorReporter | null;
}
