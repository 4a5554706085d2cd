import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FilePath } from '../services/interfaces';
import type { BatchPack } from '../services/pack/deliverBatch';
import { createPackSource, type PackSource } from '../services/pack/packSource';
import { type PhotoSavingServices, saveToPhotoLibrary } from '../services/pack/saveToPhotoLibrary';
import { writePack } from '../services/pack/writePack';
import { createTemporaryPath } from '../services/paths';
import type { TaskOptions } from '../services/TaskOptions';
import { discardPaths } from '../services/temporaryFiles';
import { hasErrorCode } from '../types/errors';
import type { Item } from '../types/item';
import type { ExportSettings } from '../types/preferences';
import { getPackFileName, getUniqueFileName } from '../utils/fileNames';

export type BatchDestination = 'zip' | 'photos';
/** `stopped` is an item that a cancelled or aborted run did not finish. */
export type BatchEntryStatus = 'waiting' | 'running' | 'done' | 'failed' | 'stopped';

export interface BatchRequest {
  itemIds: string[];
  settings: ExportSettings;
  destination: BatchDestination;
}

export interface BatchEntry {
  itemId: string;
  status: BatchEntryStatus;
  /** From 0 to 1. A failed entry is complete. */
  progress: number;
  savedImageIds: Set<string>;
  pack?: BatchPack;
  error?: unknown;
}

interface BatchExportState {
  destination: BatchDestination;
  entries: BatchEntry[];
  isRunning: boolean;
  /** Exports the latest version of each item whose entry has `status`, one item at a time. */
  runEntries(status: 'waiting' | 'failed' | 'stopped'): Promise<void>;
  /** Keeps the finished packs. */
  cancelRun(): void;
  /** Cancels any run, then removes the packs. */
  dispose(): Promise<void>;
}

export type BatchExportStore = StoreApi<BatchExportState>;

export function listBatchPacks(entries: BatchEntry[]): BatchPack[] {
  return entries.flatMap((entry) => entry.pack ?? []);
}

export function createBatchExportStore(
  services: PhotoSavingServices,
  findItem: (itemId: string, signal: AbortSignal) => Promise<Item | undefined>,
  { itemIds, settings, destination }: BatchRequest,
): BatchExportStore {
  const packDirectory = createTemporaryPath();
  let controller = new AbortController();
  let currentRun = Promise.resolve();

  return createStore<BatchExportState>((set, get) => {
    function updateEntries(isTarget: (entry: BatchEntry) => boolean, patch: Partial<BatchEntry>) {
      const { entries } = get();
      set({ entries: entries.map((entry) => (isTarget(entry) ? { ...entry, ...patch } : entry)) });
    }

    async function writeUniquePack(source: PackSource, options: TaskOptions): Promise<BatchPack> {
      const existingNames = listBatchPacks(get().entries).map((pack) => pack.name);
      const name = getUniqueFileName(getPackFileName(source.title), existingNames);
      const path: FilePath = `${packDirectory}/${name}`;
      await writePack(services, source, settings, path, options);
      return { name, path };
    }

    async function exportEntry({ itemId, savedImageIds }: BatchEntry): Promise<void> {
      const item = await findItem(itemId, controller.signal);
      if (!item) {
        set({ entries: get().entries.filter((entry) => entry.itemId !== itemId) });
        return;
      }
      const updateEntry = (patch: Partial<BatchEntry>) =>
        updateEntries((entry) => entry.itemId === itemId, patch);
      const options: TaskOptions = {
        signal: controller.signal,
        onProgress: (progress) => updateEntry({ progress }),
      };
      const source = createPackSource(item);
      updateEntry({ status: 'running' });
      try {
        if (destination === 'zip') {
          updateEntry({ status: 'done', pack: await writeUniquePack(source, options) });
        } else {
          await saveToPhotoLibrary(services, source, settings, savedImageIds, options);
          updateEntry({ status: 'done', progress: 1 });
        }
      } catch (error) {
        if (hasErrorCode(error, 'cancelled')) {
          updateEntry({ status: 'stopped', progress: 0 });
          return;
        }
        updateEntry({ status: 'failed', progress: 1, error });
        if (hasErrorCode(error, 'storageFull')) {
          controller.abort();
        }
      }
    }

    async function exportWaitingEntries(): Promise<void> {
      const isWaiting = (entry: BatchEntry) => entry.status === 'waiting';
      set({ isRunning: true });
      for (const entry of get().entries.filter(isWaiting)) {
        if (controller.signal.aborted) {
          break;
        }
        await exportEntry(entry);
      }
      updateEntries(isWaiting, { status: 'stopped' });
      set({ isRunning: false });
    }

    return {
      destination,
      entries: itemIds.map((itemId) => ({
        itemId,
        status: 'waiting',
        progress: 0,
        savedImageIds: new Set(),
      })),
      isRunning: false,

      runEntries(status) {
        if (!get().isRunning) {
          controller = new AbortController();
          updateEntries((entry) => entry.status === status, { status: 'waiting', progress: 0 });
          currentRun = exportWaitingEntries();
        }
        return currentRun;
      },

      cancelRun: () => controller.abort(),

      async dispose() {
        controller.abort();
        await currentRun;
        await discardPaths(services.fileStore, [packDirectory]);
      },
    };
  });
}
