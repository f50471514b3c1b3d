import { AxeBuilder } from '@axe-core/playwright';
import { WEB_APP_DIRECTORY } from '@vanity/dev/start-dev-server';
import { startMarketplace } from '../support/marketplace.ts';
import { createScreenScenarios } from '../support/screen-scenarios.ts';
import { expect, test } from './support/fixtures.ts';

const CONTROL_SELECTOR = ['button', 'radio', 'checkbox', 'tab']
  .map((role) => `[role=${role}]:visible:not([inert] *, [aria-disabled=true])`)
  .join();

let filledMarketplace;

test.beforeAll(async () => {
  filledMarketplace = await startMarketplace({ settings: { webAppDirectory: WEB_APP_DIRECTORY } });
});

test.afterAll(() => filledMarketplace.stop());

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findUnusableControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll((controls) =>
      controls
        .filter(
          ({ tabIndex, offsetWidth, offsetHeight }) =>
            tabIndex < 0 || Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map((control) => control.ariaLabel ?? control.textContent),
    );
}

test('every screen passes axe, and its controls suit a keyboard and a thumb', async ({
  openApp,
}) => {
  test.slow();
  const scenarios = await createScreenScenarios(filledMarketplace);
  const appsByUser = new Map();
  for (const [name, { path, user, expectedKey, expectedText }] of Object.entries(scenarios)) {
    await test.step(name, async () => {
      if (appsByUser.has(user)) await appsByUser.get(user).page.goto(path);
      else appsByUser.set(user, await openApp(user, path, { serverUrl: filledMarketplace.url }));
      const app = appsByUser.get(user);
      const content = expectedKey ? app.getText(expectedKey) : app.getLiteralText(expectedText);
      await expect(content.first()).toBeVisible();

      expect.soft(await findSeriousViolations(app.page), name).toEqual([]);
      expect.soft(await findUnusableControls(app.page), name).toEqual([]);
      await expect.soft(app.getLiteralText(/\{\{|undefined|NaN/), name).toHaveCount(0);
    });
  }
});
