import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 400;

/**
 * Checks the current screen with axe in both themes. With SCREENSHOT_DIRECTORY set, it also saves
 * `<name>-<theme>-<width>.png` there for each theme and width.
 */
export async function inspectScreen(
  page: Page,
  name: string,
  viewports = VIEWPORTS,
): Promise<void> {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  // In a browser, a screen misses a theme change that arrives before its effects have run.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of directory ? viewports : []) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `${directory}/${name}-${colorScheme}-${viewport.width}.png` });
    }
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // This rule is about hardware keyboards in a browser. A phone scrolls by touch.
  const axe = new AxeBuilder({ page }).disableRules('scrollable-region-focusable');
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}
