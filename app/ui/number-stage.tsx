import type { VanityNumber } from '@vanity/core/rules/numbers';
import type { Pattern } from '@vanity/core/rules/patterns';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslator } from '../state/preferences.ts';
import { Column } from './layout.tsx';
import { Tag } from './notice.tsx';
import { NumberPlate } from './number-plate.tsx';
import { usePalette } from './theme.ts';

/** The large presentation of a number at the top of a screen. */
export function NumberStage({ number, children }: { number: VanityNumber; children?: ReactNode }) {
  const palette = usePalette();
  return (
    <Column
      style={[styles.stage, { backgroundColor: palette.stage, paddingBottom: children ? 14 : 28 }]}
    >
      <NumberPlate number={number} />
      {children}
    </Column>
  );
}

export function PatternTags({ patterns }: { patterns: readonly Pattern[] }) {
  const { translate } = useTranslator();
  return patterns.map((pattern) => <Tag key={pattern} label={translate(`number.${pattern}`)} />);
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: 16, paddingTop: 28, borderRadius: 20 },
});
