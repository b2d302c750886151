import type { MessagePage } from '@/network/generated';

import { expect, selectTool, sendChatText, test, type Owner } from './support/fixtures';
import {
  choosePhoto,
  denyCamera,
  EAR_COMPLAINT,
  getSpokenTexts,
  relayLiveSocket,
  speakText,
} from './support/liveCheck';
import { setOnline } from './support/network';

let petId: string;

async function listMessages(owner: Owner) {
  return (await owner.callApi<MessagePage>('GET', `/pets/${petId}/messages`)).items;
}

test.beforeEach(async ({ owner }) => {
  await owner.signIn('solo');
  petId = (await owner.addPet({ sex: 'female' })).id;
});

test('a spoken check ends in a cited summary with a snapshot', async ({ page, owner }) => {
  const relay = await relayLiveSocket(page);
  await page.goto('/');
  await selectTool(page, 'Live Check');
  await expect(page.getByText(/I can’t interpret pictures/)).toBeVisible();
  await expect.poll(() => relay.hintCount).toBeGreaterThan(0);

  await speakText(page, EAR_COMPLAINT);
  await expect(page.getByText(/Lift the flap gently/)).toBeVisible();
  await speakText(page, 'just itchy');
  await page.getByRole('button', { name: 'None of these' }).click();
  await page.getByRole('button', { name: 'Save and see summary' }).click();

  await expect(page.getByRole('heading', { name: 'See a vet soon' })).toBeVisible();
  expect((await getSpokenTexts(page)).at(-1)).toMatch(/^Luna should see a vet within 2 days/);
  expect(await listMessages(owner)).toMatchObject([
    { tool: 'live', attachments: [{ mime: 'image/jpeg' }], isGeneralGuidance: false },
  ]);
  await page.getByRole('tab', { name: 'Pawfolio' }).click();
  await page.getByRole('button', { name: /Ear problem/ }).click();
  await expect(page.getByText(EAR_COMPLAINT, { exact: true })).toBeVisible();
});

test('a spoken red flag shows the emergency banner and is saved', async ({ page, owner }) => {
  await page.goto('/live-check');
  await expect(page.getByText(/What’s going on with Luna/)).toBeVisible();

  await speakText(page, 'she is having a seizure');

  await expect(page.getByRole('button', { name: 'Find emergency vet' })).toBeVisible();
  await expect.poll(() => listMessages(owner)).toMatchObject([{ triage: 'emergency' }]);
});

test('a denied camera falls back to a photo and text', async ({ page, owner }) => {
  await denyCamera(page);
  await page.goto('/live-check');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  await choosePhoto(page, 'assets/icon.png');
  await sendChatText(page, EAR_COMPLAINT);
  await expect(page.getByText(/How sore does the ear seem/)).toBeVisible();
  await page.getByRole('button', { name: 'End Live Check' }).click();

  await expect(page.getByText(/We didn’t finish the questions/)).toBeVisible();
  expect(await listMessages(owner)).toMatchObject([{ attachments: [{ mime: 'image/jpeg' }] }]);
});

test('Live Check is disabled offline', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('How is Luna today?')).toBeVisible();
  await setOnline(page, false);

  await page.getByRole('button', { name: 'Tools' }).click();

  await expect(page.getByRole('button', { name: /Live Check.*Needs a connection/ })).toBeDisabled();
});

test('a dropped connection saves what there was', async ({ page }) => {
  const relay = await relayLiveSocket(page);
  await page.goto('/live-check');
  await expect(page.getByText(/What’s going on with Luna/)).toBeVisible();
  await speakText(page, EAR_COMPLAINT);
  await expect(page.getByText(/How sore does the ear seem/)).toBeVisible();

  await relay.dropConnection();

  await expect(page.getByText('The connection dropped')).toBeVisible();
  await page.getByRole('button', { name: 'Go to chat' }).click();
  await expect(page.getByText(/We didn’t finish the questions/)).toBeVisible();
});
