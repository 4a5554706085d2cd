import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const TOOL_ICON_SIZE = 22;

interface ToolButtonProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** Rendered above the label, in place of an icon. */
  children?: ReactNode;
}

/** An icon over a short label. Buttons in a row share its width. */
export const ToolButton = ({
  label,
  onPress,
  role = 'button',
  isSelected,
  icon,
  children,
}: ToolButtonProps) => {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'tab' ? undefined : isSelected}
      haptic="light"
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      {icon ? <Icon name={icon} size={TOOL_ICON_SIZE} color={color} /> : children}
      <AppText variant="caption" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: 50,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADIUS.input,
    },
    selectedButton: { backgroundColor: colors.primaryTint },
  });
