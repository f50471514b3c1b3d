import { addMoney } from '@vanity/core/rules/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import { getNotificationKinds, getRefusal } from '../../support/marketplace.ts';
import {
  confirmTransfer,
  findQueueItem,
  getBalance,
  getOutcomes,
  recordBankReceipt,
  recordPayout,
  SELLER_IBAN,
  setUpPaymentMarketplace,
} from '../../support/payments.ts';
import { submitDecision } from '../../support/user-actions.ts';

const marketplace = setUpPaymentMarketplace();

/** Completes a bank-paid sale whose seller's IBAN is past its delay. */
async function createDuePayout() {
  const sale = await marketplace.createReservedSale();
  const { seller, buyer, moderator, order } = sale;
  await recordBankReceipt(moderator, order, '10200');
  await marketplace.setIban(seller);
  await marketplace.advanceClock(48 * HOUR_MS);
  for (const party of [seller, buyer]) await confirmTransfer(party, order);
  return { ...sale, findPayout: () => findQueueItem(moderator, 'payouts', seller.id) };
}

describe('an IBAN', () => {
  test('with a wrong checksum is refused', async () => {
    const request = marketplace.setIban(await marketplace.createUser(), 'AE460090000000123456798');

    expect(await getRefusal(request)).toMatchObject({ code: 'invalid_iban', field: 'iban' });
  });

  test('can be changed only after a fresh sign-in', async () => {
    const seller = await marketplace.createUser();
    await marketplace.advanceClock(11 * MINUTE_MS);
    const body = { iban: SELLER_IBAN, accountName: 'Test seller' };

    expect((await getRefusal(seller.call('PUT /v1/me/iban', { body }))).code).toBe(
      'fresh_sign_in_required',
    );
    expect(await marketplace.setIban(seller)).toMatchObject(body);
  });

  test('that changes notifies the seller and delays payouts by 48 hours', async () => {
    const { seller, findPayout } = await createDuePayout();

    await marketplace.setIban(seller, 'AE07 0331 2345 6789 0123 456');

    expect((await getNotificationKinds(seller))[0]).toBe('iban_changed');
    await marketplace.advanceClock(47 * HOUR_MS);
    expect(await findPayout()).toBeUndefined();
    await marketplace.advanceClock(HOUR_MS);
    expect(await findPayout()).toMatchObject({ iban: 'AE070331234567890123456' });
  });

  test('that is saved unchanged delays nothing', async () => {
    const { seller } = await createDuePayout();

    expect(await marketplace.setIban(seller)).toMatchObject({ payoutsPausedUntil: null });
  });
});

describe('a payout', () => {
  test('of bank proceeds is due on completion, and recording it shows them as paid', async () => {
    const { seller, moderator, findPayout } = await createDuePayout();
    expect(await findPayout()).toMatchObject({ amount: '10000.00', iban: SELLER_IBAN });

    await recordPayout(moderator, seller, '10000', 'OUT-1');

    expect(await findPayout()).toBeUndefined();
    expect(await getBalance(seller)).toMatchObject({ payable: '0.00', paid: '10000.00' });
    expect((await seller.call('GET /v1/me/payouts')).items).toMatchObject([
      { amount: '10000.00', reference: 'OUT-1' },
    ]);
  });

  test('of card proceeds is due seven days after completion', async () => {
    const { seller } = await marketplace.createCompletedSale();
    const moderator = await marketplace.createModerator();
    await marketplace.setIban(seller);

    await marketplace.advanceClock(7 * DAY_MS - HOUR_MS);
    expect((await getRefusal(recordPayout(moderator, seller, '0.01'))).code).toBe('payout_not_due');
    await marketplace.advanceClock(HOUR_MS);
    await recordPayout(moderator, seller, '10000');
    expect(await getBalance(seller)).toMatchObject({ paid: '10000.00' });
  });

  test('waits for an IBAN', async () => {
    const { seller } = await marketplace.createCompletedSale();
    await marketplace.advanceClock(7 * DAY_MS);

    const refusal = await getRefusal(
      recordPayout(await marketplace.createModerator(), seller, '10000'),
    );

    expect(refusal).toMatchObject({ code: 'payout_not_due', due: '0.00' });
  });

  test('waits while the seller is suspended', async () => {
    const { seller, moderator, findPayout } = await createDuePayout();

    await submitDecision(moderator, 'users/:id/suspend', seller);
    expect(await findPayout()).toBeUndefined();
    await submitDecision(moderator, 'users/:id/restore', seller);
    expect(await findPayout()).toMatchObject({ amount: '10000.00' });
  });

  test('is recorded by only one of two concurrent requests', async () => {
    const { seller, moderator } = await createDuePayout();

    const outcomes = await getOutcomes([1, 2].map(() => recordPayout(moderator, seller, '10000')));

    expect(outcomes).toEqual(['ok', 'payout_not_due']);
    expect(await getBalance(seller)).toMatchObject({ payable: '0.00', paid: '10000.00' });
  });

  test('in parts needs a new bank reference for each part', async () => {
    const { seller, moderator, findPayout } = await createDuePayout();

    const outcomes = await getOutcomes(
      [1, 2].map(() => recordPayout(moderator, seller, '4000', 'OUT-2')),
    );

    expect(outcomes).toEqual(['ok', 'reference_already_used']);
    expect(await findPayout()).toMatchObject({ amount: '6000.00' });
  });
});

describe('a started payout', () => {
  const OTHER_IBAN = 'AE070331234567890123456';
  const startPayout = (moderator, { id }) =>
    moderator.call('POST /v1/moderation/users/:id/start-payout', { id });
  const suspendSeller = ({ moderator, seller }) =>
    submitDecision(moderator, 'users/:id/suspend', seller);
  const changeIban = ({ seller }) => marketplace.setIban(seller, OTHER_IBAN);
  const listStoredPayouts = ({ id }) =>
    marketplace.db
      .selectFrom('payouts')
      .select(['amount', 'iban'])
      .where('sellerId', '=', id)
      .execute();

  async function createStartedPayout() {
    const sale = await createDuePayout();
    await startPayout(sale.moderator, sale.seller);
    return sale;
  }

  async function createChargedBackPayout() {
    const { seller, order } = await marketplace.createCompletedSale();
    const moderator = await marketplace.createModerator();
    await marketplace.setIban(seller);
    await marketplace.advanceClock(7 * DAY_MS);
    await startPayout(moderator, seller);
    await marketplace.deliverEvent(
      await marketplace.gateway.createChargeback(order.paymentRef, '10200.00'),
    );
    return { seller, moderator };
  }

  test.each([
    ['an IBAN change', changeIban],
    ['a suspension', suspendSeller],
  ])('is recorded once, against its own IBAN, after %s', async (_name, changeSeller) => {
    const { seller, moderator } = await createStartedPayout();
    await changeSeller({ seller, moderator });

    const outcomes = await getOutcomes([1, 2].map(() => recordPayout(moderator, seller, '10000')));

    expect(outcomes).toEqual(['ok', 'payout_not_due']);
    expect(await listStoredPayouts(seller)).toEqual([{ amount: '10000.00', iban: SELLER_IBAN }]);
  });

  test('is recorded after a chargeback, which leaves a negative balance', async () => {
    const { seller, moderator } = await createChargedBackPayout();

    await recordPayout(moderator, seller, '10000');

    expect(await getBalance(seller)).toMatchObject({ payable: '-10000.00', paid: '10000.00' });
  });

  test('stays in the queue while the seller is suspended', async () => {
    const sale = await createStartedPayout();

    await suspendSeller(sale);

    expect(await sale.findPayout()).toMatchObject({ amount: '10000.00', isStarted: true });
  });

  test('is not offered again for a new IBAN', async () => {
    const { seller, moderator, findPayout } = await createStartedPayout();

    await changeIban({ seller });
    await marketplace.advanceClock(48 * HOUR_MS);

    expect(await findPayout()).toMatchObject({ iban: SELLER_IBAN, isStarted: true });
    expect(await startPayout(moderator, seller)).toMatchObject({
      iban: SELLER_IBAN,
      status: 'not_due',
    });
  });

  test('is new to only one of two concurrent requests', async () => {
    const { seller, moderator } = await createDuePayout();

    const payouts = await Promise.all([1, 2].map(() => startPayout(moderator, seller)));

    expect(new Set(payouts.map(({ status }) => status))).toEqual(new Set(['new', 'resumed']));
  });

  test('keeps its remainder after a part is recorded', async () => {
    const { seller, moderator, findPayout } = await createStartedPayout();

    await recordPayout(moderator, seller, '4000');

    expect(await findPayout()).toMatchObject({ amount: '6000.00', isStarted: true });
  });

  test('that is cancelled can be recorded only while it is due', async () => {
    const { seller, moderator } = await createStartedPayout();
    await changeIban({ seller });

    await moderator.call('POST /v1/moderation/users/:id/cancel-payout', { id: seller.id });

    expect((await getRefusal(recordPayout(moderator, seller, '1'))).code).toBe('payout_not_due');
  });

  test('must be due at its start', async () => {
    const { seller, moderator } = await createDuePayout();
    await changeIban({ seller });

    expect((await getRefusal(startPayout(moderator, seller))).code).toBe('payout_not_due');
  });

  test('loses its recorded IBAN when the seller deletes their account', async () => {
    const { seller, moderator } = await createStartedPayout();
    await recordPayout(moderator, seller, '10000');

    await seller.call('DELETE /v1/me');

    expect(await listStoredPayouts(seller)).toEqual([{ amount: '10000.00', iban: null }]);
  });

  test('blocks the deletion of an account with nothing payable', async () => {
    const { seller } = await createChargedBackPayout();

    expect((await getRefusal(seller.call('DELETE /v1/me'))).blockers).toContain('unpaid_payouts');
  });
});

describe('the ledger', () => {
  /** No field of these tests contains a comma, so splitting is enough. */
  async function exportLedger(moderator) {
    const [header, ...lines] = (await moderator.call('GET /v1/moderation/ledger'))
      .trim()
      .split('\r\n');
    const columns = header.split(',');
    return lines.map((line) =>
      Object.fromEntries(line.split(',').map((field, index) => [columns[index], field])),
    );
  }

  test('exports a sale’s entries in order', async () => {
    const { order } = await marketplace.createCompletedSale();

    const rows = await exportLedger(await marketplace.createModerator());

    const orderRows = rows.filter((row) => row.order === order.id);
    expect(orderRows.map(({ account, debit, credit }) => [account, debit, credit])).toEqual([
      ['gateway', '10200.00', ''],
      ['buyer_funds', '', '10200.00'],
      ['buyer_funds', '10000.00', ''],
      ['held', '', '10000.00'],
      ['buyer_funds', '200.00', ''],
      ['fees', '', '200.00'],
      ['held', '10000.00', ''],
      ['seller_payable', '', '10000.00'],
    ]);
  });

  test('exports a reference that looks like a formula as text', async () => {
    const { moderator, order } = await marketplace.createReservedSale();
    await recordBankReceipt(moderator, order, '100', '=1+1');

    const rows = await exportLedger(moderator);

    expect(rows.find((row) => row.order === order.id).reference).toBe(`"'=1+1"`);
  });

  test('exports every entry when there are more than one query returns', async () => {
    const { pool } = marketplace.context;
    await pool.query(
      `INSERT INTO ledger_entries (transaction_id, event, account, amount, created_at)
       SELECT md5(amount::text)::uuid, 'payout', 'bank', sign * amount, now()
       FROM generate_series(1, 3000) AS amount, unnest(ARRAY[1, -1]) AS sign`,
    );

    const rows = await exportLedger(await marketplace.createModerator());

    const sumColumn = (column) => addMoney(...rows.map((row) => row[column] || '0'));
    expect(rows).toHaveLength((await pool.query('SELECT FROM ledger_entries')).rowCount);
    expect(sumColumn('debit')).toBe(sumColumn('credit'));
  });

  test.each([
    'UPDATE ledger_entries SET amount = 1',
    'DELETE FROM ledger_entries',
    'TRUNCATE ledger_entries',
  ])('refuses %s', async (statement) => {
    await expect(marketplace.context.pool.query(statement)).rejects.toThrow('append-only');
  });

  test('refuses a transaction that does not sum to zero', async () => {
    const insert = marketplace.context.pool.query(
      `INSERT INTO ledger_entries (transaction_id, event, account, amount, created_at)
       VALUES (gen_random_uuid(), 'payout', 'bank', 1, now())`,
    );

    await expect(insert).rejects.toThrow('must sum to zero');
  });
});
