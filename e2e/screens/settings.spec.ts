import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { setOnline, stallRequests } from '../support/network';
import { chooseFile } from '../support/records';
import { inspectScreen } from '../support/screenshots';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('settings screens', async ({ page, owner }) => {
  await owner.signIn('family');
  await owner.addPet({ breed: 'Beagle', weightKg: 11.5 });
  const cat = await owner.addPet({ name: 'Milo', species: 'cat' });
  await owner.callApi('POST', `/pets/${cat.id}/archive`);
  await owner.callApi('PATCH', '/me', { data: { displayName: 'Sam Rivera' } });
  await page.goto('/settings');
  await expect(getButton(page, 'Milo Archived')).toBeVisible();
  await inspectScreen(page, 'settings');

  await stallRequests(page, /^\/account\/export$/);
  await getButton(page, 'Export your data').click();
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'settings-exporting');
  await getButton(page, 'Cancel the export').click();

  await getButton(page, 'edit your profile').click();
  await inspectScreen(page, 'settings-profile');
  await getButton(page, 'Back').click();

  await getButton(page, 'What we keep').click();
  await inspectScreen(page, 'settings-privacy');
  await getButton(page, 'Back').click();

  await getButton(page, /^Your vet/).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('ask at the desk');
  await getButton(page, 'Save').click();
  await inspectScreen(page, 'settings-vet');
});

test('settings without a pet, offline', async ({ page, owner }) => {
  await owner.signIn();
  await page.goto('/settings');
  await expect(page.getByText(owner.email)).toBeVisible();
  await setOnline(page, false);
  await inspectScreen(page, 'settings-empty-offline');
});

test('account deletion screens', async ({ page, owner }) => {
  await owner.signIn();
  await owner.addPet();
  await page.goto('/account/delete');
  await expect(page.getByText('For 14 days')).toBeVisible();
  await inspectScreen(page, 'deletion');

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Yes, delete it').click();
  await expect(page.getByText('Your account will be erased on')).toBeVisible();
  await inspectScreen(page, 'deletion-requested');

  await owner.signIn();
  await page.goto('/settings');
  await expect(page.getByText('Keep your account?')).toBeVisible();
  await inspectScreen(page, 'deletion-pending');
  await getButton(page, 'Not now').click();
  await inspectScreen(page, 'deletion-notice');
});

test('pet profile screens', async ({ page, owner }) => {
  await owner.signIn('family');
  const pet = await owner.addPet({
    breed: 'Beagle',
    sex: 'female',
    weightKg: 11.5,
    allergies: ['Chicken', 'Penicillin'],
  });
  await page.goto(`/pets/${pet.id}`);
  await expect(page.getByText('Chicken, Penicillin')).toBeVisible();
  await inspectScreen(page, 'pet');

  await getButton(page, 'Allergies').click();
  await inspectScreen(page, 'pet-health');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete Luna').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'pet-details');
  await getButton(page, 'Delete Luna').click();
  await inspectScreen(page, 'pet-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Archive Luna').click();
  await inspectScreen(page, 'pet-archive');
  await getButton(page, /^Archive$/).click();
  await page.getByText('Archived', { exact: true }).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'pet-archived');

  await page.goto('/pets/deleted');
  await expect(page.getByText('This pet isn’t here')).toBeVisible();
  await inspectScreen(page, 'pet-missing');
});

test('a pet with a photo and a long name', async ({ page, owner }) => {
  await owner.signIn();
  const pet = await owner.addPet({
    name: 'Sir Bartholomew Fluffington the Third',
    breed: 'Nova Scotia Duck Tolling Retriever',
    birthDate: '2019-03-04',
  });
  await page.goto(`/pets/${pet.id}`);
  await getButton(page, 'Add a photo').click();
  const buffer = await readFile('assets/icon.png');
  await chooseFile(page, 'Choose from', { name: 'pet.png', mimeType: 'image/png', buffer });
  await expect(getButton(page, /^Change .* photo$/)).toBeVisible();
  await inspectScreen(page, 'pet-photo');

  await getButton(page, /^Edit .* details$/).click();
  await inspectScreen(page, 'pet-edit');
  await getButton(page, 'Back').click();

  await getButton(page, 'Open Pawfolio').click();
  await expect(page.getByText('story starts here')).toBeVisible();
  await inspectScreen(page, 'pet-pawfolio');
});
