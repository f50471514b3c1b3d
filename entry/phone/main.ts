// Hermes has no Intl.PluralRules, which Arabic's six plural forms need.
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createApp } from '@vanity/app/create-app';
import { registerRootComponent } from 'expo';
import { createPhoneDevice } from './phone-device.ts';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');

registerRootComponent(
  createApp(
    createPhoneDevice(serverUrl.replace(/\/$/, ''), process.env.EXPO_PUBLIC_RAYGUN_API_KEY),
  ),
);
