import { isolateNumbersInText } from '@vanity/core/locales/format';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTranslator } from '../state/preferences.ts';
import { getTextAlign } from './direction.tsx';
import { FONTS, usePalette, type ColorName } from './theme.ts';

/** Large text grows less than body text, so that a price in the millions stays on one line. */
const MAX_LARGE_TEXT_SCALE = 1.4;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  align?: 'start' | 'center' | 'end';
  /** Takes the free width of its row. */
  fills?: boolean;
}

export function Text({ variant = 'body', color, align = 'start', fills, style, ...props }: Props) {
  const palette = usePalette();
  const { isRightToLeft } = useTranslator();
  const appearance = {
    color: palette[color ?? (variant === 'caption' ? 'quiet' : 'text')],
    textAlign: getTextAlign(align, isRightToLeft),
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
    ...(fills ? { flex: 1 } : { flexShrink: 1 }),
  } as const;
  const isLarge = variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_SCALE : undefined}
      {...props}
      style={[variants[variant], appearance, style]}
    />
  );
}

/** Text that a user wrote. It keeps its own direction, and its numbers keep their digit order. */
export function UserText({ text, ...props }: Props & { text: string }) {
  const isArabic = /^[^A-Za-z]*[\u0621-\u064a]/.test(text);
  return (
    <Text {...props} style={{ writingDirection: isArabic ? 'rtl' : 'ltr' }}>
      {isolateNumbersInText(text)}
    </Text>
  );
}

const variants = StyleSheet.create({
  display: {
    fontFamily: FONTS.semiBold,
    fontSize: 28,
    lineHeight: 40,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 28 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 24 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 20 },
});
