import type { TextCatalog } from './catalog.ts';

export const listingTexts = {
  title: { en: 'Listing', ar: 'الإعلان' },
  active: { en: 'Active', ar: 'نشط' },
  draft: { en: 'Draft', ar: 'مسودة' },
  sold: { en: 'Sold', ar: 'مباع' },
  expired: { en: 'Expired', ar: 'منتهٍ' },
  hidden: { en: 'Hidden', ar: 'مخفي' },
  held: { en: 'On hold', ar: 'محجوز' },
  awaitingPayment: { en: 'Awaiting payment', ar: 'بانتظار الدفع' },
  hiddenNotice: { en: 'This listing is hidden from buyers.', ar: 'هذا الإعلان مخفي عن المشترين.' },
  ownerVerified: { en: 'Owner verified', ar: 'ملكية موثّقة' },
  noPrice: { en: 'No price yet', ar: 'لم يُحدَّد السعر' },
  viewCount: {
    en: { one: '1 view', other: '{{count, integer}} views' },
    ar: {
      zero: 'لا مشاهدات',
      one: 'مشاهدة واحدة',
      two: 'مشاهدتان',
      few: '{{count, integer}} مشاهدات',
      many: '{{count, integer}} مشاهدة',
      other: '{{count, integer}} مشاهدة',
    },
  },
  buyNow: { en: 'Buy now', ar: 'اشترِ الآن' },
  save: { en: 'Add to wishlist', ar: 'أضف إلى المفضلة' },
  unsave: { en: 'Remove from wishlist', ar: 'أزل من المفضلة' },
  share: { en: 'Share', ar: 'مشاركة' },
  linkCopied: { en: 'Link copied', ar: 'تم نسخ الرابط' },
} satisfies TextCatalog;
