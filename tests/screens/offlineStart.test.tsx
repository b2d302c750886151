import { screen } from '@testing-library/react-native';

import { buildRecord, buildRecordItem } from '../../dev/standInServer/handlers/records';
import { buildTimelineEntry } from '../../dev/standInServer/handlers/timeline';
import { advanceTime, TestApp } from '../support/TestApp';

/** Opens only the chat while online. */
async function cacheHistoryAndGoOffline() {
  const app = new TestApp();
  app.signIn();
  const { id: petId } = app.addPet();
  const record = buildRecord({ petId, extracted: { items: [buildRecordItem({ name: 'Urea' })] } });
  app.server.state.records.push(record);
  app.server.state.timelineEntries.push(buildTimelineEntry({ petId, title: 'Itchy ear' }));
  await app.launch();
  await screen.findByText('How is Luna today?');
  await advanceTime(1000);
  await app.setOnline(false);
  return { app, record };
}

it('opens a timeline that was never visited', async () => {
  const { app } = await cacheHistoryAndGoOffline();

  await app.restart('/pawfolio');

  expect(await screen.findByText('Itchy ear')).toBeOnTheScreen();
});

it('opens the fields of a record that was never visited', async () => {
  const { app, record } = await cacheHistoryAndGoOffline();

  await app.restart(`/records/${record.id}`);

  expect(await screen.findByText('Urea')).toBeOnTheScreen();
});
