import { createTranslator } from '@vanity/core/locales/translator';

const UAE_TIME_ZONE = 'Asia/Dubai';

export const TRANSLATORS = {
  ar: createTranslator('ar', UAE_TIME_ZONE),
  en: createTranslator('en', UAE_TIME_ZONE),
};
