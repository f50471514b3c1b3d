import { stat } from 'node:fs/promises';
import { expect, test } from './support/fixtures.ts';

async function listPrices(dealer) {
  const { items } = await dealer.call('GET /v1/me/listings', { query: { status: 'active' } });
  return Object.fromEntries(items.map(({ value, price }) => [value, price]));
}

test('a file is previewed, its good rows go in, and its bad rows are listed', async ({
  marketplace,
  openApp,
  translator,
}) => {
  const dealer = await marketplace.createUser();
  const rows = ['الفئة;الرقم;السعر', 'B;61001;215,000AED', 'B;٦١٠٠٢;90000', 'B;061003;5000'];
  const app = await openApp(dealer, '/import');
  await app.pickFile(app.getButton('stock.chooseFile'), {
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n')),
  });
  await app.page.getByRole('button', { name: translator.translate('stock.defaultRegion') }).click();
  await app.sheet.selectOption('number.ajman');
  await app.getByRole('switch', 'stock.publishNow').click();

  await app.pressButton('stock.importCount', { count: 2 });

  await expect(app.getText('stock.importDone')).toBeVisible();
  await expect(
    app.getLiteralText(translator.translate('refusal.plate_leading_zero')),
  ).toBeVisible();
  expect(await listPrices(dealer)).toEqual({ 61001: '215000.00', 61002: '90000.00' });
  const reportPath = await app.downloadFile(app.getButton('stock.downloadRefused'));
  expect((await stat(reportPath)).size).toBeGreaterThan(1000);
});

test('the mapping of pasted rows can be corrected', async ({ marketplace, openApp }) => {
  const dealer = await marketplace.createUser();
  const app = await openApp(dealer, '/import');
  await app.fillField('stock.pasteRows', 'Emirate\tCode\tNumber\tOur figure\nDXB\tC\t62001\t7000');
  await app.pressButton('stock.preview');

  await app.page.getByRole('button', { name: 'Our figure' }).click();
  await app.sheet.getByRole('radio', 'stock.field_price').click();
  await app.getByRole('switch', 'stock.publishNow').click();
  await app.pressButton('stock.importCount', { count: 1 });

  await expect(app.getText('stock.importDone')).toBeVisible();
  expect(await listPrices(dealer)).toEqual({ 62001: '7000.00' });
});

test('the listings export imports back unchanged', async ({ marketplace, openApp, translator }) => {
  const dealer = await marketplace.createUser();
  await marketplace.publishListing(dealer, { description: '=1+1' });
  const app = await openApp(dealer, '/my-listings');
  await app.pressButton('stock.spreadsheets');
  const exportPath = await app.downloadFile(app.sheet.getButton('stock.exportListings'));

  await app.sheet.pressButton('stock.importTitle');
  await app.pickFile(app.getButton('stock.chooseFile'), exportPath);

  await expect(app.getTestElements('unchanged-total')).toContainText(translator.formatInteger(1));
});

test('selected listings are repriced by a percentage', async ({ marketplace, openApp }) => {
  const dealer = await marketplace.createUser();
  const selected = await marketplace.publishListing(dealer);
  const unselected = await marketplace.publishListing(dealer);
  const app = await openApp(dealer, '/my-listings');
  await app.pressButton('stock.select');
  await app.getNumber(selected).click();

  await app.pressButton('stock.reprice');
  await app.submitSheet({ 'stock.percent': '10' });

  expect(await listPrices(dealer)).toEqual({
    [selected.value]: '9000.00',
    [unselected.value]: '10000.00',
  });
});
