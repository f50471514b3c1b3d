import type { TextCatalog } from './catalog.ts';

export const stockTexts = {
  importTitle: { en: 'Import from a spreadsheet', ar: 'استيراد من جدول بيانات' },
} satisfies TextCatalog;
