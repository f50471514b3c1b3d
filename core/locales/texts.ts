import { accountTexts } from './account.ts';
import { auctionTexts } from './auction.ts';
import { chatTexts } from './chat.ts';
import { commonTexts } from './common.ts';
import { earningsTexts } from './earnings.ts';
import { listingTexts } from './listing.ts';
import { moderationTexts } from './moderation.ts';
import { notificationTexts } from './notifications.ts';
import { numberTexts } from './numbers.ts';
import { orderTexts } from './orders.ts';
import { ownershipTexts } from './ownership.ts';
import { priceGuideTexts } from './price-guide.ts';
import { refusalTexts } from './refusals.ts';
import { searchTexts } from './search.ts';
import { sellTexts } from './sell.ts';
import { settingsTexts } from './settings.ts';
import { stockTexts } from './stock.ts';

export const TEXT_CATALOGS = {
  account: accountTexts,
  auction: auctionTexts,
  chat: chatTexts,
  common: commonTexts,
  earnings: earningsTexts,
  listing: listingTexts,
  moderation: moderationTexts,
  notification: notificationTexts,
  number: numberTexts,
  order: orderTexts,
  ownership: ownershipTexts,
  priceGuide: priceGuideTexts,
  refusal: refusalTexts,
  search: searchTexts,
  sell: sellTexts,
  settings: settingsTexts,
  stock: stockTexts,
};

type Catalogs = typeof TEXT_CATALOGS;

export type TextKey = {
  [Area in keyof Catalogs]: `${Area}.${keyof Catalogs[Area] & string}`;
}[keyof Catalogs];
