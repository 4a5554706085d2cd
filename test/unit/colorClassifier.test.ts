import { describe, expect, it } from 'vitest';

import { type ColorClassifier, fitColorClassifier, type Rgb } from '../../imaging/colorClassifier';

const NAVY: Rgb = [0.15, 0.27, 0.48];
const OAK: Rgb = [0.8, 0.65, 0.5];
const BLACK: Rgb = [0, 0, 0];
const WHITE: Rgb = [1, 1, 1];

function createSamples(colors: Rgb[]) {
  return colors.map((color) => ({ color, weight: 1 }));
}

function fitColors(garmentColors: Rgb[], backdropColors: Rgb[]) {
  return fitColorClassifier(createSamples(garmentColors), createSamples(backdropColors));
}

function classifyColor({ weights, bias }: ColorClassifier, color: Rgb): number {
  return color.reduce((sum, component, index) => sum + component * weights[index], bias);
}

describe('fitColorClassifier', () => {
  it.each([
    ['backdrop', OAK, 0],
    ['garment', NAVY, 1],
  ])('maps the %s colour %j to %d', (_, color, expected) => {
    expect(classifyColor(fitColors([NAVY], [OAK]), color)).toBeCloseTo(expected);
  });

  it('classifies a shadow beside a dark garment as backdrop', () => {
    const shadedOak: Rgb = [0.4, 0.325, 0.25];

    expect(classifyColor(fitColors([NAVY], [OAK]), shadedOak)).toBeLessThan(0.5);
  });

  it('has no confidence in equal colours', () => {
    expect(fitColors([WHITE], [WHITE]).confidence).toBe(0);
  });

  it('has little confidence in a patterned backdrop', () => {
    expect(fitColors([NAVY], [BLACK, WHITE]).confidence).toBeLessThan(0.2);
  });

  it('stays finite for black on black', () => {
    expect(Number.isFinite(classifyColor(fitColors([BLACK], [BLACK]), BLACK))).toBe(true);
  });

  it('returns null without backdrop samples', () => {
    expect(fitColors([NAVY], [])).toBeNull();
  });
});
