export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page. */
export const text = (page, wanted) => page.getByText(wanted, { exact: true }).filter({ visible: true });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** A figure of a `Stats` row, found only while it has that value. */
export const stat = (page, label, value) =>
  page.getByRole('group', { name: `${label}: ${value}`, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Home's count of full days in the best twelve months. */
export const bestDays = (page) => page.getByTestId('best-days');

/** Chooses from a country picker that is open. */
export async function pickCountry(page, name, search = name) {
  await field(page, 'Search countries').fill(search);
  await page.getByRole('dialog').last().getByRole('button', { name }).first().click();
}
