import { randomUUID } from 'node:crypto';
import {
  addMoney,
  isPositive,
  subtractMoney,
  ZERO_AMOUNT,
  type Money,
} from '@vanity/core/rules/money';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { LedgerAccount, LedgerEvent } from '../db/row-types.ts';
import type { Transaction } from '../db/transaction.ts';

export const CASH_ACCOUNTS = { card: 'gateway', bank_transfer: 'bank' } as const;

interface Posting {
  debit: LedgerAccount;
  credit: LedgerAccount;
  amount: Money;
}

/** An order, or only a seller for a payout. */
interface LedgerSubject {
  id?: string;
  buyerId?: string;
  sellerId: string;
}

function getAccountOwner(
  account: LedgerAccount,
  { buyerId, sellerId }: LedgerSubject,
): string | undefined {
  if (account === 'held' || account === 'seller_payable') return sellerId;
  return account === 'buyer_funds' || account === 'refunds_due' ? buyerId : undefined;
}

function sumNetCredit(postings: Posting[], account: LedgerAccount): Money {
  const sumSide = (side: 'debit' | 'credit') =>
    addMoney(
      ...postings.filter((posting) => posting[side] === account).map(({ amount }) => amount),
    );
  return subtractMoney(sumSide('credit'), sumSide('debit'));
}

async function updateSellerBalance(
  tx: Transaction,
  event: LedgerEvent,
  sellerId: string,
  postings: Posting[],
): Promise<void> {
  const held = sumNetCredit(postings, 'held');
  const payable = sumNetCredit(postings, 'seller_payable');
  if (held === ZERO_AMOUNT && payable === ZERO_AMOUNT) return;
  const paid = event === 'payout' ? sumNetCredit(postings, 'bank') : ZERO_AMOUNT;
  await tx.db
    .insertInto('sellerBalances')
    .values({ sellerId, held, payable, paid })
    .onConflict((conflict) =>
      conflict.column('sellerId').doUpdateSet({
        held: sql`seller_balances.held + excluded.held`,
        payable: sql`seller_balances.payable + excluded.payable`,
        paid: sql`seller_balances.paid + excluded.paid`,
      }),
    )
    .execute();
}

/** Appends one balanced transaction. Postings of zero are omitted. */
export async function postToLedger(
  tx: Transaction,
  event: LedgerEvent,
  subject: LedgerSubject,
  allPostings: Posting[],
  reference: string | null = null,
): Promise<void> {
  const postings = allPostings.filter(({ amount }) => amount !== ZERO_AMOUNT);
  if (postings.length === 0) return;
  if (!postings.every(({ amount }) => isPositive(amount)))
    throw new Error(`Ledger event ${event} has a negative posting amount`);
  const common = {
    transactionId: randomUUID(),
    event,
    orderId: subject.id,
    reference,
    createdAt: tx.getNow(),
  };
  const entries = postings.flatMap(({ debit, credit, amount }) => [
    { ...common, account: debit, userId: getAccountOwner(debit, subject), amount },
    { ...common, account: credit, userId: getAccountOwner(credit, subject), amount: `-${amount}` },
  ]);
  await tx.db.insertInto('ledgerEntries').values(entries).execute();
  await updateSellerBalance(tx, event, subject.sellerId, postings);
}

/** Returns the credit balance that one order has in `account`. */
export async function getOrderBalance(
  { db }: Context,
  orderId: string,
  account: LedgerAccount,
): Promise<Money> {
  const { balance } = await db
    .selectFrom('ledgerEntries')
    .select(sql<Money>`coalesce(-sum(amount), 0.00)`.as('balance'))
    .where('orderId', '=', orderId)
    .where('account', '=', account)
    .executeTakeFirstOrThrow();
  return balance;
}
