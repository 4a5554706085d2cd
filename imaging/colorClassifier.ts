export type Rgb = readonly [number, number, number];

export interface WeightedColor {
  /** Components are in 0-1. */
  color: Rgb;
  weight: number;
}

/** `dot(color, weights) + bias` is 0 for the mean backdrop colour and 1 for the garment's. */
export interface ColorClassifier {
  weights: Rgb;
  bias: number;
  /** In 0-1. It is low for white on white and for busy patterns. */
  confidence: number;
}

/** Shadow changes the backdrop's brightness but not its hue, so brightness counts for less. */
const BRIGHTNESS_DISCOUNT = 0.9;
const NOISE_VARIANCE = 0.004;
/** These two prevent division by zero, for a black backdrop and for equal colours. */
const NEAR_BLACK: Rgb = [0.01, 0.01, 0.01];
const MIN_SEPARATION = 0.0001;

function getDotProduct(first: Rgb, second: Rgb): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

function scaleColor(color: Rgb, scale: number): Rgb {
  return [color[0] * scale, color[1] * scale, color[2] * scale];
}

function addScaledColor(base: Rgb, color: Rgb, scale: number): Rgb {
  return [base[0] + color[0] * scale, base[1] + color[1] * scale, base[2] + color[2] * scale];
}

function computeStatistics(samples: readonly WeightedColor[]): { mean: Rgb; variance: number } {
  const colorSum: [number, number, number] = [0, 0, 0];
  let squareSum = 0;
  let weightSum = 0;
  for (const { color, weight } of samples) {
    colorSum[0] += color[0] * weight;
    colorSum[1] += color[1] * weight;
    colorSum[2] += color[2] * weight;
    squareSum += getDotProduct(color, color) * weight;
    weightSum += weight;
  }
  const mean = scaleColor(colorSum, 1 / weightSum);
  return { mean, variance: Math.max(squareSum / weightSum - getDotProduct(mean, mean), 0) };
}

/** Returns null when either list is empty. Every weight must be positive. */
export function fitColorClassifier(
  garmentSamples: readonly WeightedColor[],
  backdropSamples: readonly WeightedColor[],
): ColorClassifier | null {
  if (garmentSamples.length === 0 || backdropSamples.length === 0) {
    return null;
  }
  const garment = computeStatistics(garmentSamples);
  const backdrop = computeStatistics(backdropSamples);
  const difference = addScaledColor(garment.mean, backdrop.mean, -1);

  const brightnessAxis = addScaledColor(backdrop.mean, NEAR_BLACK, 1);
  const brightnessChange =
    getDotProduct(difference, brightnessAxis) / getDotProduct(brightnessAxis, brightnessAxis);
  const axis = addScaledColor(difference, brightnessAxis, -BRIGHTNESS_DISCOUNT * brightnessChange);
  const weights = scaleColor(axis, 1 / Math.max(getDotProduct(difference, axis), MIN_SEPARATION));

  const contrast = getDotProduct(difference, difference);
  const noise = 2 * (garment.variance + backdrop.variance) + NOISE_VARIANCE;
  return {
    weights,
    bias: -getDotProduct(backdrop.mean, weights),
    confidence: contrast / (contrast + noise),
  };
}
