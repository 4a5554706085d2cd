import { round } from 'es-toolkit/math';

import { i18n } from '../locales/i18n';
import {
  type Measurement,
  STANDARD_MEASUREMENTS,
  type StandardMeasurement,
  type Unit,
} from '../types/facts';
import { parseMeasurement } from './parseMeasurement';
import { convertLength } from './units';

/** Enough decimals for sixteenths of an inch. */
const TYPED_DECIMAL_COUNT = 4;
const CONVERTED_DECIMAL_COUNT = 1;

/** Distinguishes a custom measurement from a standard one with the same `name`. */
export function getMeasurementKey({ name, isCustom }: Measurement): string {
  return isCustom ? `custom:${name}` : name;
}

export function getMeasurementLabel({ name, isCustom }: Measurement): string {
  return isCustom ? name : i18n.t(`facts.measurementNames.${name as StandardMeasurement}`);
}

/** Every standard measurement in its fixed order, filled or not, and then the custom ones. */
export function listMeasurements(measurements: readonly Measurement[], unit: Unit): Measurement[] {
  const standardMeasurements = STANDARD_MEASUREMENTS.map((name) => {
    const stored = measurements.find((measurement) => getMeasurementKey(measurement) === name);
    return stored ?? { name, isCustom: false, unit };
  });
  return [...standardMeasurements, ...measurements.filter(({ isCustom }) => isCustom)];
}

/** Returns an empty string for a measurement without a value. */
function formatMeasurementValue({ value, unit }: Measurement, displayUnit: Unit): string {
  if (value === undefined) {
    return '';
  }
  const decimalCount = unit === displayUnit ? TYPED_DECIMAL_COUNT : CONVERTED_DECIMAL_COUNT;
  return String(round(convertLength(value, unit, displayUnit), decimalCount));
}

/** Formats the value with its unit; an empty string for a measurement without a value. */
export function formatMeasurement(measurement: Measurement, displayUnit: Unit): string {
  const value = formatMeasurementValue(measurement, displayUnit);
  return value && i18n.t(`facts.length.${displayUnit}`, { value });
}

export function isConverted(measurement: Measurement, displayUnit: Unit): boolean {
  return measurement.value !== undefined && measurement.unit !== displayUnit;
}

/** The typed text, or the converted value when it was typed in the other unit. */
export function getMeasurementInputText(measurement: Measurement, displayUnit: Unit): string {
  return measurement.text === undefined || isConverted(measurement, displayUnit)
    ? formatMeasurementValue(measurement, displayUnit)
    : measurement.text;
}

/** Text that does not parse clears the value, so that a partial reading is never exported. */
export function applyTypedText(
  { name, isCustom }: Measurement,
  text: string,
  displayUnit: Unit,
): Measurement {
  const parsed = parseMeasurement(text, displayUnit);
  return parsed.status === 'valid'
    ? { name, isCustom, text, value: parsed.value, unit: parsed.unit }
    : { name, isCustom, text, unit: displayUnit };
}

export function removeMeasurement(
  measurements: readonly Measurement[],
  target: Measurement,
): Measurement[] {
  return measurements.filter((entry) => getMeasurementKey(entry) !== getMeasurementKey(target));
}

/** Replaces or appends `target`. A blank standard measurement is removed instead. */
export function upsertMeasurement(
  measurements: readonly Measurement[],
  target: Measurement,
): Measurement[] {
  if (!target.isCustom && target.value === undefined && !target.text) {
    return removeMeasurement(measurements, target);
  }
  const isTarget = (entry: Measurement) => getMeasurementKey(entry) === getMeasurementKey(target);
  return measurements.some(isTarget)
    ? measurements.map((entry) => (isTarget(entry) ? target : entry))
    : [...measurements, target];
}

/** Replaces the fractional part of a length in inches with `fraction`, a character such as ½. */
export function applyFractionKey(text: string, fraction: string): string {
  const parsed = parseMeasurement(text, 'in');
  if (parsed.status !== 'valid' || parsed.unit !== 'in') {
    return text.trim() + fraction;
  }
  return parsed.value < 1 ? fraction : `${Math.floor(parsed.value)}${fraction}`;
}

/** Parses rejected text again, because a length that is too large in inches can be valid in cm. */
export function reparseRejectedText(
  measurements: readonly Measurement[],
  displayUnit: Unit,
): Measurement[] {
  return measurements.map((measurement) =>
    measurement.text && measurement.value === undefined
      ? applyTypedText(measurement, measurement.text, displayUnit)
      : measurement,
  );
}
