import type { TextCatalog } from './catalog.ts';

export const priceGuideTexts = {
  title: { en: 'Price guide', ar: 'دليل الأسعار' },
  promptTitle: { en: 'What is it worth?', ar: 'كم يساوي رقمك؟' },
  prompt: {
    en: 'Type any number to see an estimate and the most similar sales.',
    ar: 'اكتب أي رقم لترى سعره التقديري وأقرب المبيعات إليه.',
  },
  estimate: { en: 'Estimate', ar: 'السعر التقديري' },
  estimateSentence: { en: 'Our estimate is {{amount, money}}.', ar: 'تقديرنا {{amount, money}}.' },
  rangeExplanation: {
    en: 'Four in five sales of numbers like this fall in this range.',
    ar: 'أربع من كل خمس مبيعات لأرقام مشابهة تقع ضمن هذا النطاق.',
  },
  sellHint: {
    en: 'Numbers like this sell for {{low, money}} to {{high, money}}.',
    ar: 'تُباع الأرقام المشابهة بين {{low, money}} و{{high, money}}.',
  },
  noEstimate: { en: 'No estimate yet', ar: 'لا تقدير بعد' },
  tooLittleEvidence: {
    en: 'There are too few similar sales to estimate a price.',
    ar: 'المبيعات المشابهة لا تكفي لتقدير السعر.',
  },
  seeSimilar: { en: 'See similar sales', ar: 'اعرض المبيعات المشابهة' },
  similarSales: { en: 'Similar sales', ar: 'مبيعات مشابهة' },
  chart: {
    en: 'Chart of similar sales against the estimated range',
    ar: 'مخطط المبيعات المشابهة مقارنة بالنطاق التقديري',
  },
  madeUp: { en: 'Made up', ar: 'تجريبي' },
  madeUpNotice: { en: 'Based on made-up demo sales.', ar: 'مبني على مبيعات تجريبية غير حقيقية.' },
} satisfies TextCatalog;
