import { createStore, type StoreApi } from 'zustand/vanilla';

import { PREFERENCES_LOCATION, type RecordStorage } from '../services/records/layout';
import { readRecord, type RecordStatus } from '../services/records/readRecord';
import type { Preferences } from '../types/preferences';
import type { SaveStore } from './saveStore';

interface PreferencesState {
  preferences: Preferences;
  /** What `loadPreferences` found; undefined until it has run. */
  recordStatus: RecordStatus | undefined;
  /** Called by the item store, after the journal has been replayed. */
  loadPreferences(): Promise<void>;
  updatePreferences(update: (preferences: Preferences) => Preferences): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore(
  storage: RecordStorage,
  saveStore: SaveStore,
  defaultPreferences: Preferences,
): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    preferences: defaultPreferences,
    recordStatus: undefined,

    async loadPreferences() {
      const { status, value } = await readRecord(storage, PREFERENCES_LOCATION);
      set({ preferences: value ?? defaultPreferences, recordStatus: status });
    },

    updatePreferences(update) {
      set({ preferences: update(get().preferences) });
      // Saving before the load would replace the stored templates and presets with the defaults.
      const { recordStatus } = get();
      if (recordStatus !== undefined && recordStatus !== 'newer') {
        saveStore.getState().scheduleSave(PREFERENCES_LOCATION, () => get().preferences);
      }
    },
  }));
}
