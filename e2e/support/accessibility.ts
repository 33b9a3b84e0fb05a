import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';

/** Waits for `landmark`, then runs axe on its page. */
export async function expectAccessibleScreen(landmark: Locator) {
  const page = landmark.page();
  await expect(landmark.first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

  // A fade or a color transition that is still running would be measured as low contrast.
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
  });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(seriousViolations, String(landmark)).toEqual([]);
}
