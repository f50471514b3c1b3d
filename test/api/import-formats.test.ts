import { beforeAll, describe, expect, test } from 'vitest';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  buildWorkbook,
  convertWorkbook,
  getOutcomes,
  importFile,
} from '../support/spreadsheets.ts';

const marketplace = setUpMarketplace();
let dealer;
beforeAll(async () => {
  dealer = await marketplace.createUser('Test dealer');
});

function previewFile(content, query = {}) {
  return importFile(dealer, content, { dryRun: true, ...query });
}

function describeRows({ rows }) {
  return rows.map(
    ({ number, price, error }) =>
      error?.code ??
      [number.type, number.region, number.plateCode, number.value, price].filter(Boolean).join(' '),
  );
}

function joinRows(rows, delimiter = ',', lineBreak = '\n') {
  return rows.map((cells) => cells.join(delimiter)).join(lineBreak);
}

const HEADER = ['Emirate', 'Code', 'Number', 'Price'];
const STOCK = [
  HEADER,
  ['دبي', 'A', 274, 215_000],
  ['Sharjah', '', 1081, 9000.5],
  ['', '', 501_234_567, 35_000],
];
const EXPECTED_STOCK = [
  'plate dubai A 274 215000.00',
  'plate sharjah 1081 9000.50',
  'mobile 0501234567 35000.00',
];

test.each(
  Object.entries({
    'UTF-8 with a byte order mark and CRLF': `\ufeff${joinRows(STOCK, ',', '\r\n')}\r\n`,
    'UTF-16 with tabs': Buffer.from(`\ufeff${joinRows(STOCK, '\t', '\r\n')}`, 'utf16le'),
    'semicolons under a title, with empty rows': `Stock, January\n\n${joinRows(STOCK, ';', '\n;;;\n')}`,
    'big-endian UTF-16': Buffer.from(`\ufeff${joinRows(STOCK)}`, 'utf16le').swap16(),
    'pipes and carriage returns': joinRows(STOCK, '|', '\r'),
    'a sep= line': `sep=;\r\n${joinRows(STOCK, ';', '\r\n')}`,
    'decimal commas': [
      'Emirate;Code;Number;Price',
      'Dubai;A;274;215.000',
      'Sharjah;;1081;9.000,50',
      ';;501234567;35000,00',
    ].join('\n'),
    'headers in both languages': joinRows(
      STOCK.with(0, ['Emirate / الإمارة', 'الفئة Code', 'Number - الرقم', 'Price (AED) السعر']),
    ),
    'a header row for each language': joinRows(
      STOCK.toSpliced(1, 0, ['الإمارة', 'الفئة', 'الرقم', 'السعر']),
    ),
    'a header that is repeated': joinRows(STOCK.toSpliced(2, 0, HEADER)),
    'extra columns, short forms and currency labels': [
      'No.,Plates,PRICE (AED),Plate No.,code,EMIRATE,Notes',
      '1,274 A,"215,000AED",274,a,DXB,x',
      '2,1081,"AED 9,000.50","1,081",White,SHJ,x',
      '3,,35000,+971 50 123 4567,-,,x',
    ].join('\n'),
    'Arabic headers and digits': [
      'الاماره,الرمز,رقم اللوحة,السعر بالدرهم',
      'دبى,A,٢٧٤,٢١٥٬٠٠٠',
      'الشارقه,ابيض,۱۰۸۱,٩٠٠٠٫٥ د.إ',
      ',,\u200f٠٥٠١٢٣٤٥٦٧,٣٥٠٠٠',
    ].join('\n'),
    'whole plates in one column':
      'Number,Price\nDubai A 274,215000\nSharjah 1081,9000.5\n="0501234567",35000',
    'XLSX with a note beside the table': buildWorkbook({
      rows: STOCK.with(1, [...STOCK[1], 'Call first']),
    }),
    XLS: convertWorkbook(buildWorkbook({ rows: STOCK }), 'biff8'),
    'XLSX with a cover sheet, a hidden sheet and a merged title': buildWorkbook(
      { rows: [['Prices are in dirhams']] },
      { rows: [HEADER, ['Ajman', 'B', 5, 100]], isHidden: true },
      { rows: [['Plates'], [], ...STOCK], merges: ['A1:D1'] },
    ),
  }),
)('the same stock is read from %s', async (_name, content) => {
  expect(describeRows(await previewFile(content))).toEqual(EXPECTED_STOCK);
});

describe('a row', () => {
  const ROW_CASES = [
    [',rak,X,1081.0,500', 'plate ras_al_khaimah X 1081 500.00'],
    [',ابو ظبي,50,116,500', 'plate abu_dhabi 50 116 500.00'],
    [',Dubai,,X-77,500', 'plate dubai X 77 500.00'],
    [',Dubai,,42223333,500', 'landline 042223333 500.00'],
    [',,055,7654321,500', 'mobile 0557654321 500.00'],
    ['جوال,,,96650123456,500', 'mobile 96650123456 500.00'],
    [',,,9.71501E+11,500', 'number_rounded'],
    ['Mobile,,,"9,71501E+11",500', 'number_rounded'],
    [',,,1234567,500', 'ambiguous_type'],
    [',,055,0501234567,500', 'code_on_phone'],
    [',Abu Dhabi,,50 117,500', 'ambiguous_plate_text'],
    [',Dubai,A,B 12,500', 'ambiguous_plate_text'],
    [',Dubai,A,0123,500', 'plate_leading_zero'],
    [',Dubai,A,123456,500', 'invalid_digit_count'],
    [',Dubai,A,-12,500', 'digits_only'],
    [',Dubai,A,1.081,500', 'ambiguous_plate_text'],
    [',Muscat,A,13,500', 'unknown_region'],
    [',???,A,14,500', 'letters_lost'],
    ['Boat,Dubai,A,15,500', 'unknown_type'],
    [',Dubai,A,16,215,000', 'too_many_cells'],
    [',Dubai,A,17,215.000', 'unreadable_amount'],
    [',Dubai,A,18,1', 'price_out_of_range'],
    [',Total,,,9000', 'required'],
  ];
  let descriptions;
  beforeAll(async () => {
    const lines = ['type,emirate,code,number,price', ...ROW_CASES.map(([line]) => line)];
    descriptions = describeRows(await previewFile(lines.join('\n')));
  });

  test.each(ROW_CASES.map((rowCase, index) => [...rowCase, index]))(
    '%s gives %s',
    (_line, expected, index) => {
      expect(descriptions[index]).toBe(expected);
    },
  );
});

describe('an unquoted thousands comma', () => {
  test.each(['description', 'notes', ''])(
    'is refused if it spills into the column "%s"',
    async (header) => {
      const result = await previewFile(`number,price,${header}\n0501234567,215,500`);

      expect(getOutcomes(result)).toEqual(['split_amount']);
    },
  );

  test('is not suspected before a column of numbers', async () => {
    const result = await previewFile('number,price,cost\n0501234567,500,300\n0507654321,5000,3000');

    expect(getOutcomes(result)).toEqual(['created', 'created']);
  });
});

test('line counts the title and empty rows, as a spreadsheet does', async () => {
  const { rows } = await previewFile(
    'Stock\n\nnumber,description\n0501111111,"a\nb"\n\n0502222222,c',
  );

  expect(rows.map(({ line }) => line)).toEqual([4, 6]);
});

describe('in a workbook', () => {
  const previewRows = (rows, merges) =>
    previewFile(buildWorkbook({ rows: [HEADER, ...rows], merges }));

  test('a merged cell applies to each of its rows', async () => {
    const result = await previewRows(
      [
        ['Ajman', 'K', 1, 500],
        [null, null, 2, 600],
      ],
      ['A2:A3', 'B2:B3'],
    );

    expect(describeRows(result)).toEqual(['plate ajman K 1 500.00', 'plate ajman K 2 600.00']);
  });

  test('a formula without a result is not read as a blank cell', async () => {
    const result = await previewRows([
      ['Ajman', { t: 'e', v: 0x2a }, 1, 500],
      ['Ajman', 'K', 2, { t: 'n', f: 'D2*2' }],
    ]);

    expect(getOutcomes(result)).toEqual(['formula_error', 'formula_error']);
  });

  test('a formula’s result is read as Excel shows it', async () => {
    const result = await previewRows([
      ['Ajman', { t: 's', f: '""', v: '' }, 1, { t: 'n', f: '3000*1.1', v: 3000 * 1.1 }],
    ]);

    expect(describeRows(result)).toEqual(['plate ajman 1 3300.00']);
  });

  test('a numeric phone cell is refused only if it may have been rounded', async () => {
    const result = await previewRows([
      ['', '', 971_501_234_567, 500],
      ['', '', 9.71501e11, 500],
    ]);

    expect(describeRows(result)).toEqual(['mobile 0501234567 500.00', 'number_rounded']);
  });
});

describe('the column mapping', () => {
  const UNKNOWN_HEADERS_CSV = 'Item,Colour,Cost\n0501234567,gold,500';

  test('a dry run returns the columns even if none holds the number', async () => {
    const result = await previewFile(UNKNOWN_HEADERS_CSV);

    expect(result.columns).toEqual([
      { header: 'Item', sample: '0501234567', field: null },
      { header: 'Colour', sample: 'gold', field: null },
      { header: 'Cost', sample: '500', field: null },
    ]);
    expect(getOutcomes(result)).toEqual(['number_column_missing']);
  });

  test('the columns parameter replaces it', async () => {
    const result = await previewFile(UNKNOWN_HEADERS_CSV, { columns: 'value,,price' });

    expect(describeRows(result)).toEqual(['mobile 0501234567 500.00']);
  });

  test('pasted rows need no header once it is given', async () => {
    const result = await dealer.call('POST /v1/imports/text', {
      body: { text: 'Plate\tK\t12\tFixed price\t5,000\nMobile\t\t0501234567\t\t6,000' },
      query: { dryRun: true, region: 'ajman', columns: 'type,plateCode,value,saleMode,price' },
    });

    expect(describeRows(result)).toEqual(['plate ajman K 12 5000.00', 'mobile 0501234567 6000.00']);
  });

  test.each(['Dubai A 12\n0501234567', '0507654321\nMobile\n0501234567'])(
    'the first row of %j is not taken for a header',
    async (text) => {
      const { rows } = await previewFile(text, { columns: 'value' });

      expect(rows[0]).toMatchObject({ line: 1, outcome: 'created' });
    },
  );

  test.each([
    ['Issuer,Code,Number\nAjman,K,12', 'region_column_unmapped'],
    ['Emirate,Group,Number\nAjman,K,12', 'code_column_unmapped'],
    ['Number,Plate\n1,Ajman K 12', 'duplicate_columns'],
  ])('%j is refused with %s, not listed as another plate', async (csv, code) => {
    expect(getOutcomes(await previewFile(csv, { region: 'dubai' }))).toEqual([code]);
  });

  test('the columns parameter can ignore a column that looks like codes', async () => {
    const result = await previewFile('Emirate,Grade,Number\nSharjah,A,12', {
      columns: 'region,,value',
    });

    expect(describeRows(result)).toEqual(['plate sharjah 12']);
  });
});
