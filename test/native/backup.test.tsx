import { Directory, Paths } from 'expo-file-system';

import { createNativeFileStore } from '../../platform/fileStore';
import { getItemFilePath } from '../../services/paths';
import { addTestItem, addTestPhoto, listItems, restoreFromUri, startApp } from '../support/device';
import { createMemoryKeyValueStore } from '../support/memoryStorage';

// Expo's mock always moves a directory into its destination. The Swift and Kotlin modules rename
// it when the destination does not exist.
Object.assign(Directory.prototype, {
  resolveDestination(this: Directory, destination: Directory) {
    return destination.exists ? Paths.join(destination, this.name) : destination.uri;
  },
});

test("a backup round-trips through the phone's file store and polyfills", async () => {
  const fileStore = createNativeFileStore();
  const app = await startApp({ fileStore, keyValueStore: createMemoryKeyValueStore() });
  const { itemId } = await addTestItem(app, { title: 'Шарф 🧣' });
  const expectedBytes = Uint8Array.from({ length: 1_200_000 }, (_, index) => index % 251);
  const photo = await addTestPhoto(app, itemId, expectedBytes);
  const expectedItems = listItems(app);

  await app.backupStore.getState().createBackup('cache/backup.zip');
  await app.itemStore.getState().deleteItem(itemId);
  await restoreFromUri(app, await fileStore.getUri('cache/backup.zip'));

  const bytes = await fileStore.readBytes(getItemFilePath(itemId, photo.originalUri));
  expect(listItems(app)).toEqual(expectedItems);
  expect(Buffer.compare(bytes, expectedBytes)).toBe(0);
});

test('a file URI escapes the characters that Android rejects', async () => {
  const uri = await createNativeFileStore().getUri('cache/[NWT] 100% silk #2^.zip');
  expect(uri).toMatch(/^file:\/\/\/.+\/%5BNWT%5D%20100%25%20silk%20%232%5E\.zip$/);
});
