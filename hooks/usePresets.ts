import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { BrandPreset } from '../types/preferences';
import { removeById, upsertById } from '../utils/lists';

export function usePresets() {
  const { preferencesStore } = useStores();
  const presets = useStore(preferencesStore, (state) => state.preferences.presets);

  function setPresets(nextPresets: BrandPreset[]): void {
    nextPresets.sort((first, second) => first.brand.localeCompare(second.brand));
    preferencesStore
      .getState()
      .updatePreferences((preferences) => ({ ...preferences, presets: nextPresets }));
  }

  return {
    presets,
    savePreset: (preset: BrandPreset) => setPresets(upsertById(presets, preset)),
    deletePreset: (presetId: string) => setPresets(removeById(presets, presetId)),
  };
}
