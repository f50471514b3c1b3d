import { StyleSheet, View } from 'react-native';
import { usePalette } from './theme.ts';

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const { line, primary } = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: line }]}
    >
      <View style={[styles.bar, { backgroundColor: primary, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
