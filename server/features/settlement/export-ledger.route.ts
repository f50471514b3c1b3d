import { Readable } from 'node:stream';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Context } from '../../context.ts';
import { defineRoute } from '../../define.ts';

const ROWS_PER_QUERY = 5000;
const HEADER = 'time,transaction,event,account,debit,credit,user,order,reference';

/** Reads one snapshot, so the export balances even while entries are being added. */
async function* generateCsv({ db }: Context): AsyncGenerator<string> {
  const snapshot = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    await sql`SET LOCAL idle_in_transaction_session_timeout = '5min'`.execute(snapshot);
    // The byte order mark makes Excel read the file as UTF-8.
    yield `\ufeff${HEADER}\r\n`;
    let lastSequence = 0;
    for (;;) {
      const entries = await snapshot
        .selectFrom('ledgerEntries')
        .selectAll()
        .where('sequence', '>', lastSequence)
        .orderBy('sequence')
        .limit(ROWS_PER_QUERY)
        .execute();
      const lastEntry = entries.at(-1);
      if (!lastEntry) return;
      lastSequence = lastEntry.sequence;
      const rows = entries.map(({ amount, ...entry }) => {
        const [debit, credit] = amount.startsWith('-') ? ['', amount.slice(1)] : [amount, ''];
        return [
          entry.createdAt,
          entry.transactionId,
          entry.event,
          entry.account,
          debit,
          credit,
          entry.userId,
          entry.orderId,
          entry.reference,
        ];
      });
      yield `${Papa.unparse(rows, { escapeFormulae: true })}\r\n`;
    }
  } finally {
    await snapshot.rollback().execute();
  }
}

export default defineRoute('GET /v1/moderation/ledger', async (context) => ({
  content: Readable.from(generateCsv(context)),
  contentType: 'text/csv; charset=utf-8',
  fileName: 'ledger.csv',
}));
