import { createStore, type StoreApi } from 'zustand/vanilla';

import { commitRestore } from '../services/backup/commitRestore';
import { findRepairableItemIds } from '../services/backup/missingFiles';
import type { OpenedBackup } from '../services/backup/openBackup';
import { writeBackup } from '../services/backup/writeBackup';
import type { FilePath } from '../services/interfaces';
import type { TaskOptions } from '../services/TaskOptions';
import type { RecordStorage } from '../services/records/layout';
import { createStoredValue } from '../services/records/storedValue';
import { discardPaths } from '../services/temporaryFiles';
import {
  backupHistorySchema,
  type BackupHistory,
  type Manifest,
  type RestoreMode,
} from '../types/backup';
import { AppError } from '../types/errors';
import { ignoreError } from '../utils/ignoreError';
import { planRestore, type RestorePlan } from '../utils/restorePlan';
import type { ItemStore } from './itemStore';
import type { PreferencesStore } from './preferencesStore';
import type { SaveStore } from './saveStore';

export interface RestoreRequest {
  backup: OpenedBackup;
  mode: RestoreMode;
  isPro: boolean;
}

interface BackupState {
  /** Undefined until `loadHistory` has run. */
  history: BackupHistory | undefined;
  loadHistory(): Promise<BackupHistory>;
  /** Never rejects: losing the history costs only an early reminder. */
  updateHistory(patch: BackupHistory): Promise<void>;
  /** Writes a backup of every item and the preferences. Other writes wait until it ends. */
  createBackup(targetPath: FilePath, options?: TaskOptions): Promise<Manifest>;
  previewRestore(request: RestoreRequest): RestorePlan;
  restoreBackup(request: RestoreRequest, options?: TaskOptions): Promise<RestorePlan>;
}

export type BackupStore = StoreApi<BackupState>;

interface BackupDependencies {
  saveStore: SaveStore;
  itemStore: ItemStore;
  preferencesStore: PreferencesStore;
}

export function createBackupStore(
  storage: RecordStorage,
  { saveStore, itemStore, preferencesStore }: BackupDependencies,
): BackupStore {
  const storedHistory = createStoredValue(storage.keyValueStore, 'backup', backupHistorySchema);
  const { flush, runExclusive } = saveStore.getState();
  /** A shared backup stays in the cache until the next start, or the next backup needs its space. */
  let earlierBackupPaths: FilePath[] = [];

  function previewRestore({ backup, mode, isPro }: RestoreRequest): RestorePlan {
    const { items, loadReport } = itemStore.getState();
    const { preferences, recordStatus } = preferencesStore.getState();
    const phone = {
      items,
      protectedItemIds: new Set([...loadReport.unreadable, ...loadReport.newer]),
      repairableItemIds: findRepairableItemIds(items, backup.filesNotOnPhone),
      preferences: recordStatus === 'newer' ? undefined : preferences,
      defaultSettings: preferencesStore.getInitialState().preferences.settings,
      isPro,
    };
    return planRestore(backup.manifest, phone, mode);
  }

  async function commitAndReload(request: RestoreRequest, options?: TaskOptions) {
    const plan = previewRestore(request);
    await commitRestore(storage, request.backup, plan, options);
    await itemStore.getState().reloadItems();
    if (itemStore.getState().loadStatus === 'failed') {
      throw new AppError('restoreUnfinished');
    }
    return plan;
  }

  return createStore<BackupState>((set, get) => ({
    history: undefined,
    previewRestore,

    async loadHistory() {
      const storedValue = await storedHistory.read().catch(ignoreError);
      const history = get().history ?? storedValue ?? {};
      set({ history });
      return history;
    },

    async updateHistory(patch) {
      const history = { ...(await get().loadHistory()), ...patch };
      set({ history });
      await storedHistory.write(history).catch(ignoreError);
    },

    async createBackup(targetPath, options) {
      await itemStore.getState().waitUntilLoaded();
      await discardPaths(storage.fileStore, earlierBackupPaths);
      earlierBackupPaths = [targetPath];
      return runExclusive(() => {
        const snapshot = {
          createdAt: new Date().toISOString(),
          items: [...itemStore.getState().items.values()],
          preferences: preferencesStore.getState().preferences,
        };
        return writeBackup(storage.fileStore, targetPath, snapshot, options);
      });
    },

    async restoreBackup(request, options) {
      await itemStore.getState().waitUntilLoaded();
      // The reload after the commit would discard a change that exists only in memory.
      await flush();
      if (saveStore.getState().saveError !== undefined) {
        throw saveStore.getState().saveError;
      }
      const coversEveryItem = request.mode === 'replace' || itemStore.getState().items.size === 0;
      const plan = await runExclusive(() => commitAndReload(request, options));
      if (coversEveryItem) {
        await get().updateHistory({ lastBackupAt: request.backup.manifest.createdAt });
      }
      return plan;
    },
  }));
}
