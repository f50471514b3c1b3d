import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useTranslator } from '../state/preferences.ts';

interface Props {
  label: string;
  height: number;
  /** Draws from left to right. The frame mirrors the result in Arabic, so it must hold no text. */
  renderShapes: (width: number) => ReactNode;
}

export function ChartFrame({ label, height, renderShapes }: Props) {
  const { isRightToLeft } = useTranslator();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height, transform: [{ scaleX: isRightToLeft ? -1 : 1 }] }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {renderShapes(width)}
        </Svg>
      )}
    </View>
  );
}
