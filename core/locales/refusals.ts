import type { TextCatalog } from './catalog.ts';
import { fileRefusalTexts } from './file-refusals.ts';

/** Refusals of the request's own content. */
export const inputRefusalTexts = {
  ...fileRefusalTexts,
  invalid_request: { en: 'We could not read this request.', ar: 'تعذّرت قراءة الطلب.' },
  required: { en: 'This is required.', ar: 'هذا الحقل مطلوب.' },
  missing_field: { en: '“{{field}}” is required.', ar: 'الحقل «{{field}}» مطلوب.' },
  invalid_field: {
    en: '“{{field}}” has a value we cannot use.',
    ar: 'قيمة الحقل «{{field}}» غير صالحة.',
  },
  invalid_characters: {
    en: 'This has characters we cannot store.',
    ar: 'يحتوي النص على رموز لا يمكن حفظها.',
  },
  text_too_long: {
    en: 'Use at most {{maximum, integer}} characters.',
    ar: 'الحد الأقصى لعدد الأحرف {{maximum, integer}}.',
  },
  invalid_amount: {
    en: 'Enter an amount such as 10,500 or 10,500.50.',
    ar: 'أدخل مبلغًا مثل ١٠٬٥٠٠ أو ١٠٬٥٠٠٫٥٠.',
  },
  amount_not_positive: { en: 'Enter an amount above zero.', ar: 'أدخل مبلغًا أكبر من صفر.' },
  price_out_of_range: {
    en: 'Enter an amount from {{minimum, money}} to {{maximum, money}}.',
    ar: 'أدخل مبلغًا من {{minimum, money}} إلى {{maximum, money}}.',
  },
  digits_only: { en: 'Use digits only.', ar: 'استخدم الأرقام فقط.' },
  invalid_digit_count: {
    en: 'Enter {{minimum, integer}} to {{maximum, integer}} digits.',
    ar: 'يجب أن يكون عدد الخانات من {{minimum, integer}} إلى {{maximum, integer}}.',
  },
  plate_leading_zero: { en: 'A plate number cannot start with 0.', ar: 'لا يبدأ رقم اللوحة بصفر.' },
  invalid_plate_code: {
    en: 'A code is one or two English letters or digits.',
    ar: 'الفئة خانة أو خانتان من الحروف الإنجليزية أو الأرقام.',
  },
  invalid_prefix: { en: 'Enter a prefix such as 050 or 04.', ar: 'أدخل مفتاحًا مثل 050 أو 04.' },
  invalid_auction_end: {
    en: 'An auction lasts from 1 minute to 30 days.',
    ar: 'مدة المزاد من دقيقة واحدة إلى ٣٠ يومًا.',
  },
  reserve_below_start: {
    en: 'The reserve cannot be below the starting bid.',
    ar: 'لا يمكن أن يقل السعر الاحتياطي عن السعر الافتتاحي.',
  },
  too_many_photos: {
    en: 'Add at most {{maximum, integer}} photos.',
    ar: 'الحد الأقصى {{maximum, integer}} صور.',
  },
  photo_unavailable: {
    en: 'One of the photos is no longer available. Add it again.',
    ar: 'إحدى الصور لم تعد متاحة. أضفها من جديد.',
  },
  invalid_email: {
    en: 'Enter an e-mail address such as name@example.com.',
    ar: 'أدخل بريدًا إلكترونيًا مثل name@example.com.',
  },
  invalid_phone: {
    en: 'Enter a mobile number such as 050 123 4567.',
    ar: 'أدخل رقم هاتف متحرك مثل \u2066050 123 4567\u2069.',
  },
  phone_not_mobile: {
    en: 'Only a mobile number can receive a code.',
    ar: 'لا يصل الرمز إلا إلى هاتف متحرك.',
  },
  phone_country_unsupported: {
    en: 'We cannot send codes to this country. Use e-mail instead.',
    ar: 'لا يمكننا إرسال الرموز إلى هذه الدولة. استخدم البريد الإلكتروني.',
  },
  password_too_short: {
    en: 'Use at least {{minimum, integer}} characters.',
    ar: 'استخدم {{minimum, integer}} أحرف على الأقل.',
  },
  invalid_display_name: {
    en: 'Enter a name of {{minimum, integer}} to {{maximum, integer}} characters.',
    ar: 'أدخل اسمًا طوله من {{minimum, integer}} إلى {{maximum, integer}} حرفًا.',
  },
  display_name_required: {
    en: 'You are new here. Enter your name to continue.',
    ar: 'حسابك جديد. أدخل اسمك للمتابعة.',
  },
  invalid_code_format: {
    en: 'The code has {{length, integer}} digits.',
    ar: 'يتكوّن الرمز من {{length, integer}} أرقام.',
  },
  invalid_code: {
    en: 'This code is wrong or has expired.',
    ar: 'الرمز غير صحيح أو انتهت صلاحيته.',
  },
  invalid_iban: {
    en: 'This IBAN is not valid. Check it against your bank statement.',
    ar: 'رقم الآيبان غير صحيح. طابقه مع كشف حسابك.',
  },
  unreadable_search: {
    en: 'Try digits (7777), a code (A 7777), a shape (XYYX, 7?7?) or an ending (*786).',
    ar: 'جرّب أرقامًا مثل 7777، أو فئة مثل \u2066A 7777\u2069، أو نمطًا مثل XYYX، أو نهاية مثل \u2066*786\u2069.',
  },
  search_too_broad: {
    en: 'This search is too broad. Add a digit or a filter.',
    ar: 'البحث واسع جدًا. أضف رقمًا أو عامل تصفية.',
  },
  type_not_traded: {
    en: 'This kind of number cannot be traded here.',
    ar: 'لا يمكن تداول هذا النوع من الأرقام هنا.',
  },
} satisfies TextCatalog;

export const refusalTexts = {
  ...inputRefusalTexts,
  unauthenticated: { en: 'Sign in to continue.', ar: 'سجّل الدخول للمتابعة.' },
  invalid_credentials: {
    en: 'The e-mail or password is wrong.',
    ar: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
  },
  forbidden: { en: 'Your account cannot do this.', ar: 'هذا الإجراء غير متاح لحسابك.' },
  not_found: {
    en: 'We could not find this. It may have been removed.',
    ar: 'لم نجد ما تبحث عنه، وربما أُزيل.',
  },
  rate_limited: {
    en: 'Too many tries. Wait a little and try again.',
    ar: 'محاولات كثيرة. انتظر قليلًا ثم أعد المحاولة.',
  },
  request_too_large: { en: 'This request is too large.', ar: 'حجم الطلب كبير جدًا.' },
  internal_error: {
    en: 'Something went wrong on our side. Try again.',
    ar: 'حدث خطأ لدينا. أعد المحاولة.',
  },
  service_unavailable: {
    en: 'This is not available right now. Try again in a moment.',
    ar: 'الخدمة غير متاحة حاليًا. أعد المحاولة بعد قليل.',
  },
  network_error: {
    en: 'We cannot reach the server. Check your connection and try again.',
    ar: 'تعذّر الوصول إلى الخادم. تحقق من اتصالك وأعد المحاولة.',
  },
  idempotency_key_reused: {
    en: 'This Idempotency-Key was used for a different request.',
    ar: 'استُخدم مفتاح Idempotency-Key هذا لطلب مختلف.',
  },
  too_many_watches: {
    en: 'One connection can watch at most {{maximum, integer}} listings.',
    ar: 'الحد الأقصى للإعلانات المتابَعة في الاتصال الواحد {{maximum, integer}}.',
  },
  already_done: { en: 'This has already been done.', ar: 'تم هذا الإجراء من قبل.' },
  email_taken: {
    en: 'An account already uses this e-mail address.',
    ar: 'هذا البريد الإلكتروني مسجّل من قبل.',
  },
  phone_taken: {
    en: 'Another account uses this phone number.',
    ar: 'رقم الهاتف مسجّل في حساب آخر.',
  },
  phone_already_sold: {
    en: 'You have sold this number, so you cannot sign in with it.',
    ar: 'بعت هذا الرقم، فلا يمكن تسجيل الدخول به.',
  },
  sms_unavailable: {
    en: 'Codes by text message are not available.',
    ar: 'إرسال الرموز بالرسائل النصية غير متاح.',
  },
  fresh_sign_in_required: {
    en: 'For your safety, sign in again to continue.',
    ar: 'لحماية حسابك، سجّل الدخول من جديد للمتابعة.',
  },
  verification_required: {
    en: 'Confirm your e-mail address to continue.',
    ar: 'أكّد بريدك الإلكتروني للمتابعة.',
  },
  account_suspended: {
    en: 'Your account is suspended. You can still finish paid orders.',
    ar: 'حسابك موقوف. يمكنك إكمال الطلبات المدفوعة فقط.',
  },
  buying_restricted: {
    en: 'Bidding and buying are paused on your account because of unpaid orders.',
    ar: 'المزايدة والشراء موقوفان في حسابك بسبب طلبات لم تُسدَّد.',
  },
  buyer_unavailable: {
    en: 'This buyer cannot buy right now.',
    ar: 'لا يمكن لهذا المشتري الشراء حاليًا.',
  },
  deletion_blocked: {
    en: 'Your account can be deleted once these are finished: {{blockerList}}.',
    ar: 'يمكن حذف حسابك بعد انتهاء ما يلي: {{blockerList}}.',
  },
  leading_bids: { en: 'auctions you are leading', ar: 'مزادات تتصدّرها' },
  auctions_with_bids: { en: 'your auctions with bids', ar: 'مزاداتك التي عليها مزايدات' },
  open_orders: { en: 'open orders', ar: 'طلبات مفتوحة' },
  unpaid_payouts: { en: 'payouts we owe you', ar: 'مستحقات لم تُحوَّل إليك' },
  number_already_listed: { en: 'This number is already listed.', ar: 'هذا الرقم معروض من قبل.' },
  number_locked: {
    en: 'The number cannot change once it is published.',
    ar: 'لا يمكن تغيير الرقم بعد نشره.',
  },
  sign_in_number_listed: {
    en: 'You cannot sell the number you sign in with until you add an e-mail and password in Settings.',
    ar: 'لا يمكنك بيع الرقم الذي تسجّل الدخول به قبل إضافة بريد إلكتروني وكلمة مرور من الإعدادات.',
  },
  listing_not_draft: { en: 'This works only for drafts.', ar: 'هذا الإجراء للمسودات فقط.' },
  listing_not_expired: {
    en: 'Only an expired listing can be relisted.',
    ar: 'إعادة النشر للإعلانات المنتهية فقط.',
  },
  listing_not_active: {
    en: 'This number is no longer for sale.',
    ar: 'لم يعد هذا الرقم معروضًا للبيع.',
  },
  listing_not_editable: {
    en: 'This listing can no longer be edited.',
    ar: 'لم يعد تعديل هذا الإعلان ممكنًا.',
  },
  listing_has_bids: {
    en: 'This cannot change once the auction has bids.',
    ar: 'لا يمكن تغيير ذلك بعد بدء المزايدات.',
  },
  listing_held: {
    en: 'This number is held for a buyer right now.',
    ar: 'هذا الرقم محجوز لمشترٍ حاليًا.',
  },
  own_listing: { en: 'This is your own listing.', ar: 'هذا إعلانك.' },
  not_an_auction: { en: 'This number is sold at a fixed price.', ar: 'يُباع هذا الرقم بسعر ثابت.' },
  not_fixed_price: { en: 'This number is sold by auction.', ar: 'يُباع هذا الرقم بالمزاد.' },
  auction_ended: { en: 'This auction has ended.', ar: 'انتهى هذا المزاد.' },
  bid_too_low: {
    en: 'The minimum bid is {{minimum, money}}.',
    ar: 'أقل مزايدة هي {{minimum, money}}.',
  },
  maximum_not_raised: {
    en: 'Your maximum is already {{maximum, money}}. You can only raise it.',
    ar: 'حدّك الأقصى {{maximum, money}}، ويمكنك رفعه فقط.',
  },
  no_runner_up: {
    en: 'There is no runner-up to offer this number to.',
    ar: 'لا يوجد مزايد تالٍ يمكن عرض الرقم عليه.',
  },
  price_changed: {
    en: 'The price has changed to {{price, money}}.',
    ar: 'تغيّر السعر إلى {{price, money}}.',
  },
  too_many_holds: {
    en: 'Finish or cancel one of your open checkouts first.',
    ar: 'أكمل إحدى عمليات الشراء المفتوحة أو ألغِها أولًا.',
  },
  hold_cooldown: {
    en: 'Your hold on this number ran out. You can try again at {{retryAt, time}}.',
    ar: 'انتهت مدة حجزك لهذا الرقم. يمكنك المحاولة من جديد عند {{retryAt, time}}.',
  },
  order_not_pending: {
    en: 'This order is no longer waiting for payment.',
    ar: 'لم يعد هذا الطلب بانتظار الدفع.',
  },
  order_not_paid: {
    en: 'This works only for a paid order.',
    ar: 'هذا الإجراء للطلبات المدفوعة فقط.',
  },
  order_not_in_transfer: {
    en: 'This order is not waiting for transfer.',
    ar: 'هذا الطلب ليس بانتظار نقل الملكية.',
  },
  order_not_completed: {
    en: 'You can rate the seller once the transfer is complete.',
    ar: 'يمكنك تقييم البائع بعد اكتمال نقل الملكية.',
  },
  order_is_commitment: {
    en: 'You committed to this order, so it cannot be cancelled.',
    ar: 'التزمت بهذا الطلب، فلا يمكن إلغاؤه.',
  },
  order_disputed: { en: 'A moderator is deciding this order.', ar: 'هذا الطلب قيد مراجعة المشرف.' },
  order_not_disputed: {
    en: 'This order has no open dispute.',
    ar: 'لا يوجد نزاع مفتوح على هذا الطلب.',
  },
  already_rated: { en: 'You have already rated this sale.', ar: 'قيّمت هذه الصفقة من قبل.' },
  cards_unavailable: {
    en: 'Cards are not accepted. Pay by bank transfer.',
    ar: 'الدفع بالبطاقة غير متاح. ادفع بتحويل بنكي.',
  },
  above_card_limit: {
    en: 'Cards take up to {{limit, money}}. Pay by bank transfer.',
    ar: 'حد الدفع بالبطاقة {{limit, money}}. ادفع بتحويل بنكي.',
  },
  unknown_payment: { en: 'This payment has not been recorded yet.', ar: 'لم تُسجَّل هذه الدفعة بعد.' },
  no_reservation_request: {
    en: 'There is no reservation request to answer.',
    ar: 'لا يوجد طلب حجز بانتظار ردّك.',
  },
  reservation_declined: {
    en: 'The seller declined to reserve this number.',
    ar: 'رفض البائع حجز هذا الرقم.',
  },
  no_bank_instructions: {
    en: 'This order is not being paid by bank transfer.',
    ar: 'هذا الطلب لا يُدفع بتحويل بنكي.',
  },
  bank_transfer_under_review: {
    en: 'We are checking your bank transfer.',
    ar: 'نتحقق حاليًا من تحويلك البنكي.',
  },
  reference_already_used: {
    en: 'This bank reference is already recorded.',
    ar: 'هذا المرجع البنكي مسجّل من قبل.',
  },
  payout_not_due: {
    en: 'Only {{due, money}} is due to this seller now.',
    ar: 'المستحق لهذا البائع حاليًا {{due, money}} فقط.',
  },
  contact_disabled: {
    en: 'The seller has turned off messages.',
    ar: 'أوقف البائع استقبال الرسائل.',
  },
  recipient_unavailable: {
    en: 'You cannot message this person.',
    ar: 'لا يمكنك مراسلة هذا الشخص.',
  },
  offers_closed: {
    en: 'Offers close once bidding starts.',
    ar: 'لا تُقبل العروض بعد بدء المزايدات.',
  },
  offer_not_open: { en: 'This offer is no longer open.', ar: 'لم يعد هذا العرض قائمًا.' },
  wishlist_full: {
    en: 'You can save up to {{maximum, integer}}. Remove one first.',
    ar: 'الحد الأقصى للحفظ {{maximum, integer}}. أزل عنصرًا أولًا.',
  },
  own_account: { en: 'This is your own account.', ar: 'هذا حسابك.' },
  own_case: {
    en: 'Another moderator must handle a case that involves you.',
    ar: 'يجب أن يتولى مشرف آخر الحالات التي تخصّك.',
  },
  seller_unavailable: {
    en: 'The seller’s account is suspended or deleted.',
    ar: 'حساب البائع موقوف أو محذوف.',
  },
  proof_pending: {
    en: 'A moderator is already checking your certificate for this number.',
    ar: 'يراجع المشرف حاليًا شهادتك لهذا الرقم.',
  },
} satisfies TextCatalog;
