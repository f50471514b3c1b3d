import { uuidInput } from '@vanity/core/api/definition';
import { ENDPOINTS } from '@vanity/core/api/endpoints';
import { unzipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { createLeakScenario } from '../support/leak-scenario.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const marketplace = setUpMarketplace();

const GET_KEYS = Object.keys(ENDPOINTS).filter((key) => key.startsWith('GET '));
const SIGNED_IN_ROLES = ['stranger', 'seller', 'buyer', 'bidder', 'moderator'];

/** A listed role must receive the value, which proves that the search can find it. */
const EXPECTED_RECIPIENTS = {
  reserve: ['seller'],
  maximum: ['bidder'],
  bidderId: ['bidder'],
  bidderName: ['bidder'],
  sellerEmail: ['seller'],
  buyerEmail: ['buyer'],
  privatePhone: ['seller'],
  sharedPhone: SIGNED_IN_ROLES,
  hiddenLastSeen: [],
  sharedLastSeen: ['guest', ...SIGNED_IN_ROLES],
  passwordHash: [],
  iban: ['seller'],
  certificateUrl: ['moderator'],
  draftNumber: ['seller'],
  draftPrice: ['seller'],
  hiddenDescription: ['seller', 'moderator'],
  hiddenPrice: ['seller', 'moderator'],
  messageText: ['seller', 'buyer'],
  reportNote: ['moderator'],
};

const QUERIES = [
  {},
  { status: 'sold' },
  { status: 'draft' },
  { status: 'hidden' },
  { sort: 'ending_soon' },
  { sort: 'price_desc' },
  { q: '98765' },
  { type: 'mobile', value: '0559876540' },
  { type: 'plate', value: '30009' },
];

function selectValidIds(key, ids) {
  const schema = ENDPOINTS[key].id ?? uuidInput;
  return ids.filter((id) => schema.safeParse(id).success);
}

/** Selects the queries whose parameters the endpoint declares. */
function selectValidQueries(key) {
  // An export is slow to write, and its unfiltered form already holds every row.
  if (ENDPOINTS[key].reply === 'file') return [{}];
  const parameters = ENDPOINTS[key].query?.shape ?? {};
  return QUERIES.filter((query) => Object.keys(query).every((name) => name in parameters));
}

/** Returns a reply or a refusal as searchable text. An XLSX file is decompressed. */
async function fetchText(viewer, key, request) {
  try {
    const content = Buffer.from(await viewer.call(key, request, { responseType: 'arraybuffer' }));
    const isZip = content.toString('latin1', 0, 2) === 'PK';
    return Buffer.concat(isZip ? Object.values(unzipSync(content)) : [content]).toString();
  } catch (error) {
    expect(error.refusal.httpStatus, `Status of ${key}`).toBeLessThan(500);
    return JSON.stringify(error.refusal);
  }
}

/** Calls every GET endpoint with each of `ids` if it takes an id, and with each query otherwise. */
async function crawlEndpoints(viewer, ids) {
  const responses = [];
  for (const key of GET_KEYS) {
    const requests = key.includes(':id')
      ? selectValidIds(key, ids).map((id) => ({ id }))
      : selectValidQueries(key).map((query) => ({ query }));
    const texts = await Promise.all(requests.map((request) => fetchText(viewer, key, request)));
    responses.push({ source: key, text: texts.join('\n') });
  }
  return responses;
}

/** Thousands separators are ignored, so that an amount is also found in notification text. */
function findSources(responses, secret) {
  return responses
    .filter(({ text }) => text.replaceAll(',', '').includes(secret))
    .map(({ source }) => source);
}

let scenario;
const responsesByRole = new Map();

beforeAll(async () => {
  scenario = await createLeakScenario(marketplace);
  const { viewers, sockets, writeReplies, publicIds, privateIds } = scenario;
  for (const [role, viewer] of Object.entries(viewers)) {
    responsesByRole.set(role, [
      ...(await crawlEndpoints(viewer, [...publicIds, ...privateIds])),
      { source: 'write replies', text: JSON.stringify(writeReplies[role]) },
      { source: 'socket', text: JSON.stringify(sockets[role].frames) },
    ]);
  }
});

test.each(Object.entries(EXPECTED_RECIPIENTS))('%s reaches only %j', (name, expectedRoles) => {
  const sourcesByRole = {};
  for (const [role, responses] of responsesByRole) {
    const sources = findSources(responses, scenario.secrets[name]);
    if (sources.length > 0) sourcesByRole[role] = sources;
  }

  expect(Object.keys(sourcesByRole), JSON.stringify(sourcesByRole)).toEqual(expectedRoles);
});

test.each(['guest', 'stranger'])(
  'to a %s, a private id is answered as an unknown id is',
  async (role) => {
    const viewer = scenario.viewers[role];

    for (const key of GET_KEYS.filter((getKey) => getKey.includes(':id'))) {
      const ids = selectValidIds(key, scenario.privateIds);
      const unknownId = ids[0].replace(/[\da-f-]{36}/, crypto.randomUUID());
      const expected = await fetchText(viewer, key, { id: unknownId });

      const texts = await Promise.all(ids.map((id) => fetchText(viewer, key, { id })));

      expect.soft(texts, key).toEqual(ids.map(() => expected));
    }
  },
);
