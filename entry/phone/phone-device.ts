import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { Device } from '@vanity/app/device';
import type { Locale } from '@vanity/core/locales/catalog';
import { createRaygunReporter } from '@vanity/entry-common/raygun-reporter';
import { reloadAppAsync } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { I18nManager, Share } from 'react-native';
import { DateTimePicker } from './date-time-picker.tsx';
import { PaymentPage } from './payment-page.tsx';
import { phoneFiles } from './phone-files.ts';
import { phonePush } from './phone-push.ts';
import { secureStorage } from './secure-storage.ts';

const RELOADED_LOCALE_KEY = 'reloaded-locale';
const CRASH_REPORT_TIMEOUT_MS = 2000;

async function applyLocale(locale: Locale): Promise<void> {
  const isRightToLeft = locale === 'ar';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  // The stored marker prevents an endless loop if a reload does not change the direction.
  const hasReloaded = (await AsyncStorage.getItem(RELOADED_LOCALE_KEY)) === locale;
  if (I18nManager.isRTL === isRightToLeft || hasReloaded)
    return AsyncStorage.removeItem(RELOADED_LOCALE_KEY);
  await AsyncStorage.setItem(RELOADED_LOCALE_KEY, locale);
  await reloadAppAsync('The layout direction changed');
}

export function createPhoneDevice(serverUrl: string, raygunApiKey: string | undefined): Device {
  // On iOS, NetInfo polls a URL to compute `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl,
    preferredLocale: new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ar')
      ? 'ar'
      : 'en',
    storage: AsyncStorage,
    secureStorage,
    files: phoneFiles,
    push: phonePush,
    PaymentPage,
    DateTimePicker,
    applyLocale,
    reportError: raygunApiKey ? createRaygunReporter(raygunApiKey) : null,
    watchConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

    async copyText(text) {
      await setStringAsync(text);
    },

    async shareLink(title, url) {
      await Share.share({ title, message: `${title}\n${url}` });
      return 'shared';
    },

    watchUncaughtErrors(listener) {
      const defaultHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        // The default handler ends the app after a fatal error, so the report goes first.
        const timeout = new Promise<void>((resolve) =>
          setTimeout(resolve, CRASH_REPORT_TIMEOUT_MS),
        );
        void Promise.race([listener(error), timeout]).finally(() => defaultHandler(error, isFatal));
      });
    },
  };
}
