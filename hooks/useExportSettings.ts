import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { ExportSettings } from '../types/preferences';
import { useSettings } from './useSettings';

/** Starts from the defaults in Settings. Changes outlast a visit to the item's other tabs. */
export function useExportSettings(itemId: string) {
  const { exportChoiceStore } = useStores();
  const defaults = useSettings().settings.exportDefaults;
  const { choice } = useStore(exportChoiceStore);
  const isCurrent = choice?.itemId === itemId && choice.defaults === defaults;
  return {
    settings: isCurrent ? choice.settings : defaults,
    setSettings: (settings: ExportSettings) =>
      exportChoiceStore.setState({ choice: { itemId, defaults, settings } }),
  };
}
