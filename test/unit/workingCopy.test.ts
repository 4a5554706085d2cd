import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';

import { withDisposal } from '../../imaging/disposal';
import { decodeImage } from '../../imaging/images';
import { DERIVED_DIRECTORY, getItemFilePath } from '../../services/paths';
import type { Photo } from '../../types/item';
import { createImportContext, type ImportContext } from '../support/importContext';
import { createQuadrantPhoto, measureQuadrantError } from '../support/quadrantPhotos';

let context: ImportContext;
let photo: Photo;
beforeEach(async () => {
  context = await createImportContext();
  photo = await context.importBytes(await createQuadrantPhoto(5000, 200).jpeg().toBuffer());
});

test.each([
  { minLongEdge: 300, expectedWidth: 512 },
  { minLongEdge: 513, expectedWidth: 2048 },
  { minLongEdge: 2049, expectedWidth: 4096 },
  { minLongEdge: 9000, expectedWidth: 4096 },
])(
  '$minLongEdge px selects the $expectedWidth px level',
  async ({ minLongEdge, expectedWidth }) => {
    const { width } = await sharp(await context.readWorkingCopy(photo, minLongEdge)).metadata();
    expect(width).toBe(expectedWidth);
  },
);

test('a small original is not enlarged', async () => {
  const smallPhoto = await context.importBytes(
    await createQuadrantPhoto(96, 128).jpeg().toBuffer(),
  );
  const metadata = await sharp(await context.readWorkingCopy(smallPhoto, 4096)).metadata();
  expect(metadata).toMatchObject({ width: 96, height: 128 });
});

test('thumbnails and exports need no decoding after the import', async () => {
  const decodeSpy = vi.spyOn(context.services.photoDecoder, 'createUprightCopy');
  await context.readWorkingCopy(photo, 512);
  await context.readWorkingCopy(photo, 2048);
  expect(decodeSpy).not.toHaveBeenCalled();
});

test('an sRGB JPEG within 4096 px is its own large level', async () => {
  const original = await createQuadrantPhoto(3000, 200).withIccProfile('srgb').jpeg().toBuffer();
  const largeLevel = await context.readWorkingCopy(await context.importBytes(original), 4096);
  expect(original.equals(largeLevel)).toBe(true);
});

test('the large level of a sideways JPEG is upright in Skia', async () => {
  const { skia } = context.services;
  const original = createQuadrantPhoto(200, 3000).rotate(270).withMetadata({ orientation: 6 });
  const sidewaysPhoto = await context.importBytes(await original.jpeg().toBuffer());

  const largeLevel = await context.readWorkingCopy(sidewaysPhoto, 4096);

  const png = withDisposal((track) => track(decodeImage(skia, largeLevel)).encodeToBytes());
  expect(await measureQuadrantError(png)).toBeLessThan(5);
});

test('the large level of a Display P3 JPEG is converted', async () => {
  const original = await createQuadrantPhoto(2100, 64).withIccProfile('p3').jpeg().toBuffer();
  const largeLevel = await context.readWorkingCopy(await context.importBytes(original), 4096);
  expect(await measureQuadrantError(largeLevel)).toBeLessThan(5);
});

test('concurrent requests share one build', async () => {
  const decodeSpy = vi.spyOn(context.services.photoDecoder, 'createUprightCopy');
  await Promise.all([context.readWorkingCopy(photo, 4096), context.readWorkingCopy(photo, 4096)]);
  expect(decodeSpy).toHaveBeenCalledOnce();
});

test('a purged copy is rebuilt identically', async () => {
  const expectedBytes = await context.readWorkingCopy(photo, 512);
  await context.fileStore.remove(DERIVED_DIRECTORY);
  expect(await context.readWorkingCopy(photo, 512)).toEqual(expectedBytes);
});

test('a level whose original is gone rejects with photoMissing', async () => {
  await context.fileStore.remove(getItemFilePath(context.itemId, photo.originalUri));
  await expect(context.readWorkingCopy(photo, 4096)).rejects.toMatchObject({
    code: 'photoMissing',
  });
});
