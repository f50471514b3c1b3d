import { normalizeTypedText } from './typed-text.ts';

export const REGIONS = [
  'abu_dhabi',
  'dubai',
  'sharjah',
  'ajman',
  'umm_al_quwain',
  'ras_al_khaimah',
  'fujairah',
] as const;
export type Region = (typeof REGIONS)[number];

export const DEFAULT_REGION: Region = 'dubai';

const SINGLE_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');

/** Suggestions for the sell form. Validation accepts any code of up to two characters. */
export const USUAL_PLATE_CODES: Record<Region, string[]> = {
  abu_dhabi: ['1', '2', ...Array.from({ length: 19 }, (_, index) => String(index + 4)), '50'],
  dubai: [...SINGLE_LETTERS, 'AA', 'BB', 'CC', 'DD', 'EE'],
  sharjah: ['1', '2', '3', '4'],
  ajman: SINGLE_LETTERS,
  umm_al_quwain: SINGLE_LETTERS,
  ras_al_khaimah: SINGLE_LETTERS,
  fujairah: SINGLE_LETTERS,
};

const REGION_SPELLINGS: Record<Region, string[]> = {
  abu_dhabi: ['Abu Dhabi', 'Abu Dabi', 'Abu Zabi', 'AUH', 'AD', 'أبوظبي', 'بوظبي', 'أبوضبي'],
  dubai: ['Dubai', 'Dubay', 'DXB', 'دبي'],
  sharjah: ['Sharjah', 'Sharja', 'Al Sharjah', 'SHJ', 'الشارقة', 'شارقة', 'الشارجة'],
  ajman: ['Ajman', 'AJM', 'عجمان'],
  umm_al_quwain: [
    'Umm Al Quwain',
    'Um Al Quwain',
    'Umm Al Qaiwain',
    'Umm Al Qiwain',
    'Umm Al Qawain',
    'Umm Al Quwayn',
    'UAQ',
    'أم القيوين',
    'أم القوين',
  ],
  ras_al_khaimah: [
    'Ras Al Khaimah',
    'Ras Al Khaima',
    'Ras Al Khaymah',
    'Ras El Khaimah',
    'RAK',
    'رأس الخيمة',
  ],
  fujairah: ['Fujairah', 'Fujaira', 'Fujeirah', 'Al Fujairah', 'FUJ', 'FJR', 'الفجيرة', 'فجيرة'],
};

/** Removes the differences that do not change a name: case, separators, hamza and diacritics. */
export function normalizeName(name: string): string {
  return normalizeTypedText(name)
    .toLowerCase()
    .replace(/[أإآ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/[\u064b-\u0655]|[\s_.'’\u0640-]/g, '');
}

const REGION_BY_NAME = new Map(
  REGIONS.flatMap((region) =>
    REGION_SPELLINGS[region].map((spelling) => [normalizeName(spelling), region] as const),
  ),
);

export function findRegionByName(name: string): Region | null {
  return REGION_BY_NAME.get(normalizeName(name)) ?? null;
}
