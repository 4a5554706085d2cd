import { MAX_SELECTED_PHOTOS } from '../constants/limits';
import type { Item, Photo } from '../types/item';
import { moveElement } from './lists';

/** The selected photos in buyer order. */
export function getSelectedPhotos(item: Pick<Item, 'photos' | 'selectedPhotoIds'>): Photo[] {
  return item.selectedPhotoIds.flatMap((id) => item.photos.filter((photo) => photo.id === id));
}

export function getCoverPhoto(item: Item): Photo | undefined {
  return getSelectedPhotos(item)[0] ?? item.photos[0];
}

export function isSelectionFull(item: Item): boolean {
  return item.selectedPhotoIds.length >= MAX_SELECTED_PHOTOS;
}

/** Photos with no slot sort after every slot. */
function getShotIndex(item: Item, photo: Photo): number {
  const slotIndex = item.slots.findIndex((slot) => slot.id === photo.slotId);
  return slotIndex === -1 ? item.slots.length : slotIndex;
}

/**
 * Inserts `photo` after the last selected photo of the same or an earlier slot. That keeps shot
 * order, and preserves the relative order of a selection that was reordered by hand.
 */
export function selectPhoto(item: Item, photo: Photo): Item {
  if (isSelectionFull(item) || item.selectedPhotoIds.includes(photo.id)) {
    return item;
  }
  const shotIndex = getShotIndex(item, photo);
  const previousIndex = getSelectedPhotos(item).findLastIndex(
    (selectedPhoto) => getShotIndex(item, selectedPhoto) <= shotIndex,
  );
  const selectedPhotoIds = [...item.selectedPhotoIds];
  selectedPhotoIds.splice(previousIndex + 1, 0, photo.id);
  return { ...item, selectedPhotoIds };
}

export function deselectPhoto(item: Item, photoId: string): Item {
  return { ...item, selectedPhotoIds: item.selectedPhotoIds.filter((id) => id !== photoId) };
}

export function moveSelectedPhoto(item: Item, photoId: string, targetIndex: number): Item {
  const sourceIndex = item.selectedPhotoIds.indexOf(photoId);
  if (sourceIndex === -1) {
    return item;
  }
  return {
    ...item,
    selectedPhotoIds: moveElement(item.selectedPhotoIds, sourceIndex, targetIndex),
  };
}
