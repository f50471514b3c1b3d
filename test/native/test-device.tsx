import { jest } from '@jest/globals';
import { Text } from 'react-native';

function createMemoryStorage(initialValues) {
  const values = new Map(
    Object.entries(initialValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A phone whose user denies every permission. */
export function createTestDevice({ serverUrl, locale, session }) {
  return {
    serverUrl,
    preferredLocale: 'en',
    storage: createMemoryStorage({ preferences: { locale } }),
    secureStorage: createMemoryStorage({ session }),
    files: { pickPhoto: async () => 'permission_denied' },
    push: {
      getToken: jest.fn(async () => null),
      watchOpenedNotifications: jest.fn(() => () => {}),
    },
    watchConnectivity: () => () => {},
    applyLocale: jest.fn(async () => {}),
    reportError: jest.fn(async () => {}),
    watchUncaughtErrors: () => {},
    PaymentPage: ({ url }) => <Text>{url}</Text>,
  };
}
