import type { TextCatalog } from './catalog.ts';
import { numberTexts } from './numbers.ts';

/** The headers that exports write. Imports recognise them in either language. */
export const columnHeaderTexts = {
  type: numberTexts.type,
  region: numberTexts.region,
  plateCode: numberTexts.plateCode,
  value: numberTexts.value,
  saleMode: numberTexts.saleMode,
  price: { en: 'Price', ar: 'السعر' },
  startBid: { en: 'Starting bid', ar: 'سعر البداية' },
  reserve: { en: 'Reserve', ar: 'السعر الاحتياطي' },
  minIncrement: { en: 'Bid step', ar: 'أقل زيادة' },
  endsAt: { en: 'Auction end', ar: 'نهاية المزاد' },
  description: { en: 'Description', ar: 'الوصف' },
  listingId: { en: 'Listing ID', ar: 'معرّف الإعلان' },
  status: { en: 'Status', ar: 'الحالة' },
  viewCount: { en: 'Views', ar: 'المشاهدات' },
  bidCount: { en: 'Bids', ar: 'المزايدات' },
  highBid: { en: 'Highest bid', ar: 'أعلى مزايدة' },
  soldOn: { en: 'Sale date', ar: 'تاريخ البيع' },
  completedAt: { en: 'Transfer date', ar: 'تاريخ نقل الملكية' },
  reference: { en: 'Order', ar: 'الطلب' },
  fee: { en: 'Fee paid by buyer', ar: 'الرسوم على المشتري' },
  line: { en: 'Line', ar: 'السطر' },
  cause: { en: 'Cause', ar: 'السبب' },
} satisfies TextCatalog;
export type ColumnName = keyof typeof columnHeaderTexts;

/** The cells of an export's status column, for listings and for orders. */
export const statusCellTexts = {
  draft: { en: 'Draft', ar: 'مسودة' },
  active: { en: 'Active', ar: 'نشط' },
  sold: { en: 'Sold', ar: 'مباع' },
  expired: { en: 'Expired', ar: 'منتهٍ' },
  hidden: { en: 'Hidden', ar: 'مخفي' },
  pending_payment: { en: 'Awaiting payment', ar: 'بانتظار الدفع' },
  awaiting_transfer: { en: 'Awaiting transfer', ar: 'بانتظار نقل الملكية' },
  completed: { en: 'Completed', ar: 'مكتمل' },
  cancelled: { en: 'Cancelled', ar: 'ملغى' },
  refunded: { en: 'Refunded', ar: 'مسترد' },
} satisfies TextCatalog;
