import type { SkPaint } from '@shopify/react-native-skia';

import type { Stroke } from '../types/edit';
import type { DrawContext } from './drawing';
import { getMappedLongEdge, mapPoint, type Matrix } from './matrix';
import { PaintStyle, StrokeCap, StrokeJoin } from './skiaEnums';

/** Fills the area of `stroke` with `fill`. `matrix` maps normalised coordinates to the canvas. */
export function drawStroke(
  { skia, canvas, track }: DrawContext,
  stroke: Stroke,
  matrix: Matrix,
  fill: SkPaint,
): void {
  'worklet';
  const points = stroke.points.map(([x, y]) => mapPoint(matrix, { x, y }));
  const builder = track(skia.PathBuilder.Make());
  points.forEach((point, index) => {
    if (index === 0) {
      builder.moveTo(point.x, point.y);
    }
    // The first segment has no length, so that the round cap of a single point draws a dot.
    builder.lineTo(point.x, point.y);
  });
  const paint = track(fill.copy());
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(stroke.size * getMappedLongEdge(matrix));
  canvas.drawPath(track(builder.detach()), paint);
}
