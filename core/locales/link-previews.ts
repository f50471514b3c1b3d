import type { TextCatalog } from './catalog.ts';

/** Only the server shows these, so they are not among the translator's catalogs. */
export const linkPreviewTexts = {
  tagline: {
    en: 'Buy and sell UAE plates and phone numbers.',
    ar: 'بيع وشراء اللوحات وأرقام الهواتف المميزة في الإمارات.',
  },
  price: { en: 'For sale', ar: 'للبيع' },
  startBid: { en: 'Starting bid', ar: 'السعر الافتتاحي' },
  highBid: { en: 'Highest bid', ar: 'أعلى مزايدة' },
  sold: { en: 'Sold', ar: 'تم البيع' },
  expired: { en: 'Listing ended', ar: 'انتهى الإعلان' },
} satisfies TextCatalog;
