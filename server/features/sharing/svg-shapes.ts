import type { DrawingFont, Shape } from '@vanity/core/number-drawing';
import { openSync, type Font } from 'fontkit';

function openFont(fileUrl: string): Font {
  const font = openSync(new URL(fileUrl));
  if ('fonts' in font) throw new Error(`Expected one font in ${fileUrl}, found a collection`);
  return font;
}

const FONTS: Record<DrawingFont, Font> = {
  digits: openFont(
    import.meta
      .resolve('@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf'),
  ),
  label: openFont(
    import.meta
      .resolve('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf'),
  ),
};

const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };

/**
 * Returns the text as glyph outlines, so that rendering needs no installed font.
 * `text` must have a single direction: fontkit shapes Arabic but does not reorder mixed text.
 */
export function renderText(
  { text, font, fontSize, x, y, fill }: Omit<Extract<Shape, { kind: 'text' }>, 'kind'>,
  alignment: keyof typeof ALIGNMENT_OFFSETS = 'center',
): string {
  const { glyphs, positions, advanceWidth } = FONTS[font].layout(text);
  const scale = fontSize / FONTS[font].unitsPerEm;
  const left = x - ALIGNMENT_OFFSETS[alignment] * advanceWidth * scale;
  let paths = '';
  let glyphX = 0;
  for (const [index, { xOffset, yOffset, xAdvance }] of positions.entries()) {
    const outline = glyphs[index]?.path.toSVG() ?? '';
    paths += `<path transform="translate(${glyphX + xOffset} ${yOffset})" d="${outline}"/>`;
    glyphX += xAdvance;
  }
  // A font's y axis points up, and SVG's points down.
  return `<g fill="${fill}" transform="translate(${left} ${y}) scale(${scale} ${-scale})">${paths}</g>`;
}

export function renderShape(shape: Shape): string {
  if (shape.kind === 'text') return renderText(shape);
  const { x, y, width, height, radius, fill } = shape;
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}
