import { Directory, File, Paths } from 'expo-file-system';

import { nativeFileStorage } from '@/platform/native/nativeFileStorage';

it('deletes the copy that the document picker made', async () => {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();
  const file = new File(directory, 'labs.pdf');
  file.create();

  await nativeFileStorage.deletePickedFiles();

  expect(file.exists).toBe(false);
});
