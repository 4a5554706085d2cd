import { createDataView, readAscii } from '../utils/byteArrays';

/** linear = x < d ? c * x + f : (a * x + b) ^ g + e */
export type TransferFunction = Record<'g' | 'a' | 'b' | 'c' | 'd' | 'e' | 'f', number>;

export interface ColorProfile {
  /** Column-major 3x3 matrix from linear RGB to XYZ (D50): the red, green and blue colorants. */
  rgbToXyz: number[];
  transferFunction: TransferFunction;
}

const SRGB: ColorProfile = {
  rgbToXyz: [0.43607, 0.22249, 0.01392, 0.38515, 0.71687, 0.09708, 0.14307, 0.06061, 0.7141],
  transferFunction: {
    g: 2.4,
    a: 1 / 1.055,
    b: 0.055 / 1.055,
    c: 1 / 12.92,
    d: 0.04045,
    e: 0,
    f: 0,
  },
};
/** Published sRGB profiles differ from each other by rounding. */
const SRGB_TOLERANCE = 0.002;

const TAG_COUNT_OFFSET = 128;
const TAG_TABLE_OFFSET = 132;
const TAG_ENTRY_SIZE = 12;
/** Every tag starts with a type signature and four reserved bytes. */
const TAG_HEADER_SIZE = 8;
const CURVE_DATA_OFFSET = 12;
/** By function type. Types 1 and 2 give their parameters other meanings and are not supported. */
const CURVE_PARAMETER_COUNTS: Record<number, number> = { 0: 1, 3: 5, 4: 7 };

function findTag(iccProfile: Uint8Array, signature: string): Uint8Array | undefined {
  const view = createDataView(iccProfile);
  for (let index = 0; index < view.getUint32(TAG_COUNT_OFFSET); index += 1) {
    const entryOffset = TAG_TABLE_OFFSET + index * TAG_ENTRY_SIZE;
    if (readAscii(iccProfile, entryOffset, 4) === signature) {
      return iccProfile.subarray(view.getUint32(entryOffset + 4));
    }
  }
  return undefined;
}

function readFixedPointNumbers(tag: Uint8Array, offset: number, count: number): number[] {
  const view = createDataView(tag);
  return Array.from({ length: count }, (_, index) => view.getInt32(offset + index * 4) / 65536);
}

function createTransferFunction(parameters: number[]): TransferFunction {
  const [g = 1, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = parameters;
  return { g, a, b, c, d, e, f };
}

function readTransferFunction(tag: Uint8Array): TransferFunction | undefined {
  const view = createDataView(tag);
  if (readAscii(tag, 0, 4) === 'para') {
    const count = CURVE_PARAMETER_COUNTS[view.getUint16(TAG_HEADER_SIZE)];
    return count === undefined
      ? undefined
      : createTransferFunction(readFixedPointNumbers(tag, CURVE_DATA_OFFSET, count));
  }
  const entryCount = view.getUint32(TAG_HEADER_SIZE);
  if (entryCount > 1) {
    // Version 2 profiles have no parametric curves, and use a table to store the sRGB curve.
    return SRGB.transferFunction;
  }
  const gamma = entryCount === 1 ? view.getUint16(CURVE_DATA_OFFSET) / 256 : 1;
  return createTransferFunction([gamma]);
}

function readMatrixProfile(iccProfile: Uint8Array): ColorProfile | undefined {
  const rgbToXyz = ['rXYZ', 'gXYZ', 'bXYZ'].flatMap((signature) => {
    const tag = findTag(iccProfile, signature);
    return tag ? readFixedPointNumbers(tag, TAG_HEADER_SIZE, 3) : [];
  });
  const curveTag = findTag(iccProfile, 'rTRC');
  const transferFunction = curveTag && readTransferFunction(curveTag);
  return rgbToXyz.length === 9 && transferFunction ? { rgbToXyz, transferFunction } : undefined;
}

/**
 * Parses a matrix-based RGB profile, such as Display P3 or Adobe RGB, using the red curve for all
 * three channels. Returns undefined for any other kind, and when an offset is out of bounds.
 */
export function parseColorProfile(iccProfile: Uint8Array): ColorProfile | undefined {
  try {
    return readMatrixProfile(iccProfile);
  } catch (error) {
    if (error instanceof RangeError) {
      return undefined;
    }
    throw error;
  }
}

function listCoefficients(profile: ColorProfile): number[] {
  return [...profile.rgbToXyz, ...Object.values(profile.transferFunction)];
}

export function isSrgb(profile: ColorProfile): boolean {
  const coefficients = listCoefficients(profile);
  return listCoefficients(SRGB).every(
    (expected, index) => Math.abs((coefficients[index] ?? 0) - expected) <= SRGB_TOLERANCE,
  );
}
