import { expect, test } from 'vitest';

import type { Item } from '../../types/item';
import { getDefaultTemplate } from '../../utils/defaultPreferences';
import { createItem } from '../../utils/item';
import { addPhoto } from '../../utils/itemPhotos';
import { findPreviousSlotPhoto, listOverlayPhotos } from '../../utils/overlayPhotos';
import { deselectPhoto } from '../../utils/selection';
import { buildPhoto } from '../support/buildItem';

function createShotItem(dayOfMonth: number, slotNames: string[]): Item {
  const emptyItem = createItem(getDefaultTemplate(), 'cm', new Date(2025, 0, dayOfMonth));
  const photos = slotNames.map((slotName) =>
    buildPhoto({ slotId: emptyItem.slots.find((slot) => slot.name === slotName)!.id }),
  );
  return photos.reduce(addPhoto, emptyItem);
}

function findPreviousFrontPhoto(otherItems: Item[]) {
  const currentItem = createShotItem(10, ['Front']);
  const items = [...otherItems, currentItem];
  return findPreviousSlotPhoto(items, currentItem, currentItem.slots[0]!)?.photo;
}

test('offers the same slot of the latest earlier item', () => {
  const previousItem = createShotItem(9, ['Back', 'Front']);
  const items = [createShotItem(8, ['Front']), previousItem, createShotItem(11, ['Front'])];
  expect(findPreviousFrontPhoto(items)).toBe(previousItem.photos[1]);
});

test('looks further back when the previous item lacks the slot', () => {
  const olderItem = createShotItem(8, ['Front']);
  expect(findPreviousFrontPhoto([olderItem, createShotItem(9, ['Back'])])).toBe(
    olderItem.photos[0],
  );
});

test('prefers a selected photo to an unselected one', () => {
  const item = createShotItem(9, ['Front', 'Front']);
  expect(findPreviousFrontPhoto([deselectPhoto(item, item.photos[0]!.id)])).toBe(item.photos[1]);
});

test('offers nothing for the first item', () => {
  expect(findPreviousFrontPhoto([])).toBeUndefined();
});

test('the picker lists the newest item first', () => {
  const olderItem = createShotItem(1, ['Front']);
  const newerItem = createShotItem(2, ['Front', 'Back']);
  const photos = listOverlayPhotos([olderItem, newerItem]).map(({ photo }) => photo);
  expect(photos).toEqual([...newerItem.photos, ...olderItem.photos]);
});
