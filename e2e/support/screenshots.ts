import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { PreviewControls } from '../../dev/preview/previewControls';

declare global {
  var previewControls: PreviewControls;
}

type Theme = 'dark' | 'light';

export const SMALL_PHONE = { width: 320, height: 568 };

const VIEWPORTS = [SMALL_PHONE, { width: 430, height: 932 }, { width: 390, height: 844 }];
// Lists measure their rows and scroll over several frames after a resize.
const LAYOUT_DELAY_MS = 250;

// One axe run over a long screen can take many seconds on a busy machine.
const softExpect = expect.configure({ soft: true, timeout: 60_000 });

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
  for (const theme of ['dark', 'light'] as const) {
    await setTheme(page, theme);
    // Polling keeps a toast or a dialog that is still fading from failing the contrast rule.
    await softExpect
      .poll(() => findSeriousViolations(page, theme), `${name}, ${theme}`)
      .toEqual([]);
    for (const viewport of directory ? viewports : []) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: `${directory}/${name}-${theme}-${viewport.width}.png` });
    }
  }
}

/**
 * The operator console follows the media query. The app takes its own theme setting, because
 * react-native-web's `useColorScheme` misses a change that arrives during a render.
 */
async function setTheme(page: Page, theme: Theme): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate((value) => globalThis.previewControls?.setTheme(value), theme);
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

async function findSeriousViolations(page: Page, theme: Theme): Promise<string[]> {
  // The pages have no frames, and legacy mode opens no second tab for each run.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  // The themes differ only in color, so the other rules run once.
  if (theme === 'dark') axe.withRules(['color-contrast', 'link-in-text-block']);
  // A phone scrolls by touch, not by keyboard. `region` is slow, and never serious.
  else axe.disableRules(['scrollable-region-focusable', 'region']);
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}
