import { expect, sendChatText, test } from '../support/fixtures';
import { inspectScreen } from '../support/screenshots';

const PET_NAME = 'Sir Bartholomew Fluffington the Third';
const VET_NAME = 'Northumberland Small Animal Emergency and Referral Hospital';
const REMINDER_TITLE = 'Amoxicillin and clavulanate chewable tablets, with food';

test('long names in chat, the tools, reminders and Emergency', async ({ page, owner }) => {
  await owner.signIn('family');
  await owner.callApi('PATCH', '/me', { data: { vetName: VET_NAME, vetPhone: '555-0100' } });
  const breed = 'Nova Scotia Duck Tolling Retriever';
  const pet = await owner.addPet({ name: PET_NAME, breed, weightKg: 21 });
  await owner.addPet();
  await owner.callApi('POST', '/reminders', {
    data: { petId: pet.id, category: 'medication', title: REMINDER_TITLE, dueAt: new Date() },
  });
  await page.goto('/');
  await expect(page.getByText(`How is ${PET_NAME} today?`)).toBeVisible();
  await inspectScreen(page, 'long-chat-empty');

  await sendChatText(page, 'he is having a seizure');
  await expect(page.getByText(`Take ${PET_NAME} to a vet now`)).toBeVisible();
  await inspectScreen(page, 'long-chat-emergency');

  await page.getByRole('tab', { name: /^Reminders/ }).click();
  await expect(page.getByText(REMINDER_TITLE, { exact: true })).toBeVisible();
  await inspectScreen(page, 'long-reminders');

  for (const path of ['emergency', 'health-check', 'nutrition', 'live-check']) {
    await page.goto(`/${path}`);
    await expect(page.getByText(PET_NAME).filter({ visible: true }).first()).toBeVisible();
    await inspectScreen(page, `long-${path}`);
  }
});
