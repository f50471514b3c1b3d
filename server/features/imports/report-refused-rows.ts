import { assertAllowed } from '@vanity/core/rules/refusal';
import type { Context } from '../../context.ts';
import type { FileReply } from '../../define.ts';
import { writeWorkbook, type WorkbookColumn } from '../../spreadsheets/write-workbook.ts';
import { importRows, readListingTable, type ImportRequest } from './import-listings.ts';

/** Writes the rows that a dry run refuses as a workbook that can be corrected and imported. */
export async function reportRefusedRows(
  context: Context,
  request: ImportRequest,
  content: Buffer,
): Promise<FileReply> {
  const table = await readListingTable(request, content);
  assertAllowed(table.mappingRefusal);
  const query = { ...request.query, dryRun: true };
  const results = (await Array.fromAsync(importRows(context, { ...request, query }, table))).flat();
  const fileColumns = table.columns.flatMap(({ field }): WorkbookColumn[] =>
    field ? [{ name: field, format: 'text' }] : [],
  );
  return writeWorkbook('refused-rows.xlsx', {
    locale: request.translator.locale,
    columns: [
      { name: 'line', format: 'integer' },
      ...fileColumns,
      { name: 'cause', format: 'text' },
    ],
    rows: table.rows.flatMap(({ line, cells, refusal }, index) => {
      const cause = results[index]?.error?.message;
      // Cells that may be in the wrong columns would import from the report without a refusal.
      return cause ? [{ ...(refusal ? {} : cells), line, cause }] : [];
    }),
  });
}
