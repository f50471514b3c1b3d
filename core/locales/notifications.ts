import type { TextCatalog } from './catalog.ts';

export const notificationTexts = {
  codeSubject: { en: 'Your Vanity Numbers code', ar: 'رمز التحقق من أرقام مميزة' },
  code: {
    en: '{{code}} is your Vanity Numbers code. Never share it.',
    ar: '{{code}} رمزك في أرقام مميزة. لا تشاركه مع أحد.',
  },
  ownershipCode: {
    en: '{{code}} proves on Vanity Numbers that you own this number. Never share it.',
    ar: '{{code}} رمز إثبات ملكية رقمك في أرقام مميزة. لا تشاركه مع أحد.',
  },
  bid: { en: 'New bid', ar: 'مزايدة جديدة' },
  bid_body: {
    en: '{{number}} is now at {{amount, money}}.',
    ar: 'وصل سعر {{number}} إلى {{amount, money}}.',
  },
  outbid: { en: 'You have been outbid', ar: 'تم تجاوز مزايدتك' },
  outbid_body: {
    en: '{{number}} is now at {{amount, money}}.',
    ar: 'وصل سعر {{number}} إلى {{amount, money}}.',
  },
  leading_again: { en: 'You are leading again', ar: 'عدت إلى الصدارة' },
  leading_again_body: {
    en: 'A bid on {{number}} was voided. You lead at {{amount, money}}.',
    ar: 'أُلغيت مزايدة على {{number}}، وأنت في الصدارة بمبلغ {{amount, money}}.',
  },
  bid_voided: { en: 'Your bid was voided', ar: 'أُلغيت مزايدتك' },
  bid_voided_body: {
    en: 'A moderator voided your bid on {{number}}.',
    ar: 'ألغى المشرف مزايدتك على {{number}}.',
  },
  ending_soon: { en: 'Auction ending soon', ar: 'المزاد ينتهي قريبًا' },
  ending_soon_body: {
    en: '{{number}} is in its last minutes, at {{amount, money}}.',
    ar: 'مزاد {{number}} في دقائقه الأخيرة، والسعر {{amount, money}}.',
  },
  ended: { en: 'Auction ended', ar: 'انتهى المزاد' },
  ended_body: { en: 'Bidding on {{number}} has closed.', ar: 'أُغلقت المزايدة على {{number}}.' },
  message: { en: 'New message', ar: 'رسالة جديدة' },
  message_body: { en: 'You have a message about {{number}}.', ar: 'وصلتك رسالة بخصوص {{number}}.' },
  offer: { en: 'New offer', ar: 'عرض جديد' },
  offer_body: {
    en: 'A buyer offers {{amount, money}} for {{number}}.',
    ar: 'وصلك عرض بقيمة {{amount, money}} على {{number}}.',
  },
  offer_declined: { en: 'Offer declined', ar: 'رُفض عرضك' },
  offer_declined_body: {
    en: 'The seller declined {{amount, money}} for {{number}}.',
    ar: 'رفض البائع عرضك بقيمة {{amount, money}} على {{number}}.',
  },
  offer_accepted: { en: 'Offer accepted', ar: 'قُبل عرضك' },
  offer_accepted_body: {
    en: '{{number}} is held for you at {{amount, money}}. Pay to make it yours.',
    ar: 'حُجز {{number}} لك بسعر {{amount, money}}. أكمل الدفع ليصبح لك.',
  },
  won: { en: 'You won', ar: 'مبروك، فزت بالمزاد' },
  won_body: {
    en: 'You won {{number}} at {{amount, money}}. Pay to make it yours.',
    ar: 'رسا عليك مزاد {{number}} بسعر {{amount, money}}. أكمل الدفع ليصبح لك.',
  },
  runner_up_offer: { en: 'A second chance', ar: 'فرصة ثانية' },
  runner_up_offer_body: {
    en: 'The seller offers you {{number}} at your bid of {{amount, money}}.',
    ar: 'يعرض عليك البائع {{number}} بقيمة مزايدتك {{amount, money}}.',
  },
  sold: { en: 'Your number sold', ar: 'تم بيع رقمك' },
  sold_body: {
    en: 'The buyer paid for {{number}}. Arrange the transfer.',
    ar: 'دفع المشتري قيمة {{number}}. نسّق معه لنقل الملكية.',
  },
  paid: { en: 'Payment received', ar: 'تم استلام المبلغ' },
  paid_body: {
    en: 'Your money for {{number}} is held until transfer.',
    ar: 'مبلغ {{number}} محفوظ لدينا حتى نقل الملكية.',
  },
  order_cancelled: { en: 'Order cancelled', ar: 'أُلغي الطلب' },
  order_cancelled_body: {
    en: 'The order for {{number}} was cancelled.',
    ar: 'أُلغي طلب شراء {{number}}.',
  },
  reservation_requested: { en: 'Reservation requested', ar: 'طلب حجز' },
  reservation_requested_body: {
    en: 'A buyer asks you to reserve {{number}} while they pay by bank transfer.',
    ar: 'يطلب مشترٍ حجز {{number}} ليدفع بتحويل بنكي.',
  },
  reservation_accepted: { en: 'Number reserved', ar: 'تم حجز الرقم' },
  reservation_accepted_body: {
    en: '{{number}} is reserved for you. The bank details are ready.',
    ar: 'حُجز {{number}} لك، وبيانات التحويل جاهزة.',
  },
  reservation_declined: { en: 'Reservation declined', ar: 'رُفض طلب الحجز' },
  reservation_declined_body: {
    en: 'The seller did not reserve {{number}}.',
    ar: 'لم يوافق البائع على حجز {{number}}.',
  },
  bank_transfer_incomplete: { en: 'Payment not complete', ar: 'الدفع غير مكتمل' },
  bank_transfer_incomplete_body: {
    en: '{{amount, money}} is still due for {{number}}.',
    ar: 'تبقّى {{amount, money}} من قيمة {{number}}.',
  },
  transfer_confirmed: { en: 'Confirm the transfer', ar: 'أكّد نقل الملكية' },
  transfer_confirmed_body: {
    en: 'The other side confirmed the transfer of {{number}}.',
    ar: 'أكّد الطرف الآخر نقل ملكية {{number}}.',
  },
  order_completed: { en: 'Sale complete', ar: 'اكتملت الصفقة' },
  order_completed_body: { en: '{{number}} has been transferred.', ar: 'تم نقل ملكية {{number}}.' },
  dispute_opened: { en: 'Order under review', ar: 'الطلب قيد المراجعة' },
  dispute_opened_body: {
    en: 'A moderator will decide the order for {{number}}.',
    ar: 'سيفصل المشرف في طلب {{number}}.',
  },
  order_refunded: { en: 'Order refunded', ar: 'أُلغي الطلب مع ردّ المبلغ' },
  order_refunded_body: {
    en: 'The sale of {{number}} was undone and the buyer gets their money back.',
    ar: 'أُلغيت صفقة {{number}} وسيُردّ المبلغ إلى المشتري.',
  },
  refund_sent: { en: 'Refund sent', ar: 'تم ردّ المبلغ' },
  refund_sent_body: {
    en: 'We returned {{amount, money}} for {{number}}.',
    ar: 'أعدنا إليك {{amount, money}} عن {{number}}.',
  },
  chargeback_reversed: { en: 'Chargeback reversed', ar: 'أُلغي استرداد البنك للدفعة' },
  chargeback_reversed_body: {
    en: 'The buyer’s bank returned {{amount, money}} to your balance.',
    ar: 'أعاد بنك المشتري {{amount, money}} إلى رصيدك.',
  },
  payout_sent: { en: 'Payout sent', ar: 'تم تحويل مستحقاتك' },
  payout_sent_body: {
    en: 'We sent {{amount, money}} to your bank account.',
    ar: 'حوّلنا {{amount, money}} إلى حسابك البنكي.',
  },
  expired: { en: 'Time to relist', ar: 'حان وقت إعادة النشر' },
  expired_body: {
    en: {
      one: 'One of your listings expired.',
      other: '{{count, integer}} of your listings expired.',
    },
    ar: {
      zero: 'لم ينتهِ أي إعلان.',
      one: 'انتهت مدة أحد إعلاناتك.',
      two: 'انتهت مدة إعلانين لك.',
      few: 'انتهت مدة {{count, integer}} إعلانات لك.',
      many: 'انتهت مدة {{count, integer}} إعلانًا لك.',
      other: 'انتهت مدة {{count, integer}} إعلان لك.',
    },
  },
  listing_hidden: { en: 'Listing hidden', ar: 'أُخفي إعلانك' },
  listing_hidden_body: {
    en: '{{number}} is no longer shown to buyers.',
    ar: 'لم يعد {{number}} ظاهرًا للمشترين.',
  },
  listing_restored: { en: 'Listing restored', ar: 'أُعيد إعلانك' },
  listing_restored_body: {
    en: 'A moderator restored {{number}}.',
    ar: 'أعاد المشرف إعلان {{number}}.',
  },
  ownership_upheld: { en: 'Ownership verified', ar: 'تم توثيق الملكية' },
  ownership_upheld_body: {
    en: 'You are the verified owner of {{number}}.',
    ar: 'أنت المالك الموثّق للرقم {{number}}.',
  },
  ownership_disputed: { en: 'Your claim is under review', ar: 'مطالبتك قيد المراجعة' },
  ownership_disputed_body: {
    en: '{{number}} has a paid order, which a moderator will now review.',
    ar: 'على {{number}} طلب مدفوع، وسيراجعه المشرف.',
  },
  ownership_rejected: { en: 'Ownership not verified', ar: 'لم تُوثَّق الملكية' },
  ownership_rejected_body: {
    en: 'We could not accept your certificate for {{number}}.',
    ar: 'تعذّر قبول شهادة ملكية {{number}}.',
  },
  search_match: { en: 'New match for your search', ar: 'نتائج جديدة لبحثك' },
  search_match_body: {
    en: {
      one: '{{number}} matches a search you saved.',
      other: '{{count, integer}} numbers match a search you saved.',
    },
    ar: {
      zero: 'لا أرقام تطابق بحثك المحفوظ.',
      one: 'الرقم {{number}} يطابق بحثك المحفوظ.',
      two: 'رقمان يطابقان بحثك المحفوظ.',
      few: '{{count, integer}} أرقام تطابق بحثك المحفوظ.',
      many: '{{count, integer}} رقمًا يطابق بحثك المحفوظ.',
      other: '{{count, integer}} رقم يطابق بحثك المحفوظ.',
    },
  },
  iban_changed: { en: 'Bank account changed', ar: 'تغيّر حسابك البنكي' },
  iban_changed_body: {
    en: 'Your payout IBAN was changed. If this was not you, reset your password now.',
    ar: 'تغيّر رقم الآيبان الذي تُحوَّل إليه مستحقاتك. إن لم تكن أنت فأعد تعيين كلمة المرور الآن.',
  },
  buying_restricted: { en: 'Bidding and buying paused', ar: 'أُوقفت المزايدة والشراء' },
  buying_restricted_body: {
    en: 'Orders you committed to went unpaid. A moderator will review your account.',
    ar: 'لم تُسدَّد طلبات التزمت بها، وسيراجع المشرف حسابك.',
  },
  buying_restored: { en: 'You can bid and buy again', ar: 'يمكنك المزايدة والشراء من جديد' },
  buying_restored_body: {
    en: 'A moderator cleared your account.',
    ar: 'رفع المشرف القيد عن حسابك.',
  },
} satisfies TextCatalog;
