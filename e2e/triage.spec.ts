import { expect, selectTool, sendChatText, test } from './support/fixtures';
import { answerQuestions, getNeutralOption, getVerdict } from './support/triage';

test.beforeEach(async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet();
  await page.goto('/');
});

test('acceptance 3: a seizure shows the emergency banner', async ({ page }) => {
  await sendChatText(page, 'my dog is having a seizure');

  await expect(page.getByText('Take Luna to a vet now')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeInViewport();
});

test('acceptance 4: Symptom Check asks a question before any triage', async ({ page }) => {
  const openingAnswer = page.waitForResponse(
    (response) => response.url().endsWith('/messages') && response.request().method() === 'POST',
  );
  await selectTool(page, 'Symptom Check');
  await openingAnswer;

  await sendChatText(page, 'vomiting');

  await expect(getNeutralOption(page)).toBeVisible();
  await expect(getVerdict(page)).toHaveCount(0);
});

test('answering the questions gives a result whose citation opens', async ({ page }) => {
  await sendChatText(page, 'her ear smells and she keeps shaking her head');
  await answerQuestions(page);

  await page.getByRole('button', { name: /^Source 1/ }).click();

  await expect(page.getByRole('dialog').getByText('Veterinary literature')).toBeVisible();
});
