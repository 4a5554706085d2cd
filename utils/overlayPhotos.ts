import { i18n } from '../locales/i18n';
import type { Item, Photo, ShotSlot } from '../types/item';
import { findPhotoSlot } from './checklist';
import { getDisplayTitle, sortNewestFirst } from './item';
import { getSelectedPhotos } from './selection';
import { foldText } from './text';

export interface OverlayPhoto {
  item: Item;
  photo: Photo;
}

export function getOverlayCaption({ item, photo }: OverlayPhoto) {
  return {
    slotName: findPhotoSlot(item, photo)?.name ?? i18n.t('camera.overlay.noSlot'),
    title: getDisplayTitle(item),
  };
}

export function listOverlayPhotos(items: Iterable<Item>): OverlayPhoto[] {
  return sortNewestFirst(items).flatMap((item) => item.photos.map((photo) => ({ item, photo })));
}

/**
 * Returns the photo of the same slot from the latest earlier item that has one, preferring a
 * selected photo. Slots match by name, because each item has its own slot ids.
 */
export function findPreviousSlotPhoto(
  items: Iterable<Item>,
  currentItem: Item,
  slot: ShotSlot,
): OverlayPhoto | undefined {
  const earlierItems = [...items].filter((item) => item.createdAt < currentItem.createdAt);
  for (const item of sortNewestFirst(earlierItems)) {
    const photo = [...getSelectedPhotos(item), ...item.photos].find(
      (candidate) => foldText(findPhotoSlot(item, candidate)?.name ?? '') === foldText(slot.name),
    );
    if (photo) {
      return { item, photo };
    }
  }
  return undefined;
}
