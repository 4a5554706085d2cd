import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CONDITIONS, type Facts, STANDARD_MEASUREMENTS, UNITS } from '../../types/facts';
import type { BrandPreset } from '../../types/preferences';
import { getMeasurementKey } from '../../utils/measurements';
import { applyPreset, findPresetConflicts, getPresetError } from '../../utils/presets';
import { getFactLines, getPublicFacts } from '../../utils/publicFacts';

const WAIST = { name: 'waist', isCustom: false, value: 20, unit: 'in' } as const;
const INVALID_WAIST = { ...WAIST, value: undefined, text: '28-32' };

const textArbitrary = fc.constantFrom(undefined, '', ' ', 'M', 'Wool');
const unitArbitrary = fc.constantFrom(...UNITS);
const measurementArbitrary = fc.record({
  name: fc.constantFrom(...STANDARD_MEASUREMENTS),
  isCustom: fc.boolean(),
  value: fc.constantFrom(undefined, 20, 50.8),
  unit: unitArbitrary,
});
const factsArbitrary: fc.Arbitrary<Facts> = fc.record({
  brand: textArbitrary,
  size: textArbitrary,
  material: textArbitrary,
  condition: fc.constantFrom(undefined, ...CONDITIONS),
  conditionNote: textArbitrary,
  privateNotes: textArbitrary,
  measurements: fc.uniqueArray(measurementArbitrary, { selector: getMeasurementKey }),
  unit: unitArbitrary,
});

function createPreset(facts: Facts): BrandPreset {
  const updatedAt = '2026-01-01T00:00:00.000Z';
  return { id: 'preset', brand: 'Acme', defaults: getPublicFacts(facts), updatedAt };
}

function getLines(facts: Facts) {
  return getFactLines(getPublicFacts(facts));
}

function assertProperty(check: (facts: Facts, preset: BrandPreset) => void): void {
  fc.assert(fc.property(factsArbitrary, factsArbitrary.map(createPreset), check));
}

test('filling blanks keeps every filled fact', () => {
  assertProperty((facts, preset) => {
    const lines = getLines(applyPreset(facts, preset, 'fillBlanks'));
    expect(lines).toEqual(expect.arrayContaining(getLines(facts)));
  });
});

test('overwriting sets every filled fact of the preset', () => {
  assertProperty((facts, preset) => {
    const presetLines = getLines({ ...preset.defaults, brand: 'Acme', unit: facts.unit });
    const lines = getLines(applyPreset(facts, preset, 'overwrite'));
    expect(lines).toEqual(expect.arrayContaining(presetLines));
  });
});

test('the conflicts are exactly the filled facts that overwriting changes', () => {
  assertProperty((facts, preset) => {
    const lines = getLines(applyPreset(facts, preset, 'overwrite'));
    const changedKeys = getLines(facts)
      .filter(({ key, value }) => !lines.some((line) => line.key === key && line.value === value))
      .map(({ key }) => key);
    expect(findPresetConflicts(facts, preset).map(({ key }) => key)).toEqual(changedKeys);
  });
});

test("a preset changes neither the item's unit nor its private notes", () => {
  assertProperty((facts, preset) => {
    const { unit, privateNotes } = facts;
    expect(applyPreset(facts, preset, 'overwrite')).toMatchObject({ unit, privateNotes });
  });
});

test('a preset in inches is converted on an item in centimetres', () => {
  const preset = createPreset({ measurements: [WAIST], unit: 'in' });
  const facts = applyPreset({ measurements: [], unit: 'cm' }, preset, 'fillBlanks');
  expect(getLines(facts)).toContainEqual({ key: 'waist', label: 'Waist', value: '50.8 cm' });
});

test('measurement text that does not parse is a conflict', () => {
  const preset = createPreset({ measurements: [WAIST], unit: 'in' });
  expect(findPresetConflicts({ measurements: [INVALID_WAIST], unit: 'in' }, preset)).toEqual([
    { key: 'waist', label: 'Waist', currentValue: '28-32', presetValue: '20 in' },
  ]);
});

test.each([
  [{ brand: 'Other' }, undefined],
  [{ brand: ' ' }, 'Enter the brand.'],
  [{ brand: 'ACME' }, 'You already have a preset for this brand.'],
  [{ brand: 'Other', measurements: [INVALID_WAIST] }, 'Correct or clear the Waist measurement.'],
])('a preset of %j has the error %s', (fields, expectedError) => {
  const blankFacts: Facts = { measurements: [], unit: 'in' };
  expect(getPresetError({ ...blankFacts, ...fields }, [createPreset(blankFacts)])).toBe(
    expectedError,
  );
});
