import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { loadRecipe } from '../../services/photos/loadPhoto';
import { createDevice, listItems, restoreFromBytes, startApp } from '../support/device';
import { createMemoryFileStore, createMemoryKeyValueStore } from '../support/memoryStorage';

// These fixtures stand for data on sellers' phones. Never edit or regenerate them.
const FIXTURE_DIRECTORY = 'test/fixtures/version-1';

const readFixture = (name: string) => readFileSync(path.join(FIXTURE_DIRECTORY, name));

const records: Record<string, { data: object }> = JSON.parse(String(readFixture('keys.json')));

function createFixtureFileStore() {
  const names = readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .map((name) => name.replaceAll(path.sep, '/'))
    .filter((name) => name.startsWith('documents/') && path.extname(name) !== '');
  return createMemoryFileStore(names.map((name) => [name, readFixture(name)]));
}

function openKeys() {
  const keyValueStore = createMemoryKeyValueStore(
    Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
  );
  return startApp({ fileStore: createFixtureFileStore(), keyValueStore });
}

function openRecordCopies() {
  return startApp({ ...createDevice(), fileStore: createFixtureFileStore() });
}

async function openBackup() {
  const app = await startApp(createDevice());
  await restoreFromBytes(app, readFixture('backup.zip'), { mode: 'replace' });
  return app;
}

describe.each([
  ['keys', openKeys],
  ['record copies', openRecordCopies],
  ['backup', openBackup],
])('the version 1 %s', (_, openFixture) => {
  test('give both items with every field', async () => {
    const itemKeys = Object.keys(records).filter((key) => key.startsWith('item.'));
    const items = listItems(await openFixture());
    expect(items.map((item) => item.title)).toEqual(['Linen shirt 👕', 'Красный свитер']);
    expect(items).toMatchObject(itemKeys.map((key) => records[key]!.data));
  });

  test('give the settings, templates and presets', async () => {
    const { preferences } = (await openFixture()).preferencesStore.getState();
    expect(preferences).toMatchObject(records.preferences!.data);
  });

  test('give an edit with its mask and strokes', async () => {
    const app = await openFixture();
    const item = listItems(app)[0]!;
    const { maskPng, strokes } = await loadRecipe(app, item.id, item.photos[0]!);
    expect(Buffer.from(maskPng!).toString('latin1', 1, 4)).toBe('PNG');
    expect(strokes.map((stroke) => stroke.mode)).toEqual(['remove', 'keep']);
  });
});
