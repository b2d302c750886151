import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, sendChatText, test } from './support/fixtures';

// Three pages of history, counting each note's answer.
const NOTE_COUNT = 35;

async function scrollUpToText(page: Page, text: string) {
  await expect(async () => {
    await page.mouse.move(160, 250);
    await page.mouse.wheel(0, -600);
    await expect(page.getByText(text, { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });
}

test.use({ viewport: { width: 320, height: 568 } });

test.describe('a long chat', () => {
  test.beforeEach(async ({ page, owner }) => {
    await owner.signIn();
    const pet = await owner.addPet();
    for (let index = 1; index <= NOTE_COUNT; index += 1) {
      const data = { id: randomUUID(), text: `Thanks ${index}` };
      await owner.callApi('POST', `/pets/${pet.id}/messages`, { data });
    }
    await page.goto('/');
    await expect(page.getByText(`Thanks ${NOTE_COUNT}`)).toBeInViewport();
  });

  test('loads older pages on scrolling up', async ({ page }) => {
    await scrollUpToText(page, 'Thanks 1');

    await expect(page.getByText('Today', { exact: true })).toBeAttached();
  });

  test('shows the emergency banner when sent from far up', async ({ page }) => {
    await scrollUpToText(page, 'Thanks 1');

    await sendChatText(page, 'she is having a seizure');

    await expect(page.getByText('Take Luna to a vet now')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeInViewport();
  });

  test('reopens at the top of its last answer', async ({ page }) => {
    await sendChatText(page, 'she is having a seizure');
    await expect(page.getByText('Take Luna to a vet now')).toBeInViewport();

    await page.reload();

    await expect(page.getByText('Take Luna to a vet now')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeInViewport();
  });
});

test('a sheet can be dragged shut', async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet();
  await page.goto('/');
  await page.getByRole('button', { name: 'Luna, switch pet' }).click();

  await page.getByRole('heading', { name: 'Your pets' }).hover();
  await page.mouse.down();
  await page.mouse.move(160, 560, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
