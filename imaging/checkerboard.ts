import type { SkImage } from '@shopify/react-native-skia';

import { WHITE_BACKDROP_HEX } from '../constants/backdrops';
import type { SkiaApi } from '../types/skia';
import { createColorPaint } from './drawing';
import { getImageSize, renderImage } from './images';

const CELL_SIZE = 18;
const CELL_HEX = '#D9D9D9';

/** Returns `image` over the conventional pattern for transparency. The caller disposes it. */
export function renderOnCheckerboard(skia: SkiaApi, image: SkImage): SkImage {
  const size = getImageSize(image);
  return renderImage(skia, size, (canvas, track) => {
    const paint = createColorPaint({ skia, canvas, track }, CELL_HEX);
    canvas.clear(skia.Color(WHITE_BACKDROP_HEX));
    for (let y = 0; y < size.height; y += CELL_SIZE) {
      for (let x = y % (2 * CELL_SIZE); x < size.width; x += 2 * CELL_SIZE) {
        canvas.drawRect({ x, y, width: CELL_SIZE, height: CELL_SIZE }, paint);
      }
    }
    canvas.drawImage(image, 0, 0);
  });
}
