import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { stageEdit } from '../../services/photos/stageEdit';
import { importPhoto } from '../../stores/importPhoto';
import type { Stroke } from '../../types/edit';
import type { Photo } from '../../types/item';
import { DEFAULT_ADJUSTMENTS } from '../../utils/edit';
import { removePhoto, setPhotoEdit } from '../../utils/itemPhotos';
import { buildItem } from '../support/buildItem';
import {
  addTestItem,
  createDevice,
  listItems,
  startApp,
  createDataUri,
  type RunningApp,
} from '../support/device';
import { createNodePhotoDecoder } from '../support/photoDecoder';
import { loadSkia } from '../support/skia';
import { expectAtomic, FAULT_KINDS } from './expectAtomic';

const ITEM_ID = '0-jacket';

function createImage(background: string) {
  return sharp({ create: { width: 24, height: 32, channels: 4, background } });
}

async function createServices({ fileStore }: RunningApp) {
  return { fileStore, skia: await loadSkia(), photoDecoder: createNodePhotoDecoder(fileStore) };
}

async function importJpeg(app: RunningApp, replacedPhotoId?: string): Promise<Photo> {
  const sourceUri = createDataUri(await createImage('navy').jpeg().toBuffer());
  const request = { itemId: ITEM_ID, sourceUri, slotId: undefined, replacedPhotoId };
  return importPhoto(await createServices(app), app.itemStore, request);
}

async function saveCutout(app: RunningApp, maskColor: string) {
  const photo = listItems(app)[0]!.photos[0]!;
  const strokes: Stroke[] = [{ mode: 'remove', size: 0.1, points: [[0.5, 0.5]] }];
  const maskPng = await createImage(maskColor).png().toBuffer();
  const { edit, stagedFiles } = await stageEdit(await createServices(app), photo, {
    adjustments: DEFAULT_ADJUSTMENTS,
    strokes,
    maskPng,
  });
  await app.itemStore
    .getState()
    .commitItemChange(ITEM_ID, (item) => setPhotoEdit(item, photo.id, edit), stagedFiles);
}

/** A background save reports its failure through the store instead of rejecting. */
async function flushOrThrow({ saveStore }: RunningApp) {
  await saveStore.getState().flush();
  if (saveStore.getState().saveError !== undefined) {
    throw saveStore.getState().saveError;
  }
}

/** Two items. The first has an imported photo with a mask and strokes. */
async function createInitialApp() {
  const app = await startApp(createDevice());
  await app.itemStore.getState().addItem(buildItem({ id: ITEM_ID }));
  const photo = await importJpeg(app);
  await saveCutout(app, '#ffffff80');
  await addTestItem(app, { id: '1-other' });
  return { device: createDevice(app), photo };
}

describe.each(FAULT_KINDS)('a %s at any write leaves the state from before or after', (kind) => {
  test('creating an item', async () => {
    const { device } = await createInitialApp();
    const addItem = (app: RunningApp) => app.itemStore.getState().addItem(buildItem());
    const { stateAfter } = await expectAtomic(device, addItem, kind);
    expect(stateAfter.items).toHaveLength(3);
  });

  test('importing a photo', async () => {
    const { device } = await createInitialApp();
    const { stateAfter } = await expectAtomic(device, (app) => importJpeg(app), kind);
    expect(stateAfter.items[0]?.photos).toHaveLength(2);
  });

  test('retaking a photo', async () => {
    const { device, photo } = await createInitialApp();
    const { stateAfter } = await expectAtomic(device, (app) => importJpeg(app, photo.id), kind);
    expect(stateAfter.items[0]?.photos).toEqual([expect.not.objectContaining({ id: photo.id })]);
  });

  test('saving an edit over an earlier one', async () => {
    const { device } = await createInitialApp();
    const states = await expectAtomic(device, (app) => saveCutout(app, '#ffffff40'), kind);
    expect(states.stateAfter.fileHashes).not.toEqual(states.stateBefore.fileHashes);
  });

  test('saving typed text', async () => {
    const { device } = await createInitialApp();
    const typeTitle = (app: RunningApp) => {
      app.itemStore.getState().updateItem(ITEM_ID, (item) => ({ ...item, title: 'Wax jacket' }));
      return flushOrThrow(app);
    };
    const { stateAfter } = await expectAtomic(device, typeTitle, kind);
    expect(stateAfter.items[0]?.title).toBe('Wax jacket');
  });

  test('saving preferences', async () => {
    const { device } = await createInitialApp();
    const switchUnit = (app: RunningApp) => {
      app.preferencesStore.getState().updatePreferences((preferences) => ({
        ...preferences,
        settings: { ...preferences.settings, unit: 'in' },
      }));
      return flushOrThrow(app);
    };
    const { stateAfter } = await expectAtomic(device, switchUnit, kind);
    expect(stateAfter.preferences.settings.unit).toBe('in');
  });

  test('deleting a photo', async () => {
    const { device, photo } = await createInitialApp();
    const deletePhoto = (app: RunningApp) =>
      app.itemStore.getState().commitItemChange(ITEM_ID, (item) => removePhoto(item, photo.id));
    const { stateAfter } = await expectAtomic(device, deletePhoto, kind);
    expect(stateAfter.items[0]?.photos).toEqual([]);
  });

  test('deleting an item', async () => {
    const { device } = await createInitialApp();
    const deleteItem = (app: RunningApp) => app.itemStore.getState().deleteItem(ITEM_ID);
    const { stateAfter } = await expectAtomic(device, deleteItem, kind);
    expect(stateAfter.items.map((item) => item.id)).toEqual(['1-other']);
  });
});
