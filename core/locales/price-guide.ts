import type { TextCatalog } from './catalog.ts';

export const priceGuideTexts = {
  title: { en: 'Price guide', ar: 'دليل الأسعار' },
} satisfies TextCatalog;
