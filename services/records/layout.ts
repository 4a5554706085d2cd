import type { z } from 'zod';

import { itemSchema, type Item } from '../../types/item';
import { preferencesSchema, type Preferences } from '../../types/preferences';
import { idSchema } from '../../types/primitives';
import { getItemFileNames } from '../../utils/itemFiles';
import type { FilePath, Services } from '../interfaces';
import { getItemDirectory } from '../paths';

export type RecordStorage = Pick<Services, 'fileStore' | 'keyValueStore'>;

/** Where a record is stored. docs/stored-formats.md describes the layout. */
export interface RecordLocation<Value = unknown> {
  /** The AsyncStorage key, which also names the record's journal entries. */
  key: string;
  /** Holds a copy of the record, and the files that it references. */
  directory: FilePath;
  schema: z.ZodType<Value>;
  getFileNames(value: Value): string[];
}

export const COMMIT_MARKERS_DIRECTORY = 'documents/journal/commits';
export const DELETE_MARKERS_DIRECTORY = 'documents/journal/deletes';
export const RESTORE_JOURNAL_DIRECTORY = 'documents/journal/restore';
export const UNREADABLE_RECORDS_DIRECTORY = 'documents/unreadable';

const ITEM_KEY_PREFIX = 'item.';

export const PREFERENCES_LOCATION: RecordLocation<Preferences> = {
  key: 'preferences',
  directory: 'documents/preferences',
  schema: preferencesSchema,
  getFileNames: () => [],
};

export function getItemLocation(itemId: string): RecordLocation<Item> {
  return {
    key: ITEM_KEY_PREFIX + itemId,
    directory: getItemDirectory(itemId),
    schema: itemSchema,
    getFileNames: getItemFileNames,
  };
}

/** Returns undefined when `key` is not an item's key. */
export function parseItemId(key: string): string | undefined {
  return key.startsWith(ITEM_KEY_PREFIX) ? key.slice(ITEM_KEY_PREFIX.length) : undefined;
}

/** Returns undefined for a `key` that this version does not know. */
export function findLocation(key: string): RecordLocation | undefined {
  if (key === PREFERENCES_LOCATION.key) {
    return PREFERENCES_LOCATION;
  }
  const itemId = idSchema.safeParse(parseItemId(key));
  return itemId.success ? getItemLocation(itemId.data) : undefined;
}
