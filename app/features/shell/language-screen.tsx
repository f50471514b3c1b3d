import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { LANGUAGE_NAMES, LOCALES } from '@vanity/core/locales/catalog';
import type { VanityNumber } from '@vanity/core/rules/numbers';
import { changeLocale, getTranslator, useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { NumberPlate } from '../../ui/number-plate.tsx';
import { Text } from '../../ui/text.tsx';

const ILLUSTRATION: { number: VanityNumber; rotate: string }[] = [
  {
    number: { type: 'plate', region: 'abu_dhabi', plateCode: '50', value: '1971' },
    rotate: '-4deg',
  },
  { number: { type: 'plate', region: 'dubai', plateCode: 'A', value: '7777' }, rotate: '2deg' },
  {
    number: { type: 'mobile', region: null, plateCode: null, value: '0501234567' },
    rotate: '-2deg',
  },
];

export function LanguageScreen() {
  const preferredLocale = useTranslator().locale;
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column aria-hidden gap={14} style={styles.illustration}>
          {ILLUSTRATION.map(({ number, rotate }) => (
            <View key={number.value} style={{ transform: [{ rotate }] }}>
              <NumberPlate number={number} />
            </View>
          ))}
        </Column>
        <Column>
          {LOCALES.map((locale) => (
            <Column key={locale} gap={0}>
              <Text variant="display" align="center" role="heading">
                {getTranslator(locale).translate('number.appName')}
              </Text>
              <Text color="quiet" align="center">
                {getTranslator(locale).translate('common.tagline')}
              </Text>
            </Column>
          ))}
        </Column>
        <Column>
          {LOCALES.map((locale) => (
            <Button
              key={locale}
              kind={locale === preferredLocale ? 'primary' : 'secondary'}
              label={LANGUAGE_NAMES[locale]}
              onPress={() => void changeLocale(locale)}
            />
          ))}
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: 40,
    padding: 24,
  },
  illustration: { paddingHorizontal: 20 },
});
