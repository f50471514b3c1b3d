import type { TextCatalog } from './catalog.ts';

export const earningsTexts = {
  title: { en: 'Earnings', ar: 'مستحقاتي' },
  payable: { en: 'Payable to you', ar: 'مستحق لك' },
  held: { en: 'Held until transfer', ar: 'محفوظ حتى نقل الملكية' },
  paid: { en: 'Paid out', ar: 'حُوّل إليك' },
  explanation: {
    en: 'A sale becomes payable when both sides confirm the transfer. Card sales are paid out after {{days, integer}} more days.',
    ar: 'تصبح قيمة البيع مستحقة بعد تأكيد الطرفين نقل الملكية، وتُحوَّل مبيعات البطاقات بعد ذلك بـ{{days, integer}} أيام.',
  },
  bankAccount: { en: 'Bank account', ar: 'الحساب البنكي' },
  noIban: {
    en: 'Add your IBAN so that we can pay you.',
    ar: 'أضف رقم الآيبان لنحوّل إليك مستحقاتك.',
  },
  addIban: { en: 'Add bank account', ar: 'إضافة حساب بنكي' },
  changeIban: { en: 'Change bank account', ar: 'تغيير الحساب البنكي' },
  ibanMessage: {
    en: 'For your safety, payouts to a new account start after {{hours, integer}} hours.',
    ar: 'لحمايتك، يبدأ التحويل إلى الحساب الجديد بعد {{hours, integer}} ساعة.',
  },
  paused: {
    en: 'Payouts to this account start {{time, timestamp}}.',
    ar: 'يبدأ التحويل إلى هذا الحساب في {{time, timestamp}}.',
  },
  payouts: { en: 'Payouts', ar: 'التحويلات' },
  noPayouts: {
    en: 'Payouts will appear here once we send them.',
    ar: 'ستظهر التحويلات هنا بعد إرسالها.',
  },
  exportSales: { en: 'Export sales', ar: 'تصدير المبيعات' },
} satisfies TextCatalog;
