import type { VanityNumber } from './rules/numbers.ts';
import { findPatternDigitIndexes } from './rules/patterns.ts';
import { formatPhone } from './rules/phone.ts';
import { DEFAULT_REGION, type Region } from './rules/regions.ts';

export const DRAWING_WIDTH = 520;
export const DRAWING_HEIGHT = 114;

export type DrawingFont = 'digits' | 'label';

/** A renderer-neutral shape. Text is centred on `x` and has its baseline at `y`. */
export type Shape =
  | {
      kind: 'rect';
      x: number;
      y: number;
      width: number;
      height: number;
      radius: number;
      fill: string;
    }
  | {
      kind: 'text';
      x: number;
      y: number;
      text: string;
      font: DrawingFont;
      fontSize: number;
      fill: string;
    };

interface PlateLayout {
  arabicName: string;
  latinName: string;
  codeX: number;
  nameX: number;
  digitsX: number;
  codePanelFill?: string;
}

const BLACK = '#101418';
const WHITE = '#FFFFFF';
const GOLD = '#E2BE62';
const PHONE_BACKGROUNDS = { mobile: '#12304F', landline: '#14403A' };
const BORDER_WIDTH = 4;
const CODE_PANEL_WIDTH = 96;
/** Barlow Condensed SemiBold metrics, as fractions of the font size. */
const DIGIT_ADVANCE = 0.47;
const SPACE_ADVANCE = 0.22;
const DIGIT_HEIGHT = 0.7;

const STANDARD_POSITIONS = { codeX: 52, nameX: 166, digitsX: 376 };

const PLATE_LAYOUTS: Record<Region, PlateLayout> = {
  abu_dhabi: {
    ...STANDARD_POSITIONS,
    nameX: 174,
    arabicName: 'أبوظبي',
    latinName: 'ABU DHABI',
    codePanelFill: '#D71920',
  },
  dubai: { ...STANDARD_POSITIONS, arabicName: 'دبي', latinName: 'DUBAI' },
  sharjah: { ...STANDARD_POSITIONS, arabicName: 'الشارقة', latinName: 'SHARJAH' },
  ajman: { codeX: 52, digitsX: 246, nameX: 450, arabicName: 'عجمان', latinName: 'AJMAN' },
  umm_al_quwain: { ...STANDARD_POSITIONS, arabicName: 'أم القيوين', latinName: 'U.A.Q' },
  ras_al_khaimah: {
    nameX: 90,
    codeX: 208,
    digitsX: 382,
    arabicName: 'رأس الخيمة',
    latinName: 'R.A.K',
  },
  fujairah: { ...STANDARD_POSITIONS, arabicName: 'الفجيرة', latinName: 'FUJAIRAH' },
};

function drawBackground(inset: number, fill: string): Shape {
  return {
    kind: 'rect',
    x: inset,
    y: inset,
    width: DRAWING_WIDTH - 2 * inset,
    height: DRAWING_HEIGHT - 2 * inset,
    radius: 14 - inset,
    fill,
  };
}

function drawDigits(text: string, x: number, fontSize: number, fill: string): Shape {
  const y = (DRAWING_HEIGHT + fontSize * DIGIT_HEIGHT) / 2;
  return { kind: 'text', x, y, text, font: 'digits', fontSize, fill };
}

/** Two overlapping rectangles give rounded corners on the left and square corners on the right. */
function drawCodePanel(fill: string): Shape[] {
  const panel = {
    kind: 'rect',
    y: BORDER_WIDTH,
    height: DRAWING_HEIGHT - 2 * BORDER_WIDTH,
    fill,
  } as const;
  return [
    { ...panel, x: BORDER_WIDTH, width: CODE_PANEL_WIDTH, radius: 10 },
    { ...panel, x: BORDER_WIDTH + CODE_PANEL_WIDTH / 2, width: CODE_PANEL_WIDTH / 2, radius: 0 },
  ];
}

function drawPlate({ value, plateCode, region }: VanityNumber): Shape[] {
  const layout = PLATE_LAYOUTS[region ?? DEFAULT_REGION];
  const label = { kind: 'text', x: layout.nameX, font: 'label', fill: BLACK } as const;
  return [
    drawBackground(0, BLACK),
    drawBackground(BORDER_WIDTH, WHITE),
    ...(layout.codePanelFill ? drawCodePanel(layout.codePanelFill) : []),
    ...(plateCode
      ? [
          drawDigits(
            plateCode,
            layout.codeX,
            plateCode.length > 1 ? 62 : 74,
            layout.codePanelFill ? WHITE : BLACK,
          ),
        ]
      : []),
    { ...label, y: 50, text: layout.arabicName, fontSize: 28 },
    { ...label, y: 88, text: layout.latinName, fontSize: 20 },
    drawDigits(value, layout.digitsX, 100, BLACK),
  ];
}

/** Positions each digit separately, so that no bidirectional algorithm can reorder the groups. */
function drawPhoneDigits(number: VanityNumber): Shape[] {
  const area = { centerX: 300, width: 400 };
  const groups = formatPhone(number.value).split(' ');
  const totalAdvance = number.value.length * DIGIT_ADVANCE + (groups.length - 1) * SPACE_ADVANCE;
  const fontSize = Math.min(78, area.width / totalAdvance);
  const highlightedIndexes = findPatternDigitIndexes(number);
  const shapes: Shape[] = [];
  let x = area.centerX - ((totalAdvance - DIGIT_ADVANCE) * fontSize) / 2;
  for (const group of groups) {
    for (const digit of group) {
      shapes.push(
        drawDigits(digit, x, fontSize, highlightedIndexes.has(shapes.length) ? GOLD : WHITE),
      );
      x += DIGIT_ADVANCE * fontSize;
    }
    x += SPACE_ADVANCE * fontSize;
  }
  return shapes;
}

function drawSimChip(): Shape[] {
  const line = { kind: 'rect', radius: 0, fill: PHONE_BACKGROUNDS.mobile } as const;
  return [
    { kind: 'rect', x: 28, y: 37, width: 52, height: 40, radius: 8, fill: GOLD },
    { ...line, x: 44, y: 37, width: 2, height: 40 },
    { ...line, x: 62, y: 37, width: 2, height: 40 },
    { ...line, x: 28, y: 56, width: 16, height: 2 },
    { ...line, x: 64, y: 56, width: 16, height: 2 },
  ];
}

function drawKeypad(): Shape[] {
  return [33, 49, 65].flatMap((x) =>
    [35, 51, 67].map((y): Shape => ({
      kind: 'rect',
      x,
      y,
      width: 12,
      height: 12,
      radius: 3,
      fill: GOLD,
    })),
  );
}

export function drawNumber(number: VanityNumber): Shape[] {
  if (number.type === 'plate') return drawPlate(number);
  return [
    drawBackground(0, '#3B5873'),
    drawBackground(2, PHONE_BACKGROUNDS[number.type]),
    ...(number.type === 'mobile' ? drawSimChip() : drawKeypad()),
    ...drawPhoneDigits(number),
  ];
}
