import { i18n } from '../locales/i18n';
import type { Item, Photo, ShotSlot, SlotState } from '../types/item';

type Checklist = Pick<Item, 'slots' | 'photos'>;

export interface ChecklistProgress {
  doneCount: number;
  totalCount: number;
}

/** A `slotId` of undefined selects the photos that belong to no slot. */
export function getSlotPhotos(item: Checklist, slotId: string | undefined): Photo[] {
  return item.photos.filter((photo) => photo.slotId === slotId);
}

export function findPhotoSlot(item: Checklist, photo: Photo): ShotSlot | undefined {
  return item.slots.find((slot) => slot.id === photo.slotId);
}

export function getSlotState(item: Checklist, slot: ShotSlot): SlotState {
  if (getSlotPhotos(item, slot.id).length > 0) {
    return 'captured';
  }
  return slot.isSkipped ? 'skipped' : 'pending';
}

export function getPendingSlots(item: Checklist): ShotSlot[] {
  return item.slots.filter((slot) => getSlotState(item, slot) === 'pending');
}

export function getChecklistProgress(item: Checklist): ChecklistProgress {
  const totalCount = item.slots.length;
  return { doneCount: totalCount - getPendingSlots(item).length, totalCount };
}

export function setSlotSkipped(item: Item, slotId: string | undefined, isSkipped: boolean): Item {
  const slots = item.slots.map((slot) => (slot.id === slotId ? { ...slot, isSkipped } : slot));
  return { ...item, slots };
}

/** The slot's name, numbered from the second photo of the slot. */
export function getPhotoName(item: Checklist, photo: Photo): string {
  const name = findPhotoSlot(item, photo)?.name ?? i18n.t('item.shots.noSlot');
  const indexInSlot = getSlotPhotos(item, photo.slotId).findIndex(({ id }) => id === photo.id);
  return indexInSlot > 0
    ? i18n.t('item.shots.numberedPhoto', { name, number: indexInSlot + 1 })
    : name;
}
