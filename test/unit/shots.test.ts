import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Item } from '../../types/item';
import { getChecklistProgress, getSlotState, setSlotSkipped } from '../../utils/checklist';
import { addPhoto, movePhotoToSlot, removePhoto } from '../../utils/itemPhotos';
import { getCoverPhoto, getSelectedPhotos, moveSelectedPhoto } from '../../utils/selection';
import { buildItem, buildPhoto } from '../support/buildItem';

const blankItem = buildItem();
const [frontSlot, backSlot] = blankItem.slots;

function addPhotos(item: Item, slotIndexes: number[]) {
  return slotIndexes.reduce(
    (result, slotIndex) => addPhoto(result, buildPhoto({ slotId: item.slots[slotIndex].id })),
    item,
  );
}

describe('checklist', () => {
  it('counts captured and skipped slots as done', () => {
    const item = setSlotSkipped(addPhotos(blankItem, [0, 0]), backSlot.id, true);
    expect(getChecklistProgress(item)).toEqual({ doneCount: 2, totalCount: 6 });
  });

  it('makes a skipped slot pending after its photo is added and removed', () => {
    const item = addPhotos(setSlotSkipped(blankItem, frontSlot.id, true), [0]);
    const emptiedItem = removePhoto(item, item.photos[0].id);
    expect(getSlotState(emptiedItem, emptiedItem.slots[0])).toBe('pending');
  });

  it('follows a photo that moves to another slot', () => {
    const item = addPhotos(blankItem, [0]);
    const movedItem = movePhotoToSlot(item, item.photos[0].id, backSlot.id);
    const states = [frontSlot, backSlot].map((slot) => getSlotState(movedItem, slot));
    expect(states).toEqual(['pending', 'captured']);
  });
});

describe('selection', () => {
  it('is in shot order whatever order the photos were added in', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(5), { maxLength: 12 }), (slotIndexes) => {
        const selectedPhotos = getSelectedPhotos(addPhotos(blankItem, slotIndexes));
        const expectedSlotIds = slotIndexes.toSorted().map((index) => blankItem.slots[index].id);
        expect(selectedPhotos.map((photo) => photo.slotId)).toEqual(expectedSlotIds);
      }),
    );
  });

  it('keeps a thirteenth photo unselected', () => {
    const item = addPhotos(blankItem, Array(13).fill(0));
    expect([item.photos.length, item.selectedPhotoIds.length]).toEqual([13, 12]);
  });

  it('moves one photo and keeps the order of the others', () => {
    const item = addPhotos(blankItem, [0, 1, 2, 3, 4, 5]);
    fc.assert(
      fc.property(fc.nat(5), fc.nat(5), (sourceIndex, targetIndex) => {
        const photoId = item.selectedPhotoIds[sourceIndex];
        expect(moveSelectedPhoto(item, photoId, targetIndex).selectedPhotoIds).toEqual(
          item.selectedPhotoIds.toSpliced(sourceIndex, 1).toSpliced(targetIndex, 0, photoId),
        );
      }),
    );
  });

  it('makes the first selected photo the cover', () => {
    const item = addPhotos(blankItem, [0, 1]);
    expect(getCoverPhoto(moveSelectedPhoto(item, item.photos[1].id, 0))).toBe(item.photos[1]);
  });
});
