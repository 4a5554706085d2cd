import type { PublicFacts } from '../../types/facts';
import type { Item, Photo } from '../../types/item';
import { findPhotoSlot } from '../../utils/checklist';
import { getListingText } from '../../utils/listingText';
import { getPublicFacts } from '../../utils/publicFacts';
import { getSelectedPhotos } from '../../utils/selection';

/** All that export code can read of an item. It has no field that could hold private notes. */
export interface PackSource {
  itemId: string;
  /** Empty for an untitled item. */
  title: string;
  /** In buyer order. `slotName` is empty for a photo with no slot. */
  shots: { photo: Photo; slotName: string }[];
  facts: PublicFacts;
  listingText: string;
}

export function createPackSource(item: Item): PackSource {
  return {
    itemId: item.id,
    title: item.title.trim(),
    shots: getSelectedPhotos(item).map((photo) => ({
      photo,
      slotName: findPhotoSlot(item, photo)?.name ?? '',
    })),
    facts: getPublicFacts(item.facts),
    listingText: getListingText(item),
  };
}
