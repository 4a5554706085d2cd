import { create } from 'zustand';

import type { ExportSettings } from '../types/preferences';
import { useSettings } from './useSettings';

interface ChosenSettings {
  itemId: string;
  defaults: ExportSettings;
  settings: ExportSettings;
}

const useChosenSettings = create<Partial<ChosenSettings>>(() => ({}));

/** Starts from the defaults in Settings. Changes outlast a visit to the item's other tabs. */
export function useExportSettings(itemId: string) {
  const defaults = useSettings().settings.exportDefaults;
  const chosen = useChosenSettings();
  const isCurrent = chosen.itemId === itemId && chosen.defaults === defaults;
  return {
    settings: (isCurrent && chosen.settings) || defaults,
    setSettings: (settings: ExportSettings) =>
      useChosenSettings.setState({ itemId, defaults, settings }),
  };
}
