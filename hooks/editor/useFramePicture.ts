import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useServices } from '../../contexts/AppContext';
import { type EditorFrame, recordEditorFrame } from '../../imaging/recordEditorFrame';
import { DEFAULT_ADJUSTMENTS } from '../../utils/edit';
import type { LiveScene } from './useLiveScene';

/** Skia's `Canvas` can still be reading the previous picture when the next one is recorded. */
const RETAINED_PICTURE_COUNT = 2;

/** Records a picture on the UI runtime whenever the scene changes, and disposes the old ones. */
export function useFramePicture(
  image: SkImage,
  { scene, mask, pendingStrokes, strokeDrag }: LiveScene,
  isComparing: SharedValue<boolean>,
): SharedValue<SkPicture> {
  const { skia } = useServices();
  const pixelRatio = PixelRatio.get();
  const [emptyPicture] = useState(() => recordEditorFrame(skia, null));
  const picture = useSharedValue(emptyPicture);
  /** Newest first. */
  const retainedPictures = useSharedValue([emptyPicture]);

  useAnimatedReaction(
    (): EditorFrame => {
      if (isComparing.get()) {
        const originalScene = { ...scene.get(), adjustments: DEFAULT_ADJUSTMENTS, isCutout: false };
        return { scene: originalScene, image, liveStrokes: [], pixelRatio };
      }
      const liveStrokes = pendingStrokes.get().concat(strokeDrag.get()?.stroke ?? []);
      return { scene: scene.get(), image, mask: mask.get()?.image, liveStrokes, pixelRatio };
    },
    (frame) => {
      if (frame.scene.canvasSize.width > 0) {
        picture.set(recordEditorFrame(skia, frame));
        const pictures = [picture.get(), ...retainedPictures.get()];
        pictures.splice(RETAINED_PICTURE_COUNT).forEach((oldPicture) => oldPicture.dispose());
        retainedPictures.set(pictures);
      }
    },
  );

  useEffect(
    () => () =>
      scheduleOnUI(() => {
        'worklet';
        retainedPictures.get().forEach((oldPicture) => oldPicture.dispose());
        retainedPictures.set([]);
      }),
    [retainedPictures],
  );

  return picture;
}
