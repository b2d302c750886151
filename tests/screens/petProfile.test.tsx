import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { PetResponse, Plan } from '@/network/generated';

import { FakePush } from '../../dev/FakePush';
import { buildRecord } from '../../dev/standInServer/handlers/records';
import { buildReminder } from '../../dev/standInServer/handlers/reminders';
import { StandInSocket } from '../../dev/standInServer/StandInSocket';
import { dumpDeviceStorage } from '../support/deviceStorage';
import { advanceTime, enterText, pressControl, sendChatText, TestApp } from '../support/TestApp';

const ARCHIVED = { status: 'archived', archiveReason: 'owner' } as const;

function createApp(fields: Partial<PetResponse> = {}, plan: Plan = 'family') {
  const push = new FakePush();
  push.permission = 'granted';
  const app = new TestApp({ push });
  app.signIn({ plan });
  const pet = app.addPet(fields);
  return { app, pet, push, profileUrl: `/pets/${pet.id}` as const };
}

async function deleteLuna() {
  await pressControl('Delete Luna');
  await pressControl('Delete for good');
  await advanceTime(100);
}

describe('editing', () => {
  test('a saved change appears on the profile', async () => {
    const { app, profileUrl } = createApp();
    await app.launch(profileUrl);
    await pressControl('Allergies');
    await enterText('Allergies', 'chicken; penicillin');
    await pressControl('Save');
    expect(await screen.findByText('chicken, penicillin')).toBeVisible();
  });

  test('only changed fields are sent', async () => {
    const { app, profileUrl } = createApp({ ageEstimateMonths: 30, allergies: ['beef'] });
    await app.launch(`${profileUrl}/edit`);
    await enterText('Breed', 'Beagle');
    await pressControl('Save');
    await advanceTime(0);
    expect(app.server.getRequests('PATCH /pets/:petId')[0]?.body).toEqual({ breed: 'Beagle' });
  });

  test('a picked photo becomes the pet’s photo', async () => {
    const { app, pet, profileUrl } = createApp();
    await app.launch(profileUrl);
    await pressControl('Add a photo of Luna');
    await pressControl(/Take a photo/);
    await advanceTime(1000);
    await screen.findByRole('button', { name: 'Change Luna’s photo' });
    expect(pet.photoId).toBe(app.server.state.media[0]?.id);
  });

  test('the photo can be removed', async () => {
    const { app, profileUrl } = createApp({ photoId: 'photo-id' });
    await app.launch(profileUrl);
    await pressControl('Change Luna’s photo');
    await pressControl('Remove photo');
    await advanceTime(1000);
    expect(await screen.findByRole('button', { name: 'Add a photo of Luna' })).toBeVisible();
  });

  test('a link to a deleted pet says so', async () => {
    const { app } = createApp();
    await app.launch('/pets/deleted-id');
    expect(await screen.findByText('This pet isn’t here')).toBeVisible();
  });
});

describe('archiving', () => {
  test('an archived pet cannot be edited', async () => {
    const { app, profileUrl } = createApp();
    await app.launch(profileUrl);
    await pressControl(/Archive Luna/);
    await pressControl('Archive');
    await screen.findByText(/Luna’s history is kept here for you/);
    expect(screen.queryByRole('button', { name: 'Edit Luna’s details' })).toBeNull();
  });

  test('notifications stop even if the reminders cannot be refetched', async () => {
    const { app, pet, push, profileUrl } = createApp();
    app.server.state.reminders.push(buildReminder({ petId: pet.id }));
    await app.launch(profileUrl);
    await pressControl(/Archive Luna/);
    expect(push.scheduled).not.toEqual([]);
    app.server.failRoute('GET /reminders');
    await pressControl('Archive');
    await advanceTime(100);
    expect(push.scheduled).toEqual([]);
  });

  test('an archived pet shows no growing age', async () => {
    const { app, profileUrl } = createApp({ ...ARCHIVED, ageEstimateMonths: 170 });
    await app.launch(profileUrl);
    await screen.findByText('Details');
    expect(screen.queryByText(/14 years/)).toBeNull();
  });

  test('a pet archived by a downgrade can have its reminders stopped', async () => {
    const { app, pet, profileUrl } = createApp({ ...ARCHIVED, archiveReason: 'downgrade' });
    await app.launch(profileUrl);
    await pressControl(/Stop Luna’s reminders/);
    await pressControl('Stop reminders');
    await advanceTime(0);
    expect(pet.archiveReason).toBe('owner');
  });

  test('restoring makes the pet editable again', async () => {
    const { app, profileUrl } = createApp(ARCHIVED);
    await app.launch(profileUrl);
    await pressControl(/Restore Luna/);
    expect(await screen.findByRole('button', { name: 'Edit Luna’s details' })).toBeVisible();
  });

  test('restoring a second pet on Solo opens the paywall', async () => {
    const { app, profileUrl } = createApp(ARCHIVED, 'solo');
    app.addPet({ name: 'Max' });
    await app.launch(profileUrl);
    await advanceTime(100);
    await pressControl(/Restore Luna/);
    expect(screen).toHavePathname('/paywall');
  });
});

describe('deleting', () => {
  test('the confirmation names what is erased', async () => {
    const { app, profileUrl } = createApp();
    await app.launch(profileUrl);
    await pressControl('Delete Luna');
    expect(await screen.findByText(/erases Luna’s profile, chats, records/)).toBeVisible();
  });

  test('a failure keeps the pet and is shown in the dialog', async () => {
    const { app, profileUrl } = createApp();
    await app.launch(profileUrl);
    await screen.findByText('Details');
    await app.setOnline(false);
    await deleteLuna();
    expect(await screen.findByText(/This needs a connection/)).toBeVisible();
    expect(app.server.state.pets).toHaveLength(1);
  });

  test('nothing of the pet stays on the device, and another pet’s data does', async () => {
    const { app, pet, profileUrl } = createApp();
    const otherPet = app.addPet({ name: 'Max' });
    app.server.state.records.push(
      buildRecord({ petId: pet.id, title: 'Deleted panel' }),
      buildRecord({ petId: otherPet.id, title: 'Kept panel' }),
    );
    app.server.state.reminders.push(buildReminder({ petId: pet.id }));
    await app.launch();
    await sendChatText('She ate well today');
    await act(async () => router.push(profileUrl));
    await advanceTime(100);
    expect(await dumpDeviceStorage()).toContain('Deleted panel');

    await deleteLuna();

    const storage = await dumpDeviceStorage();
    expect(storage).not.toMatch(new RegExp(`${pet.id}|Deleted panel|She ate well`));
    expect(storage).toContain('Kept panel');
  });

  test('an unsent message is dropped', async () => {
    const { app, profileUrl } = createApp();
    app.server.failRoute('POST /pets/:petId/messages', 503, 'service_unavailable');
    await app.launch();
    await sendChatText('She is limping');
    await act(async () => router.push(profileUrl));
    expect(await dumpDeviceStorage()).toContain('She is limping');
    await deleteLuna();
    expect(await dumpDeviceStorage()).not.toContain('She is limping');
  });

  test('a deletion on another device cancels the pet’s notifications', async () => {
    const { app, pet, push } = createApp();
    app.server.state.reminders.push(buildReminder({ petId: pet.id }));
    await app.launch();
    await advanceTime(100);
    expect(push.scheduled).not.toEqual([]);
    app.server.state.pets = [];
    const event = { type: 'change', resources: ['pets'], petId: pet.id };
    await act(async () => StandInSocket.findOpen('/events')?.receive(event));
    await advanceTime(100);
    expect(push.scheduled).toEqual([]);
  });
});
