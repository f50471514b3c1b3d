import { hash } from 'node:crypto';
import pg from 'pg';
import { MARKET_INVARIANTS, MONEY_INVARIANTS, SETTLEMENT_INVARIANTS } from './invariants.ts';

export const STEP_INVARIANTS = { ...MARKET_INVARIANTS, ...MONEY_INVARIANTS };
export const FINAL_INVARIANTS = { ...STEP_INVARIANTS, ...SETTLEMENT_INVARIANTS };

export async function connectChecker(databaseUrl) {
  // The cached plan is made on empty tables, where nested loops look cheaper than they will be.
  const options = '-c plan_cache_mode=force_generic_plan -c enable_nestloop=off -c jit=off';
  const client = new pg.Client({ connectionString: databaseUrl, options });
  await client.connect();
  return client;
}

/**
 * Returns `{ invariant, row }` for each violation. All invariants run in one statement, so they
 * see one snapshot while the server's jobs keep running. `bankBalance` is the bank statement's
 * balance, and `unacknowledgedEventIds` are the events that the gateway will deliver again.
 */
export async function findViolations(
  client,
  invariants,
  { bankBalance = '0', unacknowledgedEventIds = [] } = {},
) {
  const selections = Object.keys(invariants).map(
    (name) =>
      `SELECT '${name}' AS invariant, to_jsonb(violation) AS row FROM (${invariants[name]}) AS violation`,
  );
  const text = `
    WITH external_state AS (SELECT $1::numeric AS bank_balance, $2::text[] AS unacknowledged_event_ids)
    ${selections.join(' UNION ALL ')}`;
  const values = [bankBalance, [...unacknowledgedEventIds]];
  return (await client.query({ name: hash('sha1', text), text, values })).rows;
}
