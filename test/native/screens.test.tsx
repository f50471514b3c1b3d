import { afterEach, expect, jest, test } from '@jest/globals';
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { timeoutManager } from '@tanstack/react-query';
import { LANGUAGE_NAMES } from '@vanity/core/locales/catalog';
import { createTranslator } from '@vanity/core/locales/translator';
import * as ExpoCrypto from 'expo-crypto';
import { Linking, Platform } from 'react-native';
import { queryClient } from '../../app/api/query-client.ts';
import { createApp } from '../../app/create-app.tsx';
import { STACK_PATHS, TAB_PATHS } from '../../app/navigation/linking.ts';
import { createTestDevice } from './test-device.tsx';

const { serverUrl, scenarios } = JSON.parse(process.env.TEST_MARKETPLACE);
// Each platform takes one language.
const translator = createTranslator(Platform.OS === 'ios' ? 'en' : 'ar');
const { translate } = translator;

configure({ asyncUtilTimeout: 30_000 });
// The preset's native modules return undefined.
jest.spyOn(ExpoCrypto, 'randomUUID').mockImplementation(() => crypto.randomUUID());
// The cache's expiry timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

async function openApp({ path, session }, locale = translator.locale) {
  Linking.getInitialURL.mockResolvedValue(`${serverUrl}${path}`);
  const device = createTestDevice({ serverUrl, locale, session });
  const App = createApp(device);
  await render(<App />);
  return device;
}

async function pressButton(key, parameters) {
  await fireEvent.press(await screen.findByRole('button', { name: translate(key, parameters) }));
}

afterEach(async () => {
  await cleanup();
  queryClient.clear();
});

test.each(Object.values({ ...TAB_PATHS, ...STACK_PATHS }))('a scenario opens /%s', (routePath) => {
  const pattern = new RegExp(`^/${routePath.replace(/:id|\*/, '[^/]+')}(\\?|$)`);

  expect(Object.values(scenarios).map(({ path }) => path)).toContainEqual(
    expect.stringMatching(pattern),
  );
});

test.each(Object.entries(scenarios))('%s renders its data', async (_name, scenario) => {
  const device = await openApp(scenario);

  await screen.findAllByText(scenario.expectedText ?? translate(scenario.expectedKey));

  expect(device.reportError).not.toHaveBeenCalled();
});

test('no view mounts before the stored state is restored', async () => {
  const device = createTestDevice({ serverUrl, locale: translator.locale });
  device.storage.getItem = () => new Promise(() => {});
  const App = createApp(device);

  await render(<App />);

  expect(screen.container.children).toEqual([]);
});

test('choosing Arabic on first launch applies its direction', async () => {
  const device = await openApp(scenarios['account-guest'], null);

  await fireEvent.press(await screen.findByRole('button', { name: LANGUAGE_NAMES.ar }));

  await waitFor(() => expect(device.applyLocale).toHaveBeenLastCalledWith('ar'));
});

test('the notification permission is requested only after a first message', async () => {
  const { push } = await openApp(scenarios.conversation);
  await fireEvent.changeText(await screen.findByLabelText(translate('chat.message')), 'Hello');
  expect(push.getToken).not.toHaveBeenCalledWith(true);

  await pressButton('chat.send');

  await waitFor(() => expect(push.getToken).toHaveBeenCalledWith(true));
});

test('a tapped push notification opens its subject', async () => {
  const { push } = await openApp(scenarios.home);
  await waitFor(() => expect(push.watchOpenedNotifications).toHaveBeenCalled());
  const [openNotification] = push.watchOpenedNotifications.mock.lastCall;

  await act(() =>
    openNotification({ kind: 'outbid', refId: scenarios.auction.path.split('/').at(-1) }),
  );

  expect(await screen.findByText(translate('auction.placeBid'))).toBeTruthy();
});

test('a denied photo permission leaves the form usable', async () => {
  await openApp(scenarios.sell);

  await pressButton('sell.addPhotos', { maximum: 3 });

  expect(await screen.findByText(translate('sell.photosDenied'))).toBeTruthy();
  expect(
    screen.getByRole('button', { name: translate('sell.publish'), disabled: false }),
  ).toBeTruthy();
});

test("paying by card opens the gateway's page inside the app", async () => {
  await openApp(scenarios.checkout);

  await pressButton('order.payTotal', { amount: '42840.00' });

  expect(await screen.findByText(`${serverUrl}/dev/`, { exact: false })).toBeTruthy();
});
