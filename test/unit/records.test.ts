import { describe, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { createStagingPath, createTemporaryPath, getItemFilePath } from '../../services/paths';
import { createStoredValue } from '../../services/records/storedValue';
import { createRecordStores } from '../../stores/createRecordStores';
import { createId } from '../../utils/createId';
import { addPhoto } from '../../utils/itemPhotos';
import { buildItem, buildPhoto } from '../support/buildItem';
import {
  addTestItem,
  addTestPhoto,
  createDevice,
  getAppState,
  listItems,
  renameItem,
  restartApp,
  startApp,
} from '../support/device';
import { createMemoryKeyValueStore } from '../support/memoryStorage';

const DAMAGED_TEXT = '{"version":1,"data":{"id":';
const NEWER_TEXT = '{"version":2,"data":{"shape":"unknown"}}';

async function startAppWithItems() {
  const app = await startApp(createDevice());
  const { photo } = await addTestItem(app, { id: 'a', title: 'Coat' });
  await addTestItem(app, { id: 'b', title: 'Scarf' });
  return { app, originalPath: getItemFilePath('a', photo.originalUri) };
}

async function createDeviceWithItems(itemCount: number) {
  const app = await startApp(createDevice());
  for (let index = 0; index < itemCount; index += 1) {
    await app.itemStore
      .getState()
      .addItem(buildItem({ id: createId(index), title: `Item ${index}` }));
  }
  return createDevice(app);
}

describe('saving', () => {
  test('a change writes only the key of its item', async () => {
    const { app } = await startAppWithItems();
    const setItem = vi.spyOn(app.keyValueStore, 'setItem');
    await renameItem(app, 'a', 'Wool coat');
    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['item.a']);
  });

  test('a failed save keeps the change in memory and reports the cause', async () => {
    const { app } = await startAppWithItems();
    vi.spyOn(app.keyValueStore, 'setItem').mockRejectedValue(new Error('database or disk is full'));
    await renameItem(app, 'a', 'Wool coat');
    expect(listItems(app)[0]?.title).toBe('Wool coat');
    expect(app.saveStore.getState().saveError).toMatchObject({ code: 'storageFull' });
  });

  test('a retry stores the change of a failed save', async () => {
    const { app } = await startAppWithItems();
    const setItem = vi.spyOn(app.keyValueStore, 'setItem').mockRejectedValue(new Error('EIO'));
    await renameItem(app, 'a', 'Wool coat');
    setItem.mockRestore();
    await app.saveStore.getState().flush();
    expect(app.saveStore.getState().saveError).toBeUndefined();
    expect(listItems(await restartApp(app))[0]?.title).toBe('Wool coat');
  });

  test('a record that Android could not read back is refused', async () => {
    const { app } = await startAppWithItems();
    await renameItem(app, 'a', '語'.repeat(800_000));
    expect(app.saveStore.getState().saveError).toMatchObject({ code: 'recordTooLarge' });
    expect(listItems(await restartApp(app))[0]?.title).toBe('Coat');
  });

  test('text typed during a commit is stored together with the commit', async () => {
    const { app } = await startAppWithItems();
    const { setItem } = app.keyValueStore;
    vi.spyOn(app.keyValueStore, 'setItem').mockImplementationOnce((key, value) => {
      app.itemStore.getState().updateItem('a', (item) => ({ ...item, title: 'Wool coat' }));
      return setItem(key, value);
    });
    await addTestPhoto(app, 'a');
    await app.saveStore.getState().flush();
    const [item] = listItems(await restartApp(app));
    expect([item?.title, item?.photos.length]).toEqual(['Wool coat', 2]);
  });

  test('a commit to a deleted item discards its staged files', async () => {
    const { app } = await startAppWithItems();
    const photo = buildPhoto();
    const stagedFile = { stagingPath: createStagingPath(), fileName: photo.originalUri };
    await app.fileStore.writeBytes(stagedFile.stagingPath, Uint8Array.of(1));
    const { commitItemChange, deleteItem } = app.itemStore.getState();
    await deleteItem('a');
    const commit = commitItemChange('a', (item) => addPhoto(item, photo), [stagedFile]);
    await expect(commit).rejects.toMatchObject({ code: 'cancelled' });
    expect(await app.fileStore.exists(stagedFile.stagingPath)).toBe(false);
  });

  test('a pending save does not bring back a deleted item', async () => {
    const { app } = await startAppWithItems();
    const deletion = app.itemStore.getState().deleteItem('a');
    await Promise.all([renameItem(app, 'a', 'Wool coat'), deletion]);
    expect(listItems(await restartApp(app)).map((item) => item.id)).toEqual(['b']);
  });

  test('an item can be deleted on a full disk', async () => {
    const { app, originalPath } = await startAppWithItems();
    app.fileStore.capacityBytes = 0;
    await app.itemStore.getState().deleteItem('a');
    expect(await app.fileStore.exists(originalPath)).toBe(false);
  });
});

describe('loading', () => {
  test('the newest items are shown before the others are read', async () => {
    const device = await createDeviceWithItems(40);
    const getItem = vi.spyOn(device.keyValueStore, 'getItem');
    const { itemStore } = createRecordStores(device, 'cm');
    const snapshots: unknown[] = [];
    itemStore.subscribe(({ items, loadStatus }) => {
      const hasNewest = [...items.values()].some((item) => item.title === 'Item 39');
      const itemReads = getItem.mock.calls.filter(([key]) => key.startsWith('item.'));
      snapshots.push({ loadStatus, hasNewest, size: items.size, readCount: itemReads.length });
    });
    await itemStore.getState().loadItems();
    expect(snapshots).toEqual([
      { loadStatus: 'partial', hasNewest: true, size: 12, readCount: 12 },
      { loadStatus: 'complete', hasNewest: true, size: 40, readCount: 40 },
    ]);
  });

  test('items are recovered after AsyncStorage resets', async () => {
    const { app } = await startAppWithItems();
    const expectedState = getAppState(app);
    app.keyValueStore.values.clear();
    const restartedApp = await restartApp(app);
    expect(getAppState(restartedApp)).toEqual(expectedState);
    expect(restartedApp.itemStore.getState().loadReport.recovered).toEqual(['a', 'b']);
  });

  test('an item with a damaged key is read from its copy, and the key is left as it is', async () => {
    const { app } = await startAppWithItems();
    app.keyValueStore.values.set('item.a', DAMAGED_TEXT);
    const restartedApp = await restartApp(app);
    expect(listItems(restartedApp)).toEqual(listItems(app));
    expect(restartedApp.keyValueStore.values.get('item.a')).toBe(DAMAGED_TEXT);
  });

  test('the text of a damaged key is saved to a file before the key is written', async () => {
    const { app } = await startAppWithItems();
    app.keyValueStore.values.set('item.a', DAMAGED_TEXT);
    await renameItem(app, 'a', 'Wool coat');
    const savedTexts = [...app.fileStore.files]
      .filter(([path]) => path.startsWith('documents/unreadable/'))
      .map(([, bytes]) => Buffer.from(bytes).toString());
    expect(savedTexts).toEqual([DAMAGED_TEXT]);
  });

  test.each([
    ['unreadable', DAMAGED_TEXT],
    ['newer', NEWER_TEXT],
  ] as const)('an item that is %s is left untouched and hides no other', async (status, text) => {
    const { app } = await startAppWithItems();
    app.keyValueStore.values.set('item.a', text);
    await app.fileStore.writeBytes(getItemFilePath('a', 'record.json'), Buffer.from(text));
    const { records, fileHashes } = getAppState(app);
    const restartedApp = await restartApp(app);
    expect(getAppState(restartedApp)).toMatchObject({ items: [{ id: 'b' }], records, fileHashes });
    expect(restartedApp.itemStore.getState().loadReport[status]).toEqual(['a']);
  });

  test('a key that AsyncStorage cannot return is read from its file copy', async () => {
    const { app } = await startAppWithItems();
    app.keyValueStore.values.set('item.a', 'x'.repeat(3_000_000));
    expect(listItems(await restartApp(app)).map((item) => item.id)).toEqual(['a', 'b']);
  });

  test('photos with no record at all are kept, even after an interrupted commit', async () => {
    const { app, originalPath } = await startAppWithItems();
    app.keyValueStore.values.clear();
    await app.fileStore.remove(getItemFilePath('a', 'record.json'));
    await app.fileStore.writeBytes('documents/journal/commits/item.a', new Uint8Array());
    const restartedApp = await restartApp(app);
    expect(await restartedApp.fileStore.exists(originalPath)).toBe(true);
    expect(restartedApp.itemStore.getState().loadReport.unreadable).toEqual(['a']);
  });

  test('temporary files of the last run are swept', async () => {
    const { app } = await startAppWithItems();
    const expectedState = getAppState(app);
    await app.fileStore.writeBytes(createStagingPath(), Uint8Array.of(1));
    await app.fileStore.writeBytes(`${createTemporaryPath()}/pack.zip`, Uint8Array.of(1));
    expect(getAppState(await restartApp(app))).toEqual(expectedState);
  });

  test('a second mount does not load again', async () => {
    const { app } = await startAppWithItems();
    const expectedItems = app.itemStore.getState().items;
    await app.itemStore.getState().loadItems();
    expect(app.itemStore.getState().items).toBe(expectedItems);
  });

  test('a failed load can be retried', async () => {
    const device = await createDeviceWithItems(1);
    vi.spyOn(device.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('EIO'));
    const app = await startApp(device);
    expect(app.itemStore.getState().loadStatus).toBe('failed');
    await app.itemStore.getState().reloadItems();
    expect(listItems(app)).toHaveLength(1);
  });
});

describe('data from a newer version', () => {
  test('preferences are not overwritten', async () => {
    const device = createDevice();
    device.keyValueStore.values.set('preferences', NEWER_TEXT);
    const app = await startApp(device);
    app.preferencesStore.getState().updatePreferences((preferences) => ({ ...preferences }));
    await app.saveStore.getState().flush();
    expect(device.keyValueStore.values.get('preferences')).toBe(NEWER_TEXT);
  });

  test('a stored value reads as absent and is not overwritten', async () => {
    const keyValueStore = createMemoryKeyValueStore([['value.count', NEWER_TEXT]]);
    const storedValue = createStoredValue(keyValueStore, 'count', z.number());
    await storedValue.write(1);
    expect(await storedValue.read()).toBeUndefined();
    expect(keyValueStore.values.get('value.count')).toBe(NEWER_TEXT);
  });
});

test('deleting an item retries a failed save', async () => {
  const { app } = await startAppWithItems();
  vi.spyOn(app.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  app.itemStore.getState().updateItem('a', (item) => ({ ...item, title: 'Wool coat' }));
  await app.itemStore.getState().deleteItem('b');
  expect(listItems(await restartApp(app))).toMatchObject([{ title: 'Wool coat' }]);
});
