import { Gesture, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type CropDrag,
  extendStrokeDrag,
  getDraggedCrop,
  isStrokeOnPhoto,
  startCropDrag,
  startStrokeDrag,
} from '../../imaging/editorDrag';
import { panViewport, zoomViewport } from '../../imaging/viewport';
import type { Crop, Stroke } from '../../types/edit';
import type { Point } from '../../types/geometry';
import { addStroke, adjustRecipe } from '../../utils/edit';
import type { Brush } from './useBrush';
import type { Editor } from './useEditor';
import type { LiveScene } from './useLiveScene';

/** One finger paints, crops or pans, according to the view. Two fingers zoom and pan. */
export function useCanvasGestures(
  {
    scene,
    adjustments,
    previewAdjustments,
    pendingStrokes,
    strokeDrag,
    canvasSize,
    viewport,
  }: LiveScene,
  { mode: brushMode, diameter }: Brush,
  editRecipe: Editor['editRecipe'],
) {
  const cropDrag = useSharedValue<CropDrag | null>(null);

  const commitStroke = (stroke: Stroke) => editRecipe((recipe) => addStroke(recipe, stroke));
  const commitCrop = (crop: Crop | null) => editRecipe((recipe) => adjustRecipe(recipe, { crop }));

  const zoomCanvas = (factor: number, focus: Point) => {
    'worklet';
    if (scene.get().view !== 'crop' && !strokeDrag.get()) {
      viewport.set(zoomViewport(viewport.get(), factor, focus, canvasSize.get()));
    }
  };

  const pan = Gesture.Pan()
    .minDistance(0)
    .averageTouches(true)
    // A drag starts on touch rather than on activation, so that a tap paints a dot.
    .onTouchesDown(({ numberOfTouches, changedTouches: [touch] }) => {
      'worklet';
      if (numberOfTouches > 1 || !touch) {
        strokeDrag.set(null);
        cropDrag.set(null);
      } else if (brushMode) {
        strokeDrag.set(startStrokeDrag(scene.get(), brushMode, diameter, touch));
      } else if (scene.get().view === 'crop') {
        cropDrag.set(startCropDrag(scene.get(), touch));
      }
    })
    .onChange(({ x, y, changeX, changeY }) => {
      'worklet';
      const activeStrokeDrag = strokeDrag.get();
      const activeCropDrag = cropDrag.get();
      if (activeStrokeDrag) {
        strokeDrag.set(extendStrokeDrag(activeStrokeDrag, { x, y }));
      } else if (activeCropDrag && (changeX !== 0 || changeY !== 0)) {
        previewAdjustments({ crop: getDraggedCrop(scene.get(), activeCropDrag, { x, y }) });
      } else {
        viewport.set(panViewport(viewport.get(), { x: changeX, y: changeY }, canvasSize.get()));
      }
    })
    .onFinalize(({ state }) => {
      'worklet';
      const stroke = strokeDrag.get()?.stroke;
      // A tap ends in the FAILED state, and only an interruption by the system in CANCELLED.
      if (stroke && isStrokeOnPhoto(stroke) && state !== State.CANCELLED) {
        pendingStrokes.set([...pendingStrokes.get(), stroke]);
        scheduleOnRN(commitStroke, stroke);
      }
      if (scene.get().view === 'crop') {
        scheduleOnRN(commitCrop, adjustments.get().crop);
      }
      strokeDrag.set(null);
      cropDrag.set(null);
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoomCanvas(scaleChange, { x: focalX, y: focalY });
  });

  return { gesture: Gesture.Simultaneous(pan, pinch), zoomCanvas };
}
