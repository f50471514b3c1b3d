import { Platform, View, type TextStyle, type ViewProps } from 'react-native';

const IS_WEB = Platform.OS === 'web';

/** Lays out its children in `direction`. The web reads the `dir` attribute, and phones read the style. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: 'ltr' | 'rtl' }) {
  return (
    <View
      {...props}
      {...(IS_WEB && { dir: direction })}
      style={[style, !IS_WEB && { direction }]}
    />
  );
}

/** Phones mirror `left` and `right` for Text in a right-to-left layout. Browsers do not. */
export function getTextAlign(
  align: 'start' | 'center' | 'end',
  isRightToLeft: boolean,
): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  const isMirrored = IS_WEB && isRightToLeft;
  return (align === 'start') === isMirrored ? 'right' : 'left';
}
