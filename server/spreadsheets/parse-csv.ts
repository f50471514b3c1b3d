import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { RefusalError } from '@vanity/core/rules/refusal';
import Papa from 'papaparse';
import { findHeader, type HeaderMapper } from './headers.ts';
import { appendRow, HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 32 * 1024;
/** Excel's "Web Page" and "XML Spreadsheet" formats, which other programs often name .xls. */
const MARKUP_START = /^\s*(<(\?xml|!doctype|html|table)|MIME-Version:)/i;

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(content) ?? 'utf-8', { fatal: true }).decode(content);
  } catch {
    throw new RefusalError('unsupported_encoding');
  }
}

/**
 * Returns the delimiter that splits a row into known headers. Papa Parse's own choice, which applies
 * otherwise, goes by cell counts, so a title row or prices such as 215,000 can mislead it.
 */
function findHeaderDelimiter(text: string, mapHeaders: HeaderMapper): string | undefined {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  return DELIMITERS.find((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const rows = data.map((cells, index) => ({ line: index + 1, cells }));
    return findHeader(rows, mapHeaders).fieldCount >= 2;
  });
}

export function parseCsv(content: Uint8Array, mapHeaders: HeaderMapper): Sheet {
  const text = decodeText(content).replace(/\r\n?/g, '\n').trimEnd();
  // PostgreSQL cannot store a NUL character, and no UTF-8 spreadsheet has one.
  if (text.includes('\0')) throw new RefusalError('unsupported_encoding');
  if (MARKUP_START.test(text)) throw new RefusalError('unreadable_workbook');
  const sheet: Sheet = { delimiter: null, rows: [] };
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: findHeaderDelimiter(text, mapHeaders),
    delimitersToGuess: DELIMITERS,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      line++;
      if (errors.some((error) => error.type === 'Quotes'))
        throw new RefusalError('unbalanced_quotes', { line });
      sheet.delimiter = meta.delimiter;
      appendRow(sheet.rows, line, data);
    },
  });
  return sheet;
}
