import { afterAll, beforeAll } from 'vitest';
import { startMarketplace } from './marketplace.ts';

/** Returns an object that holds a running marketplace during the enclosing suite's tests. */
export function setUpMarketplace(options = {}) {
  const marketplace = {};
  beforeAll(async () => {
    Object.assign(marketplace, await startMarketplace(options));
  });
  afterAll(() => marketplace.stop?.());
  return marketplace;
}
