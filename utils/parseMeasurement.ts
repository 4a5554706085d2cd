import type { Unit } from '../types/facts';
import { convertLength } from './units';

export const MAX_LENGTH_CM = 1000;

export type MeasurementErrorCode =
  | 'ambiguousComma'
  | 'improperFraction'
  | 'multipleValues'
  | 'notANumber'
  | 'notPositive'
  | 'tooLarge'
  | 'unknownDenominator'
  | 'unknownUnit'
  | 'zeroDenominator';

export type ParsedMeasurement =
  | { status: 'blank' }
  | { status: 'valid'; value: number; unit: Unit }
  | { status: 'invalid'; errorCode: MeasurementErrorCode };

const UNIT_PATTERNS: [Unit, RegExp][] = [
  ['in', /^(["“”]|['‘’′]{2}|ins?\.?|inch(es)?)$/],
  ['cm', /^(cms?\.?|centimet(er|re)s?)$/],
];
/** Other denominators are more likely a size, such as 10/12 or 28/32, than a fraction. */
const FRACTION_DENOMINATORS = [2, 3, 4, 8, 16];

const NUMBER_AND_SUFFIX_PATTERN = /^(.*\d[.,]?)\s*(\D*)$/;
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const MULTIPLE_VALUES_PATTERN = /\d[^\d.,/]+\d/;

function normalizeInput(text: string): string {
  return (
    text
      // NFKC expands ½ to 1⁄2, which would join the whole number without this space.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .normalize('NFKC')
      .replace(/⁄/g, '/')
      .replace(/[‐-―−]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

function parseFraction(match: RegExpExecArray): number | MeasurementErrorCode {
  const wholePart = Number(match[1] ?? 0);
  const numerator = Number(match[2]);
  const denominator = Number(match[3]);
  if (denominator === 0) {
    return 'zeroDenominator';
  }
  if (!FRACTION_DENOMINATORS.includes(denominator)) {
    return 'unknownDenominator';
  }
  return numerator < denominator ? wholePart + numerator / denominator : 'improperFraction';
}

function parseNumber(text: string): number | MeasurementErrorCode {
  if (text.startsWith('-')) {
    return 'notPositive';
  }
  if (THOUSANDS_PATTERN.test(text)) {
    return 'ambiguousComma';
  }
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) {
    return parseFraction(fractionMatch);
  }
  return MULTIPLE_VALUES_PATTERN.test(text) ? 'multipleValues' : 'notANumber';
}

function createInvalidResult(errorCode: MeasurementErrorCode): ParsedMeasurement {
  return { status: 'invalid', errorCode };
}

/** Parses one length. `defaultUnit` applies when `text` has no unit of its own. */
export function parseMeasurement(text: string, defaultUnit: Unit): ParsedMeasurement {
  const input = normalizeInput(text);
  if (input === '') {
    return { status: 'blank' };
  }

  const [, numberText = '', suffix = ''] = NUMBER_AND_SUFFIX_PATTERN.exec(input) ?? [];
  const value = parseNumber(numberText);
  if (typeof value === 'string') {
    return createInvalidResult(value);
  }
  const unit = suffix
    ? UNIT_PATTERNS.find(([, pattern]) => pattern.test(suffix))?.[0]
    : defaultUnit;
  if (!unit) {
    return createInvalidResult(/^[-/.,]/.test(suffix) ? 'notANumber' : 'unknownUnit');
  }
  if (value === 0) {
    return createInvalidResult('notPositive');
  }
  if (convertLength(value, unit, 'cm') > MAX_LENGTH_CM) {
    return createInvalidResult('tooLarge');
  }
  return { status: 'valid', value, unit };
}
