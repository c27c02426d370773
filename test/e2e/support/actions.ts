export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Matches visible text only, because inactive screens stay mounted in the DOM. */
export const getText = (page, expected) =>
  page.getByText(expected, { exact: true }).filter({ visible: true });

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Matches the `Stats` item with `label` only while it displays `value`. */
export const getStat = (page, label, value) =>
  page.getByRole('group', { name: `${label}: ${value}`, exact: true });

export const openDeveloperPanel = (page) => page.getByRole('button', { name: 'Developer panel' }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Locates Home's count of full days in the best 12-month window. */
export const getBestDays = (page) => page.getByTestId('best-days');

/** Searches the open country picker for `query` and selects the result called `name`. */
export async function pickCountry(page, name, query = name) {
  await getField(page, 'Search countries').fill(query);
  await page.getByRole('dialog').last().getByRole('button', { name }).first().click();
}
