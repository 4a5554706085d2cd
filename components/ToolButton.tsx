import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { LabeledIconButton } from './LabeledIconButton';

interface ToolButtonProps extends Pick<
  ComponentProps<typeof LabeledIconButton>,
  'icon' | 'label' | 'onPress'
> {
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

/** A selectable `LabeledIconButton`. Buttons in a row share its width. */
export const ToolButton = ({ role = 'button', isSelected, ...buttonProps }: ToolButtonProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <LabeledIconButton
      {...buttonProps}
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'tab' ? undefined : isSelected}
      color={isSelected ? 'primary' : 'text'}
      style={[styles.button, isSelected && styles.selectedButton]}
    />
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      minHeight: 50,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.input,
    },
    selectedButton: { backgroundColor: colors.primaryTint },
  });
