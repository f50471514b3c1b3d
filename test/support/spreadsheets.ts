import { read, utils, write } from '@e965/xlsx';

export function toUpload(content) {
  const body = new FormData();
  body.set('file', new Blob([content]));
  return body;
}

export function importFile(dealer, content, query = {}, idempotencyKey) {
  return dealer.call('POST /v1/imports', { body: toUpload(content), query, idempotencyKey });
}

/** Returns each row's outcome, or its refusal code if it was refused. */
export function getOutcomes({ rows }) {
  return rows.map(({ outcome, error }) => error?.code ?? outcome);
}

/** Builds a CSV of the plates 1 to `rowCount` with one code, each priced at AED 1,000. */
export function buildPlatesCsv(plateCode, rowCount) {
  const lines = Array.from(
    { length: rowCount },
    (_, index) => `Dubai,${plateCode},${index + 1},1000`,
  );
  return ['emirate,code,number,price', ...lines].join('\n');
}

/** Each sheet is `{ rows, merges?, isHidden? }`, with merges as ranges such as "A2:A3". */
export function buildWorkbook(...sheets) {
  const workbook = utils.book_new();
  for (const { rows, merges = [], isHidden = false } of sheets) {
    const worksheet = utils.aoa_to_sheet(rows, { UTC: true });
    worksheet['!merges'] = merges.map((range) => utils.decode_range(range));
    const name = utils.book_append_sheet(workbook, worksheet);
    utils.book_set_sheet_visibility(workbook, name, isHidden ? 1 : 0);
  }
  return write(workbook, { type: 'buffer', compression: true });
}

/** Saves an XLSX workbook again as one of SheetJS's `bookType` formats. */
export function convertWorkbook(content, bookType) {
  return write(read(content), { type: 'buffer', bookType });
}

/** Returns a downloaded workbook's bytes, its first sheet and that sheet's rows keyed by header. */
export async function downloadWorkbook(user, endpoint, request = {}, locale = 'en') {
  const config = { responseType: 'arraybuffer', headers: { 'Accept-Language': locale } };
  const content = await user.call(endpoint, request, config);
  const [worksheet] = Object.values(read(content, { cellNF: true }).Sheets);
  return { content, worksheet, rows: utils.sheet_to_json(worksheet, { raw: false }) };
}

export async function listOwnListings(seller, query = {}) {
  const { items } = await seller.call('GET /v1/me/listings', { query: { limit: 100, ...query } });
  return items;
}

export async function countListings(seller) {
  return (await seller.call('GET /v1/me/listings/summary')).counts;
}
