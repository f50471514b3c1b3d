import type { Device, KeyValueStorage, PaymentPageProps } from '@vanity/app/device';
import { createRaygunReporter } from '@vanity/entry-common/raygun-reporter';
import { useEffect } from 'react';
import { browserFiles } from './browser-files.ts';
import { DateTimePicker } from './date-time-picker.tsx';

const raygunApiKey = process.env.EXPO_PUBLIC_RAYGUN_API_KEY;

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** Hosted card pages refuse to be framed, so the tab goes there and comes back at `returnUrl`. */
function PaymentPage({ url, onReturn }: PaymentPageProps) {
  useEffect(() => location.assign(url), [url]);
  useEffect(() => {
    // The back button can restore this page from memory without loading it again.
    addEventListener('pageshow', onReturn);
    return () => removeEventListener('pageshow', onReturn);
  }, [onReturn]);
  return null;
}

export const browserDevice: Device = {
  serverUrl: location.origin,
  preferredLocale: navigator.language.startsWith('ar') ? 'ar' : 'en',
  storage: browserStorage,
  secureStorage: browserStorage,
  files: browserFiles,
  push: null,
  PaymentPage,
  DateTimePicker,
  reportError: raygunApiKey ? createRaygunReporter(raygunApiKey) : null,
  copyText: (text) => navigator.clipboard.writeText(text),

  watchConnectivity(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    for (const type of ['online', 'offline'])
      addEventListener(type, reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },

  async applyLocale(locale) {
    Object.assign(document.documentElement, { lang: locale, dir: locale === 'ar' ? 'rtl' : 'ltr' });
  },

  async shareLink(title, url) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(url);
      return 'copied';
    }
    // The promise rejects when the user dismisses the share sheet.
    await navigator.share({ title, url }).catch(() => {});
    return 'shared';
  },

  watchUncaughtErrors(listener) {
    addEventListener('error', ({ error }) => error && void listener(error));
    addEventListener('unhandledrejection', ({ reason }) => void listener(reason));
  },
};
