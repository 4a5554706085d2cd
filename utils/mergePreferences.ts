import { isAfter } from 'date-fns/isAfter';
import { isEqual } from 'es-toolkit/predicate';

import type { Preferences, Settings } from '../types/preferences';

/** Keeps the phone's order, with the backup's other entries after it. */
function mergeById<Entry extends { id: string; updatedAt: string }>(
  phoneEntries: Entry[],
  backupEntries: Entry[],
): Entry[] {
  const entries = new Map(phoneEntries.map((entry) => [entry.id, entry]));
  for (const backupEntry of backupEntries) {
    const phoneEntry = entries.get(backupEntry.id);
    if (!phoneEntry || isAfter(backupEntry.updatedAt, phoneEntry.updatedAt)) {
      entries.set(backupEntry.id, backupEntry);
    }
  }
  return [...entries.values()];
}

/** Settings have no timestamp, so the backup's apply only while the phone's are the defaults. */
export function mergePreferences(
  phone: Preferences,
  backup: Preferences,
  defaultSettings: Settings,
): Preferences {
  const hasDefaultSettings = isEqual(phone.settings, defaultSettings);
  return {
    settings: hasDefaultSettings ? backup.settings : phone.settings,
    templates: mergeById(phone.templates, backup.templates),
    presets: mergeById(phone.presets, backup.presets),
  };
}
