import { useState } from 'react';

import type { Measurement, Unit } from '../types/facts';
import { applyTypedText, getMeasurementInputText } from '../utils/measurements';
import { type MeasurementErrorCode, parseMeasurement } from '../utils/parseMeasurement';
import { useDebouncedValue } from './useDebouncedValue';

/** Input such as "21 1/2" is invalid halfway through, so errors wait for a pause in typing. */
const ERROR_DELAY_MS = 900;

export interface MeasurementInput {
  text: string;
  errorCode: MeasurementErrorCode | undefined;
  setText(text: string): void;
  endEditing(): void;
}

export function useMeasurementInput(
  measurement: Measurement,
  unit: Unit,
  onChange: (measurement: Measurement) => void,
): MeasurementInput {
  // Holding the unit instead of a flag also ends editing when the unit is switched.
  const [editingUnit, setEditingUnit] = useState<Unit>();
  const isEditing = editingUnit === unit;

  // While editing, "56 cm" on an item in inches is not replaced by its conversion.
  const text = getMeasurementInputText(measurement, isEditing ? measurement.unit : unit);
  const isTyping = useDebouncedValue(text, ERROR_DELAY_MS) !== text && isEditing;
  const parsed = parseMeasurement(text, unit);

  return {
    text,
    errorCode: parsed.status === 'invalid' && !isTyping ? parsed.errorCode : undefined,
    setText: (typedText) => {
      setEditingUnit(unit);
      onChange(applyTypedText(measurement, typedText, unit));
    },
    endEditing: () => setEditingUnit(undefined),
  };
}
