import type { Unit } from '../types/facts';

const CENTIMETERS_PER_UNIT: Record<Unit, number> = { cm: 1, in: 2.54 };

/** Regions where clothes are measured in inches. */
const INCH_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export function convertLength(value: number, sourceUnit: Unit, targetUnit: Unit): number {
  return (value * CENTIMETERS_PER_UNIT[sourceUnit]) / CENTIMETERS_PER_UNIT[targetUnit];
}

export function getLocaleUnit(locale: { regionCode: string | null }): Unit {
  return INCH_REGION_CODES.includes(locale.regionCode ?? '') ? 'in' : 'cm';
}
