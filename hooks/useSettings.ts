import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { Settings } from '../types/preferences';

export interface SettingsController {
  settings: Settings;
  updateSettings(patch: Partial<Settings>): void;
}

export function useSettings(): SettingsController {
  const { preferencesStore } = useStores();
  const settings = useStore(preferencesStore, (state) => state.preferences.settings);

  const updateSettings = useCallback(
    (patch: Partial<Settings>) =>
      preferencesStore.getState().updatePreferences((preferences) => ({
        ...preferences,
        settings: { ...preferences.settings, ...patch },
      })),
    [preferencesStore],
  );

  return { settings, updateSettings };
}
