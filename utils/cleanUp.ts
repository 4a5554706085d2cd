import type { Item, Photo } from '../types/item';
import { getSlotPhotos } from './checklist';

/** The unedited photos of whole-garment slots, in shot order. */
export function getCleanUpCandidates(item: Item): Photo[] {
  return item.slots
    .filter((slot) => slot.isWholeGarment)
    .flatMap((slot) => getSlotPhotos(item, slot.id))
    .filter((photo) => !photo.edit);
}
