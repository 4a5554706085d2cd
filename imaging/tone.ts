import type { Tone } from '../types/edit';

/** The effect of each slider at 1. */
const MAX_EXPOSURE_STOPS = 1.5;
const MAX_CONTRAST_SLOPE = 1.6;
const MAX_WARMTH_GAIN = 1.15;
const DISPLAY_GAMMA = 2.2;

export function isNeutralTone({ exposure, contrast, warmth }: Tone): boolean {
  'worklet';
  return exposure === 0 && contrast === 0 && warmth === 0;
}

/** A 4x5 colour matrix: exposure and warmth as channel gains, then contrast about mid-grey. */
export function getToneMatrix({ exposure, contrast, warmth }: Tone): number[] {
  'worklet';
  const slope = MAX_CONTRAST_SLOPE ** contrast;
  const gain = slope * 2 ** ((exposure * MAX_EXPOSURE_STOPS) / DISPLAY_GAMMA);
  const warmthGain = MAX_WARMTH_GAIN ** warmth;
  const offset = (1 - slope) / 2;
  return [
    [gain * warmthGain, 0, 0, 0, offset],
    [0, gain, 0, 0, offset],
    [0, 0, gain / warmthGain, 0, offset],
    [0, 0, 0, 1, 0],
  ].flat();
}
