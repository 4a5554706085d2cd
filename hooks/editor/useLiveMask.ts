import { useCallback, useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useServices } from '../../contexts/AppContext';
import { createMaskCompositor, type Mask } from '../../imaging/maskCompositor';
import type { Recipe, Stroke } from '../../types/edit';
import type { Size } from '../../types/geometry';

type LiveMask = Pick<Mask, 'image' | 'outline'> | null;

/** Keeps a rasterised copy of the recipe's mask on the UI runtime. */
export function useLiveMask({ width, height }: Size, { maskPng, strokes }: Recipe) {
  const { skia } = useServices();
  const compositor = useMemo(
    () => createMaskCompositor(skia, { width, height }),
    [height, skia, width],
  );
  const mask = useSharedValue<LiveMask>(null);
  /** Finished strokes, which stay on screen as paths until the mask that has them arrives. */
  const pendingStrokes = useSharedValue<Stroke[]>([]);

  // Replacing and disposing in one step on the UI runtime means no frame sees a disposed image.
  const replaceMask = useCallback(
    (nextMask: LiveMask) => {
      'worklet';
      mask.get()?.image.dispose();
      mask.set(nextMask);
      pendingStrokes.set([]);
    },
    [mask, pendingStrokes],
  );

  useEffect(() => {
    const nextMask = compositor.renderMask({ maskPng, strokes });
    scheduleOnUI(replaceMask, nextMask && { image: nextMask.image, outline: nextMask.outline });
  }, [compositor, maskPng, replaceMask, strokes]);

  useEffect(
    () => () => {
      compositor.dispose();
      scheduleOnUI(replaceMask, null);
    },
    [compositor, replaceMask],
  );

  return { mask, pendingStrokes };
}
