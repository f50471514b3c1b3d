import type { TextCatalog } from './catalog.ts';

export const fileRefusalTexts = {
  file_required: { en: 'Choose a file to upload.', ar: 'اختر ملفًا لرفعه.' },
  file_too_large: {
    en: 'This file is larger than {{megabytes, integer}} MB.',
    ar: 'حجم الملف أكبر من {{megabytes, integer}} ميغابايت.',
  },
  not_a_photo: {
    en: 'This file is not a picture we can read. Use JPEG, PNG or WebP.',
    ar: 'هذا الملف ليس صورة يمكننا قراءتها. استخدم JPEG أو PNG أو WebP.',
  },
  photo_too_many_pixels: {
    en: 'This picture is larger than {{megapixels, integer}} megapixels.',
    ar: 'دقة الصورة أعلى من {{megapixels, integer}} ميغابكسل.',
  },
} satisfies TextCatalog;
