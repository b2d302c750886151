import type { Page } from '@playwright/test';

import { expect } from './fixtures';

export const getVerdict = (page: Page) =>
  page.getByText(/^(Emergency|See a vet soon|Safe to wait)$/);

export const getNeutralOption = (page: Page) =>
  page.getByRole('button', { name: /^(Not sure|None of these)$/ });

/** Gives each question its neutral answer until a verdict shows. `onQuestion` runs before each. */
export async function answerQuestions(
  page: Page,
  onQuestion?: (index: number) => Promise<void>,
): Promise<void> {
  for (let index = 1; ; index += 1) {
    await expect(getNeutralOption(page).or(getVerdict(page))).toBeVisible();
    if (await getVerdict(page).isVisible()) return;
    await onQuestion?.(index);
    const answer = page.waitForResponse(
      (response) => response.url().endsWith('/messages') && response.request().method() === 'POST',
    );
    await getNeutralOption(page).click();
    await answer;
  }
}
