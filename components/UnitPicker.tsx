import { useTranslation } from 'react-i18next';

import { type Unit, UNITS } from '../types/facts';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

export const UnitPicker = (controlProps: Omit<SegmentedControlProps<Unit>, 'options'>) => {
  const { t } = useTranslation();
  const options = UNITS.map((unit) => ({ value: unit, label: t(`facts.unitNames.${unit}`) }));
  return <SegmentedControl options={options} {...controlProps} />;
};
