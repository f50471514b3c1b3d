import { drawNumber, DRAWING_HEIGHT, DRAWING_WIDTH, type Shape } from '@vanity/core/number-drawing';
import type { VanityNumber } from '@vanity/core/rules/numbers';
import { type ComponentRef, memo, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTranslator } from '../state/preferences.ts';
import { DirectionView } from './direction.tsx';
import { FONTS } from './theme.ts';

/** Vertical metrics from the font files, as fractions of the font size. */
const FONT_METRICS = {
  digits: { fontFamily: FONTS.digits, ascent: 1, descent: 0.2 },
  label: { fontFamily: FONTS.semiBold, ascent: 1.085, descent: 0.415 },
};

// Native text joins Arabic letters. SVG text on Android draws them one by one.
function renderShape(shape: Shape, index: number, scale: number) {
  if (shape.kind === 'rect') {
    const { x, y, width, height, radius, fill } = shape;
    return (
      <View
        key={index}
        style={[
          styles.shape,
          {
            start: x * scale,
            top: y * scale,
            width: width * scale,
            height: height * scale,
            borderRadius: radius * scale,
            backgroundColor: fill,
          },
        ]}
      />
    );
  }
  const { fontFamily, ascent, descent } = FONT_METRICS[shape.font];
  const fontSize = shape.fontSize * scale;
  const width = 2 * Math.min(shape.x, DRAWING_WIDTH - shape.x) * scale;
  return (
    <Text
      key={index}
      allowFontScaling={false}
      style={[
        styles.shape,
        styles.text,
        {
          marginStart: shape.x * scale - width / 2,
          top: shape.y * scale - ascent * fontSize,
          width,
          fontFamily,
          fontSize,
          lineHeight: (ascent + descent) * fontSize,
          color: shape.fill,
        },
      ]}
    >
      {shape.text}
    </Text>
  );
}

const Drawing = memo(function Drawing({ width, ...number }: VanityNumber & { width: number }) {
  return (
    <DirectionView direction="ltr" aria-hidden style={StyleSheet.absoluteFill}>
      {drawNumber(number).map((shape, index) => renderShape(shape, index, width / DRAWING_WIDTH))}
    </DirectionView>
  );
});

/** Draws a plate or a phone number. Without `width`, it fills its parent's width. */
export function NumberPlate({ number, width }: { number: VanityNumber; width?: number }) {
  const { describeNumber } = useTranslator();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const frame = useRef<ComponentRef<typeof View>>(null);
  // `onLayout` reports only after the first paint, which would show an empty frame.
  useLayoutEffect(() => setMeasuredWidth(frame.current?.offsetWidth ?? 0), []);
  const drawnWidth = width ?? measuredWidth;
  return (
    <View
      ref={frame}
      accessible
      role="img"
      aria-label={describeNumber(number)}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredWidth(layout.width)}
      style={[styles.plate, { width: width ?? '100%' }]}
    >
      {drawnWidth > 0 && (
        <Drawing
          type={number.type}
          value={number.value}
          plateCode={number.plateCode}
          region={number.region}
          width={drawnWidth}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT,
    maxWidth: DRAWING_WIDTH,
    alignSelf: 'center',
  },
  shape: { position: 'absolute' },
  text: { textAlign: 'center', includeFontPadding: false, userSelect: 'none' },
});
