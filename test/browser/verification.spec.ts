import { WEB_APP_DIRECTORY } from '@vanity/dev/start-dev-server';
import { startMarketplace } from '../support/marketplace.ts';
import { expect, test } from './support/fixtures.ts';

let strictMarketplace;

test.beforeAll(async () => {
  strictMarketplace = await startMarketplace({
    settings: {
      webAppDirectory: WEB_APP_DIRECTORY,
      requiresVerifiedContact: true,
      tradedTypes: ['plate'],
      termsUrl: 'https://example.test/terms',
    },
    overridePorts: () => ({ smsSender: null }),
  });
});

test.afterAll(() => strictMarketplace.stop());

test('a first publish asks for the e-mailed code, then carries on', async ({ openApp }) => {
  const seller = await strictMarketplace.createUser();
  const app = await openApp(seller, '/sell', { serverUrl: strictMarketplace.url });
  await app.fillField('number.value', '4321');
  await app.fillField('sell.price', '9000');
  await app.pressButton('sell.publish');
  await app.sheet.pressButton('account.sendCode');
  await expect(app.sheet.getField('account.code')).toBeVisible();

  const code = await strictMarketplace.codeSender.findLastCode(seller.email);
  await app.submitSheet({ 'account.code': code }, 'common.continue');

  await expect(app.page).toHaveURL(/\/listings\//);
  expect((await seller.call('GET /v1/me/listings')).items).toMatchObject([{ status: 'active' }]);
});

test('the app hides what the operator has not set up', async ({ openApp }) => {
  const app = await openApp(null, '/sign-in', { serverUrl: strictMarketplace.url });

  await app.pressButton('account.switchToSignUp');
  await expect(app.getButton('account.terms')).toBeVisible();
  await expect(app.getText('account.phoneMethod')).toHaveCount(0);
  await app.pressButton('common.back');
  await expect(app.getButton('number.plate')).toBeVisible();
  await expect(app.getButton('number.mobile')).toHaveCount(0);
});
