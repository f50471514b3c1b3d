import { DAY_MS, HOUR_MS } from '@vanity/core/rules/time';
import { describe, expect, test } from 'vitest';
import { buyListing, getListing, getRefusal, placeBid } from '../../support/marketplace.ts';
import { cancelOrder, setUpPaymentMarketplace, startBankTransfer } from '../../support/payments.ts';

const marketplace = setUpPaymentMarketplace();

async function makeOffer(buyer, listing, offerAmount) {
  const { id } = await buyer.call('POST /v1/listings/:id/conversation', { id: listing.id });
  const body = { offerAmount };
  return (await buyer.call('POST /v1/conversations/:id/messages', { id, body })).offer;
}

test('a payment expires the listing’s open offers', async () => {
  const [seller, buyer, rival] = await Promise.all([1, 2, 3].map(() => marketplace.createUser()));
  const listing = await marketplace.publishListing(seller);
  const offer = await makeOffer(rival, listing, '5000');
  await marketplace.payByCard(buyer, await buyListing(buyer, listing));

  const refusal = await getRefusal(seller.call('POST /v1/offers/:id/accept', { id: offer.id }));

  expect(refusal).toMatchObject({ code: 'offer_not_open' });
});

async function winAuction(seller, buyer) {
  const listing = await marketplace.publishAuction(seller);
  await placeBid(buyer, listing, '10000');
  await marketplace.advanceClock(DAY_MS);
  return listing;
}

async function agreeOnOffer(seller, buyer) {
  const listing = await marketplace.publishListing(seller);
  const offer = await makeOffer(buyer, listing, '5000');
  await seller.call('POST /v1/offers/:id/accept', { id: offer.id });
  return listing;
}

describe.each([
  { holdKind: 'auction', commit: winAuction, total: '10200.00', unpaidStatus: 'expired' },
  { holdKind: 'offer', commit: agreeOnOffer, total: '5100.00', unpaidStatus: 'active' },
])('the order of an $holdKind', ({ holdKind, commit, total, unpaidStatus }) => {
  async function createCommitment() {
    const [seller, buyer] = [await marketplace.createUser(), await marketplace.createUser()];
    const listing = await commit(seller, buyer);
    return { buyer, listing, order: (await buyer.call('GET /v1/orders')).items[0] };
  }

  test('keeps its hold after a decline, and can be paid 47 hours later', async () => {
    const { buyer, listing, order } = await createCommitment();
    await marketplace.payByCard(buyer, order, 'declined');
    await marketplace.advanceClock(47 * HOUR_MS);

    expect(await getListing(buyer, listing)).toMatchObject({ status: 'active', holdKind });
    expect(await marketplace.payByCard(buyer, order)).toMatchObject({
      status: 'awaiting_transfer',
      total,
    });
  });

  test(`leaves the listing ${unpaidStatus} if it is not paid`, async () => {
    const { buyer, listing } = await createCommitment();
    await marketplace.advanceClock(48 * HOUR_MS);

    expect(await getListing(buyer, listing)).toMatchObject({
      status: unpaidStatus,
      holdKind: null,
    });
  });

  test('cannot be cancelled by its buyer', async () => {
    const { buyer, order } = await createCommitment();

    expect((await getRefusal(cancelOrder(buyer, order))).code).toBe('order_is_commitment');
  });

  test('gets bank instructions without a reservation request', async () => {
    const { buyer, order } = await createCommitment();

    expect((await startBankTransfer(buyer, order)).bankInstructions.amountDue).toBe(total);
  });
});
