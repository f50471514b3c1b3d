import type { Locale } from '@vanity/core/locales/catalog';
import { numberTexts } from '@vanity/core/locales/numbers';
import type { VanityNumber } from '@vanity/core/rules/numbers';
import type { WorkbookColumn, WorkbookRow } from '../../spreadsheets/write-workbook.ts';

export const NUMBER_COLUMNS: WorkbookColumn[] = [
  { name: 'type', format: 'text' },
  { name: 'region', format: 'text' },
  { name: 'plateCode', format: 'text' },
  { name: 'value', format: 'text' },
];

export function toNumberCells(
  { type, region, plateCode, value }: VanityNumber,
  locale: Locale,
): WorkbookRow {
  return {
    type: numberTexts[type][locale],
    region: region && numberTexts[region][locale],
    plateCode,
    value,
  };
}
