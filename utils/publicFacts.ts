import { i18n } from '../locales/i18n';
import type { Facts, PublicFacts } from '../types/facts';
import {
  formatMeasurement,
  getMeasurementKey,
  getMeasurementLabel,
  listMeasurements,
} from './measurements';

export interface FactLine {
  /** A field name of `PublicFacts`, or a measurement key. */
  key: string;
  label: string;
  value: string;
}

/** Copies fields by name, so that a private field added to `Facts` is excluded by default. */
export function getPublicFacts(facts: Facts): PublicFacts {
  const { brand, size, material, condition, conditionNote, measurements, unit } = facts;
  return { brand, size, material, condition, conditionNote, measurements, unit };
}

/** The filled facts other than measurements. */
export function getAttributeLines(facts: PublicFacts): FactLine[] {
  const entries = [
    ['brand', facts.brand],
    ['size', facts.size],
    ['material', facts.material],
    ['condition', facts.condition && i18n.t(`facts.conditions.${facts.condition}`)],
    ['conditionNote', facts.conditionNote],
  ] as const;
  return entries
    .map(([key, value = '']) => ({
      key,
      label: i18n.t(`facts.fields.${key}`),
      value: value.trim(),
    }))
    .filter((line) => line.value !== '');
}

export function getMeasurementLines({ measurements, unit }: PublicFacts): FactLine[] {
  return listMeasurements(measurements, unit)
    .filter((measurement) => measurement.value !== undefined)
    .map((measurement) => ({
      key: getMeasurementKey(measurement),
      label: getMeasurementLabel(measurement),
      value: formatMeasurement(measurement, unit),
    }));
}

export function getFactLines(facts: PublicFacts): FactLine[] {
  return [...getAttributeLines(facts), ...getMeasurementLines(facts)];
}

/** Formats one `Label: value` line per fact. */
export function formatFactLines(lines: readonly Omit<FactLine, 'key'>[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}
