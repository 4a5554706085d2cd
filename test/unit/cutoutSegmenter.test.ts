import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { createFixedMaskSegmenter } from '../../dev/standIns/segmenters';
import type { Segmenter } from '../../services/interfaces';
import {
  drawReferenceMask,
  drawScene,
  GARMENT_OUTLINES,
  SCENE_WIDTH,
  type SceneGarment,
} from '../support/cutoutScenes';
import { createNodeSegmenter, segmentBytes } from '../support/modelRuntime';
import { loadSkia } from '../support/skia';

const MASK_WIDTH = 1536;
const SHIRT: SceneGarment = { outline: GARMENT_OUTLINES.shirt, color: '#27457a' };
/** The length of the shirt's outline in mask pixels, rounded. */
const SHIRT_PERIMETER = 5000;

let segmenter: Segmenter;

beforeAll(async () => {
  segmenter = await createNodeSegmenter();
});

function decodeAlpha(png: Uint8Array): Promise<Buffer> {
  return sharp(png).extractChannel('alpha').raw().toBuffer();
}

async function segmentScene(garment: SceneGarment): Promise<Buffer> {
  return decodeAlpha(await segmentBytes(segmenter, await drawScene(garment)));
}

/** `x` and `y` are scene coordinates. */
function getAlphaAt(alpha: Buffer, x: number, y: number): number | undefined {
  const scale = MASK_WIDTH / SCENE_WIDTH;
  return alpha[Math.round(y * scale) * MASK_WIDTH + Math.round(x * scale)];
}

describe('the mask of a shirt on a wooden floor', () => {
  let png: Uint8Array;
  let alpha: Buffer;
  let reference: Buffer;

  beforeAll(async () => {
    png = await segmentBytes(segmenter, await drawScene(SHIRT));
    alpha = await decodeAlpha(png);
    reference = await drawReferenceMask(SHIRT.outline, MASK_WIDTH);
  });

  function countPixels(predicate: (actual: number, expected: number) => boolean): number {
    return alpha.reduce(
      (count, actual, index) => count + Number(predicate(actual, reference[index] ?? 0)),
      0,
    );
  }

  it("is a 2048 px PNG with the photo's aspect ratio", async () => {
    expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 1536, height: 2048 });
  });

  it('leaves the fabric fully opaque, to within an average of 1 px of its edge', () => {
    expect(countPixels((actual, expected) => expected === 255 && actual < 255)).toBeLessThan(
      SHIRT_PERIMETER,
    );
  });

  it('keeps a rim of floor that averages under a quarter of a pixel', () => {
    expect(countPixels((actual, expected) => expected === 0 && actual > 0)).toBeLessThan(
      SHIRT_PERIMETER / 4,
    );
  });

  it('has an edge that is antialiased but not blurred', () => {
    const edgeWidth = countPixels((actual) => actual > 0 && actual < 255) / SHIRT_PERIMETER;

    expect(edgeWidth).toBeGreaterThan(0.5);
    expect(edgeWidth).toBeLessThan(2.5);
  });
});

describe('the segmenter', () => {
  it('keeps a print in the colour of the floor, and the shirt around it', async () => {
    const decoration =
      '<circle cx="300" cy="380" r="70" fill="#c9a77c" stroke="white" stroke-width="8"/>';

    const alpha = await segmentScene({ ...SHIRT, decoration });

    expect([getAlphaAt(alpha, 300, 380), getAlphaAt(alpha, 300, 560)]).toEqual([255, 255]);
  });

  it('keeps both halves of a two-colour shirt', async () => {
    const decoration = '<rect y="420" width="600" height="380" fill="#eeeae2"/>';

    const alpha = await segmentScene({ ...SHIRT, decoration });

    expect([getAlphaAt(alpha, 300, 300), getAlphaAt(alpha, 300, 600)]).toEqual([255, 255]);
  });

  it('opens no holes in high-contrast stripes', async () => {
    const decoration =
      '<path d="M300 0 V800" stroke="#eee" stroke-width="600" stroke-dasharray="12 14"/>';

    const alpha = await segmentScene({
      outline: GARMENT_OUTLINES.sweater,
      color: '#222',
      decoration,
    });

    const body = await sharp(alpha, { raw: { width: MASK_WIDTH, height: 2048, channels: 1 } })
      .extract({ left: 460, top: 480, width: 616, height: 1100 })
      .toBuffer();
    expect(new Set(body)).toEqual(new Set([255]));
  });

  it('keeps thin straps', async () => {
    const alpha = await segmentScene({ outline: GARMENT_OUTLINES.camisole, color: '#7c1f3a' });

    expect([getAlphaAt(alpha, 214, 200), getAlphaAt(alpha, 386, 200)]).toEqual([255, 255]);
  });

  it('removes the floor between the sleeves and the body', async () => {
    const alpha = await segmentScene({ outline: GARMENT_OUTLINES.sweater, color: '#2f5d46' });

    expect([getAlphaAt(alpha, 155, 440), getAlphaAt(alpha, 445, 440)]).toEqual([0, 0]);
  });

  it('keeps both shoes of a pair', async () => {
    const decoration = [190, 410]
      .map((x) => `<ellipse cx="${x}" cy="520" rx="38" ry="95" fill="#77706a"/>`)
      .join('');

    const alpha = await segmentScene({
      outline: GARMENT_OUTLINES.shoes,
      color: '#222',
      decoration,
    });

    expect([190, 300, 410].map((x) => getAlphaAt(alpha, x, 350))).toEqual([255, 0, 255]);
  });

  it('rejects a photo of only floor', async () => {
    await expect(segmentBytes(segmenter, await drawScene(null))).rejects.toMatchObject({
      code: 'cutoutFailed',
    });
  });

  it('rejects a photo of only fabric', async () => {
    const photo = await drawScene({ ...SHIRT, outline: 'M0 0 H600 V800 H0 Z' });

    await expect(segmentBytes(segmenter, photo)).rejects.toMatchObject({ code: 'cutoutFailed' });
  });

  it('rejects bytes that are not an image', async () => {
    await expect(segmentBytes(segmenter, new Uint8Array(64))).rejects.toMatchObject({
      code: 'damagedPhoto',
    });
  });
});

describe('the fixed-mask stand-in', () => {
  it('keeps the centre of any photo', async () => {
    const standIn = createFixedMaskSegmenter(await loadSkia());

    const alpha = await decodeAlpha(await segmentBytes(standIn, await drawScene(null)));

    expect([getAlphaAt(alpha, 300, 400), getAlphaAt(alpha, 100, 100)]).toEqual([255, 0]);
  });
});
