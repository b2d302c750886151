import { randomUUID } from 'node:crypto';

import { expect, selectTool, sendChatText, test, type Owner } from '../support/fixtures';
import {
  choosePhoto,
  denyCamera,
  denyMicrophone,
  EAR_COMPLAINT,
  relayLiveSocket,
  speakText,
} from '../support/liveCheck';
import { setOnline } from '../support/network';
import { inspectScreen, SMALL_PHONE } from '../support/screenshots';

async function addLuna(owner: Owner) {
  await owner.signIn('family');
  const vet = { vetName: 'Elm Street Veterinary', vetPhone: '555-0100' };
  await owner.callApi('PATCH', '/me', { data: vet });
  return owner.addPet({
    breed: 'Beagle',
    sex: 'female',
    neutered: true,
    weightKg: 11.5,
    allergies: ['Chicken'],
  });
}

test('a whole check', async ({ page, owner }) => {
  await addLuna(owner);
  await page.goto('/');
  await selectTool(page, 'Live Check');
  await expect(page.getByText(/What’s going on with Luna/)).toBeVisible();
  await inspectScreen(page, 'live-start');
  await page.getByRole('button', { name: 'More…' }).click();
  await inspectScreen(page, 'live-more');
  await speakText(page, EAR_COMPLAINT);
  await inspectScreen(page, 'live-aim');
  await speakText(page, 'just itchy');
  await inspectScreen(page, 'live-checklist');
  await page.setViewportSize(SMALL_PHONE);
  await expect(page.getByRole('button', { name: 'None of these' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Type instead' }).click();
  await sendChatText(page, 'no');
  await inspectScreen(page, 'live-result');
  await page.getByRole('button', { name: 'Save and see summary' }).click();
  await expect(page.getByRole('heading', { name: 'See a vet soon' })).toBeVisible();
  await inspectScreen(page, 'live-summary');
});

test('a recurrence and an emergency', async ({ page, owner }) => {
  const pet = await addLuna(owner);
  for (const text of [EAR_COMPLAINT, 'Not sure', 'None of these']) {
    await owner.callApi('POST', `/pets/${pet.id}/messages`, { data: { id: randomUUID(), text } });
  }
  await page.goto('/live-check');
  await expect(page.getByRole('button', { name: 'Ear problem again' })).toBeVisible();
  await page.getByRole('button', { name: 'Turn microphone off' }).click();
  await inspectScreen(page, 'live-recurrence');
  await page.getByRole('button', { name: 'Turn microphone on' }).click();
  await speakText(page, 'she just collapsed');
  await inspectScreen(page, 'live-emergency');
});

test('a denied camera', async ({ page, owner }) => {
  await addLuna(owner);
  await denyCamera(page);
  await page.goto('/live-check');
  await expect(page.getByText(/What’s going on with Luna/)).toBeVisible();
  await inspectScreen(page, 'live-camera-denied');
  await choosePhoto(page, 'assets/icon.png');
  await sendChatText(page, EAR_COMPLAINT);
  await inspectScreen(page, 'live-photo');
});

test('a denied microphone, a dropped connection and offline', async ({ page, owner }) => {
  await addLuna(owner);
  const relay = await relayLiveSocket(page);
  await page.goto('/');
  await expect(page.getByText('How is Luna today?')).toBeVisible();
  await denyMicrophone(page);
  await selectTool(page, 'Live Check');
  await expect(page.getByText(/What’s going on with Luna/)).toBeVisible();
  await inspectScreen(page, 'live-microphone-denied');
  await sendChatText(page, EAR_COMPLAINT);
  await expect(page.getByText(/How sore/)).toBeVisible();
  await relay.dropConnection();
  await inspectScreen(page, 'live-dropped');
  await setOnline(page, false);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Needs a connection' })).toBeVisible();
  await inspectScreen(page, 'live-offline');
});

test('the emergency screen', async ({ page, context, owner }) => {
  const pet = await addLuna(owner);
  await owner.addPet({ name: 'Milo', species: 'cat' });
  const dueAt = new Date().toISOString();
  await owner.callApi('POST', '/reminders', {
    data: { petId: pet.id, category: 'medication', title: 'Ear drops', dose: '4 drops', dueAt },
  });
  await page.goto('/emergency');
  await expect(page.getByRole('button', { name: 'Call Elm Street Veterinary' })).toBeVisible();
  await inspectScreen(page, 'emergency-no-map');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.88, longitude: -87.63 });
  await page.getByRole('button', { name: 'Show where I am' }).click();
  await expect(page.getByRole('img', { name: 'Map of where you are' })).toBeVisible();
  await inspectScreen(page, 'emergency-map');
  await page.getByText('Ear drops · 4 drops').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'emergency-card');
});
