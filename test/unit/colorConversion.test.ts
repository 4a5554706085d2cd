import fc from 'fast-check';
import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';

import { parseColorProfile } from '../../imaging/colorProfile';
import { convertToSrgb } from '../../imaging/convertToSrgb';
import { withDisposal } from '../../imaging/disposal';
import { decodeImage } from '../../imaging/images';
import { createImportContext, type ImportContext } from '../support/importContext';
import { createQuadrantPhoto, measureQuadrantError } from '../support/quadrantPhotos';

const MAX_CHANNEL_ERROR = 5;

let context: ImportContext;
beforeEach(async () => {
  context = await createImportContext();
});

function createP3Photo(format: 'jpeg' | 'png'): Promise<Buffer> {
  const photo = createQuadrantPhoto(600, 64).withIccProfile('p3');
  return (format === 'jpeg' ? photo.jpeg({ quality: 100 }) : photo.png()).toBuffer();
}

/** Builds a profile with only the tags that `parseColorProfile` reads. */
function createGammaProfile(colorants: number[][], gamma: number): Buffer {
  const profile = Buffer.alloc(300);
  const signatures = ['rXYZ', 'gXYZ', 'bXYZ', 'rTRC'];
  const getTagOffset = (tagIndex: number) => 200 + tagIndex * 20;
  profile.writeUInt32BE(signatures.length, 128);
  signatures.forEach((signature, tagIndex) => {
    profile.write(signature, 132 + tagIndex * 12);
    profile.writeUInt32BE(getTagOffset(tagIndex), 136 + tagIndex * 12);
  });
  colorants.forEach((xyz, tagIndex) =>
    xyz.forEach((value, index) =>
      profile.writeInt32BE(Math.round(value * 65536), getTagOffset(tagIndex) + 8 + index * 4),
    ),
  );
  profile.write('curv', getTagOffset(3));
  profile.writeUInt32BE(1, getTagOffset(3) + 8);
  profile.writeUInt16BE(Math.round(gamma * 256), getTagOffset(3) + 12);
  return profile;
}

const createPixel = (rgb: ArrayLike<number>) =>
  sharp(Uint8Array.from(rgb), { raw: { width: 1, height: 1, channels: 3 } });

async function convertPixel(rgb: ArrayLike<number>, iccProfile: Buffer): Promise<number[]> {
  const { skia } = context.services;
  const untaggedPng = await createPixel(rgb).png().toBuffer();
  const convertedPng = withDisposal((track) => {
    const image = track(decodeImage(skia, untaggedPng));
    return track(convertToSrgb(skia, image, parseColorProfile(iccProfile)!)).encodeToBytes();
  });
  return [...(await sharp(convertedPng).removeAlpha().raw().toBuffer())];
}

test.each(['jpeg', 'png'] as const)(
  'Display P3 pixels that the decoder leaves unconverted in a %s become sRGB',
  async (format) => {
    const decodeSpy = vi.spyOn(context.services.photoDecoder, 'createUprightCopy');
    const photo = await context.importBytes(await createP3Photo(format));

    const decoderOutput = await decodeSpy.mock.results[0]!.value;
    expect(await measureQuadrantError(decoderOutput)).toBeGreaterThan(20);
    const workingCopy = await context.readWorkingCopy(photo);
    expect(await measureQuadrantError(workingCopy)).toBeLessThan(MAX_CHANNEL_ERROR);
  },
);

test('the level derived from a converted copy is not converted again', async () => {
  const photo = await context.importBytes(await createP3Photo('jpeg'));
  const smallCopy = await context.readWorkingCopy(photo, 512);
  expect(await measureQuadrantError(smallCopy)).toBeLessThan(MAX_CHANNEL_ERROR);
});

test('the output of a decoder that converts by itself is kept unchanged', async () => {
  const p3Photo = await createP3Photo('jpeg');
  const convertedCopy = await sharp(p3Photo).withIccProfile('srgb').jpeg().toBuffer();
  vi.spyOn(context.services.photoDecoder, 'createUprightCopy').mockResolvedValue(convertedCopy);

  const photo = await context.importBytes(p3Photo);

  expect(convertedCopy.equals(await context.readWorkingCopy(photo))).toBe(true);
});

test('conversion keeps the colour and alpha of translucent pixels', async () => {
  const translucentPhoto = createQuadrantPhoto().ensureAlpha(0.8).withIccProfile('p3');
  const photo = await context.importBytes(await translucentPhoto.png().toBuffer());

  const workingCopy = await context.readWorkingCopy(photo);

  expect((await sharp(workingCopy).stats()).channels[3]).toMatchObject({ min: 204, max: 204 });
  expect(await measureQuadrantError(workingCopy)).toBeLessThan(MAX_CHANNEL_ERROR);
});

test('conversion inverts an independent sRGB to Display P3 conversion', async () => {
  // Near 0, one 8-bit step of Display P3 spans many sRGB steps.
  const channel = fc.integer({ min: 64, max: 255 });
  await fc.assert(
    fc.asyncProperty(fc.tuple(channel, channel, channel), async (expectedRgb) => {
      const p3Png = await createPixel(expectedRgb).withIccProfile('p3').png().toBuffer();
      const p3Rgb = await sharp(p3Png, { ignoreIcc: true }).raw().toBuffer();
      const rgb = await convertPixel(p3Rgb, (await sharp(p3Png).metadata()).icc!);
      const channelErrors = rgb.map((value, index) => Math.abs(value - expectedRgb[index]!));
      expect(Math.max(...channelErrors)).toBeLessThanOrEqual(3);
    }),
    { numRuns: 30 },
  );
});

test('a gamma profile, Adobe RGB, maps its encoding of sRGB red back to red', async () => {
  const colorants = [
    [0.60974, 0.31111, 0.01947],
    [0.20528, 0.62567, 0.06087],
    [0.14919, 0.06322, 0.74457],
  ];
  expect(await convertPixel([219, 0, 0], createGammaProfile(colorants, 2.2))).toEqual([255, 0, 0]);
});

test('a profile cut off before its tags is ignored', async () => {
  const { icc } = await sharp(await createP3Photo('jpeg')).metadata();
  fc.assert(
    fc.property(fc.nat(200), (length) => {
      expect(parseColorProfile(icc!.subarray(0, length))).toBeUndefined();
    }),
  );
});
