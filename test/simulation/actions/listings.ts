import { toMoney } from '@vanity/core/rules/money';
import { addDuration, DAY_MS, HOUR_MS } from '@vanity/core/rules/time';

// The pool is small, so that sellers compete for numbers and numbers are sold repeatedly.
const NUMBERS = Array.from({ length: 20 }, (_, index) => [
  { type: 'plate', region: 'dubai', plateCode: 'S', value: String(100 + index) },
  { type: 'mobile', value: `0501234${100 + index}` },
]).flat();
const PRICES = ['1000.25', '9999.99', '76000', '76000', '980392.15', '1200000'];
const AUCTION_DURATIONS_MS = [HOUR_MS, DAY_MS, 3 * DAY_MS];

function pickSaleTerms({ random, marketplace }) {
  const price = random.pickOne(PRICES);
  if (random.nextFraction() < 0.65) return { saleMode: 'fixed', price };
  return {
    saleMode: 'auction',
    startBid: price,
    reserve: random.pickOne([null, null, toMoney(price * 1.2)]),
    endsAt: addDuration(marketplace.clock.getNow(), random.pickOne(AUCTION_DURATIONS_MS)),
  };
}

export const selectListings = (predicate) => (snapshot) => snapshot.listings.filter(predicate);
const isActive = ({ status }) => status === 'active';
const isRunningAuction = (listing) =>
  isActive(listing) && listing.saleMode === 'auction' && !listing.holdKind;

const defineSellerAction = (weight, endpoint, predicate, createBody = (_simulation) => ({})) => ({
  weight,
  getTargets: selectListings(predicate),
  run: (simulation, { id, sellerId }) =>
    simulation.callAs(sellerId, endpoint, { id, body: createBody(simulation) }),
});

const defineBidAction = (weight, endpoint) => ({
  weight,
  getTargets: selectListings(isRunningAuction),
  run: ({ callAs, random }, { id, price }, userId) => {
    const amount = toMoney(price * random.pickOne([1, 1.06, 1.1, 1.3]));
    return callAs(userId, endpoint, { id, body: { amount } });
  },
});

export const LISTING_ACTIONS = {
  publishListing: {
    weight: 70,
    run: (simulation, _target, userId) =>
      simulation.callAs(userId, 'POST /v1/listings', {
        body: {
          ...simulation.random.pickOne(NUMBERS),
          ...pickSaleTerms(simulation),
          publish: true,
        },
      }),
  },
  changeTerms: defineSellerAction(8, 'PATCH /v1/listings/:id', isActive, pickSaleTerms),
  endListing: defineSellerAction(3, 'POST /v1/listings/:id/end', isActive),
  markListingSold: defineSellerAction(3, 'POST /v1/listings/:id/mark-sold', isActive),
  relistListing: defineSellerAction(
    15,
    'POST /v1/listings/:id/relist',
    ({ status }) => status === 'expired',
    pickSaleTerms,
  ),
  offerToRunnerUp: defineSellerAction(
    60,
    'POST /v1/listings/:id/runner-up-offer',
    ({ status, bidCount }) => status === 'expired' && bidCount > 1,
  ),
  placeBid: defineBidAction(70, 'POST /v1/listings/:id/bids'),
  setMaxBid: defineBidAction(35, 'PUT /v1/listings/:id/max-bid'),
  buyListing: {
    weight: 80,
    getTargets: selectListings((listing) => isActive(listing) && listing.saleMode === 'fixed'),
    run: ({ callAs }, { id, price }, userId) =>
      callAs(userId, 'POST /v1/listings/:id/buy', { id, body: { price } }),
  },
  makeOffer: {
    weight: 25,
    getTargets: selectListings((listing) => isActive(listing) && listing.bidCount === 0),
    async run({ callAs }, { id, price }, userId) {
      const conversation = await callAs(userId, 'POST /v1/listings/:id/conversation', { id });
      await callAs(userId, 'POST /v1/conversations/:id/messages', {
        id: conversation.id,
        body: { offerAmount: toMoney(price * 0.9) },
      });
    },
  },
  acceptOffer: {
    weight: 30,
    getTargets: ({ offers }) => offers,
    run: ({ callAs }, { id, sellerId }) => callAs(sellerId, 'POST /v1/offers/:id/accept', { id }),
  },
};
