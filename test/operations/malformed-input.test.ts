import { ENDPOINTS } from '@vanity/core/api/endpoints';
import { DAY_MS } from '@vanity/core/rules/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createValidRequest } from '../support/fuzzing/fixtures.ts';
import { getMutations, sendMutatedRequest } from '../support/fuzzing/requests.ts';
import { malformedValue } from '../support/fuzzing/values.ts';
import { openLiveSocket } from '../support/live-socket.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

/** The number of malformed values for each field. Raise it, with TEST_SEED, for a deeper run. */
const SAMPLE_COUNT = Number(process.env.FUZZ_SAMPLE_COUNT ?? 6);

const marketplace = setUpMarketplace();

const endpointKeys = Object.keys(ENDPOINTS);

async function createRequestSender(key) {
  const createRequest = () => createValidRequest(marketplace, key, ENDPOINTS[key]);
  let request = await createRequest();
  let hasWritten = false;
  return async (mutation) => {
    let status = await sendMutatedRequest(marketplace.url, key, request, mutation);
    // An accepted write can use up the entity or end the session.
    if (hasWritten && status > 400 && status < 500) {
      request = await createRequest();
      hasWritten = false;
      status = await sendMutatedRequest(marketplace.url, key, request, mutation);
    }
    hasWritten ||= status === 200 && !key.startsWith('GET');
    return status;
  };
}

test.each(endpointKeys)('%s gives no 5xx', async (key) => {
  const mutationLists = getMutations(key, ENDPOINTS[key]).map((mutation) =>
    fc.array(mutation, { minLength: SAMPLE_COUNT, maxLength: SAMPLE_COUNT }),
  );
  const seed = fc.readConfigureGlobal().seed * endpointKeys.length + endpointKeys.indexOf(key);
  const mutations = await fc.sample(fc.noBias(fc.tuple(...mutationLists)), { seed, numRuns: 1 });
  const failures = [];
  const sendRequest = await createRequestSender(key);
  for (const mutation of mutations.flat(2)) {
    if ((await sendRequest(mutation)) >= 500) failures.push(fc.stringify(mutation).slice(0, 300));
  }

  expect(failures).toEqual([]);
  // Otherwise the requests above stopped at the access check, and `createEntity` needs a new case.
  expect(await sendRequest({})).toBeOneOf([200, 400, 409]);
});

test('the socket still answers after malformed frames', async () => {
  const { socket, sendFrame, waitForFrame } = await openLiveSocket(marketplace.url);
  const typedFrame = fc.record({
    type: fc.oneof(fc.constantFrom('auth', 'watch', 'unwatch'), malformedValue),
    token: malformedValue,
    listingId: malformedValue,
  });
  const frame = fc.oneof(
    { arbitrary: typedFrame.map((fields) => JSON.stringify(fields).slice(0, 1000)), weight: 3 },
    fc.json(),
    fc.uint8Array(),
  );

  for (const data of await fc.sample(frame, { numRuns: 200 })) socket.send(data);
  sendFrame({ type: 'ping' });

  expect(await waitForFrame(({ type }) => type === 'pong')).toEqual({ type: 'pong' });
});

test('the input that was accepted causes no error in any job', async () => {
  await marketplace.advanceClock(100 * DAY_MS);

  expect(marketplace.reportedErrors).toEqual([]);
});
