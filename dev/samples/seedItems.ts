import type { Services } from '../../services/interfaces';
import type { Stores } from '../../stores/createStores';
import { importPhoto } from '../../stores/importPhoto';
import type { Facts } from '../../types/facts';
import type { ItemStatus } from '../../types/item';
import { getDefaultTemplate } from '../../utils/defaultPreferences';
import { createItem } from '../../utils/item';
import { drawSamplePhoto, type SampleGarment } from './drawSamplePhoto';

export interface ItemSeed {
  title?: string;
  status?: ItemStatus;
  /** Drawn photos that fill the slots in order; any beyond the last slot have no slot. */
  photoCount?: number;
  facts?: Partial<Facts>;
  garment?: SampleGarment;
}

const DEFAULT_GARMENT: SampleGarment = { shape: 'shirt', fabricColor: '#B3362F' };

async function seedItem(services: Services, stores: Stores, seed: ItemSeed): Promise<string> {
  const { title = '', status = 'active', photoCount = 0, garment = DEFAULT_GARMENT } = seed;
  const { unit } = stores.preferencesStore.getState().preferences.settings;
  const blankItem = createItem(getDefaultTemplate(), unit);
  const item = { ...blankItem, title, status, facts: { ...blankItem.facts, ...seed.facts } };
  await stores.itemStore.getState().addItem(item);

  for (let shotIndex = 0; shotIndex < photoCount; shotIndex++) {
    await importPhoto(services, stores.itemStore, {
      itemId: item.id,
      sourceUri: drawSamplePhoto(garment, shotIndex),
      slotId: item.slots[shotIndex]?.id,
    });
  }
  return item.id;
}

/** Adds items through the app's own stores and import, without applying the free cap. */
export async function seedItems(
  services: Services,
  stores: Stores,
  seeds: ItemSeed[],
): Promise<string[]> {
  await stores.itemStore.getState().waitUntilLoaded();
  const itemIds: string[] = [];
  for (const seed of seeds) {
    itemIds.push(await seedItem(services, stores, seed));
  }
  return itemIds;
}
