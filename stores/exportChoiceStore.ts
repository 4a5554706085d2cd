import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExportSettings } from '../types/preferences';

interface ExportChoice {
  itemId: string;
  /** The defaults that `settings` started from. */
  defaults: ExportSettings;
  settings: ExportSettings;
}

/** Holds the latest item's export options in memory, for its Export tab and its Editor. */
export function createExportChoiceStore(): StoreApi<{ choice?: ExportChoice }> {
  return createStore(() => ({}));
}
