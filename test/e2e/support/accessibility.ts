import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const CONTROLS =
  'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]';

/** Axe finds nothing serious in either theme, and every control on show is 44 points a side. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(serious, page.url()).toEqual([]);
  }
  const small = await page
    .locator(CONTROLS)
    .filter({ visible: true, hasNotText: 'Developer panel' })
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => control.ariaLabel ?? control.textContent),
    );
  expect(small, `Controls under 44 points on ${page.url()}`).toEqual([]);
}
