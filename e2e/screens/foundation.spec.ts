import { createEmailAddress, expect, selectTool, sendChatText, test } from '../support/fixtures';
import { setOnline } from '../support/network';
import { inspectScreen, SMALL_PHONE } from '../support/screenshots';
import { answerQuestions } from '../support/triage';

test.use({ locale: 'en-CA' });

test('sign-in screens', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Pawlantern' })).toBeVisible();
  await inspectScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await inspectScreen(page, 'email-error');

  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('246');
  await inspectScreen(page, 'code');
});

test('signed-out emergency and disclaimer screens', async ({ page }) => {
  await page.goto('/emergency');
  await expect(page.getByText('Get to a vet now')).toBeVisible();
  await inspectScreen(page, 'emergency');

  await page.getByRole('button', { name: /^Seizure/ }).click();
  await inspectScreen(page, 'first-aid');

  await page.goto('/disclaimer');
  await expect(page.getByText('Answers can be wrong')).toBeVisible();
  await inspectScreen(page, 'disclaimer');
});

test('add-pet screens', async ({ page, owner }) => {
  await owner.signIn();
  await page.goto('/');
  await sendChatText(page, 'Milo, cat, 3 years, 4.2 kg');
  await expect(page.getByRole('button', { name: 'Save Milo' })).toBeVisible();
  await inspectScreen(page, 'add-pet');

  await page.getByRole('button', { name: 'Edit Milo’s details' }).click();
  await inspectScreen(page, 'edit-draft');

  await page.getByRole('textbox', { name: 'Breed' }).fill('Siamese');
  await page.getByRole('button', { name: 'Back' }).click();
  await inspectScreen(page, 'discard-changes');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Save Milo' }).click();
  await expect(page.getByText('How is Milo today?')).toBeVisible();
  await inspectScreen(page, 'chat-empty');
});

test('screens without a pet', async ({ page, owner }) => {
  await owner.signIn();
  await page.goto('/');
  await sendChatText(page, 'my dog is having a seizure');
  await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeVisible();
  await inspectScreen(page, 'add-pet-emergency');

  await page.getByRole('tab', { name: 'Pawfolio' }).click();
  await expect(page.getByRole('button', { name: 'Add Pet' })).toBeVisible();
  await inspectScreen(page, 'pawfolio-no-pet');
});

test.describe('with a pet', () => {
  test.beforeEach(async ({ page, owner }) => {
    await owner.signIn('family');
    await owner.addPet({ breed: 'Beagle', sex: 'female', weightKg: 11.5, allergies: ['chicken'] });
    await owner.addPet({ name: 'Sir Bartholomew Whiskerton the Third', species: 'cat' });
    await page.goto('/');
  });

  test('triage screens', async ({ page }) => {
    await selectTool(page, 'Symptom Check');
    await expect(page.getByText(/What’s going on with Luna/)).toBeVisible();
    await inspectScreen(page, 'symptom-check');

    await sendChatText(page, 'Her ear smells a bit and she keeps shaking her head');
    await answerQuestions(page, (index) => inspectScreen(page, `question-${index}`));
    await inspectScreen(page, 'triage');

    await page.getByRole('button', { name: /^Source 1/ }).click();
    await inspectScreen(page, 'citation');

    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Remind me' }).click();
    await expect(page.getByRole('heading', { name: 'New reminder' })).toBeVisible();
    await inspectScreen(page, 'remind-me');
  });

  test('a result that is safe to wait', async ({ page }) => {
    await sendChatText(page, 'She sneezed twice this morning, and is eating and playing as usual');
    await answerQuestions(page);
    await expect(page.getByRole('heading', { name: 'Safe to wait' })).toBeVisible();
    await inspectScreen(page, 'triage-wait');
  });

  test('emergency and offline chat', async ({ page }) => {
    await page.getByRole('button', { name: 'How much should I feed Luna?' }).click();
    await expect(page.getByRole('button', { name: /^Source 1/ })).toBeVisible();
    await inspectScreen(page, 'care-answer');

    await page.setViewportSize(SMALL_PHONE);
    await sendChatText(page, 'belly is hard as a drum and she keeps trying to throw up');
    await expect(page.getByText('Emergency', { exact: true })).toBeInViewport({ ratio: 1 });
    await inspectScreen(page, 'chat-emergency');

    await setOnline(page, false);
    await sendChatText(page, 'We are on our way');
    await inspectScreen(page, 'chat-offline');
  });

  test('menus', async ({ page }) => {
    await page.getByRole('button', { name: 'Tools' }).click();
    await inspectScreen(page, 'tools');

    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Luna, switch pet' }).click();
    await inspectScreen(page, 'pet-switcher');

    await page.getByRole('radio', { name: /Bartholomew/ }).click();
    await page.route('**/messages', (route) =>
      route.request().method() === 'POST'
        ? route.fulfill({ status: 503, json: { code: 'assistant_unavailable' } })
        : route.continue(),
    );
    await sendChatText(page, 'He keeps sneezing');
    await expect(page.getByText('Couldn’t answer right now')).toBeVisible();
    await inspectScreen(page, 'chat-answer-failed');
  });
});
