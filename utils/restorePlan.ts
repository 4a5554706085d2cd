import { compareDesc } from 'date-fns/compareDesc';
import { isAfter } from 'date-fns/isAfter';

import type { Manifest, RestoreMode } from '../types/backup';
import type { Item } from '../types/item';
import type { Preferences, Settings } from '../types/preferences';
import { createId } from './createId';
import { countActiveItems, getRemainingActiveCapacity } from './itemCap';
import { mergePreferences } from './mergePreferences';

export interface PhoneState {
  items: ReadonlyMap<string, Item>;
  /** Items whose records are unreadable or from a newer version. A restore leaves them alone. */
  protectedItemIds: ReadonlySet<string>;
  /** Items that lack a file which the backup has. */
  repairableItemIds: ReadonlySet<string>;
  /** Undefined when the stored preferences are from a newer version. */
  preferences: Preferences | undefined;
  defaultSettings: Settings;
  isPro: boolean;
}

export interface PlannedItem {
  /** The record to store. */
  item: Item;
  /** The item in the backup that supplies its files. */
  backupItemId?: string;
  /** The item on the phone that supplies any file the backup does not. */
  phoneItemId?: string;
}

export interface RestorePlan {
  items: PlannedItem[];
  removedItemIds: string[];
  /** Undefined leaves the stored preferences as they are. */
  preferences: Preferences | undefined;
  counts: {
    added: number;
    updated: number;
    removed: number;
    /** Items in the backup whose version on the phone wins. */
    kept: number;
    /** Phone versions preserved as archived copies, for photos that the backup's version lacks. */
    copied: number;
    /** Items that are active in the backup and exceed the free cap. */
    archived: number;
  };
}

/** The same for every restore of a backup, so that merging twice adds the item once. */
export function getSubstituteId(itemId: string): string {
  return `${itemId.slice(0, 55)}-restored`;
}

function hasExtraPhoto(item: Item, otherItem: Item): boolean {
  return item.photos.some((photo) => !otherItem.photos.some(({ id }) => id === photo.id));
}

function planArchivedCopy(phoneItem: Item): PlannedItem {
  const id = createId(Date.parse(phoneItem.createdAt));
  return { item: { ...phoneItem, id, status: 'archived' }, phoneItemId: phoneItem.id };
}

/** Returns the records to store for `backupItem`: none when the phone's version is kept as it is. */
function planItem(backupItem: Item, phone: PhoneState, mode: RestoreMode): PlannedItem[] {
  const backupItemId = backupItem.id;
  const id = phone.protectedItemIds.has(backupItemId)
    ? getSubstituteId(backupItemId)
    : backupItemId;
  const phoneItem = phone.items.get(id);
  const restoredItem = { item: { ...backupItem, id }, backupItemId, phoneItemId: phoneItem?.id };

  if (!phoneItem || mode === 'replace') {
    return [restoredItem];
  }
  if (!isAfter(backupItem.updatedAt, phoneItem.updatedAt)) {
    return phone.repairableItemIds.has(id) ? [{ ...restoredItem, item: phoneItem }] : [];
  }
  return hasExtraPhoto(phoneItem, backupItem)
    ? [restoredItem, planArchivedCopy(phoneItem)]
    : [restoredItem];
}

/** Items that are already active stay active; the newest of the others fill the remaining slots. */
function findItemsOverCap(plannedItems: Item[], unchangedItems: Item[], phone: PhoneState): Item[] {
  const newlyActiveItems = plannedItems
    .filter((item) => item.status === 'active' && phone.items.get(item.id)?.status !== 'active')
    .sort((first, second) => compareDesc(first.createdAt, second.createdAt));
  const alreadyActiveCount =
    countActiveItems([...unchangedItems, ...plannedItems]) - newlyActiveItems.length;
  return newlyActiveItems.slice(getRemainingActiveCapacity(alreadyActiveCount, phone.isPro));
}

function planPreferences(manifest: Manifest, phone: PhoneState, mode: RestoreMode) {
  if (!phone.preferences) {
    return undefined;
  }
  const { settings, templates, presets } = manifest;
  return mode === 'replace'
    ? { settings, templates, presets }
    : mergePreferences(phone.preferences, manifest, phone.defaultSettings);
}

/** Decides what restoring `manifest` changes. The preview and the restore both use it. */
export function planRestore(manifest: Manifest, phone: PhoneState, mode: RestoreMode): RestorePlan {
  const plannedItems = manifest.items.flatMap((item) => planItem(item, phone, mode));
  const records = plannedItems.map(({ item }) => item);
  const plannedIds = new Set(records.map((item) => item.id));
  const otherItems = [...phone.items.values()].filter((item) => !plannedIds.has(item.id));
  const unchangedItems = mode === 'merge' ? otherItems : [];
  const removedItems = mode === 'replace' ? otherItems : [];
  const itemsOverCap = new Set(findItemsOverCap(records, unchangedItems, phone));

  const added = plannedItems.filter(({ phoneItemId }) => phoneItemId === undefined).length;
  const copied = plannedItems.filter(({ backupItemId }) => backupItemId === undefined).length;
  const updated = plannedItems.length - added - copied;
  const kept = manifest.items.length - added - updated;

  return {
    items: plannedItems.map(({ item, ...sources }) => ({
      item: itemsOverCap.has(item) ? { ...item, status: 'archived' } : item,
      ...sources,
    })),
    removedItemIds: removedItems.map((item) => item.id),
    preferences: planPreferences(manifest, phone, mode),
    counts: {
      added,
      updated,
      kept,
      copied,
      removed: removedItems.length,
      archived: itemsOverCap.size,
    },
  };
}
