import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FocusChain } from '../../hooks/useFocusChain';
import { type Facts, type Measurement } from '../../types/facts';
import {
  getMeasurementKey,
  getMeasurementLabel,
  listMeasurements,
  removeMeasurement,
  reparseRejectedText,
  upsertMeasurement,
} from '../../utils/measurements';
import { Card } from '../Card';
import { UnitPicker } from '../UnitPicker';
import { CustomMeasurementForm } from './CustomMeasurementForm';
import { MeasurementField } from './MeasurementField';

interface MeasurementsCardProps {
  facts: Facts;
  focusChain: FocusChain;
  onChange: (patch: Partial<Facts>) => void;
}

export const MeasurementsCard = ({ facts, focusChain, onChange }: MeasurementsCardProps) => {
  const { t } = useTranslation();
  const [addedKey, setAddedKey] = useState<string>();
  const { unit } = facts;
  const measurements = listMeasurements(facts.measurements, unit);

  const setMeasurement = (measurement: Measurement) =>
    onChange({ measurements: upsertMeasurement(facts.measurements, measurement) });

  const addCustomMeasurement = (name: string) => {
    const measurement = { name, isCustom: true, unit };
    setMeasurement(measurement);
    setAddedKey(getMeasurementKey(measurement));
  };

  return (
    <Card title={t('facts.measurements')}>
      <UnitPicker
        label={t('facts.unit')}
        value={unit}
        onChange={(value) =>
          onChange({ unit: value, measurements: reparseRejectedText(facts.measurements, value) })
        }
      />
      {measurements.map((measurement) => {
        const key = getMeasurementKey(measurement);
        return (
          <MeasurementField
            key={key}
            measurement={measurement}
            unit={unit}
            hasFractionKeys={unit === 'in' && focusChain.activeKey === key}
            inputProps={{ ...focusChain.getInputProps(key), autoFocus: key === addedKey }}
            onChange={setMeasurement}
            onRemove={() =>
              onChange({ measurements: removeMeasurement(facts.measurements, measurement) })
            }
          />
        );
      })}
      <CustomMeasurementForm
        existingNames={measurements.map(getMeasurementLabel)}
        onAdd={addCustomMeasurement}
      />
    </Card>
  );
};
