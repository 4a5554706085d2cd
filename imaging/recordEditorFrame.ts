import type { SkImage, SkPicture } from '@shopify/react-native-skia';

import type { Stroke } from '../types/edit';
import type { SkiaApi } from '../types/skia';
import { getBackdropHex } from '../utils/edit';
import { withDisposal } from './disposal';
import { drawCropOverlay } from './drawCropOverlay';
import { createColorPaint, type DrawContext } from './drawing';
import { clipToPhoto, createPhotoPaint, drawPhoto, type PhotoLayer } from './drawPhoto';
import { type EditorScene, getSceneLayout, getScreenCropWindow } from './editorScene';
import { snapLayout, transformLayout } from './layout';
import { createScale } from './matrix';
import { drawStroke } from './strokes';

/** While brushing, removed parts show through the backdrop colour at this opacity. */
const REMOVED_TINT_OPACITY = 0.75;

export interface EditorFrame {
  scene: EditorScene;
  image: SkImage;
  /** The cached mask, with every committed stroke in it. */
  mask?: SkImage;
  /** Strokes that are not in `mask` yet. */
  liveStrokes: Stroke[];
  pixelRatio: number;
}

function drawBrushView(context: DrawContext, layer: PhotoLayer, frame: EditorFrame): void {
  'worklet';
  const { mask, liveStrokes, scene } = frame;
  const { matrix, clip } = layer.layout;
  const tint = createColorPaint(context, getBackdropHex(scene.adjustments), REMOVED_TINT_OPACITY);
  drawPhoto(context, layer);
  if (mask) {
    context.canvas.drawRect(clip, tint);
    drawPhoto(context, { ...layer, mask });
  }
  context.canvas.save();
  clipToPhoto(context, layer.layout);
  for (const stroke of liveStrokes) {
    drawStroke(context, stroke, matrix, createPhotoPaint(context, layer));
    if (stroke.mode === 'remove') {
      drawStroke(context, stroke, matrix, tint);
    }
  }
  context.canvas.restore();
}

function drawEditorFrame(context: DrawContext, frame: EditorFrame): void {
  'worklet';
  const { canvas } = context;
  const { scene, image, mask, pixelRatio } = frame;
  const sceneLayout = getSceneLayout(scene);
  canvas.drawRect(sceneLayout.frame, createColorPaint(context, getBackdropHex(scene.adjustments)));

  const layout = snapLayout(transformLayout(sceneLayout, createScale(pixelRatio, pixelRatio)));
  const layer = { image, layout, tone: scene.adjustments };
  canvas.save();
  canvas.scale(1 / pixelRatio, 1 / pixelRatio);
  if (scene.view === 'brush') {
    drawBrushView(context, layer, frame);
  } else {
    drawPhoto(context, scene.isCutout ? { ...layer, mask } : layer);
  }
  canvas.restore();

  if (scene.view === 'crop') {
    drawCropOverlay(context, getScreenCropWindow(scene));
  }
}

/** Records an empty picture when `frame` is null. The caller disposes the result. */
export function recordEditorFrame(skia: SkiaApi, frame: EditorFrame | null): SkPicture {
  'worklet';
  return withDisposal((track) => {
    const recorder = track(skia.PictureRecorder());
    const canvas = recorder.beginRecording();
    if (frame) {
      drawEditorFrame({ skia, canvas, track }, frame);
    }
    return recorder.finishRecordingAsPicture();
  });
}
