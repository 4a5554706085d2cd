import { expect, test } from 'vitest';

import { createFixedMaskSegmenter } from '../../dev/standIns/segmenters';
import { createCleanUpStore } from '../../stores/cleanUpStore';
import { DEFAULT_ADJUSTMENTS } from '../../utils/edit';
import { setPhotoEdit } from '../../utils/itemPhotos';
import { createImportContext } from '../support/importContext';
import { createQuadrantPhoto } from '../support/quadrantPhotos';

const CLEAN_UP_SETTINGS = { backgroundHex: '#EEEEEE', padding: 0.1 };
const MANUAL_EDIT = { ...DEFAULT_ADJUSTMENTS, exposure: 0.5, revision: 'manual' };

async function createCleanUpContext() {
  const { services, itemStore, itemId, getItem, importBytes } = await createImportContext();
  const photo = await importBytes(await createQuadrantPhoto().jpeg().toBuffer());
  const segmenter = createFixedMaskSegmenter(services.skia);
  const { cleanUpItem } = createCleanUpStore({ ...services, segmenter }, itemStore).getState();
  return {
    runCleanUp: () => cleanUpItem(getItem(), CLEAN_UP_SETTINGS),
    saveManualEdit: () =>
      itemStore.getState().updateItem(itemId, (item) => setPhotoEdit(item, photo.id, MANUAL_EDIT)),
    getEdit: () => getItem().photos[0].edit,
  };
}

test('Clean Up applies the backdrop and the margin from the settings', async () => {
  const { runCleanUp, getEdit } = await createCleanUpContext();
  await runCleanUp();
  expect(getEdit()).toMatchObject({ background: { type: 'color', hex: '#EEEEEE' }, padding: 0.1 });
});

test('Clean Up skips an edited photo', async () => {
  const { runCleanUp, saveManualEdit, getEdit } = await createCleanUpContext();
  saveManualEdit();
  await runCleanUp();
  expect(getEdit()).toEqual(MANUAL_EDIT);
});

test('Clean Up keeps an edit that is saved while it runs', async () => {
  const { runCleanUp, saveManualEdit, getEdit } = await createCleanUpContext();
  const runningCleanUp = runCleanUp();
  saveManualEdit();
  await runningCleanUp;
  expect(getEdit()).toEqual(MANUAL_EDIT);
});
