import { columnHeaderTexts } from '@vanity/core/locales/spreadsheets';
import type { ImportField } from '@vanity/core/rules/imports';
import { normalizeName } from '@vanity/core/rules/regions';
import { normalizeTypedText } from '@vanity/core/rules/typed-text';
import { HEADER_SEARCH_ROW_COUNT, type SheetRow } from './sheet.ts';

export type TableField = ImportField | 'soldOn';

/** The field of each column by index, or null for a column that is ignored. */
export type ColumnMapping<Field = TableField> = (Field | null)[];

const ARABIC_LETTERS = /\p{Script=Arabic}/gu;
const LATIN_LETTERS = /[a-z]/gi;
/** Cells such as "Plate" and "Fixed price" let a data row spell this many headers. */
const MAX_DATA_ROW_FIELD_COUNT = 2;

type HeaderSpellings = Partial<Record<TableField, string[]>>;

// "No." is usually a serial number, and "Notes" and "Cost" are often private, so none is listed.
// prettier-ignore
const PRIMARY_SPELLINGS: HeaderSpellings = {
  type: ['Number type', 'نوع الرقم'],
  region: ['Emirates', 'Emirate name', 'Region', 'Plate source', 'مصدر اللوحة'],
  plateCode: ['Plate code', 'Letter', 'Plate letter', 'الرمز', 'الكود', 'الحرف', 'رمز اللوحة', 'فئة اللوحة', 'كود اللوحة'],
  value: ['Numbers', 'Num', 'Plate number', 'Plate no', 'Plate num', 'Number plate', 'الأرقام', 'رقم اللوحة'],
  saleMode: ['Sale type', 'نوع البيع'],
  price: ['Prices', 'Asking price', 'Sale price', 'Selling price', 'Sold price', 'Fixed price', 'سعر البيع', 'السعر المطلوب'],
  startBid: ['Start bid', 'Opening bid', 'Starting price', 'Start price', 'السعر الافتتاحي'],
  reserve: ['Reserve price'],
  minIncrement: ['Increment', 'Min increment', 'Minimum increment', 'الحد الأدنى للزيادة'],
  endsAt: ['Ends at', 'Ends', 'End date', 'End time', 'تاريخ الانتهاء'],
};

/** Less specific headers, which count only if no column has a primary spelling of the field. */
// prettier-ignore
const SECONDARY_SPELLINGS: HeaderSpellings = {
  type: ['Kind'],
  region: ['City', 'المدينة', 'المنطقة'],
  plateCode: ['Category', 'Series', 'Prefix', 'المفتاح'],
  value: [
    'Value', 'Plate', 'Plates', 'Phone', 'Phone number', 'Phone no', 'Mobile', 'Mobile number', 'Mobile no',
    'اللوحة', 'الهاتف', 'رقم الهاتف', 'رقم الجوال', 'رقم الموبايل',
  ],
  saleMode: ['Mode'],
  price: ['Amount', 'Ask', 'Asking', 'Final price', 'AED', 'المبلغ', 'الثمن', 'المطلوب'],
  description: ['Details', 'Desc', 'التفاصيل'],
  soldOn: ['Date', 'Sold on', 'Sold at', 'Date sold', 'Auction date', 'التاريخ'],
};

/** Drops punctuation, the Arabic article and a dirham suffix, so "Price (AED)" equals "price". */
function normalizeHeader(header: string): string {
  return normalizeName(normalizeTypedText(header.normalize('NFKC')))
    .replace(/[()[\]:*#,/|"]/g, '')
    .replace(/^ال|(?<=.)((in)?(aed|dhs|dirhams?)|(بال)?درهم|دا)$/g, '');
}

function indexSpellings<Field>(
  fields: readonly Field[],
  getSpellings: (field: Field) => string[],
): Map<string, Field> {
  return new Map(
    fields.flatMap((field) =>
      getSpellings(field).map((spelling) => [normalizeHeader(spelling), field] as const),
    ),
  );
}

export type HeaderMapper<Field = TableField> = (cells: string[]) => ColumnMapping<Field>;

export function createHeaderMapper<Field extends TableField>(
  fields: readonly Field[],
): HeaderMapper<Field> {
  const primaryFields = indexSpellings(fields, (field) => [
    ...Object.values(columnHeaderTexts[field]),
    ...(PRIMARY_SPELLINGS[field] ?? []),
  ]);
  const secondaryFields = indexSpellings(fields, (field) => SECONDARY_SPELLINGS[field] ?? []);
  const findField = (header: string) => primaryFields.get(header) ?? secondaryFields.get(header);
  /** Reduces a header such as "Price / السعر" to one language, if both name the same field. */
  function toHeaderKey(cell: string): string {
    if (cell.search(ARABIC_LETTERS) === -1) return normalizeHeader(cell);
    const latinHeader = normalizeHeader(cell.replace(ARABIC_LETTERS, ''));
    const arabicHeader = normalizeHeader(cell.replace(LATIN_LETTERS, ''));
    const field = findField(latinHeader);
    return field && field === findField(arabicHeader) ? latinHeader : normalizeHeader(cell);
  }
  return (cells) => {
    const headers = cells.map(toHeaderKey);
    const primaryMapping = headers.map((header) => primaryFields.get(header) ?? null);
    return headers.map((header, index) => {
      const field = secondaryFields.get(header);
      return field && !primaryMapping.includes(field) ? field : (primaryMapping[index] ?? null);
    });
  };
}

interface Header<Field> {
  /** The header's index in the sheet's rows, or -1 if the sheet starts with data. */
  rowIndex: number;
  mapping: ColumnMapping<Field>;
  fieldCount: number;
}

export function hasDigit({ cells }: SheetRow): boolean {
  return cells.some((cell) => /\p{Decimal_Number}/u.test(cell));
}

function hasNumericCell({ cells }: SheetRow): boolean {
  return cells.some((cell) => /^(AED ?|\+)?\d[\d ,.-]*(AED)?$/i.test(normalizeTypedText(cell)));
}

/** Selects the row that names the most fields or, if none does, the row above the first digit. */
export function findHeader<Field>(
  rows: SheetRow[],
  mapHeaders: HeaderMapper<Field>,
): Header<Field> {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstDataIndex = Math.max(0, topRows.findIndex(hasDigit));
  let header: Header<Field> = { rowIndex: firstDataIndex - 1, mapping: [], fieldCount: 0 };
  let hasPassedData = false;
  for (const [rowIndex, row] of topRows.entries()) {
    const mapping = mapHeaders(row.cells);
    const fieldCount = new Set(mapping.filter((field) => field !== null)).size;
    if (fieldCount <= MAX_DATA_ROW_FIELD_COUNT && hasNumericCell(row)) {
      if (header.fieldCount >= 2) break;
      hasPassedData = true;
      continue;
    }
    const isSectionTitle = hasPassedData && fieldCount === 1;
    if (!isSectionTitle && fieldCount > header.fieldCount)
      header = { rowIndex, mapping, fieldCount };
  }
  return header;
}
