import { RefusalError, type RefusalCode } from '@vanity/core/rules/refusal';
import pg from 'pg';
import type { Context } from '../context.ts';
import { createQueryBuilder } from './connection.ts';
import { publishLiveEvents, type LiveEvent } from './live-events.ts';

export interface Transaction extends Context {
  /** The connection behind `db`, for prepared queries. */
  client: pg.PoolClient;
  /** Published to every server process when the transaction commits. */
  liveEvents: LiveEvent[];
}

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

const REFUSAL_BY_CONSTRAINT: Record<string, { code: RefusalCode; field?: string }> = {
  users_email_unique: { code: 'email_taken', field: 'email' },
  users_phone_unique: { code: 'phone_taken', field: 'phone' },
  listings_number_unique: { code: 'number_already_listed', field: 'value' },
  ratings_order_unique: { code: 'already_rated' },
  refunds_reference_unique: { code: 'reference_already_used', field: 'reference' },
  payouts_reference_unique: { code: 'reference_already_used', field: 'reference' },
  ownership_proofs_one_open: { code: 'proof_pending' },
};

async function attemptTransaction<Result>(
  context: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await context.pool.connect();
  // Kysely releases the client when the transaction ends.
  const connection = createQueryBuilder({
    connect: async () => client,
    end: async () => {},
    options: {},
  });
  return connection.transaction().execute(async (db) => {
    const tx: Transaction = { ...context, db, client, liveEvents: [] };
    const result = await work(tx);
    await publishLiveEvents(tx, tx.liveEvents);
    return result;
  });
}

/** Runs `work` again after a deadlock, so it must have no effect outside the database. */
export async function runTransaction<Result>(
  context: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(context, work);
    } catch (error) {
      if (!(error instanceof pg.DatabaseError)) throw error;
      const refusal = REFUSAL_BY_CONSTRAINT[error.constraint ?? ''];
      if (refusal) throw new RefusalError(refusal.code, refusal);
      if (error.code !== DEADLOCK_DETECTED || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
