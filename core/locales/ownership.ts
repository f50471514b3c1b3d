import type { TextCatalog } from './catalog.ts';

export const ownershipTexts = {
  title: { en: 'Proof of ownership', ar: 'إثبات الملكية' },
  claimPrompt: {
    en: 'Is this number yours? Prove it and we will take the other listing down.',
    ar: 'هل هذا الرقم لك؟ أثبت ملكيتك وسنزيل الإعلان الآخر.',
  },
  claim: { en: 'Claim this number', ar: 'طالِب بهذا الرقم' },
  codeMessage: {
    en: 'We will text a code to this number. Entering it proves that the number is yours.',
    ar: 'سنرسل رمزًا إلى هذا الرقم، وإدخاله يثبت أنه لك.',
  },
  certificateMessage: {
    en: 'Add a photo of the ownership certificate. Only moderators can open it, and it is deleted once they decide.',
    ar: 'أضف صورة شهادة الملكية. لا يطّلع عليها إلا المشرفون، وتُحذف بعد البتّ فيها.',
  },
  certificate: { en: 'Ownership certificate', ar: 'شهادة ملكية' },
  addCertificate: { en: 'Choose certificate photo', ar: 'اختر صورة الشهادة' },
  photosDenied: {
    en: "Allow access to your photos in the phone's settings to add the certificate.",
    ar: 'اسمح بالوصول إلى الصور من إعدادات هاتفك لإضافة الشهادة.',
  },
  submit: { en: 'Send for review', ar: 'أرسل للمراجعة' },
  verified: { en: 'You are the verified owner', ar: 'أنت المالك الموثّق' },
  verifiedMessage: {
    en: 'Your listing of this number will show "Owner verified".',
    ar: 'ستظهر علامة «ملكية موثّقة» على إعلانك لهذا الرقم.',
  },
  submitted: { en: 'Sent for review', ar: 'أُرسلت للمراجعة' },
  submittedMessage: {
    en: 'We will notify you when a moderator has checked the certificate.',
    ar: 'سنخبرك بعد أن يراجع المشرف الشهادة.',
  },
  disputed: { en: 'A moderator will review this', ar: 'سيراجع المشرف مطالبتك' },
  disputedMessage: {
    en: 'Someone has already paid for this number, so its order is now under review.',
    ar: 'دفع أحد المشترين قيمة هذا الرقم، لذا أُحيل طلبه إلى المراجعة.',
  },
} satisfies TextCatalog;
