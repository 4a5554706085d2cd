import type { ImageInfo, SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';

import { AppError } from '../types/errors';
import type { Rect, Size } from '../types/geometry';
import type { SkiaApi } from '../types/skia';
import { type Track, withDisposal } from './disposal';
import type { MaskGrid } from './maskRuns';
import { createRect } from './rects';
import { AlphaType, ColorType } from './skiaEnums';

export function getImageSize(image: SkImage): Size {
  'worklet';
  return { width: image.width(), height: image.height() };
}

/** The caller disposes the result. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const image = withDisposal((track) => {
    // Native Skia reads the whole underlying buffer of a view, so `bytes` is copied.
    const data = track(skia.Data.fromBytes(new Uint8Array(bytes)));
    // It also decodes lazily, and again on every draw when the pixels exceed its cache.
    const lazyImage = skia.Image.MakeImageFromEncoded(data);
    return lazyImage && track(lazyImage).makeNonTextureImage();
  });
  if (!image) {
    throw new AppError('damagedPhoto');
  }
  return image;
}

/** `pixels` must fill its buffer, with no padding between rows. The caller disposes the result. */
export function createImage(skia: SkiaApi, info: ImageInfo, pixels: Uint8Array): SkImage {
  const image = withDisposal((track) =>
    skia.Image.MakeImage(info, track(skia.Data.fromBytes(pixels)), pixels.length / info.height),
  );
  if (!image) {
    throw new Error(`Image.MakeImage failed: info=${JSON.stringify(info)}`);
  }
  return image;
}

/** The caller disposes the result. */
export function createGreyscaleImage(skia: SkiaApi, { width, height, values }: MaskGrid): SkImage {
  const info = { width, height, colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };
  return createImage(skia, info, values);
}

/** Returns a transparent CPU surface, which the caller disposes. */
export function createSurface(skia: SkiaApi, { width, height }: Size): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Surface.Make failed: width=${width} height=${height}`);
  }
  return surface;
}

/** Runs `draw` on a transparent CPU surface of `size` pixels. The caller disposes the result. */
export function renderImage(
  skia: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas, track: Track) => void,
): SkImage {
  return withDisposal((track) => {
    const surface = track(createSurface(skia, size));
    draw(surface.getCanvas(), track);
    return surface.makeImageSnapshot();
  });
}

/** Returns unpremultiplied RGBA bytes in row-major order. */
export function readRgbaPixels(
  image: SkImage,
  rect: Rect = createRect(getImageSize(image)),
): Uint8Array {
  const { x, y, ...size } = rect;
  const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image.readPixels(x, y, info);
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`readPixels failed: width=${size.width} height=${size.height}`);
  }
  return pixels;
}
