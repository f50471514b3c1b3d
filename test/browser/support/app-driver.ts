/** Finds controls inside `scope` by the keys of their texts, as a screen reader would name them. */
function createLocators(page, scope, { translate, describeNumber }) {
  // Screens and tabs that are not focused stay in the page.
  const visibleElements = page.locator(':visible:not([inert] *)');
  const getByRole = (role, key, parameters) =>
    scope.getByRole(role, { name: translate(key, parameters), exact: true });
  const getLiteralText = (text) => scope.getByText(text).and(visibleElements);

  return {
    locator: scope,
    getByRole,
    getLiteralText,
    getButton: (key, parameters) => getByRole('button', key, parameters),
    getField: (key) => getByRole('textbox', key),
    getText: (key, parameters) =>
      scope.getByText(translate(key, parameters), { exact: true }).and(visibleElements),
    getTestElements: (testId) => scope.getByTestId(testId).and(visibleElements),
    getNumber: (number) => scope.getByRole('img', { name: describeNumber(number), exact: true }),
    pressButton: (key, parameters) => getByRole('button', key, parameters).click(),
    selectOption: (key) => scope.getByRole('radio', { name: translate(key) }).click(),
    selectTab: (key) => scope.getByRole('tab', { name: translate(key) }).click(),
    fillField: (key, text) => getByRole('textbox', key).fill(text),
  };
}

export function createAppDriver(page, translator) {
  const screen = createLocators(page, page, translator);
  const sheet = createLocators(page, page.getByRole('dialog').last(), translator);

  return {
    ...screen,
    page,
    sheet,

    /** Returns the locators of the list card that draws `number`. */
    getCard: (testId, number) =>
      createLocators(
        page,
        screen.getTestElements(testId).filter({ has: screen.getNumber(number) }),
        translator,
      ),

    /** Fills the open sheet's fields by label key, submits it and waits until it closes. */
    async submitSheet(textsByKey = {}, buttonKey = 'common.confirm') {
      for (const [key, text] of Object.entries(textsByKey)) await sheet.fillField(key, text);
      await sheet.pressButton(buttonKey);
      await sheet.locator.waitFor({ state: 'detached' });
    },

    async pickFile(button, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await chooser.setFiles(file);
    },

    async downloadFile(button) {
      const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
      return download.path();
    },
  };
}
