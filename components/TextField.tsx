import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING, type Theme } from '../constants/theme';
import { useTheme, useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Marks the input when its error message is rendered elsewhere. */
  isInvalid?: boolean;
  /** Controls rendered beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
}

export const TextField = ({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const { colors, scheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
            isFocused && styles.focusedInput,
            isInvalid && styles.invalidInput,
          ]}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: SPACING.xs },
    inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    input: {
      flex: 1,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm + 1,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      borderRadius: RADIUS.input,
      backgroundColor: colors.field,
      color: colors.text,
      fontSize: 16,
    },
    multilineInput: { minHeight: 88, textAlignVertical: 'top' },
    // The thicker border is the focus indicator; the padding shrinks so that text does not move.
    focusedInput: {
      paddingHorizontal: SPACING.md - 1,
      paddingVertical: SPACING.sm,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.background,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    invalidInput: { borderColor: colors.error },
  });
