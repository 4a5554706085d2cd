import path from 'node:path';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const CANVAS_SIZE = 1024;
const BRAND_BLUE = '#0069DC';
const WHITE = '#FFFFFF';

// These paths have their origin at the centre of the tag's eyelet.
const TAG_PATH = 'M-84 -52 H84 L172 48 V436 H-172 V48 Z';
const TAG_CORNER_RADIUS = 36;
const EYELET_RADIUS = 32;
const SHIRT_PATH = `M-44 146 C-32 184 32 184 44 146 L92 162 L140 228 L100 256 L80 232 V384 H-80
  V232 L-100 256 L-140 228 L-92 162 Z`;
const STRING_FRONT_PATH = 'M0 -14 C-2 -70 -20 -118 -12 -166 C0 -238 84 -262 118 -218';
const STRING_BACK_PATH = 'M118 -218 C152 -174 96 -128 44 -84';
const STRING_WIDTH = 18;

function drawString(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function drawRoundedShape(pathData: string, color: string, cornerRadius: number): string {
  return `<path d="${pathData}" fill="${color}" stroke="${color}" stroke-width="${2 * cornerRadius}" stroke-linejoin="round"/>`;
}

/** A swing tag with a shirt cut out of it, in one colour on transparency. */
function drawLogo(color: string, scale: number): string {
  const center = CANVAS_SIZE / 2;
  return `
    <mask id="logo">
      <g transform="translate(${center} ${center}) scale(${scale}) rotate(-20) translate(-22 -136)">
        ${drawString(STRING_BACK_PATH, 'white', STRING_WIDTH)}
        ${drawRoundedShape(TAG_PATH, 'white', TAG_CORNER_RADIUS)}
        ${drawRoundedShape(SHIRT_PATH, 'black', 8)}
        <circle r="${EYELET_RADIUS}" fill="black"/>
        ${drawString('M0 -14 C-1 -42 -6 -68 -9.75 -93', 'black', 2 * STRING_WIDTH)}
        ${drawString(STRING_FRONT_PATH, 'white', STRING_WIDTH)}
      </g>
    </mask>
    <rect width="100%" height="100%" fill="${color}" mask="url(#logo)"/>`;
}

function drawBackground(cornerRadius = 0): string {
  return `
    <linearGradient id="background" x2="0.35" y2="1">
      <stop stop-color="#1F8CFF"/>
      <stop offset="1" stop-color="#0052BD"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function addShadow(content: string): string {
  return `
    <filter id="shadow">
      <feDropShadow dy="16" stdDeviation="18" flood-color="#00204D" flood-opacity="0.35"/>
    </filter>
    <g filter="url(#shadow)">${content}</g>`;
}

function renderSvg(content: string): sharp.Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

/** Keeps the logo inside the 66 dp circle of the 108 dp layer that no launcher mask cuts. */
const ADAPTIVE_ICON_SCALE = 0.72;

const IMAGES: Record<string, sharp.Sharp> = {
  // The App Store rejects an icon with an alpha channel.
  'icon.png': renderSvg(drawBackground() + addShadow(drawLogo(WHITE, 1.02))).removeAlpha(),
  'adaptive-icon-background.png': renderSvg(drawBackground()),
  'adaptive-icon-foreground.png': renderSvg(drawLogo(WHITE, ADAPTIVE_ICON_SCALE)),
  'splash.png': renderSvg(drawLogo(BRAND_BLUE, 1.1)),
  'favicon.png': renderSvg(drawBackground(220) + drawLogo(WHITE, 1.2)).resize(64),
};

async function generateIcons(): Promise<void> {
  for (const [fileName, image] of Object.entries(IMAGES)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void generateIcons();
