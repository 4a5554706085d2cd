import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import sharp from 'sharp';

import { createPromoParagraphBuilder } from '../../imaging/promoCard';
import type { PhotoDecoder } from '../../services/import/PhotoDecoder';
import type { FileStore } from '../../services/interfaces';
import type { PhotoSavingServices } from '../../services/pack/saveToPhotoLibrary';
import { stageEdit } from '../../services/photos/stageEdit';
import { createRecordStores } from '../../stores/createRecordStores';
import { importPhoto } from '../../stores/importPhoto';
import type { Recipe } from '../../types/edit';
import type { Item, Photo } from '../../types/item';
import type { ExportSettings } from '../../types/preferences';
import { createDefaultPreferences } from '../../utils/defaultPreferences';
import { setPhotoEdit } from '../../utils/itemPhotos';
import { buildItem } from './buildItem';
import { createDataUri } from './device';
import { createMemoryKeyValueStore } from './memoryStorage';
import { createNodePhotoDecoder } from './photoDecoder';
import { loadSkia } from './skia';

export const SMALL_EXPORT_SETTINGS: ExportSettings = {
  ...createDefaultPreferences('cm').settings.exportDefaults,
  ratio: '3:4',
  longEdge: 1080,
};

/** A JPEG that `SMALL_EXPORT_SETTINGS` exports without resampling, which keeps tests fast. */
export async function createSolidPhotoUri(): Promise<string> {
  const image = sharp({ create: { width: 810, height: 1080, channels: 3, background: 'teal' } });
  return createDataUri(await image.jpeg().toBuffer());
}

function readFont(style: string): Uint8Array {
  const fontModule = `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`;
  return new Uint8Array(
    readFileSync(createRequire(path.resolve('package.json')).resolve(fontModule)),
  );
}

/** The export services in Node, with a photo library that records what it is given. */
export async function createPackServices(
  fileStore: FileStore,
  photoDecoder: PhotoDecoder = createNodePhotoDecoder(fileStore),
) {
  const skia = await loadSkia();
  const fonts = ['400Regular', '700Bold'].map((style) => skia.Data.fromBytes(readFont(style)));
  const paragraphBuilder = createPromoParagraphBuilder(skia, fonts);
  const savedPhotoNames: string[] = [];
  const services: PhotoSavingServices = {
    skia,
    fileStore,
    photoDecoder,
    loadPromoParagraphBuilder: async () => paragraphBuilder,
    photoLibrary: {
      requestAddPermission: async () => true,
      async savePhoto(filePath) {
        // Like the phone's library, it rejects a file that is missing or is not an image.
        await sharp(await fileStore.readBytes(filePath)).metadata();
        savedPhotoNames.push(path.basename(filePath));
      },
    },
  };
  return { services, savedPhotoNames };
}

/** Adds an item store, filled through the app's own import and edit workflows. */
export async function createPackEnvironment(fileStore: FileStore, photoDecoder?: PhotoDecoder) {
  const { services, savedPhotoNames } = await createPackServices(fileStore, photoDecoder);
  const { itemStore } = createRecordStores(
    { fileStore, keyValueStore: createMemoryKeyValueStore() },
    'cm',
  );
  await itemStore.getState().loadItems();

  const findItem = async (itemId: string) => itemStore.getState().items.get(itemId);
  const getItem = (itemId: string) => itemStore.getState().items.get(itemId)!;

  /** Imports `sourceUris` into the slots of the default template, in order. */
  async function addItem(patch: Partial<Item>, sourceUris: string[] = []): Promise<Item> {
    const item = buildItem(patch);
    await itemStore.getState().addItem(item);
    for (const [index, sourceUri] of sourceUris.entries()) {
      await importPhoto(services, itemStore, {
        itemId: item.id,
        sourceUri,
        slotId: item.slots[index]?.id,
      });
    }
    return getItem(item.id);
  }

  async function saveRecipe(itemId: string, photo: Photo, recipe: Recipe): Promise<Item> {
    const { edit, stagedFiles } = await stageEdit(services, photo, recipe);
    const update = (item: Item) => setPhotoEdit(item, photo.id, edit);
    await itemStore.getState().commitItemChange(itemId, update, stagedFiles);
    return getItem(itemId);
  }

  return { services, itemStore, savedPhotoNames, findItem, getItem, addItem, saveRecipe };
}

export type PackEnvironment = Awaited<ReturnType<typeof createPackEnvironment>>;
