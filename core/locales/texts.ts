import { notificationTexts } from './notifications.ts';
import { numberTexts } from './numbers.ts';
import { priceGuideTexts } from './price-guide.ts';
import { refusalTexts } from './refusals.ts';
import { stockTexts } from './stock.ts';

export const TEXT_CATALOGS = {
  notification: notificationTexts,
  number: numberTexts,
  priceGuide: priceGuideTexts,
  refusal: refusalTexts,
  stock: stockTexts,
};

type Catalogs = typeof TEXT_CATALOGS;

export type TextKey = {
  [Area in keyof Catalogs]: `${Area}.${keyof Catalogs[Area] & string}`;
}[keyof Catalogs];
