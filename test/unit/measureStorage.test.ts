import { expect, test } from 'vitest';

import { measureStorage } from '../../services/measureStorage';
import { getDerivedPhotoDirectory, getItemFilePath } from '../../services/paths';
import { createMemoryFileStore } from '../support/memoryStorage';

test('storage used is the sum of every original and derived file', async () => {
  const fileStore = createMemoryFileStore();
  for (let index = 0; index < 25; index++) {
    const itemId = `item-${index}`;
    await fileStore.writeBytes(getItemFilePath(itemId, 'photo.jpg'), new Uint8Array(100));
    await fileStore.writeBytes(
      `${getDerivedPhotoDirectory(itemId, 'photo')}/thumbnail.jpg`,
      new Uint8Array(10),
    );
  }
  expect(await measureStorage({ fileStore })).toBe(25 * 110);
});
