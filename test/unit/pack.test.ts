import { randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { shareNewZip } from '../../services/deliverZip';
import { listPackImages } from '../../services/pack/packImages';
import { renderPackPreview } from '../../services/pack/packPreview';
import { createPackSource } from '../../services/pack/packSource';
import { saveToPhotoLibrary } from '../../services/pack/saveToPhotoLibrary';
import { writePack } from '../../services/pack/writePack';
import { TEMPORARY_DIRECTORY } from '../../services/paths';
import type { TaskOptions } from '../../services/TaskOptions';
import type { Facts } from '../../types/facts';
import type { Item } from '../../types/item';
import type { ExportSettings } from '../../types/preferences';
import { addStroke, DEFAULT_RECIPE } from '../../utils/edit';
import { getExportSize } from '../../utils/exportSettings';
import { createDataUri } from '../support/device';
import { readZip } from '../support/exportPack';
import { createMemoryFileStore, type MemoryFileStore } from '../support/memoryStorage';
import {
  createPackEnvironment,
  createSolidPhotoUri,
  type PackEnvironment,
  SMALL_EXPORT_SETTINGS,
} from '../support/packEnvironment';
import { trackSkiaObjects } from '../support/trackSkiaObjects';

const PACK_PATH = 'cache/pack.zip';
const FACTS: Facts = {
  brand: 'Arket',
  size: 'M',
  material: 'Wool',
  privateNotes: 'Bin 7, paid 4',
  measurements: [],
  unit: 'cm',
};

let fileStore: MemoryFileStore;
let environment: PackEnvironment;

beforeEach(async () => {
  fileStore = createMemoryFileStore();
  environment = await createPackEnvironment(fileStore);
});

async function addItem(patch: Partial<Item> = {}, photoCount = 1): Promise<Item> {
  return environment.addItem(patch, Array<string>(photoCount).fill(await createSolidPhotoUri()));
}

/** Removes the centre of the first photo. */
function addCutout(item: Item): Promise<Item> {
  const recipe = addStroke(DEFAULT_RECIPE, { mode: 'remove', size: 0.3, points: [[0.5, 0.5]] });
  return environment.saveRecipe(item.id, item.photos[0]!, recipe);
}

async function exportFiles(item: Item, patch: Partial<ExportSettings> = {}, options?: TaskOptions) {
  const settings = { ...SMALL_EXPORT_SETTINGS, ...patch };
  await writePack(environment.services, createPackSource(item), settings, PACK_PATH, options);
  return readZip(await fileStore.readBytes(PACK_PATH));
}

async function isOpaque(image: Buffer | undefined): Promise<boolean> {
  return (await sharp(image).stats()).isOpaque;
}

describe('photos', () => {
  test.each([
    ['1:1', 1080, 1080],
    ['1:1', 1600, 1600],
    ['1:1', 2048, 2048],
    ['4:5', 1080, 864],
    ['4:5', 1600, 1280],
    ['4:5', 2048, 1638],
    ['3:4', 1080, 810],
    ['3:4', 1600, 1200],
    ['3:4', 2048, 1536],
  ] as const)('%s at %i is %i pixels wide', (ratio, longEdge, width) => {
    expect(getExportSize(ratio, longEdge)).toEqual({ width, height: longEdge });
  });

  test('a smaller source is enlarged to the exact size', async () => {
    const files = await exportFiles(await addItem(), {
      ratio: '4:5',
      longEdge: 1600,
      format: 'png',
    });
    expect(await sharp(files.get('01_front.png')).metadata()).toMatchObject({
      format: 'png',
      width: 1280,
      height: 1600,
    });
  });

  test('only selected photos are exported, numbered in selection order', async () => {
    const item = await addItem({}, 3);
    const selectedPhotoIds = [item.photos[2]!.id, item.photos[0]!.id];
    const files = await exportFiles({ ...item, selectedPhotoIds });
    expect([...files.keys()]).toEqual(['01_label.jpg', '02_front.jpg']);
  });

  test('transparency applies only to photos with a mask', async () => {
    const item = await addCutout(await addItem({}, 2));
    const files = await exportFiles(item, { ratio: '1:1', format: 'png', transparent: true });
    expect(await isOpaque(files.get('01_front.png'))).toBe(false);
    expect(await isOpaque(files.get('02_back.png'))).toBe(true);
  });

  test('JPEG ignores the transparency setting', async () => {
    const item = await addCutout(await addItem());
    const files = await exportFiles(item, { transparent: true });
    const expectedFiles = await exportFiles(item);
    expect(files.get('01_front.jpg')!.equals(expectedFiles.get('01_front.jpg')!)).toBe(true);
  });

  test('original backgrounds give the bytes of the photo before its cutout', async () => {
    const item = await addItem();
    const expectedFiles = await exportFiles(item);
    const files = await exportFiles(await addCutout(item), { originalBackgrounds: true });
    expect(files.get('01_front.jpg')!.equals(expectedFiles.get('01_front.jpg')!)).toBe(true);
  });
});

describe('text files', () => {
  test('listing.txt is the edited text, exactly', async () => {
    const body = '  Très doux 🧶\r\n\nNo flaws ';
    const item = await addItem({ listingText: { edited: true, body, generatedBody: '' } });
    expect(String((await exportFiles(item)).get('listing.txt'))).toBe(body);
  });

  test('details.txt lists the title and the public facts', async () => {
    const files = await exportFiles(await addItem({ title: ' Jumper ', facts: FACTS }));
    expect(String(files.get('details.txt'))).toBe(
      'Title: Jumper\nBrand: Arket\nSize: M\nMaterial: Wool',
    );
  });

  test('empty files are left out', async () => {
    expect([...(await exportFiles(await addItem())).keys()]).toEqual(['01_front.jpg']);
  });

  test('files that are switched off are left out', async () => {
    const item = await addItem({ facts: FACTS });
    const files = await exportFiles(item, { includeText: false, includeDetails: false });
    expect([...files.keys()]).toEqual(['01_front.jpg']);
  });

  test('the pack source holds no private notes', async () => {
    const source = createPackSource(await addItem({ facts: FACTS }));
    expect(JSON.stringify(source)).not.toContain(FACTS.privateNotes);
  });
});

describe('progress and failures', () => {
  test('progress advances after each photo and after the archive', async () => {
    const values: number[] = [];
    await exportFiles(await addItem({}, 3), {}, { onProgress: (value) => values.push(value) });
    expect(values).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('a cancellation stops before the next photo', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn(() => controller.abort());
    const pendingExport = exportFiles(
      await addItem({}, 3),
      {},
      { signal: controller.signal, onProgress },
    );
    await expect(pendingExport).rejects.toMatchObject({ code: 'cancelled' });
    expect(onProgress).toHaveBeenCalledOnce();
    expect(await fileStore.exists(PACK_PATH)).toBe(false);
  });

  test('a pack of several megabytes is intact', async () => {
    const raw = { width: 810, height: 1080, channels: 3 } as const;
    const noise = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
      .png()
      .toBuffer();
    const item = await environment.addItem({ title: 'Tweed' }, [
      createDataUri(noise),
      createDataUri(noise),
    ]);
    const files = await exportFiles(item, { format: 'png' });
    expect([...files.keys()]).toEqual(['01_front.png', '02_back.png', 'details.txt']);
    expect(files.get('02_back.png')!.length).toBeGreaterThan(2_000_000);
  });

  test('an item with no selected photo is refused', async () => {
    await expect(exportFiles(await addItem({}, 0))).rejects.toMatchObject({
      code: 'noPhotosSelected',
    });
  });

  test('a full disk leaves no temporary file and opens no share sheet', async () => {
    const source = createPackSource(await addItem());
    const sharing = { shareZip: vi.fn(), pickDirectory: vi.fn() };
    fileStore.capacityBytes -= (await fileStore.getFreeBytes()) - 100;
    const pendingShare = shareNewZip({ fileStore, sharing }, 'pack.zip', (path) =>
      writePack(environment.services, source, SMALL_EXPORT_SETTINGS, path),
    );
    await expect(pendingShare).rejects.toMatchObject({ code: 'storageFull' });
    expect(await fileStore.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
    expect(sharing.shareZip).not.toHaveBeenCalled();
  });
});

test('an export and its previews dispose every Skia object', async () => {
  const { skia, listUndisposedTypes } = trackSkiaObjects(environment.services.skia);
  const services = { ...environment.services, skia };
  const source = createPackSource(await addCutout(await addItem({ facts: FACTS })));
  const settings = { ...SMALL_EXPORT_SETTINGS, promoCard: true };
  await writePack(services, source, settings, PACK_PATH);
  for (const image of listPackImages(services, source, settings)) {
    await renderPackPreview(skia, image, new AbortController().signal);
  }
  expect(listUndisposedTypes()).toEqual([]);
});

describe('saveToPhotoLibrary', () => {
  async function savePhotos(item: Item, savedImageIds = new Set<string>()): Promise<string[]> {
    const settings = { ...SMALL_EXPORT_SETTINGS, promoCard: true };
    await saveToPhotoLibrary(environment.services, createPackSource(item), settings, savedImageIds);
    return environment.savedPhotoNames;
  }

  test('saves the photos in buyer order, then the promo card', async () => {
    expect(await savePhotos(await addItem({}, 2))).toEqual([
      '01_front.jpg',
      '02_back.jpg',
      'promo.jpg',
    ]);
  });

  test('skips the images that an earlier attempt saved', async () => {
    const item = await addItem({}, 2);
    expect(await savePhotos(item, new Set([item.photos[0]!.id]))).toEqual([
      '02_back.jpg',
      'promo.jpg',
    ]);
  });

  test('leaves no temporary file', async () => {
    await savePhotos(await addItem());
    expect(await fileStore.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});
