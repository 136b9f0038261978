import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { TOURS } from './support/tours.ts';

test.use({ reducedMotion: 'reduce' });

async function findings(page: Page, onlyContrast: boolean): Promise<string[]> {
  // Legacy mode audits in the page itself, where the default opens another for every run.
  const audit = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false, resultTypes: ['violations'] });
  const { violations } = await (onlyContrast ? audit.withRules('color-contrast') : audit).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious, in light or dark: ${name}`, async ({ page }) => {
    test.slow();
    await tour(page, async (screen) => {
      // Only colours differ in the dark.
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await expect.poll(() => findings(page, colorScheme === 'dark'), `${screen}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
