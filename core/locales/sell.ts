import type { TextCatalog } from './catalog.ts';

export const sellTexts = {
  title: { en: 'Sell a number', ar: 'اعرض رقمك للبيع' },
  editTitle: { en: 'Edit listing', ar: 'تعديل الإعلان' },
  price: { en: 'Price', ar: 'السعر' },
  startBid: { en: 'Starting bid', ar: 'السعر الافتتاحي' },
  reserve: { en: 'Reserve (optional)', ar: 'السعر الاحتياطي (اختياري)' },
  reserveHint: {
    en: 'The least you will accept. Buyers never see it.',
    ar: 'أقل سعر تقبل به، ولا يراه المشترون.',
  },
  minIncrement: { en: 'Bid step (optional)', ar: 'أقل زيادة (اختياري)' },
  minIncrementHint: {
    en: 'Leave it empty and the step grows with the price.',
    ar: 'اتركها فارغة لتزداد تلقائيًا مع السعر.',
  },
  auctionEnd: { en: 'Auction length', ar: 'مدة المزاد' },
  oneHour: { en: '1 hour', ar: 'ساعة' },
  dayCount: {
    en: { one: '1 day', other: '{{count, integer}} days' },
    ar: {
      zero: 'أقل من يوم',
      one: 'يوم',
      two: 'يومان',
      few: '{{count, integer}} أيام',
      many: '{{count, integer}} يومًا',
      other: '{{count, integer}} يوم',
    },
  },
  pickDate: { en: 'Pick a date', ar: 'اختر موعدًا' },
  endDate: { en: 'End date and time', ar: 'تاريخ الانتهاء ووقته' },
  endsAt: { en: 'Ends {{time, timestamp}}.', ar: 'ينتهي في {{time, timestamp}}.' },
  youReceive: { en: 'You receive {{amount, money}}.', ar: 'تستلم {{amount, money}}.' },
  buyerPaysFee: {
    en: 'The buyer pays the {{percent, integer}}% fee.',
    ar: 'يدفع المشتري عمولة {{percent, integer}}٪.',
  },
  description: { en: 'Description (optional)', ar: 'الوصف (اختياري)' },
  addPhotos: {
    en: 'Add up to {{maximum, integer}} photos',
    ar: 'أضف حتى {{maximum, integer}} صور',
  },
  photoLabel: { en: 'Photo {{position, integer}}', ar: 'الصورة {{position, integer}}' },
  photosDenied: {
    en: 'The app has no access to your photos. You can publish without them.',
    ar: 'لا يملك التطبيق إذن الوصول إلى صورك. يمكنك النشر دون صور.',
  },
  uploading: { en: 'Uploading', ar: 'جارٍ الرفع' },
  checkFields: { en: 'Please check: {{labels}}', ar: 'يرجى مراجعة: {{labels}}' },
  saveDraft: { en: 'Save draft', ar: 'حفظ كمسودة' },
  publish: { en: 'Publish', ar: 'نشر' },
  relist: { en: 'Relist', ar: 'إعادة النشر' },
  published: { en: 'Your listing is live.', ar: 'تم نشر إعلانك.' },
  saved: { en: 'Changes saved.', ar: 'تم حفظ التعديلات.' },
  discardChanges: { en: 'Discard', ar: 'تجاهل التعديلات' },
  edit: { en: 'Edit', ar: 'تعديل' },
  end: { en: 'End early', ar: 'إنهاء مبكر' },
  endMessage: {
    en: 'The listing moves to Expired. You can relist it at any time.',
    ar: 'سينتقل الإعلان إلى المنتهية، ويمكنك إعادة نشره متى شئت.',
  },
  markSold: { en: 'Mark sold', ar: 'تم بيعه' },
  markSoldMessage: {
    en: 'Use this if you sold the number somewhere else. It cannot be undone.',
    ar: 'اختر هذا إن بعت الرقم خارج التطبيق. لا يمكن التراجع عنه.',
  },
  verify: { en: 'Verify owner', ar: 'توثيق الملكية' },
  deleteDraft: { en: 'Delete draft', ar: 'حذف المسودة' },
  deleteDraftMessage: {
    en: 'The draft and its photos will be deleted.',
    ar: 'ستُحذف المسودة وصورها.',
  },
} satisfies TextCatalog;
