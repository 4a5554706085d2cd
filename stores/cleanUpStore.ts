import { omit } from 'es-toolkit/object';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/interfaces';
import { stageEdit } from '../services/photos/stageEdit';
import { segmentPhoto } from '../services/photos/segmentPhoto';
import { enqueueWork } from '../services/workQueue';
import type { Item, Photo } from '../types/item';
import type { Settings } from '../types/preferences';
import { getCleanUpCandidates } from '../utils/cleanUp';
import { DEFAULT_ADJUSTMENTS } from '../utils/edit';
import { findPhoto, setPhotoEdit } from '../utils/itemPhotos';
import type { ItemStore } from './itemStore';

export interface CleanUpResult {
  photoId: string;
  /** The revision of the edit that Clean Up made. Absent when it failed. */
  revision?: string;
  error?: unknown;
}

/** A job is running while it has fewer `results` than `photoCount`. */
export interface CleanUpJob {
  photoCount: number;
  results: CleanUpResult[];
}

export interface CleanUpState {
  jobsByItemId: Record<string, CleanUpJob>;
  /** Cuts out the item's unedited whole-garment photos. Failures are recorded in the job. */
  cleanUpItem(item: Item, settings: Settings['cleanUp']): Promise<void>;
  waitUntilIdle(itemId: string): Promise<void>;
  dismissJob(itemId: string): void;
}

export type CleanUpStore = StoreApi<CleanUpState>;

/** Jobs live in a store so that they continue while the seller is on another tab or item. */
export function createCleanUpStore(services: Services, itemStore: ItemStore): CleanUpStore {
  const runningJobs = new Map<string, Promise<void>>();

  async function stageCutout(itemId: string, photo: Photo, settings: Settings['cleanUp']) {
    const maskPng = await segmentPhoto(services, itemId, photo);
    const background = { type: 'color', hex: settings.backgroundHex } as const;
    const adjustments = { ...DEFAULT_ADJUSTMENTS, background, padding: settings.padding };
    return stageEdit(services, photo, { adjustments, strokes: [], maskPng });
  }

  async function cleanUpPhoto(
    itemId: string,
    photo: Photo,
    settings: Settings['cleanUp'],
  ): Promise<CleanUpResult> {
    try {
      const { edit, stagedFiles } = await enqueueWork(() => stageCutout(itemId, photo, settings));
      // An edit that the seller saved during the cutout takes precedence.
      const applyUnlessEdited = (item: Item) =>
        findPhoto(item, photo.id)?.edit ? item : setPhotoEdit(item, photo.id, edit);
      await itemStore.getState().commitItemChange(itemId, applyUnlessEdited, stagedFiles);
      return { photoId: photo.id, revision: edit?.revision };
    } catch (error) {
      return { photoId: photo.id, error };
    }
  }

  return createStore<CleanUpState>((set, get) => {
    function setJob(itemId: string, job: CleanUpJob): void {
      set({ jobsByItemId: { ...get().jobsByItemId, [itemId]: job } });
    }

    async function runJob(item: Item, settings: Settings['cleanUp']): Promise<void> {
      const photos = getCleanUpCandidates(item);
      let results: CleanUpResult[] = [];
      setJob(item.id, { photoCount: photos.length, results });
      for (const photo of photos) {
        results = [...results, await cleanUpPhoto(item.id, photo, settings)];
        setJob(item.id, { photoCount: photos.length, results });
      }
    }

    return {
      jobsByItemId: {},

      cleanUpItem: (item, settings) => {
        const job =
          runningJobs.get(item.id) ??
          runJob(item, settings).finally(() => runningJobs.delete(item.id));
        runningJobs.set(item.id, job);
        return job;
      },

      waitUntilIdle: async (itemId) => runningJobs.get(itemId),

      dismissJob: (itemId) => set({ jobsByItemId: omit(get().jobsByItemId, [itemId]) }),
    };
  });
}
