import { createChat, listMessages, sendMessage } from '../support/user-actions.ts';
import { expect, test } from './support/fixtures.ts';
import { createChannelSwitch } from './support/live-channel.ts';

/** A list reuses its elements, so the order on screen is not their order in the page. */
function getMessageTexts(app) {
  return app
    .getTestElements('message')
    .evaluateAll((bubbles) =>
      bubbles
        .toSorted(
          (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map((bubble) => bubble.firstChild.textContent),
    );
}

test('messages sent while the socket is down appear in order, once each', async ({
  marketplace,
  openApp,
}) => {
  const { seller, buyer, conversation } = await createChat(marketplace);
  const channel = createChannelSwitch();
  const app = await openApp(buyer, `/chats/${conversation.id}`, channel);
  for (const text of ['one', 'two', 'three']) {
    await app.fillField('chat.message', text);
    await app.pressButton('chat.send');
  }
  await expect.poll(() => listMessages(seller, conversation)).toHaveLength(3);

  await channel.disconnect();
  await expect(app.getText('chat.unavailable')).toBeVisible();
  for (const text of ['four', 'five']) await sendMessage(seller, conversation, { text });
  channel.allowReconnection();

  await expect.poll(() => getMessageTexts(app)).toEqual(['one', 'two', 'three', 'four', 'five']);
});

test('a failed message stays in the thread until it is sent again', async ({
  marketplace,
  openApp,
}) => {
  const { buyer, conversation } = await createChat(marketplace);
  const app = await openApp(buyer, `/chats/${conversation.id}`);
  await expect(app.getText('chat.startTitle')).toBeVisible();
  await app.page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await app.fillField('chat.message', '<b>Hello</b>');
  await app.pressButton('chat.send');
  await expect(app.getText('chat.notSent')).toBeVisible();

  await app.page.unrouteAll();
  await app.pressButton('chat.sendAgain');

  await expect.poll(() => listMessages(buyer, conversation)).toHaveLength(1);
  await expect.poll(() => getMessageTexts(app)).toEqual(['<b>Hello</b>']);
});

test('a phone number inside an Arabic sentence starts at the left', async ({
  marketplace,
  openApp,
}) => {
  const { buyer, conversation } = await createChat(marketplace);
  await sendMessage(buyer, conversation, { text: 'رقمي 050 123 4567 للتواصل' });
  const app = await openApp(buyer, `/chats/${conversation.id}`);

  const leftEdges = await app.getLiteralText('050 123 4567').evaluate(({ firstChild }) =>
    ['050', '123', '4567'].map((group) => {
      const range = document.createRange();
      range.setStart(firstChild, firstChild.data.indexOf(group));
      range.setEnd(firstChild, firstChild.data.indexOf(group) + group.length);
      return range.getBoundingClientRect().x;
    }),
  );

  expect(leftEdges[0]).toBeLessThan(leftEdges[1]);
  expect(leftEdges[1]).toBeLessThan(leftEdges[2]);
});

test('scrolling up loads the start of a long thread', async ({ marketplace, openApp }) => {
  const { buyer, conversation } = await createChat(marketplace);
  for (let index = 0; index < 50; index++)
    await sendMessage(buyer, conversation, { text: `Text ${index}.` });
  const app = await openApp(buyer, `/chats/${conversation.id}`);
  await expect(app.getLiteralText('Text 49.')).toBeInViewport();

  await app.getLiteralText('Text 49.').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, -2000);
    await expect(app.getLiteralText('Text 0.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000, intervals: [0] });
});
