import type { Edit } from '../types/edit';
import type { Item, Photo } from '../types/item';
import { setSlotSkipped } from './checklist';
import { deselectPhoto, selectPhoto } from './selection';

export function findPhoto(item: Item, photoId: string): Photo | undefined {
  return item.photos.find((photo) => photo.id === photoId);
}

/** Adds `photo`, unskips its slot and selects it unless the selection is full. */
export function addPhoto(item: Item, photo: Photo): Item {
  const itemWithPhoto = { ...item, photos: [...item.photos, photo] };
  return selectPhoto(setSlotSkipped(itemWithPhoto, photo.slotId, false), photo);
}

export function removePhoto(item: Item, photoId: string): Item {
  const photos = item.photos.filter((photo) => photo.id !== photoId);
  return deselectPhoto({ ...item, photos }, photoId);
}

function patchPhoto(item: Item, photoId: string, patch: Partial<Photo>): Item {
  const photos = item.photos.map((photo) =>
    photo.id === photoId ? { ...photo, ...patch } : photo,
  );
  return { ...item, photos };
}

export function movePhotoToSlot(item: Item, photoId: string, slotId: string | undefined): Item {
  return setSlotSkipped(patchPhoto(item, photoId, { slotId }), slotId, false);
}

/** An `edit` of undefined returns the photo to its original state. */
export function setPhotoEdit(item: Item, photoId: string, edit: Edit | undefined): Item {
  return patchPhoto(item, photoId, { edit });
}
