import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

export function CountBadge({ text, style, ...props }: ViewProps & { text: string }) {
  const { urgent } = usePalette();
  return (
    <View {...props} style={[styles.badge, { backgroundColor: urgent }, style]}>
      <Text variant="label" color="surface" align="center" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 20, paddingHorizontal: 5, borderRadius: 14 },
});
