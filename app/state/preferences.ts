import type { Locale } from '@vanity/core/locales/catalog';
import { createTranslator, type Translator } from '@vanity/core/locales/translator';
import { proxy, useSnapshot } from 'valtio';
import { getDevice } from './current-device.ts';

export const PREFERENCES_KEY = 'preferences';

export const preferences = proxy<{ locale: Locale | null; deviceId: string | null }>({
  locale: null,
  deviceId: null,
});

const translators: Partial<Record<Locale, Translator>> = {};

export function getLocale(): Locale {
  return preferences.locale ?? getDevice().preferredLocale;
}

export function getTranslator(locale: Locale): Translator {
  return (translators[locale] ??= createTranslator(locale));
}

export function useTranslator(): Translator {
  return getTranslator(useSnapshot(preferences).locale ?? getDevice().preferredLocale);
}

export async function changeLocale(locale: Locale): Promise<void> {
  const device = getDevice();
  // A phone reloads to change direction, so the choice must be stored first.
  await device.storage.setItem(PREFERENCES_KEY, JSON.stringify({ ...preferences, locale }));
  await device.applyLocale(locale);
  preferences.locale = locale;
}
