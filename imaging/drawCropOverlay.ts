import type { Rect } from '../types/geometry';
import { createColorPaint, type DrawContext } from './drawing';
import { createCenteredRect, getCenter, getCorners, insetRect } from './rects';
import { ClipOp } from './skiaEnums';

const LIGHT_HEX = '#FFFFFF';
const DARK_HEX = '#000000';
const GRID_CELL_COUNT = 6;
const HANDLE_LENGTH = 22;
const HANDLE_THICKNESS = 4;

/** Each line has a dark and a light half, so that it shows on any photo. */
function drawGrid(context: DrawContext, { x, y, width, height }: Rect): void {
  'worklet';
  const halves = [
    { paint: createColorPaint(context, DARK_HEX, 0.3), offset: -0.5 },
    { paint: createColorPaint(context, LIGHT_HEX, 0.6), offset: 0 },
  ];
  for (let index = 1; index < GRID_CELL_COUNT; index += 1) {
    const fraction = index / GRID_CELL_COUNT;
    for (const { paint, offset } of halves) {
      context.canvas.drawRect({ x: x + width * fraction + offset, y, width: 0.5, height }, paint);
      context.canvas.drawRect({ x, y: y + height * fraction + offset, width, height: 0.5 }, paint);
    }
  }
}

/** Dims everything outside `cropWindow`, and draws its grid, border and eight handles. */
export function drawCropOverlay(context: DrawContext, cropWindow: Rect): void {
  'worklet';
  const { canvas } = context;
  drawGrid(context, cropWindow);
  canvas.save();
  canvas.clipRect(cropWindow, ClipOp.Difference, true);
  canvas.drawPaint(createColorPaint(context, DARK_HEX, 0.6));

  const paint = createColorPaint(context, LIGHT_HEX);
  canvas.drawRect(insetRect(cropWindow, -1), paint);
  // Each handle is a square, of which the clip leaves only the part outside the window.
  const length = Math.min(HANDLE_LENGTH, cropWindow.width, cropWindow.height);
  const centerBounds = insetRect(cropWindow, length / 2 - HANDLE_THICKNESS);
  const middle = getCenter(cropWindow);
  for (const corner of getCorners(centerBounds)) {
    for (const center of [corner, { ...corner, x: middle.x }, { ...corner, y: middle.y }]) {
      canvas.drawRect(createCenteredRect(center, { width: length, height: length }), paint);
    }
  }
  canvas.restore();
}
