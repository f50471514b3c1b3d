import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { importResultSchema, type ImportResult } from '@vanity/core/api/stock';
import { IMPORT_FIELDS, type ImportField } from '@vanity/core/rules/imports';
import { assertAllowed, isRefusal } from '@vanity/core/rules/refusal';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { runIdempotentTransaction, type Idempotency } from '../../db/idempotency.ts';
import { runTransaction, type Transaction } from '../../db/transaction.ts';
import type { RouteRequest, SerializedJsonReply } from '../../define.ts';
import { createCellParsers } from '../../spreadsheets/cell-parsers.ts';
import type { Table } from '../../spreadsheets/table.ts';
import { readTable } from '../../spreadsheets/read-table.ts';
import {
  getChunkIdempotency,
  splitIntoChunks,
  waitUntilEventLoopIdle,
} from '../../steps/chunks.ts';
import { toListing } from '../../views/listings.ts';
import { toRowError } from '../../views/row-errors.ts';
import { importChunk, type ImportedRow, type ImportOptions } from './import-chunk.ts';
import { parseListingRow } from './parse-listing-row.ts';

export type ImportRequest = Omit<RouteRequest<'POST /v1/imports'>, 'body'>;

/** Runs `work` and discards its writes, so that a dry run meets every rule and constraint. */
function runDiscardedTransaction<Result>(
  context: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    await sql`SAVEPOINT dry_run`.execute(tx.db);
    const result = await work({ ...tx, liveEvents: [] });
    await sql`ROLLBACK TO SAVEPOINT dry_run`.execute(tx.db);
    return result;
  });
}

async function saveProgress(
  { db, getNow }: Context,
  { user, query }: ImportRequest,
  counts: { processedCount: number; totalCount: number },
): Promise<void> {
  if (!query.progressId) return;
  const progress = { ...counts, updatedAt: getNow() };
  await db
    .insertInto('importProgress')
    .values({ sellerId: user.id, id: query.progressId, ...progress })
    .onConflict((conflict) => conflict.columns(['sellerId', 'id']).doUpdateSet(progress))
    .execute();
}

function toResultRow(
  context: Context,
  { user, query, translator }: ImportRequest,
  { line, number, result }: ImportedRow,
): ImportResult['rows'][number] {
  if (isRefusal(result)) {
    const error = toRowError(translator, result);
    return { line, number, outcome: 'refused', price: null, listing: null, error };
  }
  const { outcome, listing } = result;
  return {
    line,
    number,
    outcome,
    price: listing.price ?? listing.startBid,
    listing: query.dryRun ? null : toListing(context, listing, user),
    error: null,
  };
}

export function readListingTable(
  { query }: ImportRequest,
  content: Buffer,
): Promise<Table<ImportField>> {
  return readTable({ content, fields: IMPORT_FIELDS, mapping: query.columns });
}

/** Yields the result rows of each chunk, once its transaction has ended. */
export async function* importRows(
  context: Context,
  request: ImportRequest,
  { rows }: Table,
): AsyncGenerator<ImportResult['rows']> {
  const { user, query, idempotency } = request;
  const options: ImportOptions = {
    sellerId: user.id,
    shouldPublish: query.publish ?? false,
    defaultRegion: query.region ?? null,
  };
  const parsers = createCellParsers(rows);
  const lineByKey = new Map<string, number>();
  let processedCount = 0;
  for (const [chunkIndex, chunk] of splitIntoChunks(rows).entries()) {
    if (chunkIndex > 0) await waitUntilEventLoopIdle();
    const inputs = chunk.map((row) => parseListingRow(row, parsers));
    const work = (tx: Transaction) => importChunk(tx, inputs, lineByKey, options);
    const importedRows = await (query.dryRun
      ? runDiscardedTransaction(context, work)
      : runIdempotentTransaction(context, getChunkIdempotency(idempotency, chunkIndex), work));
    for (const row of importedRows) {
      for (const key of row.claimedKeys) lineByKey.set(key, row.line);
    }
    processedCount += chunk.length;
    await saveProgress(context, request, { processedCount, totalCount: rows.length });
    yield importedRows.map((row) => toResultRow(context, request, row));
  }
}

/** Serializing 20,000 rows in one step would block the event loop and hold several copies of them. */
async function serializeResult(
  columns: ImportResult['columns'],
  rowChunks: AsyncIterable<ImportResult['rows']>,
): Promise<SerializedJsonReply> {
  const rowParts: Buffer[] = [];
  for await (const rows of rowChunks) {
    const elements = JSON.stringify(importResultSchema.shape.rows.parse(rows)).slice(1, -1);
    rowParts.push(Buffer.from(rowParts.length === 0 ? elements : `,${elements}`));
  }
  return {
    content: Readable.from([`{"columns":${JSON.stringify(columns)},"rows":[`, ...rowParts, ']}']),
    contentType: 'application/json; charset=utf-8',
  };
}

/** The route's own request hash omits the file, and includes `progressId`, which a retry may change. */
function getImportIdempotency(
  { idempotency, query }: ImportRequest,
  content: Buffer,
): Idempotency | null {
  if (!idempotency) return null;
  const options = JSON.stringify([query.publish, query.region, query.columns]);
  return {
    ...idempotency,
    requestHash: createHash('sha256').update(options).update(content).digest('hex'),
  };
}

export async function importListings(
  context: Context,
  request: ImportRequest,
  content: Buffer,
): Promise<SerializedJsonReply> {
  const table = await readListingTable(request, content);
  // A dry run still replies with the columns, so that the seller can correct the mapping.
  if (!request.query.dryRun) assertAllowed(table.mappingRefusal);
  const idempotency = getImportIdempotency(request, content);
  return serializeResult(table.columns, importRows(context, { ...request, idempotency }, table));
}
