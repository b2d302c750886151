import { Directory, File, Paths } from 'expo-file-system';

import { nativeFileStorage } from '@/platform/native/nativeFileStorage';

import { buildFile } from '../support/testFiles';

it('deletes the copy that the document picker made', async () => {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();
  const file = new File(directory, 'labs.pdf');
  file.create();

  await nativeFileStorage.deletePickedFiles();

  expect(file.exists).toBe(false);
});

it('resolves a kept file of an earlier app container', async () => {
  const source = new File(Paths.cache, 'photo.jpg');
  source.create();
  const { uri } = await nativeFileStorage.keepFile(buildFile({ uri: source.uri }));

  const storedUri = `file:///earlier-container/Documents/${uri.split('/').at(-1)}`;

  expect(nativeFileStorage.resolveKeptUri(storedUri)).toBe(uri);
});

it('leaves the URI of a file that was not kept unchanged', () => {
  const { uri } = buildFile();

  expect(nativeFileStorage.resolveKeptUri(uri)).toBe(uri);
});
