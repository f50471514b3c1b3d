export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_UNPACKED_BYTES = 6 * MAX_IMPORT_BYTES;
export const MAX_IMPORT_COLUMNS = 200;

/** What a spreadsheet's column can be read as. `value` is the number itself. */
export const IMPORT_FIELDS = [
  'type',
  'region',
  'plateCode',
  'value',
  'saleMode',
  'price',
  'startBid',
  'reserve',
  'minIncrement',
  'endsAt',
  'description',
  'listingId',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const IMPORT_AMOUNT_FIELDS = ['price', 'startBid', 'reserve', 'minIncrement'] as const;

export const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged', 'refused'] as const;
