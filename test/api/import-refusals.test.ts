import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  MAX_IMPORT_UNPACKED_BYTES,
} from '@vanity/core/rules/imports';
import { readTable } from '@vanity/server/spreadsheets/read-table';
import { unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { getRefusal } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  buildPlatesCsv,
  buildWorkbook,
  convertWorkbook,
  importFile,
} from '../support/spreadsheets.ts';

const STOCK = [
  ['Number', 'Price'],
  ['Dubai A 274', 500],
];

const marketplace = setUpMarketplace();
let dealer;
beforeAll(async () => {
  dealer = await marketplace.createUser('Test dealer');
});

function buildWorkbookWithSheetXml(xml) {
  const parts = unzipSync(buildWorkbook({ rows: STOCK }));
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': xml }, { level: 1 });
}

/** Each number is followed by a row that is formatted but empty. */
function buildNumbersWorkbook(rowCount) {
  const rows = '<row><c><v>7</v></c></row><row><c s="0"/></row>'.repeat(rowCount);
  return buildWorkbookWithSheetXml(
    Buffer.from(`<worksheet><sheetData>${rows}</sheetData></worksheet>`),
  );
}

const WINDOWS_1256_CSV = Buffer.from('emirate,number\n\xcf\xc8\xed,7', 'latin1');

test.each([
  ['an empty file', 'no_rows', () => ''],
  ['a file without a number column', 'number_column_missing', () => 'Item,Price\n1,500'],
  ['a file with two price columns', 'duplicate_columns', () => 'Number,Price,السعر\n1,500,600'],
  ['an unclosed quote', 'unbalanced_quotes', () => 'number,description\n1,"a\n2,b'],
  ['Windows-1256 text', 'unsupported_encoding', () => WINDOWS_1256_CSV],
  [
    'an Excel 95 file',
    'unreadable_workbook',
    () => convertWorkbook(buildWorkbook({ rows: STOCK }), 'biff5'),
  ],
  [
    'a web page',
    'unreadable_workbook',
    () => convertWorkbook(buildWorkbook({ rows: STOCK }), 'html'),
  ],
  [
    'a second table with swapped columns',
    'several_tables',
    () => 'Number,Price\n7,500\nPrice,Number\n600,8',
  ],
  ['a file over the column limit', 'too_many_columns', () => 'a,'.repeat(MAX_IMPORT_COLUMNS + 1)],
  [
    'a workbook over the row limit',
    'too_many_rows',
    () => buildNumbersWorkbook(2 * MAX_IMPORT_ROWS),
  ],
  [
    'a truncated workbook',
    'unreadable_workbook',
    () => buildWorkbook({ rows: STOCK }).subarray(0, 999),
  ],
  ['stock on two sheets', 'several_sheets', () => buildWorkbook({ rows: STOCK }, { rows: STOCK })],
  ['a file over the row limit', 'too_many_rows', () => buildPlatesCsv('A', MAX_IMPORT_ROWS + 1)],
  ['a file over the size limit', 'file_too_large', () => Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
  [
    'a workbook over the unpacked limit',
    'file_unpacks_too_large',
    () => buildWorkbookWithSheetXml(new Uint8Array(MAX_IMPORT_UNPACKED_BYTES)),
  ],
])('%s is refused with %s', async (_name, code, buildContent) => {
  expect(await getRefusal(importFile(dealer, buildContent()))).toMatchObject({ code });
});

test('empty rows do not count towards the row limit of a workbook', async () => {
  const content = buildNumbersWorkbook(MAX_IMPORT_ROWS);

  const { rows } = await readTable({ content, fields: ['value'], mapping: ['value'] });

  expect(rows).toHaveLength(MAX_IMPORT_ROWS);
});
