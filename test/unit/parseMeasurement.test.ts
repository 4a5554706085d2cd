import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_LENGTH_CM, parseMeasurement } from '../../utils/parseMeasurement';

describe('parseMeasurement', () => {
  it.each([
    ['21 1/2', 21.5],
    ['21-1/2', 21.5],
    ['21–1/2', 21.5],
    ['21½', 21.5],
    ['21 ½', 21.5],
    ['21¹⁄₂', 21.5],
    ['21.5', 21.5],
    ['21,5', 21.5],
    ['\u00a0２１．５ ', 21.5],
    ['21⅜', 21.375],
    ['3/4', 0.75],
    ['.5', 0.5],
    ['21.', 21],
  ])('parses %j as %d', (text, value) => {
    expect(parseMeasurement(text, 'in')).toEqual({ status: 'valid', value, unit: 'in' });
  });

  it.each(['22"', '22”', '22″', "22''", '22in', '22 in.', '22 Inches'])(
    'parses %j as inches on an item in centimetres',
    (text) => {
      expect(parseMeasurement(text, 'cm')).toEqual({ status: 'valid', value: 22, unit: 'in' });
    },
  );

  it.each(['56 cm', '56CM', '56 centimetres'])(
    'parses %j as centimetres on an item in inches',
    (text) => {
      expect(parseMeasurement(text, 'in')).toEqual({ status: 'valid', value: 56, unit: 'cm' });
    },
  );

  it.each([
    ['28-32', 'multipleValues'],
    ['32x30', 'multipleValues'],
    ['32" × 30"', 'multipleValues'],
    ['1,234', 'ambiguousComma'],
    ['211/2', 'improperFraction'],
    ['28/32', 'unknownDenominator'],
    ['0', 'notPositive'],
    ['-3', 'notPositive'],
    ['1/0', 'zeroDenominator'],
    ['abc', 'notANumber'],
    ['560 mm', 'unknownUnit'],
    ['2150', 'tooLarge'],
  ])('rejects %j with %s', (text, errorCode) => {
    expect(parseMeasurement(text, 'in')).toEqual({ status: 'invalid', errorCode });
  });

  it.each(['', '  '])('treats %j as blank', (text) => {
    expect(parseMeasurement(text, 'cm')).toEqual({ status: 'blank' });
  });

  it('parses a mixed fraction and its decimal form to the same value', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 99 }),
        fc.integer({ min: 1, max: 15 }),
        (wholePart, numerator) => {
          expect(parseMeasurement(`${wholePart} ${numerator}/16`, 'in')).toEqual(
            parseMeasurement(String(wholePart + numerator / 16), 'in'),
          );
        },
      ),
    );
  });

  it('returns only positive values within the limit', () => {
    const inputs = fc.string({ unit: fc.constantFrom(...'0123456789 .,/-½"xcmin'), maxLength: 8 });
    fc.assert(
      fc.property(inputs, (text) => {
        const parsed = parseMeasurement(text, 'cm');
        return parsed.status !== 'valid' || (parsed.value > 0 && parsed.value <= MAX_LENGTH_CM);
      }),
      { numRuns: 2000 },
    );
  });
});
