import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { encodePackImage, listPackImages } from '../../services/pack/packImages';
import { createPackSource } from '../../services/pack/packSource';
import { getPromoSubtitle } from '../../services/pack/packText';
import type { Item } from '../../types/item';
import { createMemoryFileStore } from '../support/memoryStorage';
import {
  createPackEnvironment,
  createSolidPhotoUri,
  type PackEnvironment,
  SMALL_EXPORT_SETTINGS,
} from '../support/packEnvironment';

const SETTINGS = { ...SMALL_EXPORT_SETTINGS, promoCard: true };
const EDGE = SETTINGS.longEdge;
const MAX_PANEL_LUMINANCE = 64;

let environment: PackEnvironment;
let item: Item;

beforeAll(async () => {
  environment = await createPackEnvironment(createMemoryFileStore());
  item = await environment.addItem({}, [await createSolidPhotoUri()]);
});

/** Returns one luminance byte per pixel. */
async function renderCard(title: string): Promise<Buffer> {
  const images = listPackImages(
    environment.services,
    createPackSource({ ...item, title }),
    SETTINGS,
  );
  return sharp(await encodePackImage(images.at(-1)!, SETTINGS))
    .greyscale()
    .raw()
    .toBuffer();
}

/** Counts the dark pixels of column `x`. Beside the photo, only the bare panel is dark. */
function measurePanelHeight(card: Buffer, x = 0): number {
  const column = Array.from({ length: EDGE }, (_, y) => card[y * EDGE + x]!);
  return column.filter((luminance) => luminance < MAX_PANEL_LUMINANCE).length;
}

test('the card is square whatever the export ratio', async () => {
  expect((await renderCard('Coat')).length).toBe(EDGE * EDGE);
});

test('an untitled item with no facts has no text panel', async () => {
  expect(measurePanelHeight(await renderCard(''))).toBe(0);
});

test.each([
  ['many words', 'Vintage wool coat '.repeat(40)],
  ['one word', 'W'.repeat(300)],
])('a long title of %s wraps inside the margins', async (_, title) => {
  const card = await renderCard(title);
  const panelHeight = measurePanelHeight(card);
  expect(panelHeight).toBeGreaterThan(measurePanelHeight(await renderCard('Coat')));
  expect(panelHeight).toBeLessThan(EDGE / 2);
  for (let x = EDGE - 40; x < EDGE; x += 1) {
    expect(measurePanelHeight(card, x)).toBe(panelHeight);
  }
});

// Missing glyphs would draw the same replacement box for both titles.
test.each([
  ['Latin', 'łő', 'ğș'],
  ['Greek', 'λΩ', 'άξ'],
  ['Cyrillic', 'Жя', 'їЮ'],
])('the bundled font has %s glyphs', async (_, firstTitle, secondTitle) => {
  expect((await renderCard(firstTitle)).equals(await renderCard(secondTitle))).toBe(false);
});

test('the subtitle holds the brand, size and condition, and no other fact', () => {
  const facts = {
    ...item.facts,
    brand: 'Arket',
    size: 'M',
    material: 'Wool',
    condition: 'good' as const,
  };
  expect(getPromoSubtitle(createPackSource({ ...item, facts }))).toBe(
    'Arket  ·  Size: M  ·  Condition: Good',
  );
});
