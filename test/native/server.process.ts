import { startMarketplace } from '../support/marketplace.ts';
import { createScreenScenarios } from '../support/screen-scenarios.ts';

const marketplace = await startMarketplace();
process.once('disconnect', () => void marketplace.stop());

const scenarios = await createScreenScenarios(marketplace);
for (const scenario of Object.values(scenarios)) {
  const { user } = scenario;
  scenario.session = { token: user?.token ?? null, user: (await user?.call('GET /v1/me')) ?? null };
}
process.send({ serverUrl: marketplace.url, scenarios });
