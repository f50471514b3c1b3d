import { SHARE_IMAGE_SIZE } from '@vanity/core/api/sharing';
import { groupDigits } from '@vanity/core/locales/format';
import { linkPreviewTexts } from '@vanity/core/locales/link-previews';
import { numberTexts } from '@vanity/core/locales/numbers';
import { DRAWING_HEIGHT, DRAWING_WIDTH, drawNumber } from '@vanity/core/number-drawing';
import { CURRENCY } from '@vanity/core/rules/money';
import type { VanityNumber } from '@vanity/core/rules/numbers';
import sharp from 'sharp';
import type { SharedListing } from '../../views/shared-listing.ts';
import { renderShape, renderText } from './svg-shapes.ts';

const { width: WIDTH, height: HEIGHT } = SHARE_IMAGE_SIZE;
const NUMBER_SCALE = 2;
const NUMBER_TOP = 146;
const MARGIN = (WIDTH - NUMBER_SCALE * DRAWING_WIDTH) / 2;
const CENTER_X = WIDTH / 2;
const GOLD = '#E2BE62';
const TEXT_COLOR = '#EEF1F4';

const BACKGROUND = `
  <radialGradient id="glow" cy="0.4" r="0.75">
    <stop stop-color="#1B3754"/><stop offset="1" stop-color="#0C141D"/>
  </radialGradient>
  <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#glow)"/>
  <rect x="24" y="24" width="${WIDTH - 48}" height="${HEIGHT - 48}" rx="20"
    fill="none" stroke="${GOLD}" stroke-opacity="0.4" stroke-width="2"/>`;

function renderAppName(): string {
  const style = { y: 100, font: 'label', fontSize: 36, fill: GOLD } as const;
  return (
    renderText({ ...style, text: numberTexts.appName.en, x: MARGIN }, 'left') +
    renderText({ ...style, text: numberTexts.appName.ar, x: WIDTH - MARGIN }, 'right')
  );
}

function renderNumber(number: VanityNumber): string {
  // A light outline separates a plate's black border from the dark background.
  const outline = `<rect x="-1.5" y="-1.5" width="${DRAWING_WIDTH + 3}" height="${DRAWING_HEIGHT + 3}" rx="15.5" fill="#9DAAB8"/>`;
  const shapes = drawNumber(number).map(renderShape).join('');
  return `<g transform="translate(${MARGIN} ${NUMBER_TOP}) scale(${NUMBER_SCALE})">${outline}${shapes}</g>`;
}

function renderCaption(caption: SharedListing['caption'], y: number, fontSize: number): string {
  const style = { y, font: 'label', fontSize, fill: TEXT_COLOR } as const;
  const { en, ar } = linkPreviewTexts[caption];
  return (
    renderText({ ...style, text: en, x: CENTER_X - 0.75 * fontSize }, 'right') +
    `<circle cx="${CENTER_X}" cy="${y - 0.3 * fontSize}" r="${fontSize / 10}" fill="${GOLD}"/>` +
    renderText({ ...style, text: ar, x: CENTER_X + 0.75 * fontSize }, 'left')
  );
}

function renderPrice({ caption, price }: SharedListing): string {
  if (price === null) return renderCaption(caption, 510, 64);
  const text = `${CURRENCY} ${groupDigits(price)}`;
  return (
    renderCaption(caption, 440, 32) +
    renderText({ text, x: CENTER_X, y: 560, font: 'digits', fontSize: 120, fill: GOLD })
  );
}

/** The image is in both languages, because a link's readers are not known when it is fetched. */
export function renderShareImage(listing: SharedListing): Promise<Buffer> {
  const content =
    BACKGROUND + renderAppName() + renderNumber(listing.number) + renderPrice(listing);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().png().toBuffer();
}
