import { ENDPOINTS } from '@vanity/core/api/endpoints';
import { beforeAll, describe, expect, test } from 'vitest';
import { createFixtures } from '../support/access/fixtures.ts';
import { MODERATOR_REQUESTS } from '../support/access/moderator-requests.ts';
import {
  ACTIVE_OWNER_REQUESTS,
  SIGNED_IN_OWNER_REQUESTS,
} from '../support/access/owner-requests.ts';
import { PUBLIC_REQUESTS } from '../support/access/public-requests.ts';
import { ACTIVE_REQUESTS, SIGNED_IN_REQUESTS } from '../support/access/user-requests.ts';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const marketplace = setUpMarketplace();
let stranger;
let moderator;

beforeAll(async () => {
  stranger = await marketplace.createUser();
  moderator = await marketplace.createModerator();
});

const ROLES = ['guest', 'stranger', 'owner', 'suspended', 'moderator'];
const NOT_OWNER = expect.stringMatching(/^(forbidden|not_found)$/);
const SIGN_IN_REQUIRED = { guest: 'unauthenticated' };
const ACTIVE_REQUIRED = { ...SIGN_IN_REQUIRED, suspended: 'account_suspended' };
const OWNER_REQUIRED = { stranger: NOT_OWNER, moderator: NOT_OWNER };

/**
 * Each rule lists its refusal code by role, and a request builder for each of its endpoints.
 * A builder receives the fixtures and the `owner` of the entities that it creates.
 */
const ACCESS_RULES = {
  public: { builders: PUBLIC_REQUESTS, refusals: {} },
  signed_in: { builders: SIGNED_IN_REQUESTS, refusals: SIGN_IN_REQUIRED },
  active: { builders: ACTIVE_REQUESTS, refusals: ACTIVE_REQUIRED },
  signed_in_owner: {
    builders: SIGNED_IN_OWNER_REQUESTS,
    refusals: { ...SIGN_IN_REQUIRED, ...OWNER_REQUIRED },
  },
  active_owner: {
    builders: ACTIVE_OWNER_REQUESTS,
    refusals: { ...ACTIVE_REQUIRED, ...OWNER_REQUIRED },
  },
  moderator: {
    builders: MODERATOR_REQUESTS,
    refusals: { ...ACTIVE_REQUIRED, stranger: 'forbidden', owner: 'forbidden' },
  },
};

/** These admit a suspended user only for a paid order, which their requests do not involve. */
const CHAT_WRITE_KEYS = [
  'POST /v1/listings/:id/conversation',
  'POST /v1/conversations/:id/messages',
];

function setStatus({ id }, status) {
  return marketplace.db.updateTable('users').set({ status }).where('id', '=', id).execute();
}

/** Returns `ok` or the refusal's code. */
async function getOutcome(role, caller, key, request) {
  // The suspend endpoint would also cancel the caller's entities and so invalidate the request.
  if (role === 'suspended') await setStatus(caller, 'suspended');
  const client = role === 'guest' ? marketplace.guest : caller;
  const [result] = await Promise.allSettled([client.call(key, request)]);
  if (role === 'suspended') await setStatus(caller, 'active');
  return result.status === 'fulfilled' ? 'ok' : result.reason.refusal.code;
}

/**
 * Sends one request as every role, the authorized role last, so that its success proves that the
 * refused request was valid. Another role that may write gets new entities, since it consumes them.
 */
async function getOutcomesByRole(key, buildRequest, refusals) {
  const fixtures = createFixtures(marketplace);
  const owner = await fixtures.createUser();
  const authorizedRole = ENDPOINTS[key].access === 'moderator' ? 'moderator' : 'owner';
  const callers = { owner, stranger, moderator };
  callers.suspended = callers[authorizedRole];
  const sharedRequest = await buildRequest({ ...fixtures, owner });
  const outcomes = {};
  for (const role of ROLES.filter((otherRole) => otherRole !== authorizedRole)) {
    if (role in refusals || key.startsWith('GET ')) {
      outcomes[role] = await getOutcome(role, callers[role], key, sharedRequest);
    } else {
      const caller = await fixtures.createUser(role === 'moderator' ? { role } : {});
      const request = await buildRequest({ ...fixtures, owner: caller });
      outcomes[role] = await getOutcome(role, caller, key, request);
    }
  }
  const authorizedCaller = callers[authorizedRole];
  outcomes[authorizedRole] = await getOutcome(authorizedRole, authorizedCaller, key, sharedRequest);
  return outcomes;
}

describe.each(Object.entries(ENDPOINTS))('%s', (key, { access, isOwnerOnly }) => {
  const ruleName = isOwnerOnly ? `${access}_owner` : access;

  test('states the access rule that its request builder is listed under', () => {
    const ruleNames = Object.keys(ACCESS_RULES).filter(
      (name) => key in ACCESS_RULES[name].builders,
    );

    expect(ruleNames, `Rules with a builder for ${key} in test/support/access`).toEqual([ruleName]);
  });

  test(`admits only the roles of the rule ${ruleName}`, async () => {
    const rule = ACCESS_RULES[ruleName];
    const refusals = { ...rule.refusals, ...(CHAT_WRITE_KEYS.includes(key) && ACTIVE_REQUIRED) };

    const outcomes = await getOutcomesByRole(key, rule.builders[key], refusals);

    expect(outcomes).toEqual(
      Object.fromEntries(ROLES.map((role) => [role, refusals[role] ?? 'ok'])),
    );
  });
});
