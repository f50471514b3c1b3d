import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

export const FONT_FILES = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  BarlowCondensed_600SemiBold,
};

export const FONTS = {
  regular: 'IBMPlexSansArabic_400Regular',
  semiBold: 'IBMPlexSansArabic_600SemiBold',
  digits: 'BarlowCondensed_600SemiBold',
} as const satisfies Record<string, keyof typeof FONT_FILES>;

export const SCREEN_PADDING = 16;
export const GAP = 12;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const TOUCH_TARGET = 44;
export const READING_WIDTH = 680;
export const GRID_WIDTH = 1160;

const LIGHT_PALETTE = {
  background: '#F7F4EE',
  surface: '#FFFFFF',
  stage: '#ECE6DA',
  line: '#E4DED2',
  inputLine: '#C9C1B1',
  text: '#12202F',
  quiet: '#5B6673',
  primary: '#12304F',
  onPrimary: '#FFFFFF',
  accent: '#7A5A12',
  accentBackground: '#F5EAC9',
  good: '#17694A',
  goodBackground: '#DFF1E7',
  urgent: '#B3261E',
  urgentBackground: '#FBE7E4',
  quietBackground: '#F0ECE3',
  scrim: '#0C141D99',
};

type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type Tone = 'accent' | 'good' | 'urgent' | 'quiet';

const DARK_PALETTE: Palette = {
  background: '#0C141D',
  surface: '#16222F',
  stage: '#1E2D3D',
  line: '#263647',
  inputLine: '#3D5166',
  text: '#EEF1F4',
  quiet: '#9DAAB8',
  primary: '#E2BE62',
  onPrimary: '#12202F',
  accent: '#E2BE62',
  accentBackground: '#33301F',
  good: '#6FD3A4',
  goodBackground: '#143528',
  urgent: '#FF9A8F',
  urgentBackground: '#3D2022',
  quietBackground: '#1E2D3D',
  scrim: '#000000B3',
};

function createTheme(base: MD3Theme, palette: Palette) {
  return {
    ...base,
    palette,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.background,
      surface: palette.surface,
      surfaceVariant: palette.line,
      onSurface: palette.text,
      outlineVariant: palette.line,
      error: palette.urgent,
      onError: palette.surface,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: base.dark ? LIGHT_PALETTE.accent : DARK_PALETTE.accent,
    },
  };
}

export const THEMES = {
  light: createTheme(MD3LightTheme, LIGHT_PALETTE),
  dark: createTheme(MD3DarkTheme, DARK_PALETTE),
};

export function usePalette(): Palette {
  return useTheme<typeof THEMES.light>().palette;
}
