import type { SkImage, SkPicture } from '@shopify/react-native-skia';

import type { Stroke } from '../types/edit';
import type { SkiaApi } from '../types/skia';
import { getBackdropHex } from '../utils/edit';
import { withDisposal } from './disposal';
import { drawCropOverlay } from './drawCropOverlay';
import {
  createColorPaint,
  createImageShader,
  createShaderPaint,
  type DrawContext,
} from './drawing';
import { clipToPhoto, createPhotoPaint, drawPhoto, type PhotoLayer } from './drawPhoto';
import { type EditorScene, getSceneLayout, getScreenCropWindow } from './editorScene';
import { snapLayout, transformLayout } from './layout';
import { createScale } from './matrix';
import { BlendMode } from './skiaEnums';
import { drawStroke } from './strokes';

/** While brushing, removed parts show through the backdrop colour at this opacity. */
const REMOVED_TINT_OPACITY = 0.7;

export interface EditorFrame {
  scene: EditorScene;
  image: SkImage;
  /** The cached mask, with every committed stroke in it. */
  mask?: SkImage;
  /** Strokes that are not in `mask` yet. */
  liveStrokes: Stroke[];
  pixelRatio: number;
}

/** Draws the whole photo, and tints what the mask and the live strokes remove. */
function drawBrushView(context: DrawContext, layer: PhotoLayer, frame: EditorFrame): void {
  'worklet';
  const { skia, canvas, track } = context;
  const { matrix } = layer.layout;
  const tintHex = getBackdropHex(frame.scene.adjustments);
  const tintPaint = createColorPaint(context, tintHex, REMOVED_TINT_OPACITY);
  drawPhoto(context, layer);

  canvas.save();
  clipToPhoto(context, layer.layout);
  if (frame.mask) {
    const tint = track(skia.Shader.MakeColor(tintPaint.getColor()));
    const mask = createImageShader(context, frame.mask, matrix);
    const maskedTint = track(skia.Shader.MakeBlend(BlendMode.DstOut, tint, mask));
    canvas.drawPaint(createShaderPaint(context, maskedTint));
  }
  for (const stroke of frame.liveStrokes) {
    drawStroke(context, stroke, matrix, createPhotoPaint(context, layer));
    if (stroke.mode === 'remove') {
      drawStroke(context, stroke, matrix, tintPaint);
    }
  }
  canvas.restore();
}

function drawEditorFrame(context: DrawContext, frame: EditorFrame): void {
  'worklet';
  const { canvas } = context;
  const { scene, image, mask, pixelRatio } = frame;
  const sceneLayout = getSceneLayout(scene);
  if (scene.view === 'result' || scene.isCutout) {
    const backdropPaint = createColorPaint(context, getBackdropHex(scene.adjustments));
    canvas.drawRect(sceneLayout.frame, backdropPaint);
  }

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
