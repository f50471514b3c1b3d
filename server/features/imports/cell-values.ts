import { numberTexts } from '@vanity/core/locales/numbers';
import { SALE_MODES, type SaleMode } from '@vanity/core/rules/listings';
import { NUMBER_TYPES, type NumberType } from '@vanity/core/rules/numbers';
import type { Refusal } from '@vanity/core/rules/refusal';
import { normalizeName } from '@vanity/core/rules/regions';
import { normalizeTypedText } from '@vanity/core/rules/typed-text';
import type { RowCells } from '../../spreadsheets/table.ts';

/** Spellings besides the app's own labels. */
const SPELLINGS: Record<NumberType | SaleMode, string[]> = {
  plate: ['Plates', 'Car', 'Car plate', 'Vehicle plate', 'Number plate', 'لوحات', 'لوحة سيارة'],
  mobile: [
    'Mobile number',
    'Mobile phone',
    'Cell',
    'متحرك',
    'جوال',
    'موبايل',
    'محمول',
    'هاتف محمول',
  ],
  landline: ['Landline number', 'Fixed line', 'ثابت', 'أرضي', 'هاتف أرضي', 'خط أرضي'],
  fixed: ['Fixed', 'Buy now', 'ثابت', 'بيع مباشر'],
  auction: ['Bid', 'Bids', 'Bidding', 'مزايدة'],
};

const NO_CODE_NAMES = new Set(
  ['White', 'No code', 'أبيض', 'الأبيض', 'بيضاء', 'بدون', 'بدون فئة', 'بدون رمز'].map(
    normalizeName,
  ),
);
const FORMULA_ERROR = /^#(N\/A|NAME\?|(DIV\/0|VALUE|REF|NUM|NULL|SPILL|CALC|ERROR)!)$/;
const EMPTY_CELL_MARKER = /^([-\u2013\u2014]+|n\/a|none|null|لا يوجد)$/i;

function createNameLookup<Value extends NumberType | SaleMode>(values: readonly Value[]) {
  const valueByName = new Map(
    values.flatMap((value) =>
      [...Object.values(numberTexts[value]), ...SPELLINGS[value]].map(
        (name) => [normalizeName(name), value] as const,
      ),
    ),
  );
  return (name: string): Value | null => valueByName.get(normalizeName(name)) ?? null;
}

export const findTypeByName = createNameLookup(NUMBER_TYPES);
export const findSaleModeByName = createNameLookup(SALE_MODES);

export function isNoCodeName(name: string): boolean {
  return NO_CODE_NAMES.has(normalizeName(name));
}

/** Normalizes a cell that is not free text. People write '050… or ="050…" to keep a leading zero. */
export function normalizeCell(cell = ''): string {
  const text = normalizeTypedText(cell).replace(/^'|^="(.*)"$/, '$1');
  return EMPTY_CELL_MARKER.test(text) ? '' : text;
}

/** Refuses the first cell whose content the spreadsheet program has lost. */
export function checkCellsIntact(cells: RowCells): Refusal | null {
  for (const [field, cell] of Object.entries(cells)) {
    if (FORMULA_ERROR.test(cell)) return { code: 'formula_error', field };
    // Excel's plain CSV format writes "?" for each letter that the Windows code page lacks.
    if (cell.includes('???') && !/\p{L}/u.test(cell)) return { code: 'letters_lost', field };
  }
  return null;
}
