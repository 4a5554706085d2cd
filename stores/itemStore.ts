import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { commitItem } from '../services/records/commitRecord';
import { deleteRecord } from '../services/records/deleteRecord';
import { getItemLocation, type RecordStorage } from '../services/records/layout';
import { findStaleFiles, removeStaleFiles } from '../services/records/staleFiles';
import type { RecordStatus } from '../services/records/readRecord';
import type { StagedFile } from '../services/records/StagedFile';
import {
  listDirectoryItemIds,
  listKeyedItemIds,
  readItems,
  replayJournal,
  type ItemResult,
} from '../services/records/startUp';
import { discardPaths } from '../services/temporaryFiles';
import { AppError } from '../types/errors';
import type { Item } from '../types/item';
import { ignoreError } from '../utils/ignoreError';
import { getSubstituteId } from '../utils/restorePlan';
import { yieldToEventLoop } from '../utils/scheduling';
import type { PreferencesStore } from './preferencesStore';
import type { SaveStore } from './saveStore';

/** Enough items to fill the Rail's first screen. */
const FIRST_PAGE_SIZE = 12;

/** Must be pure: a commit applies it again if the item changes while it is being written. */
type ItemUpdate = (item: Item) => Item;

/** The ids of the items whose records `loadItems` could not read from their keys. */
export type LoadReport = Record<'recovered' | 'unreadable' | 'newer', string[]>;

export interface ItemState {
  items: ReadonlyMap<string, Item>;
  /** While 'partial', `items` holds only the newest items. */
  loadStatus: 'loading' | 'partial' | 'complete' | 'failed';
  loadReport: LoadReport;
  /**
   * Loads the preferences and the items, once: Android remounts the app on the same stores when it
   * recreates the activity. Never rejects: see `loadStatus`.
   */
  loadItems(): Promise<void>;
  /** Reads everything again, after a failed load or a restore. Never rejects. */
  reloadItems(): Promise<void>;
  /** Resolves once `loadStatus` is 'complete'. */
  waitUntilLoaded(): Promise<void>;
  addItem(item: Item): Promise<void>;
  /** Changes the item in memory at once, and saves it in the background. */
  updateItem(itemId: string, update: ItemUpdate): void;
  /** Stores the change and its files, or rejects and stores neither. Consumes `stagedFiles`. */
  commitItemChange(itemId: string, update: ItemUpdate, stagedFiles?: StagedFile[]): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
}

export type ItemStore = StoreApi<ItemState>;

/** `updatedAt` decides a merge, so it increases even when the clock has been set back. */
function applyUpdate(item: Item, update: ItemUpdate): Item {
  const updatedAtMs = Math.max(Date.now(), Date.parse(item.updatedAt) + 1);
  return { ...update(item), updatedAt: new Date(updatedAtMs).toISOString() };
}

function getItemEntries(results: ItemResult[]): [string, Item][] {
  return results.flatMap(({ itemId, value }) => (value ? [[itemId, value] as [string, Item]] : []));
}

function createLoadReport(results: ItemResult[]): LoadReport {
  const getIds = (...statuses: RecordStatus[]) =>
    results.filter(({ status }) => statuses.includes(status)).map(({ itemId }) => itemId);
  const isRestored = (itemId: string) =>
    results.some((result) => result.value && result.itemId === getSubstituteId(itemId));
  return {
    recovered: getIds('recovered'),
    // An absent record was listed because its directory still holds photos.
    unreadable: getIds('unreadable', 'absent').filter((itemId) => !isRestored(itemId)),
    newer: getIds('newer'),
  };
}

export function createItemStore(
  storage: RecordStorage,
  saveStore: SaveStore,
  preferencesStore: PreferencesStore,
): ItemStore {
  const { fileStore } = storage;
  const { runExclusive, scheduleSave } = saveStore.getState();
  /** Two replays of the restore journal at once would remove each other's files. */
  const runLoad = pLimit(1);
  /** Keeps a load in progress from bringing a deleted item back. */
  let deletedIds = new Set<string>();
  let initialLoad: Promise<void> | undefined;

  return createStore<ItemState>((set, get, store) => {
    const getItem = (itemId: string) => get().items.get(itemId);
    const isNotDeleted = ({ itemId }: ItemResult) => !deletedIds.has(itemId);

    function setItem(item: Item) {
      set({ items: new Map(get().items).set(item.id, item) });
    }

    async function loadRecords() {
      deletedIds = new Set(await replayJournal(storage));
      await preferencesStore.getState().loadPreferences();
      const keyedIds = await listKeyedItemIds(storage);
      const firstIds = keyedIds.slice(0, FIRST_PAGE_SIZE);
      const firstResults = (await readItems(storage, firstIds)).filter(isNotDeleted);
      set({ items: new Map(getItemEntries(firstResults)), loadStatus: 'partial' });
      await yieldToEventLoop();

      const allIds = new Set([...keyedIds, ...(await listDirectoryItemIds(storage))]);
      const otherIds = [...allIds].filter((itemId) => !firstIds.includes(itemId));
      const otherResults = (await readItems(storage, otherIds)).filter(isNotDeleted);
      set({
        items: new Map([...getItemEntries(otherResults), ...get().items]),
        loadStatus: 'complete',
        loadReport: createLoadReport([...firstResults, ...otherResults]),
      });
    }

    function reloadItems() {
      return runLoad(loadRecords).catch(() => set({ items: new Map(), loadStatus: 'failed' }));
    }

    async function runInitialLoad() {
      const staleFiles = await findStaleFiles(fileStore).catch(ignoreError);
      await reloadItems();
      if (staleFiles) {
        await removeStaleFiles(fileStore, staleFiles, getItem).catch(ignoreError);
      }
    }

    return {
      items: new Map(),
      loadStatus: 'loading',
      loadReport: createLoadReport([]),

      reloadItems,

      loadItems() {
        initialLoad ??= runInitialLoad();
        return initialLoad;
      },

      waitUntilLoaded() {
        return new Promise((resolve) => {
          const resolveIfComplete = () => {
            if (get().loadStatus === 'complete') {
              unsubscribe();
              resolve();
            }
          };
          const unsubscribe = store.subscribe(resolveIfComplete);
          resolveIfComplete();
        });
      },

      addItem: (item) =>
        runExclusive(async () => {
          await commitItem(storage, item);
          setItem(item);
        }),

      updateItem(itemId, update) {
        const item = getItem(itemId);
        if (item) {
          setItem(applyUpdate(item, update));
          scheduleSave(getItemLocation(itemId), () => getItem(itemId));
        }
      },

      commitItemChange: (itemId, update, stagedFiles = []) =>
        runExclusive(async () => {
          try {
            const item = getItem(itemId);
            if (!item) {
              throw new AppError('cancelled', { cause: `itemId=${itemId} does not exist` });
            }
            const updatedItem = applyUpdate(item, update);
            await commitItem(storage, updatedItem, item, stagedFiles);
            // An `updateItem` during the write has queued its own save, which stores both changes.
            const latestItem = getItem(itemId) ?? item;
            setItem(latestItem === item ? updatedItem : applyUpdate(latestItem, update));
          } catch (error) {
            const stagingPaths = stagedFiles.map((file) => file.stagingPath);
            await discardPaths(fileStore, stagingPaths);
            throw error;
          }
        }),

      async deleteItem(itemId) {
        await runExclusive(async () => {
          await deleteRecord(storage, getItemLocation(itemId));
          deletedIds.add(itemId);
          const items = new Map(get().items);
          items.delete(itemId);
          set({ items });
        });
        // The freed space may let a failed save succeed.
        await saveStore.getState().flush();
      },
    };
  });
}
