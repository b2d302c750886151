import { expect, sendChatText, test } from '../support/fixtures';
import { inspectScreen } from '../support/screenshots';

test('an emergency answer that arrives on another tab', async ({ page, owner, context }) => {
  await owner.signIn();
  await owner.addPet();
  await page.goto('/');
  await expect(page.getByText('How is Luna today?')).toBeVisible();
  await context.setOffline(true);
  await sendChatText(page, 'my dog is having a seizure');
  await page.getByRole('tab', { name: 'Settings' }).click();

  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'From Luna’s chat' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeInViewport();
  await inspectScreen(page, 'emergency-answer');
});
