import Big from 'big.js';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyBid,
  createStepFunction,
  decideBid,
  getEndAfterBid,
  getMinimumBid,
  isLargeBid,
  isReserveMet,
  suggestBidAmounts,
} from './bidding.ts';
import { MAX_PRICE } from './limits.ts';
import { toMoney } from './money.ts';
import { isRefusal } from './refusal.ts';

const createBid = (bidderId, amount) => ({ bidderId, amount: toMoney(amount), kind: 'plain' });
const createMaximum = (bidderId, amount) => ({ ...createBid(bidderId, amount), kind: 'maximum' });

function runAuction({ requests, reserve = null, minIncrement = null }, decide = decideBid) {
  const terms = { startBid: '10000.00', reserve };
  const auction = { leader: null, history: [], acceptedRequests: [], refusals: [] };
  for (const request of requests) {
    const outcome = decide(terms, auction.leader, request, createStepFunction(minIncrement));
    if (isRefusal(outcome)) {
      auction.refusals.push(outcome);
      continue;
    }
    auction.leader = outcome.leader;
    auction.history.push(...outcome.bids);
    auction.acceptedRequests.push(request);
  }
  return auction;
}

function formatHistory({ history }) {
  return history.map(
    ({ bidderId, amount, isAutomatic }) =>
      `${bidderId} ${Number(amount)}${isAutomatic ? ' automatic' : ''}`,
  );
}

test.each([
  { highBid: null, minIncrement: null, expected: '100.00' },
  { highBid: '100.00', minIncrement: null, expected: '150.00' },
  { highBid: '10000.00', minIncrement: null, expected: '10100.00' },
  { highBid: '10100.00', minIncrement: null, expected: '10201.00' },
  { highBid: '10000.01', minIncrement: null, expected: '10100.02' },
  { highBid: '10000.00', minIncrement: '5.00', expected: '10005.00' },
])('the minimum after $highBid with increment $minIncrement is $expected', (example) => {
  const getStep = createStepFunction(example.minIncrement);
  expect(getMinimumBid('100.00', example.highBid, getStep)).toBe(example.expected);
});

describe('decideBid', () => {
  test.each([
    {
      name: 'a first maximum bids the starting bid',
      requests: [createMaximum('A', 20_000)],
      expected: ['A 10000 automatic'],
    },
    {
      name: 'a maximum answers a bid with one step',
      requests: [createMaximum('A', 20_000), createBid('B', 15_000)],
      expected: ['A 10000 automatic', 'B 15000', 'A 15150 automatic'],
    },
    {
      name: 'a maximum answers with itself if a step would exceed it',
      requests: [createMaximum('A', 15_100), createBid('B', 15_000)],
      expected: ['A 10000 automatic', 'B 15000', 'A 15100 automatic'],
    },
    {
      name: 'the earlier of two equal amounts leads',
      requests: [createMaximum('A', 20_000), createMaximum('B', 20_000)],
      expected: ['A 10000 automatic', 'B 20000 automatic', 'A 20000 automatic'],
    },
    {
      name: 'a higher maximum leads by one step',
      requests: [createMaximum('A', 15_000), createMaximum('B', 20_000)],
      expected: ['A 10000 automatic', 'A 15000 automatic', 'B 15150 automatic'],
    },
    {
      name: 'a plain bid above a maximum bids exactly its amount',
      requests: [createMaximum('A', 15_000), createBid('B', 20_000)],
      expected: ['A 10000 automatic', 'A 15000 automatic', 'B 20000'],
    },
    {
      name: 'a leader who raises a maximum places no bid',
      requests: [createMaximum('A', 15_000), createMaximum('A', 20_000)],
      expected: ['A 10000 automatic'],
    },
    {
      name: 'a maximum raised to the reserve lifts the price to it',
      reserve: '20000.00',
      requests: [createMaximum('A', 19_999), createMaximum('A', 20_000)],
      expected: ['A 10000 automatic', 'A 20000 automatic'],
    },
  ])('$name', (example) => {
    expect(formatHistory(runAuction(example))).toEqual(example.expected);
  });

  test.each([createBid('B', 10_099.99), createMaximum('B', 10_099.99)])(
    'a $kind request under the minimum is refused',
    (request) => {
      expect(runAuction({ requests: [createBid('A', 10_000), request] }).refusals).toEqual([
        { code: 'bid_too_low', field: 'amount', minimum: '10100.00' },
      ]);
    },
  );

  test('a leader cannot lower a maximum', () => {
    const requests = [createMaximum('A', 20_000), createMaximum('A', 15_000)];
    expect(runAuction({ requests }).refusals).toMatchObject([{ code: 'maximum_not_raised' }]);
  });
});

describe.each([
  { name: 'any auction', run: runAuction },
  {
    name: 'any auction replayed without one bidder',
    run: (auction) => {
      const { acceptedRequests } = runAuction(auction);
      const requests = acceptedRequests.filter(({ bidderId }) => bidderId !== 'D');
      return runAuction({ ...auction, requests }, applyBid);
    },
  },
])('in $name', ({ run }) => {
  // Round amounts make ties likely.
  const amounts = fc.oneof(
    fc.integer({ min: 20, max: 28 }).map((count) => toMoney(count * 500)),
    fc.integer({ min: 1_000_000, max: 1_400_000 }).map((fils) => toMoney(fils / 100)),
  );
  const generateRequests = (...bidderIds) =>
    fc.record({
      bidderId: fc.constantFrom(...bidderIds),
      amount: amounts,
      kind: fc.constantFrom('plain', 'maximum'),
    });
  const auctions = fc.record({
    reserve: fc.option(amounts, { freq: 2 }),
    minIncrement: fc.constantFrom(null, '2.00', '500.00'),
    requests: fc
      .tuple(generateRequests('A'), fc.array(generateRequests('A', 'B', 'C', 'D')))
      .map((requests) => requests.flat()),
  });

  async function assertProperty(checkResult) {
    const property = fc.property(auctions, (auction) => checkResult(run(auction), auction));
    await fc.assert(property, { numRuns: 1000 });
  }

  const getHighestAmount = (requests) => Math.max(...requests.map(({ amount }) => Number(amount)));

  test('the earliest highest amount leads', async () => {
    await assertProperty(({ leader, acceptedRequests }) => {
      const highestAmount = toMoney(getHighestAmount(acceptedRequests));
      const { bidderId } = acceptedRequests.find(({ amount }) => amount === highestAmount);
      expect(leader).toMatchObject({ bidderId, maximum: highestAmount });
    });
  });

  test('the history never falls', async () => {
    await assertProperty(({ history }) => {
      const prices = history.map(({ amount }) => Number(amount));
      expect(prices).toEqual(prices.toSorted((first, second) => first - second));
    });
  });

  test('the history ends on the leader’s price', async () => {
    await assertProperty(({ history, leader }) => {
      expect(history.at(-1)).toMatchObject({ bidderId: leader.bidderId, amount: leader.price });
    });
  });

  test('nobody bids more than they offered', async () => {
    await assertProperty(({ history, acceptedRequests }) => {
      for (const bid of history) {
        const ownRequests = acceptedRequests.filter(({ bidderId }) => bidderId === bid.bidderId);
        expect(Number(bid.amount)).toBeLessThanOrEqual(getHighestAmount(ownRequests));
      }
    });
  });

  test('the leader pays no more than a rival, the reserve or their own plain bid requires', async () => {
    await assertProperty(({ leader, acceptedRequests }, { reserve, minIncrement }) => {
      const requiredPrices = acceptedRequests.map(({ bidderId, amount, kind }) => {
        if (bidderId === leader.bidderId) return kind === 'plain' ? Number(amount) : 10_000;
        return Big(amount).plus(createStepFunction(minIncrement)(amount)).toNumber();
      });
      expect(Number(leader.price)).toBeLessThanOrEqual(
        Math.max(Number(reserve), ...requiredPrices),
      );
    });
  });

  test('the reserve is met exactly when an amount covers it', async () => {
    await assertProperty(({ leader, acceptedRequests }, { reserve }) => {
      const isCovered = getHighestAmount(acceptedRequests) >= Number(reserve);
      expect(isReserveMet(leader.price, reserve)).toBe(isCovered);
    });
  });
});

test.each([
  ['2030-01-01T11:54:59.999Z', '2030-01-01T12:00:00.000Z'],
  ['2030-01-01T11:55:00.000Z', '2030-01-01T12:05:00.000Z'],
  ['2030-01-01T11:59:59.999Z', '2030-01-01T12:05:00.000Z'],
])('after a bid at %s, an auction due at noon ends at %s', (now, expected) => {
  expect(getEndAfterBid('2030-01-01T12:00:00.000Z', now)).toBe(expected);
});

test('a bid is large from three times the minimum', () => {
  expect(isLargeBid('30299.99', '10100.00')).toBe(false);
  expect(isLargeBid('30300.00', '10100.00')).toBe(true);
});

test.each([
  ['10100.00', ['10100.00', '11000.00', '12000.00']],
  ['2.00', ['2.00', '3.00', '4.00']],
  [MAX_PRICE, [MAX_PRICE]],
])('the amounts suggested for a minimum of %s are %j', (minimum, expected) => {
  expect(suggestBidAmounts(minimum)).toEqual(expected);
});
