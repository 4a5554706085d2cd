import { randomBytes } from 'node:crypto';

import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.js';
import fc from 'fast-check';
import JSZip from 'jszip';
import { describe, expect, test, vi } from 'vitest';

import { getItemFilePath } from '../../services/paths';
import type { Manifest, UnreadableBackupReason } from '../../types/backup';
import { removePhoto } from '../../utils/itemPhotos';
import {
  addTestItem,
  addTestPhoto,
  createBackupBytes,
  createDevice,
  getAppState,
  listItems,
  restoreFromBytes,
  startApp,
} from '../support/device';
import { readZip } from '../support/exportPack';

type ZipFiles = Iterable<readonly [string, Uint8Array | string]>;

function createZip(files: ZipFiles): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, content] of files) {
    zip.file(name, content);
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

async function createEncryptedZip(): Promise<Uint8Array> {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), { password: 'secret', zipCrypto: true });
  await zipWriter.add('manifest.json', new TextReader('{}'));
  return zipWriter.close();
}

async function createBackedUpApp(photoSizeBytes = 100) {
  const app = await startApp(createDevice());
  await addTestItem(app, { id: 'a', title: 'Coat 🧥' });
  await addTestItem(app, { id: 'b', title: 'Шарф' });
  const photo = await addTestPhoto(app, 'b', randomBytes(photoSizeBytes));
  app.preferencesStore.getState().updatePreferences((preferences) => ({
    ...preferences,
    settings: { ...preferences.settings, unit: 'in' },
  }));
  await app.saveStore.getState().flush();
  return { app, photo, bytes: await createBackupBytes(app) };
}

async function editManifest(bytes: Uint8Array, edit: (manifest: Manifest) => unknown) {
  const files = await readZip(bytes);
  const manifest: Manifest = JSON.parse(String(files.get('manifest.json')));
  edit(manifest);
  return createZip(files.set('manifest.json', Buffer.from(JSON.stringify(manifest))));
}

/** Sets the uncompressed size that the central directory declares for the last entry. */
function declareLastEntrySize(bytes: Uint8Array, size: number): Uint8Array {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

function invertByte(bytes: Uint8Array, index: number): Uint8Array {
  return bytes.with(index, ~bytes[index]!);
}

describe('a backup restores everything on a new phone', () => {
  const rezip = (rename: (name: string) => string[]) => async (bytes: Uint8Array) =>
    createZip(
      [...(await readZip(bytes))].flatMap(([name, content]) =>
        rename(name).map((newName) => [newName, content] as const),
      ),
    );

  test.each([
    ['as it was written', async (bytes: Uint8Array) => bytes],
    ['zipped again by Finder', rezip((name) => [`Café 2/${name}`, `__MACOSX/Café 2/._${name}`])],
    ['zipped again with backslashes', rezip((name) => [`Backup/${name}`.replaceAll('/', '\\')])],
    ['with extra entries that point outside', rezip((name) => [name, `../../${name}`])],
  ])('%s', async (_, transform) => {
    const { app, bytes } = await createBackedUpApp(1_200_000);
    const newPhone = await startApp(createDevice());
    await restoreFromBytes(newPhone, await transform(bytes));
    expect(getAppState(newPhone)).toEqual(getAppState(app));
  });
});

describe('an unreadable backup is refused with its cause and changes nothing', () => {
  type Damage = (bytes: Uint8Array) => Uint8Array | Promise<Uint8Array>;
  const withManifest = (edit: (manifest: Manifest) => unknown) => (bytes: Uint8Array) =>
    editManifest(bytes, edit);
  const withOriginalUri = (originalUri: string) =>
    withManifest(({ items }) => Object.assign(items[0]!.photos[0]!, { originalUri }));
  const withItemId = (id: string) => withManifest(({ items }) => Object.assign(items[0]!, { id }));
  const withItemCount = (length: number) =>
    withManifest((manifest) => {
      const item = { ...manifest.items[0]!, slots: [], photos: [] };
      manifest.items = Array.from({ length }, (_, index) => ({ ...item, id: `item-${index}` }));
    });

  test.each<[string, UnreadableBackupReason, Damage]>([
    ['an empty file', 'notZip', () => new Uint8Array()],
    ['a file that is not a ZIP', 'notZip', () => Buffer.alloc(5000, 'text')],
    ['a truncated file', 'notZip', (bytes) => bytes.subarray(0, bytes.length - 30)],
    ['a ZIP with a password', 'encrypted', createEncryptedZip],
    ['a listing pack', 'listingPack', () => createZip([['01_front.jpg', 'photo']])],
    ['another ZIP', 'notBackup', () => createZip([['notes.txt', 'text']])],
    ["another app's manifest", 'notBackup', () => createZip([['manifest.json', '{"version":1}']])],
    ['a manifest that is not JSON', 'damaged', () => createZip([['manifest.json', '{']])],
    [
      'a newer version',
      'newerVersion',
      withManifest((json) => Object.assign(json, { version: 2 })),
    ],
    ['a removed photo', 'incomplete', withOriginalUri('absent.jpeg')],
    ['a file name with a path', 'damaged', withOriginalUri('../../preferences/record.json')],
    ["a file name that is the record copy's", 'damaged', withOriginalUri('record.json')],
    ['an item id with a path', 'damaged', withItemId('../preferences')],
    ['a duplicate item id', 'damaged', withItemId('b')],
    ['too many items', 'overLimit', withItemCount(10_001)],
    ['a file over the size limit', 'overLimit', (bytes) => declareLastEntrySize(bytes, 2e9)],
    ['a file larger than it declares', 'damaged', (bytes) => declareLastEntrySize(bytes, 10)],
    [
      'a photo that fails its CRC',
      'damaged',
      (bytes) => invertByte(bytes, Buffer.from(bytes).lastIndexOf('original ')),
    ],
  ])('%s', async (_, reason, damage) => {
    const { app, bytes } = await createBackedUpApp();
    await app.itemStore.getState().deleteItem('a');
    const expectedState = getAppState(app);
    const restore = restoreFromBytes(app, await damage(bytes));
    await expect(restore).rejects.toMatchObject({ code: 'backupUnreadable', reason });
    expect(getAppState(app)).toEqual(expectedState);
  });

  test('any changed byte is either refused or has no effect on the result', async () => {
    const { app, bytes } = await createBackedUpApp();
    const property = fc.asyncProperty(fc.nat(bytes.length - 1), async (index) => {
      const newPhone = await startApp(createDevice());
      let expectedState = getAppState(newPhone);
      try {
        await restoreFromBytes(newPhone, invertByte(bytes, index));
        expectedState = getAppState(app);
      } catch (error) {
        expect(error).toMatchObject({ code: 'backupUnreadable' });
      }
      expect(getAppState(newPhone)).toEqual(expectedState);
    });
    await fc.assert(property, { numRuns: 60 });
  });
});

describe('a missing photo file', () => {
  test('does not block the backup or the restore of the rest', async () => {
    const { app, photo } = await createBackedUpApp();
    await app.fileStore.remove(getItemFilePath('b', photo.originalUri));
    const newPhone = await startApp(createDevice());
    await restoreFromBytes(newPhone, await createBackupBytes(app));
    expect(getAppState(newPhone)).toEqual(getAppState(app));
  });

  test('is brought back by merging a backup that has it', async () => {
    const { app, photo, bytes } = await createBackedUpApp();
    const expectedState = getAppState(app);
    await app.fileStore.remove(getItemFilePath('b', photo.originalUri));
    await restoreFromBytes(app, bytes);
    expect(getAppState(app)).toEqual(expectedState);
  });
});

describe.each([
  ['a backup', (app, _, options) => createBackupBytes(app, options)],
  ['a restore', (app, bytes, options) => restoreFromBytes(app, bytes, options)],
] satisfies [string, (...args: Parameters<typeof restoreFromBytes>) => unknown][])(
  '%s leaves no file',
  (_, runOperation) => {
    test('when storage is too full to start', async () => {
      const { app, bytes } = await createBackedUpApp();
      const expectedState = getAppState(app);
      app.fileStore.capacityBytes = 1_000_000;
      await expect(runOperation(app, bytes, {})).rejects.toMatchObject({ code: 'storageFull' });
      expect(getAppState(app)).toEqual(expectedState);
    });

    test('when it is cancelled while writing', async () => {
      const { app, bytes } = await createBackedUpApp();
      await app.itemStore.getState().deleteItem('a');
      const expectedState = getAppState(app);
      const controller = new AbortController();
      const { openWriter } = app.fileStore;
      vi.spyOn(app.fileStore, 'openWriter').mockImplementation((path) => {
        controller.abort();
        return openWriter(path);
      });
      const operation = runOperation(app, bytes, { signal: controller.signal });
      await expect(operation).rejects.toMatchObject({ code: 'cancelled' });
      expect(getAppState(app)).toEqual(expectedState);
    });
  },
);

test('a merge does not bring back a photo that was deleted after the backup', async () => {
  const { app, photo, bytes } = await createBackedUpApp();
  await app.itemStore.getState().commitItemChange('b', (item) => removePhoto(item, photo.id));
  const expectedState = getAppState(app);
  const { counts } = await restoreFromBytes(app, bytes);
  expect(counts).toMatchObject({ added: 0, updated: 0, kept: 2 });
  expect(getAppState(app)).toEqual(expectedState);
});

test('two retries at once finish an interrupted restore', async () => {
  const { app, bytes } = await createBackedUpApp();
  const newPhone = await startApp(createDevice());
  vi.spyOn(newPhone.keyValueStore, 'removeItem').mockRejectedValueOnce(new Error('EIO'));
  const restore = restoreFromBytes(newPhone, bytes);
  await expect(restore).rejects.toMatchObject({ code: 'restoreUnfinished' });
  const { reloadItems } = newPhone.itemStore.getState();
  await Promise.all([reloadItems(), reloadItems()]);
  expect(getAppState(newPhone)).toEqual(getAppState(app));
});

test('a restore leaves an unreadable item untouched and adds its backed-up version', async () => {
  const { app, bytes } = await createBackedUpApp();
  app.keyValueStore.values.set('item.a', 'damaged');
  await app.fileStore.remove(getItemFilePath('a', 'record.json'));
  await app.itemStore.getState().reloadItems();
  await restoreFromBytes(app, bytes, { mode: 'replace' });
  expect(app.keyValueStore.values.get('item.a')).toBe('damaged');
  expect(listItems(app).map((item) => item.id)).toEqual(['a-restored', 'b']);
});

test('a backup holds the manifest and the referenced files, and no per-phone value', async () => {
  const app = await startApp(createDevice());
  const { photo } = await addTestItem(app, { id: 'a' });
  await app.keyValueStore.setItem('value.entitlement', '{"version":1,"data":{"isPro":true}}');
  const files = await readZip(await createBackupBytes(app));
  expect([...files.keys()]).toEqual(['manifest.json', `items/a/${photo.originalUri}`]);
  expect(String(files.get('manifest.json'))).not.toContain('isPro');
});
