import type { TextCatalog } from './catalog.ts';

export const settingsTexts = {
  title: { en: 'Settings', ar: 'الإعدادات' },
  language: { en: 'Language', ar: 'اللغة' },
  changeName: { en: 'Change your name', ar: 'تغيير الاسم' },
  notAdded: { en: 'Not added yet', ar: 'لم يُضف بعد' },
  privacy: { en: 'Privacy', ar: 'الخصوصية' },
  contactMode: { en: 'How buyers can contact you', ar: 'كيف يتواصل معك المشترون' },
  chat: { en: 'Chat only', ar: 'المحادثة فقط' },
  chat_detail: { en: 'Your phone number stays private.', ar: 'يبقى رقم هاتفك مخفيًا.' },
  chat_phone: { en: 'Chat and phone', ar: 'المحادثة والهاتف' },
  chat_phone_detail: {
    en: 'Signed-in people see the mobile number on your account.',
    ar: 'يظهر رقم الهاتف المسجّل في حسابك للمستخدمين المسجّلين.',
  },
  none: { en: 'No contact', ar: 'بدون تواصل' },
  none_detail: { en: 'People can only buy or bid.', ar: 'الشراء والمزايدة فقط.' },
  hideLastSeen: { en: 'Hide my last seen', ar: 'إخفاء آخر ظهور' },
  blockedPeople: { en: 'Blocked people', ar: 'المحظورون' },
  nobodyBlocked: { en: 'You have not blocked anyone', ar: 'لم تحظر أحدًا' },
  nobodyBlockedMessage: {
    en: 'You can block a person from their profile.',
    ar: 'يمكنك حظر أي شخص من ملفه الشخصي.',
  },
  push: { en: 'Phone notifications', ar: 'تنبيهات الهاتف' },
  pushDetail: {
    en: "Everything still appears in the app's notification list.",
    ar: 'تبقى كل الإشعارات ظاهرة داخل التطبيق.',
  },
  push_bids: { en: 'Bids and auctions', ar: 'المزايدات والمزادات' },
  push_messages: { en: 'Messages and offers', ar: 'الرسائل والعروض' },
  push_orders: { en: 'Orders and payments', ar: 'الطلبات والمدفوعات' },
  push_listings: { en: 'Changes to my listings', ar: 'تحديثات إعلاناتي' },
  push_searches: { en: 'Saved search matches', ar: 'نتائج البحث المحفوظ' },
  deleteAccount: { en: 'Delete account', ar: 'حذف الحساب' },
  deleteAccountMessage: {
    en: 'Your listings end, and your personal details, messages and photos are erased. Orders and ratings remain without your name. This cannot be undone.',
    ar: 'ستنتهي إعلاناتك وتُمحى بياناتك الشخصية ورسائلك وصورك، وتبقى الطلبات والتقييمات دون اسمك. لا يمكن التراجع عن ذلك.',
  },
  accountDeleted: { en: 'Your account has been deleted.', ar: 'تم حذف حسابك.' },
} satisfies TextCatalog;
