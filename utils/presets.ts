import { i18n } from '../locales/i18n';
import type { Facts, PublicFacts } from '../types/facts';
import type { BrandPreset } from '../types/preferences';
import { getMeasurementKey, getMeasurementLabel, upsertMeasurement } from './measurements';
import { getNameError } from './nameValidation';
import { parseMeasurement } from './parseMeasurement';
import { type FactLine, getFactLines, getPublicFacts } from './publicFacts';

export interface PresetConflict {
  key: string;
  label: string;
  currentValue: string;
  presetValue: string;
}

export function getPresetFacts({ brand, defaults }: BrandPreset): PublicFacts {
  return { ...defaults, brand };
}

function getInvalidMeasurementLines({ measurements }: Facts): FactLine[] {
  return measurements
    .filter(({ text = '', unit }) => parseMeasurement(text, unit).status === 'invalid')
    .map((measurement) => ({
      key: getMeasurementKey(measurement),
      label: getMeasurementLabel(measurement),
      value: measurement.text ?? '',
    }));
}

/** Includes measurement text that does not parse, which must not be overwritten unasked either. */
function getTypedLines(facts: Facts): FactLine[] {
  return [...getFactLines(getPublicFacts(facts)), ...getInvalidMeasurementLines(facts)];
}

/** Returns the UI text for the first reason that `facts` cannot be saved as a preset. */
export function getPresetError(facts: Facts, otherPresets: BrandPreset[]): string | undefined {
  const [invalidLine] = getInvalidMeasurementLines(facts);
  if (invalidLine) {
    return i18n.t('templates.errors.invalidMeasurement', { name: invalidLine.label });
  }
  const otherBrands = otherPresets.map(({ brand }) => brand);
  return getNameError('brand', facts.brand ?? '', otherBrands);
}

/** The filled facts that `preset` would change. */
export function findPresetConflicts(facts: Facts, preset: BrandPreset): PresetConflict[] {
  const presetLines = getFactLines({ ...getPresetFacts(preset), unit: facts.unit });
  return getTypedLines(facts).flatMap(({ key, label, value: currentValue }) => {
    const presetValue = presetLines.find((line) => line.key === key)?.value ?? currentValue;
    return presetValue === currentValue ? [] : [{ key, label, currentValue, presetValue }];
  });
}

/** Copies the filled facts of `preset`: into blank fields only, or over filled fields too. */
export function applyPreset(
  facts: Facts,
  preset: BrandPreset,
  mode: 'fillBlanks' | 'overwrite',
): Facts {
  const presetFacts = getPresetFacts(preset);
  const copiedKeys = new Set(getFactLines(presetFacts).map(({ key }) => key));
  if (mode === 'fillBlanks') {
    getTypedLines(facts).forEach(({ key }) => copiedKeys.delete(key));
  }

  const copiedFields = Object.entries(presetFacts).filter(([key]) => copiedKeys.has(key));
  const measurements = presetFacts.measurements
    .filter((measurement) => copiedKeys.has(getMeasurementKey(measurement)))
    .reduce(upsertMeasurement, facts.measurements);
  return { ...facts, ...Object.fromEntries(copiedFields), measurements };
}
