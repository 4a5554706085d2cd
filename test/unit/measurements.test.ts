import { describe, expect, it } from 'vitest';

import type { Measurement } from '../../types/facts';
import {
  applyFractionKey,
  applyTypedText,
  formatMeasurement,
  getMeasurementInputText,
  reparseRejectedText,
  upsertMeasurement,
} from '../../utils/measurements';

const BLANK_WAIST: Measurement = { name: 'waist', isCustom: false, unit: 'cm' };

describe('measurements', () => {
  it('converts to the display unit', () => {
    expect(formatMeasurement(applyTypedText(BLANK_WAIST, '56', 'cm'), 'in')).toBe('22 in');
  });

  it('shows the typed text in the unit that it was typed in', () => {
    expect(getMeasurementInputText(applyTypedText(BLANK_WAIST, '21 3/8', 'in'), 'in')).toBe(
      '21 3/8',
    );
  });

  it('clears the value when the text stops parsing', () => {
    const waist = applyTypedText(BLANK_WAIST, '28', 'in');
    expect(applyTypedText(waist, '28-32', 'in').value).toBeUndefined();
  });

  it('removes a standard measurement whose text is cleared', () => {
    const waist = applyTypedText(BLANK_WAIST, '28', 'in');
    expect(upsertMeasurement([waist], applyTypedText(waist, '', 'in'))).toEqual([]);
  });

  it('keeps a custom measurement apart from a standard one with the same name', () => {
    const waist = applyTypedText(BLANK_WAIST, '28', 'in');
    expect(upsertMeasurement([waist], { ...waist, isCustom: true })).toHaveLength(2);
  });

  it('accepts text that was too large in inches after a switch to centimetres', () => {
    const rejectedWaist = applyTypedText(BLANK_WAIST, '550', 'in');
    expect(reparseRejectedText([rejectedWaist], 'cm')).toMatchObject([{ value: 550, unit: 'cm' }]);
  });

  it.each([
    ['', '½'],
    ['21', '21½'],
    ['21¼', '21½'],
    ['21.75', '21½'],
    ['¾', '½'],
  ])('the ½ key turns %j into %j', (text, expectedText) => {
    expect(applyFractionKey(text, '½')).toBe(expectedText);
  });
});
