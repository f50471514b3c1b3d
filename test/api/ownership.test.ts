import { DAY_MS } from '@vanity/core/rules/time';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  getListing,
  getNotificationKinds,
  getOrder,
  getRefusal,
  placeBid,
} from '../support/marketplace.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';
import {
  createPhotoForm,
  generatePhone,
  submitCertificate,
  submitDecision,
} from '../support/user-actions.ts';
import { lockRow } from './auctions/support.ts';

const marketplace = setUpMarketplace();
let moderator;
let owner;
let otherSeller;

beforeAll(async () => {
  moderator = await marketplace.createModerator();
});

beforeEach(async () => {
  [owner, otherSeller] = await Promise.all([marketplace.createUser(), marketplace.createUser()]);
});

function publishMobile(seller, value = generatePhone()) {
  return marketplace.publishListing(seller, { type: 'mobile', value });
}

async function requestOwnershipCode(user, { type, value }) {
  await user.call('POST /v1/ownership/request-code', { body: { type, value } });
  return { type, value, code: await marketplace.codeSender.findLastCode(value) };
}

async function proveByCode(user, number) {
  return user.call('POST /v1/ownership/verify-code', {
    body: await requestOwnershipCode(user, number),
  });
}

async function findQueuedProof({ id }) {
  const { items } = await moderator.call('GET /v1/moderation/proofs');
  return items.find((proof) => proof.id === id);
}

describe('proof by code', () => {
  test('marks the listing as verified and makes that searchable', async () => {
    const listing = await publishMobile(owner);
    const query = { q: listing.value, ownerVerified: true };
    expect((await owner.call('GET /v1/listings', { query })).items).toEqual([]);

    await proveByCode(owner, listing);

    expect((await owner.call('GET /v1/listings', { query })).items).toMatchObject([
      { id: listing.id, ownerVerified: true },
    ]);
  });

  test('the code works only for the account that requested it', async () => {
    const body = await requestOwnershipCode(owner, await publishMobile(owner));

    expect(
      await getRefusal(otherSeller.call('POST /v1/ownership/verify-code', { body })),
    ).toMatchObject({ code: 'invalid_code' });
  });

  test.each([
    ['plate', '7777', 'phone_not_mobile', 'type'],
    ['landline', '042345678', 'phone_not_mobile', 'value'],
    ['mobile', '+447400123456', 'phone_country_unsupported', 'value'],
  ])('the %s %s is refused with %s', async (type, value, code, field) => {
    expect(await getRefusal(requestOwnershipCode(owner, { type, value }))).toMatchObject({
      code,
      field,
    });
  });

  test('a proof does not outlive the sale of its number', async () => {
    const listing = await publishMobile(owner);
    await proveByCode(owner, listing);

    await owner.call('POST /v1/listings/:id/mark-sold', { id: listing.id });

    expect(await publishMobile(owner, listing.value)).toMatchObject({ ownerVerified: false });
  });
});

describe('proof by certificate', () => {
  test.each([
    ['uphold', true, 'ownership_upheld'],
    ['reject', false, 'ownership_rejected'],
  ])('the decision %s sets ownerVerified to %s', async (action, ownerVerified, kind) => {
    const listing = await marketplace.publishListing(owner);

    await submitDecision(
      moderator,
      `proofs/:id/${action}`,
      await submitCertificate(owner, listing),
    );

    expect(await getListing(owner, listing)).toMatchObject({ status: 'active', ownerVerified });
    expect(await getNotificationKinds(owner)).toEqual([kind]);
  });

  test('a moderator can open the certificate until the decision', async () => {
    const proof = await submitCertificate(owner, await marketplace.publishListing(owner));
    const { certificateUrl } = await findQueuedProof(proof);

    expect((await fetch(certificateUrl)).status).toBe(200);
    await submitDecision(moderator, 'proofs/:id/reject', proof);
    expect((await fetch(certificateUrl)).status).toBe(404);
  });

  test('a certificate cannot become a listing photo', async () => {
    const { id } = await owner.call('POST /v1/ownership/certificates', {
      body: await createPhotoForm(),
    });

    expect(await getRefusal(marketplace.publishListing(owner, { photos: [id] }))).toMatchObject({
      code: 'photo_unavailable',
    });
  });

  test('a second certificate for the number is refused while one is open', async () => {
    const listing = await marketplace.publishListing(owner);
    await submitCertificate(owner, listing);

    expect(await getRefusal(submitCertificate(owner, listing))).toMatchObject({
      code: 'proof_pending',
    });
  });

  test('a rejected certificate cannot be upheld', async () => {
    const proof = await submitCertificate(owner, await marketplace.publishListing(owner));
    await submitDecision(moderator, 'proofs/:id/reject', proof);

    expect(await getRefusal(submitDecision(moderator, 'proofs/:id/uphold', proof))).toMatchObject({
      code: 'already_done',
    });
  });
});

describe('claims', () => {
  test('an open claim names the contested listing and leaves it active', async () => {
    const listing = await marketplace.publishListing(otherSeller);

    const proof = await submitCertificate(owner, listing);

    expect(await findQueuedProof(proof)).toMatchObject({ contestedListingId: listing.id });
    expect(await getListing(owner, listing)).toMatchObject({ status: 'active' });
  });

  test('an upheld claim hides the other listing and lets the owner publish', async () => {
    const listing = await marketplace.publishListing(otherSeller);

    await submitDecision(moderator, 'proofs/:id/uphold', await submitCertificate(owner, listing));

    expect(await getListing(otherSeller, listing)).toMatchObject({ status: 'hidden' });
    expect(await marketplace.publishListing(owner, { value: listing.value })).toMatchObject({
      ownerVerified: true,
    });
  });

  test('a claim reserves the number for the claimant for 7 days', async () => {
    const listing = await publishMobile(otherSeller);
    await proveByCode(owner, listing);

    expect(await getRefusal(publishMobile(otherSeller, listing.value))).toMatchObject({
      code: 'number_already_listed',
    });
    await marketplace.clock.advance(7 * DAY_MS);
    expect(await publishMobile(otherSeller, listing.value)).toMatchObject({ status: 'active' });
  });

  test('the displaced seller cannot publish the number while the claim commits', async () => {
    const listing = await publishMobile(otherSeller);
    await proveByCode(otherSeller, listing);
    const proofLock = await lockRow(marketplace, 'verified_owners', otherSeller, 'user_id');
    const claim = proveByCode(owner, listing);
    await proofLock.waitForBlockedQueries(1);

    const refusal = await getRefusal(publishMobile(otherSeller, listing.value));
    await proofLock.release();
    await claim;

    expect(refusal).toMatchObject({ code: 'number_already_listed' });
  });

  test('a second proof by the claimant keeps the reservation', async () => {
    const listing = await publishMobile(otherSeller);
    await proveByCode(owner, listing);

    await proveByCode(owner, listing);

    expect(await getRefusal(publishMobile(otherSeller, listing.value))).toMatchObject({
      code: 'number_already_listed',
    });
  });

  test('a reserved number returns from a suspension as expired', async () => {
    const listing = await publishMobile(otherSeller);
    await submitDecision(moderator, 'users/:id/suspend', otherSeller);
    await proveByCode(owner, await publishMobile(await marketplace.createUser(), listing.value));

    await submitDecision(moderator, 'users/:id/restore', otherSeller);

    expect(await getListing(otherSeller, listing)).toMatchObject({ status: 'expired' });
  });

  test('a restored listing is not verified after another user has proved ownership', async () => {
    const listing = await publishMobile(otherSeller);
    await proveByCode(otherSeller, listing);
    await submitDecision(moderator, 'users/:id/suspend', otherSeller);
    await proveByCode(owner, listing);

    await submitDecision(moderator, 'users/:id/restore', otherSeller);

    expect(await getListing(otherSeller, listing)).toMatchObject({ ownerVerified: false });
  });

  test('a claim removes the verification of the previous owner’s listing', async () => {
    const listing = await publishMobile(otherSeller);
    await proveByCode(otherSeller, listing);

    await proveByCode(owner, listing);

    expect(await getListing(otherSeller, listing)).toMatchObject({
      status: 'hidden',
      ownerVerified: false,
    });
  });

  test('restoring the hidden listing ends the claimant’s reservation', async () => {
    const listing = await publishMobile(otherSeller);
    await proveByCode(owner, listing);

    await submitDecision(moderator, 'listings/:id/restore', listing);

    await otherSeller.call('POST /v1/listings/:id/end', { id: listing.id });
    expect(
      await otherSeller.call('POST /v1/listings/:id/relist', { id: listing.id }),
    ).toMatchObject({ status: 'active' });
  });

  test('a claim on a paid listing only opens a dispute', async () => {
    const { buyer, listing, order } = await marketplace.createPaidSale({
      type: 'mobile',
      value: generatePhone(),
    });

    expect(await proveByCode(owner, listing)).toEqual({ outcome: 'disputed' });

    const disputes = await moderator.call('GET /v1/moderation/disputes');
    expect(disputes.items).toMatchObject([
      { id: order.id, disputes: [{ reason: 'ownership_claim' }] },
    ]);
    expect(await getOrder(buyer, order)).toMatchObject({ status: 'awaiting_transfer' });
    expect(await getListing(buyer, listing)).toMatchObject({ status: 'sold' });
  });

  test('a moderator cannot reject a claim on their own listing', async () => {
    const proof = await submitCertificate(owner, await marketplace.publishListing(moderator));

    expect(await getRefusal(submitDecision(moderator, 'proofs/:id/reject', proof))).toMatchObject({
      code: 'own_case',
    });
  });

  test('a moderator cannot open the certificate of a claim on their own listing', async () => {
    const proof = await submitCertificate(owner, await marketplace.publishListing(moderator));

    expect(await findQueuedProof(proof)).toBeUndefined();
  });

  test('a moderator who bid on the contested listing cannot uphold the claim', async () => {
    const listing = await marketplace.publishAuction(otherSeller);
    await placeBid(moderator, listing, '10000');
    const proof = await submitCertificate(owner, listing);

    expect(await getRefusal(submitDecision(moderator, 'proofs/:id/uphold', proof))).toMatchObject({
      code: 'own_case',
    });
  });
});
