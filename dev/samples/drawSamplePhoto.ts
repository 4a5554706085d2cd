const PHOTO_WIDTH = 600;
const PHOTO_HEIGHT = 800;
const PLANK_WIDTH = 100;
const PLANK_COLORS = ['#C9A77C', '#BF9B6E', '#D1B187', '#C4A074'];
const LABEL_LINES = [
  ['SIZE M', 'MADE IN PORTUGAL'],
  ['WASH AT 30°', 'DO NOT TUMBLE DRY'],
];

/** SVG path data in photo pixels. */
const GARMENT_PATHS = {
  shirt: {
    outline:
      'M238 170 Q300 222 362 170 L452 198 Q505 250 556 330 L484 384 L440 330 Q436 490 448 646 ' +
      'Q300 664 152 646 Q164 490 160 330 L116 384 L44 330 Q95 250 148 198 Z',
    seams: 'M228 174 Q300 244 372 174 M148 198 Q168 270 160 330 M452 198 Q432 270 440 330',
  },
  dress: {
    outline:
      'M222 90 L252 86 Q300 176 348 86 L378 90 Q372 170 398 206 Q378 270 372 322 ' +
      'Q450 510 492 690 Q300 742 108 690 Q150 510 228 322 Q222 270 202 206 Q228 170 222 90 Z',
    seams: 'M228 322 Q300 338 372 322 M262 330 L206 708 M300 332 V716 M338 330 L394 708',
  },
  trousers: {
    outline:
      'M186 90 Q300 104 414 90 Q444 230 452 716 L338 722 L300 300 L262 722 L148 716 ' +
      'Q156 230 186 90 Z',
    seams:
      'M181 120 Q300 134 419 120 M300 126 V300 M240 126 Q232 184 172 186 M360 126 Q368 184 428 186',
  },
};

export interface SampleGarment {
  shape: keyof typeof GARMENT_PATHS;
  fabricColor: string;
  stripeColor?: string;
}

function drawFloor(context: CanvasRenderingContext2D, shotIndex: number): void {
  for (let plankIndex = 0; plankIndex * PLANK_WIDTH < PHOTO_WIDTH; plankIndex++) {
    const left = plankIndex * PLANK_WIDTH;
    context.fillStyle = PLANK_COLORS[(plankIndex + shotIndex) % PLANK_COLORS.length] ?? 'tan';
    context.fillRect(left, 0, PLANK_WIDTH, PHOTO_HEIGHT);
    context.fillStyle = 'rgba(70, 45, 20, 0.35)';
    context.fillRect(left, 0, 2, PHOTO_HEIGHT);
    context.fillRect(left, (plankIndex * 290 + shotIndex * 53) % PHOTO_HEIGHT, PLANK_WIDTH, 2);
  }
}

function drawGarment(context: CanvasRenderingContext2D, garment: SampleGarment): void {
  const outline = new Path2D(GARMENT_PATHS[garment.shape].outline);
  context.save();
  context.shadowColor = 'rgba(0, 0, 0, 0.35)';
  context.shadowBlur = 14;
  context.fillStyle = garment.fabricColor;
  context.fill(outline);
  context.shadowBlur = 0;
  context.clip(outline);
  if (garment.stripeColor) {
    context.fillStyle = garment.stripeColor;
    for (let top = 262; top < 620; top += 36) {
      context.fillRect(0, top, PHOTO_WIDTH, 12);
    }
  }
  context.strokeStyle = 'rgba(0, 0, 0, 0.25)';
  context.lineWidth = 3;
  context.stroke(new Path2D(GARMENT_PATHS[garment.shape].seams));
  context.restore();
}

function drawLabel(context: CanvasRenderingContext2D, lines: string[]): void {
  context.fillStyle = '#F7F4EC';
  context.fillRect(110, 300, 380, 190);
  context.fillStyle = '#222222';
  context.font = '600 28px sans-serif';
  context.textAlign = 'center';
  lines.forEach((line, index) => context.fillText(line, PHOTO_WIDTH / 2, 380 + index * 50));
}

/** Returns a JPEG data URI: the whole garment for shots 0 and 1, labels for 2 and 3, then close-ups. */
export function drawSamplePhoto(garment: SampleGarment, shotIndex: number): string {
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_WIDTH;
  canvas.height = PHOTO_HEIGHT;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('canvas.getContext("2d") returned null');
  }

  drawFloor(context, shotIndex);
  const zoom = shotIndex < 2 ? 1 : 1.6 + shotIndex * 0.1;
  context.translate(PHOTO_WIDTH / 2, PHOTO_HEIGHT / 2);
  context.scale(zoom, zoom);
  context.translate(-PHOTO_WIDTH / 2, -PHOTO_HEIGHT / 2);
  drawGarment(context, garment);
  context.resetTransform();

  const labelLines = LABEL_LINES[shotIndex - 2];
  if (labelLines) {
    drawLabel(context, labelLines);
  }
  return canvas.toDataURL('image/jpeg', 0.92);
}
