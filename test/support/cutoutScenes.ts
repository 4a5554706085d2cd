import sharp from 'sharp';

/** SVG path data on a 600 x 800 canvas. */
export const GARMENT_OUTLINES = {
  shirt:
    'M238 170 Q300 222 362 170 L452 198 Q505 250 556 330 L484 384 L440 330 Q436 490 448 646 ' +
    'Q300 664 152 646 Q164 490 160 330 L116 384 L44 330 Q95 250 148 198 Z',
  sweater:
    'M245 140 Q300 185 355 140 L450 170 Q530 330 548 600 L490 608 Q470 430 428 310 L432 650 ' +
    'Q300 668 168 650 L172 310 Q130 430 110 608 L52 600 Q70 330 150 170 Z',
  camisole:
    'M205 120 H217 L226 280 Q300 350 374 280 L383 120 H395 L392 280 Q405 340 438 365 ' +
    'Q425 520 455 690 Q300 715 145 690 Q175 520 162 365 Q195 340 208 280 Z',
  shoes:
    'M190 170 Q262 180 262 360 Q240 470 250 570 Q245 640 190 640 Q135 640 132 570 ' +
    'Q125 470 105 370 Q110 190 190 170 Z M410 170 Q338 180 338 360 Q360 470 350 570 ' +
    'Q355 640 410 640 Q465 640 468 570 Q475 470 495 370 Q490 190 410 170 Z',
};

export const SCENE_WIDTH = 600;
const PLANK_COLORS = ['#c9a77c', '#bf9b6e', '#d1b187', '#c4a074', '#cbab80', '#bd996d'];

export interface SceneGarment {
  outline: string;
  color: string;
  /** SVG elements drawn on the fabric. */
  decoration?: string;
}

function renderSvg(content: string, width: number): sharp.Sharp {
  const size = `width="${width}" height="${(width * 4) / 3}" viewBox="0 0 600 800"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`));
}

function drawGarment({ outline, color, decoration = '' }: SceneGarment): string {
  return `
    <clipPath id="garment"><path d="${outline}"/></clipPath>
    <linearGradient id="folds" x2="0.17" y2="0.04" spreadMethod="reflect">
      <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.1"/>
    </linearGradient>
    <path d="${outline}" opacity="0.12" transform="translate(2 3)"/>
    <path d="${outline}" fill="${color}"/>
    <g clip-path="url(#garment)">${decoration}</g>
    <path d="${outline}" fill="url(#folds)"/>`;
}

/** Returns a JPEG, `width` pixels wide, of a wooden floor with `garment` on it. */
export async function drawScene(garment: SceneGarment | null, width = 1536): Promise<Buffer> {
  const planks = PLANK_COLORS.map(
    (color, index) =>
      `<rect x="${index * 100}" y="-5" width="100" height="810" fill="${color}" stroke="#8d6e48"/>`,
  );
  const grain = await renderSvg(
    `<filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.2"/></filter>
     <rect width="600" height="800" filter="url(#grain)" opacity="0.25"/>`,
    192,
  ).toBuffer();
  return renderSvg(planks.join('') + (garment ? drawGarment(garment) : ''), width)
    .composite([{ input: grain, tile: true, blend: 'overlay' }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Returns the true mask of `outline`, one byte per pixel. */
export function drawReferenceMask(outline: string, width: number): Promise<Buffer> {
  return renderSvg(`<path d="${outline}"/>`, width).extractChannel('alpha').raw().toBuffer();
}
