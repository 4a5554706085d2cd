import { orderBy } from 'es-toolkit/array';

import { i18n } from '../locales/i18n';
import type { Unit } from '../types/facts';
import type { Item } from '../types/item';
import type { ShotTemplate } from '../types/preferences';
import { createId } from './createId';

/** The item gets its own copy of the slots, so later edits to `template` do not affect it. */
export function createItem(template: ShotTemplate, unit: Unit, now: Date = new Date()): Item {
  return {
    id: createId(now.getTime()),
    title: '',
    templateId: template.id,
    status: 'active',
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    slots: template.slots.map((slot) => ({ ...slot, id: createId(), isSkipped: false })),
    photos: [],
    selectedPhotoIds: [],
    facts: { measurements: [], unit },
    listingText: { edited: false },
  };
}

/** For display only: the placeholder for a blank title is never exported. */
export function getDisplayTitle(item: Pick<Item, 'title'>): string {
  return item.title.trim() || i18n.t('common.untitled');
}

export function sortNewestFirst(items: Iterable<Item>): Item[] {
  return orderBy([...items], ['createdAt', 'id'], ['desc', 'desc']);
}
