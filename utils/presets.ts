import type { Facts, PublicFacts } from '../types/facts';
import type { BrandPreset } from '../types/preferences';
import { getMeasurementKey, upsertMeasurement } from './measurements';
import { getFactLines, getPublicFacts } from './publicFacts';

export interface PresetConflict {
  key: string;
  label: string;
  currentValue: string;
  presetValue: string;
}

export function getPresetFacts({ brand, defaults }: BrandPreset): PublicFacts {
  return { ...defaults, brand };
}

/** The filled facts that `preset` would change. */
export function findPresetConflicts(facts: Facts, preset: BrandPreset): PresetConflict[] {
  const presetLines = getFactLines({ ...getPresetFacts(preset), unit: facts.unit });
  return getFactLines(getPublicFacts(facts)).flatMap(({ key, label, value: currentValue }) => {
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
    getFactLines(getPublicFacts(facts)).forEach(({ key }) => copiedKeys.delete(key));
  }

  const copiedFields = Object.entries(presetFacts).filter(([key]) => copiedKeys.has(key));
  const measurements = presetFacts.measurements
    .filter((measurement) => copiedKeys.has(getMeasurementKey(measurement)))
    .reduce(upsertMeasurement, facts.measurements);
  return { ...facts, ...Object.fromEntries(copiedFields), measurements };
}
