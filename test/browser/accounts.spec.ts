import { PASSWORD, placeBid } from '../support/marketplace.ts';
import { generatePhone, signIn } from '../support/user-actions.ts';
import { expect, test } from './support/fixtures.ts';

const toPersianDigits = (text) => text.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);

test('a refused sign-up keeps what was typed, and the account survives a restart', async ({
  marketplace,
  openApp,
}) => {
  const { email: takenEmail } = await marketplace.createUser();
  const app = await openApp(null, '/account');
  await app.pressButton('account.signIn');
  await app.pressButton('account.switchToSignUp');
  await app.fillField('account.displayName', 'New member');
  await app.fillField('account.email', takenEmail);
  await app.fillField('account.password', PASSWORD);
  await app.pressButton('account.createAccount');
  await expect(app.getText('refusal.email_taken')).toBeVisible();

  await app.fillField('account.email', `new-${takenEmail}`);
  await app.pressButton('account.createAccount');

  await expect(app.page).toHaveURL('/account');
  await app.page.reload();
  await expect(app.getLiteralText('New member')).toBeVisible();
});

test('a phone signs in with its code typed in Persian digits', async ({ marketplace, openApp }) => {
  const phone = generatePhone();
  const app = await openApp(null, '/account');
  await app.pressButton('account.signIn');
  await app.selectOption('account.phoneMethod');
  await app.fillField('account.phone', phone);
  await app.pressButton('account.sendCode');
  await expect(app.getField('account.code')).toBeVisible();

  await app.fillField(
    'account.code',
    toPersianDigits(await marketplace.codeSender.findLastCode(phone)),
  );
  await app.pressButton('account.signIn');
  await app.fillField('account.displayName', 'Phone member');
  await app.pressButton('account.createAccount');

  await expect(app.getLiteralText('Phone member')).toBeVisible();
});

test('an e-mailed code resets the password', async ({ marketplace, openApp }) => {
  const user = await marketplace.createUser();
  const app = await openApp(null, '/account');
  await app.pressButton('account.signIn');
  await app.pressButton('account.forgotPassword');
  await app.fillField('account.email', user.email);
  await app.pressButton('account.sendCode');
  await expect.poll(() => marketplace.codeSender.findLastCode(user.email)).not.toBeNull();

  await app.fillField('account.code', await marketplace.codeSender.findLastCode(user.email));
  await app.fillField('account.newPassword', 'another-password');
  await app.pressButton('account.resetPassword');

  await expect(app.getButton('account.signOut')).toBeVisible();
  expect((await signIn(marketplace, user, 'another-password')).id).toBe(user.id);
});

test('sign-in offers a retry while the server is unreachable', async ({ marketplace, openApp }) => {
  const user = await marketplace.createUser();
  const app = await openApp(null, '/account');
  await app.pressButton('account.signIn');
  await app.fillField('account.email', user.email);
  await app.fillField('account.password', PASSWORD);
  await app.page.route('**/v1/auth/sign-in', (route) => route.abort(), { times: 1 });
  await app.pressButton('account.signIn');
  await expect(app.getText('account.cannotSignIn')).toBeVisible();

  await app.getButton('common.retry').last().click();

  await expect(app.getButton('account.signOut')).toBeVisible();
});

test('signing out leaves nothing of the account on the device', async ({
  marketplace,
  openApp,
}) => {
  const { buyer, order } = await marketplace.createPaidSale();
  const app = await openApp(buyer, '/account');
  const readStorage = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await app.pressButton('order.myOrders');
  await expect.poll(readStorage).toContain(order.id);

  await app.pressButton('common.back');
  await app.pressButton('account.signOut');

  await expect(app.getText('account.signInTitle')).toBeVisible();
  for (const privateText of [order.id, buyer.id, buyer.email, buyer.token])
    await expect.poll(readStorage).not.toContain(privateText);
});

test('deleting an account names what it waits for', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const bidder = await marketplace.createUser();
  await placeBid(bidder, await marketplace.publishAuction(await marketplace.createUser()), '10000');
  const app = await openApp(bidder, '/settings');

  await app.pressButton('settings.deleteAccount');
  await app.sheet.pressButton('settings.deleteAccount');

  await expect(
    app.sheet.getLiteralText(translator.translate('refusal.leading_bids')),
  ).toBeVisible();
});

test('a deleted account is signed out', async ({ marketplace, openApp }) => {
  const user = await marketplace.createUser();
  const app = await openApp(user, '/settings');

  await app.pressButton('settings.deleteAccount');
  await app.submitSheet({}, 'settings.deleteAccount');

  await app.selectTab('common.accountTab');
  await expect(app.getText('account.signInTitle')).toBeVisible();
  await expect(signIn(marketplace, user)).rejects.toMatchObject({
    refusal: { code: 'invalid_credentials' },
  });
});

test('a phone is added to the account with its code', async ({ marketplace, openApp }) => {
  const user = await marketplace.createUser();
  const phone = generatePhone();
  const app = await openApp(user, '/settings');
  await app.getText('account.phone').click();
  await app.sheet.fillField('account.phone', phone);
  await app.sheet.pressButton('account.sendCode');
  await expect(app.sheet.getField('account.code')).toBeVisible();

  const code = await marketplace.codeSender.findLastCode(phone);
  await app.submitSheet({ 'account.code': code }, 'common.save');

  expect((await user.call('GET /v1/me')).phone).toBe(phone);
});

test('the privacy and notification switches are saved', async ({ marketplace, openApp }) => {
  const user = await marketplace.createUser();
  const app = await openApp(user, '/settings');

  for (const key of ['settings.hideLastSeen', 'settings.push_bids', 'settings.push_messages'])
    await app.getByRole('switch', key).click();

  await expect
    .poll(() => user.call('GET /v1/me'))
    .toMatchObject({ hideLastSeen: true, mutedPushGroups: ['bids', 'messages'] });
});
