import { beforeEach, expect, test, vi } from 'vitest';

import { importFiles, type ImportFilesRequest } from '../../stores/importFiles';
import { findPhotoSlot, setSlotSkipped } from '../../utils/checklist';
import { createDataUri } from '../support/device';
import { createImportContext, type ImportContext } from '../support/importContext';
import { createQuadrantPhoto } from '../support/quadrantPhotos';

const VALID_FILE = {
  name: 'shirt.jpg',
  uri: createDataUri(await createQuadrantPhoto(8, 8).jpeg().toBuffer()),
};
const INVALID_FILE = { name: 'notes.txt', uri: createDataUri(Buffer.from('Not a photo')) };

let context: ImportContext;
beforeEach(async () => {
  context = await createImportContext();
});

const createValidFiles = (count: number) => Array.from({ length: count }, () => VALID_FILE);
const getSlotId = (name: string) => context.getItem().slots.find((slot) => slot.name === name)!.id;

function runImport(request: Omit<ImportFilesRequest, 'itemId'>) {
  return importFiles(context.services, context.itemStore, { ...request, itemId: context.itemId });
}

function getPhotoSlotNames() {
  const item = context.getItem();
  return item.photos.map((photo) => findPhotoSlot(item, photo)?.name);
}

test('files fill the pending slots in order, leaving a skipped slot alone', async () => {
  const { updateItem } = context.itemStore.getState();
  updateItem(context.itemId, (item) => setSlotSkipped(item, getSlotId('Back'), true));
  await runImport({ files: createValidFiles(3) });
  expect(getPhotoSlotNames()).toEqual(['Front', 'Label', 'Care label']);
});

test('an import started from a slot continues after it and wraps around', async () => {
  await runImport({ files: createValidFiles(3), slotId: getSlotId('Detail') });
  expect(getPhotoSlotNames()).toEqual(['Detail', 'Wear', 'Front']);
});

test('files beyond the last pending slot have no slot', async () => {
  await runImport({ files: createValidFiles(7) });
  expect(getPhotoSlotNames().slice(5)).toEqual(['Wear', undefined]);
});

test('with no slot pending, every file joins the starting slot', async () => {
  await runImport({ files: createValidFiles(6) });
  await runImport({ files: createValidFiles(2), slotId: getSlotId('Label') });
  expect(getPhotoSlotNames().slice(6)).toEqual(['Label', 'Label']);
});

test('an invalid file is named and takes no slot', async () => {
  const outcome = await runImport({ files: [VALID_FILE, INVALID_FILE, VALID_FILE] });
  expect(outcome).toMatchObject({ importedCount: 2, failures: [{ fileName: 'notes.txt' }] });
  expect(getPhotoSlotNames()).toEqual(['Front', 'Back']);
});

test('a file that the picker reports as over the size limit is not copied', async () => {
  const importFileSpy = vi.spyOn(context.fileStore, 'importFile');
  const video = { name: 'holiday.mp4', uri: 'content://downloads/1', size: 4e9 };
  const outcome = await runImport({ files: [video] });
  expect(outcome.failures).toMatchObject([{ error: { code: 'fileTooLarge' } }]);
  expect(importFileSpy).not.toHaveBeenCalled();
});

test('cancelling keeps the imported photos and reports no failure', async () => {
  const controller = new AbortController();
  const outcome = await runImport({
    files: createValidFiles(4),
    signal: controller.signal,
    onFileStart: (fileIndex) => fileIndex === 2 && controller.abort(),
  });
  expect(outcome).toEqual({ importedCount: 2, failures: [] });
  expect(getPhotoSlotNames()).toEqual(['Front', 'Back']);
});

test("cancelling consumes the picker's temporary copies and no other app's documents", async () => {
  const importFileSpy = vi.spyOn(context.fileStore, 'importFile').mockResolvedValue();
  await runImport({
    files: [
      { name: 'copy.jpg', uri: 'file:///cache/copy.jpg' },
      { name: 'document.jpg', uri: 'content://downloads/1' },
    ],
    signal: AbortSignal.abort(),
  });
  expect(importFileSpy.mock.calls.map(([uri]) => uri)).toEqual(['file:///cache/copy.jpg']);
});
