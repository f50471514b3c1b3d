import { expect, test } from 'vitest';
import { getListing, getNotificationKinds } from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const marketplace = setUpMarketplace();

test('a card payment sells the listing and notifies the seller', async () => {
  const { seller, listing, order } = await marketplace.createPaidSale();

  expect(order).toMatchObject({ status: 'awaiting_transfer', amount: '10000.00', fee: '200.00' });
  expect(await getListing(seller, listing)).toMatchObject({ status: 'sold' });
  expect(await getNotificationKinds(seller)).toEqual(['sold']);
});

test('a completed order makes its amount payable to the seller', async () => {
  const { seller } = await marketplace.createCompletedSale();

  expect(await seller.call('GET /v1/me/balance')).toMatchObject({
    held: '0.00',
    payable: '10000.00',
  });
});
