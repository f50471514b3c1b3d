import { z } from 'zod';
import { BULK_ACTIONS, parsePercent } from '../rules/bulk-actions.ts';
import {
  IMPORT_FIELDS,
  IMPORT_OUTCOMES,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  type ImportField,
} from '../rules/imports.ts';
import { MAX_SEARCH_TEXT_LENGTH } from '../rules/limits.ts';
import type { Refusal } from '../rules/refusal.ts';
import { REGIONS } from '../rules/regions.ts';
import { LISTING_STATUSES } from '../rules/transitions.ts';
import {
  booleanParameter,
  defineNumericString,
  defineOptionalText,
  definePage,
  defineParsedString,
  moneySchema,
  numberSchema,
  pageQuery,
  textInput,
  timestampInput,
  uuidInput,
  type EndpointTable,
} from './definition.ts';
import { listingSchema } from './listings.ts';

function parseColumnMapping(text: string): (ImportField | null)[] | Refusal {
  const mapping: (ImportField | null)[] = [];
  for (const name of text.split(',')) {
    const field = IMPORT_FIELDS.find((candidate) => candidate === name) ?? null;
    if (field === null && name !== '') return { code: 'invalid_field' };
    mapping.push(field);
  }
  return mapping;
}

const stockFilter = z.object({
  status: z.enum(LISTING_STATUSES).optional(),
  q: defineOptionalText(MAX_SEARCH_TEXT_LENGTH).optional(),
});
export type StockFilter = z.output<typeof stockFilter>;

const rowErrorSchema = z.object({
  code: z.string(),
  message: z.string().describe('Starts with the column’s name if one cell is the cause'),
  field: z.string().optional(),
});
export type RowError = z.output<typeof rowErrorSchema>;

const importQuery = z.object({
  dryRun: booleanParameter.optional(),
  publish: booleanParameter.optional(),
  region: z.enum(REGIONS).optional().describe('The emirate of plates whose row names none'),
  columns: defineParsedString<(ImportField | null)[]>(parseColumnMapping)
    .optional()
    .describe('Comma-separated fields by column index, empty for an ignored column'),
  progressId: uuidInput.optional().describe('Chosen by the client, to poll the progress with'),
});

export const importResultSchema = z.object({
  rows: z.array(
    z.object({
      line: z.number().describe('The row number that a spreadsheet shows, from 1'),
      outcome: z.enum(IMPORT_OUTCOMES),
      number: numberSchema.nullable(),
      price: moneySchema.nullable().describe('The fixed price or the starting bid'),
      listing: listingSchema.nullable().describe('Null in a dry run and for a refused row'),
      error: rowErrorSchema.nullable(),
    }),
  ),
  columns: z.array(
    z.object({
      header: z.string().describe('Empty if the column has no header'),
      sample: z.string(),
      field: z.enum(IMPORT_FIELDS).nullable(),
    }),
  ),
});
export type ImportResult = z.output<typeof importResultSchema>;

const importRequest = { access: 'active', rateLimit: 'upload', query: importQuery } as const;
const pastedRowsInput = z.object({ text: textInput });

export const stockEndpoints = {
  'GET /v1/me/listings': {
    summary: 'List or search your own listings',
    access: 'signed_in',
    query: pageQuery.extend(stockFilter.shape),
    reply: definePage(listingSchema),
  },
  'GET /v1/me/listings/summary': {
    summary: 'Count your listings by status, and their views and bids by day',
    access: 'signed_in',
    reply: z.object({
      counts: z.record(z.enum(LISTING_STATUSES), z.number()),
      days: z
        .array(z.object({ day: z.string(), viewCount: z.number(), bidCount: z.number() }))
        .describe('The last 30 UAE dates as YYYY-MM-DD, oldest first'),
    }),
  },
  'POST /v1/me/listings/bulk': {
    summary: 'Publish, reprice, end or relist the listings in either `listingIds` or `filter`',
    access: 'active',
    body: z.object({
      action: z.enum(BULK_ACTIONS),
      percent: defineNumericString<string>(parsePercent).optional().describe('Required to reprice'),
      endsAt: timestampInput
        .optional()
        .describe('The end of the auctions that are published or relisted'),
      listingIds: z.array(uuidInput).max(MAX_IMPORT_ROWS).optional(),
      filter: stockFilter.optional(),
    }),
    reply: z.object({
      changedCount: z.number(),
      refused: z.array(
        z.object({
          listingId: z.string(),
          number: numberSchema.nullable().describe('Null if you have no such listing'),
          error: rowErrorSchema,
        }),
      ),
    }),
  },
  'GET /v1/me/listings/export': {
    summary: 'Download your listings as XLSX',
    access: 'signed_in',
    rateLimit: 'upload',
    query: stockFilter,
    reply: 'file',
  },
  'GET /v1/me/sales/export': {
    summary: 'Download your paid sales as XLSX',
    access: 'signed_in',
    rateLimit: 'upload',
    reply: 'file',
  },
  'POST /v1/imports': {
    summary: 'Import listings from a CSV, XLSX or XLS file',
    ...importRequest,
    maxUploadBytes: MAX_IMPORT_BYTES,
    reply: importResultSchema,
  },
  'POST /v1/imports/text': {
    summary: 'Import listings from pasted rows',
    ...importRequest,
    body: pastedRowsInput,
    reply: importResultSchema,
  },
  'POST /v1/imports/report': {
    summary: 'Download a file’s refused rows with their causes as XLSX. Saves nothing',
    ...importRequest,
    maxUploadBytes: MAX_IMPORT_BYTES,
    reply: 'file',
  },
  'POST /v1/imports/text/report': {
    summary: 'Download the refused pasted rows with their causes as XLSX. Saves nothing',
    ...importRequest,
    body: pastedRowsInput,
    reply: 'file',
  },
  'GET /v1/imports/:id/progress': {
    summary: 'Get the progress of your import with this `progressId`. Zeros until its file is read',
    access: 'signed_in',
    reply: z.object({ processedCount: z.number(), totalCount: z.number() }),
  },
} satisfies EndpointTable;
