import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useMeasurementInput } from '../../hooks/useMeasurementInput';
import type { Measurement, Unit } from '../../types/facts';
import {
  applyFractionKey,
  formatMeasurement,
  getMeasurementLabel,
  isConverted,
} from '../../utils/measurements';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../TextField';
import { FractionKeys } from './FractionKeys';

// The decimal pad on iOS has no Next key.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

interface MeasurementFieldProps {
  measurement: Measurement;
  unit: Unit;
  hasFractionKeys: boolean;
  inputProps: Partial<TextFieldProps>;
  onChange: (measurement: Measurement) => void;
  onRemove: () => void;
}

export const MeasurementField = ({
  measurement,
  unit,
  hasFractionKeys,
  inputProps,
  onChange,
  onRemove,
}: MeasurementFieldProps) => {
  const { t } = useTranslation();
  const { text, errorCode, setText, endEditing } = useMeasurementInput(measurement, unit, onChange);
  const label = getMeasurementLabel(measurement);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText aria-hidden style={styles.label}>
          {label}
        </AppText>
        {measurement.isCustom && (
          <IconButton
            icon="minus-circle-outline"
            label={t('facts.custom.remove', { name: label })}
            color="error"
            onPress={onRemove}
          />
        )}
        <TextField
          {...inputProps}
          label={label}
          isLabelHidden
          accessibilityHint={t(`facts.unitNames.${unit}`)}
          keyboardType={KEYBOARD_TYPE}
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          onBlur={endEditing}
          isInvalid={errorCode !== undefined}
          trailing={<AppText color="textSecondary">{t(`facts.units.${unit}`)}</AppText>}
          style={styles.input}
        />
      </View>
      {hasFractionKeys && (
        <FractionKeys onPress={(fraction) => setText(applyFractionKey(text, fraction))} />
      )}
      {errorCode && <FieldError message={t(`facts.measurementErrors.${errorCode}`)} />}
      {isConverted(measurement, unit) && (
        <AppText variant="caption" color="textSecondary" style={styles.conversion}>
          {t('facts.conversion', {
            typed: formatMeasurement(measurement, measurement.unit),
            converted: formatMeasurement(measurement, unit),
          })}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  input: { width: '55%' },
  conversion: { textAlign: 'right' },
});
