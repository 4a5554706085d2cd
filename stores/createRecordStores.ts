import type { RecordStorage } from '../services/records/layout';
import type { Unit } from '../types/facts';
import { createDefaultPreferences } from '../utils/defaultPreferences';
import { createBackupStore, type BackupStore } from './backupStore';
import { createItemStore, type ItemStore } from './itemStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createSaveStore, type SaveStore } from './saveStore';

export interface RecordStores {
  saveStore: SaveStore;
  preferencesStore: PreferencesStore;
  itemStore: ItemStore;
  backupStore: BackupStore;
}

export function createRecordStores(storage: RecordStorage, defaultUnit: Unit): RecordStores {
  const saveStore = createSaveStore(storage);
  const defaultPreferences = createDefaultPreferences(defaultUnit);
  const preferencesStore = createPreferencesStore(storage, saveStore, defaultPreferences);
  const itemStore = createItemStore(storage, saveStore, preferencesStore);
  const backupStore = createBackupStore(storage, { saveStore, itemStore, preferencesStore });
  return { saveStore, preferencesStore, itemStore, backupStore };
}
