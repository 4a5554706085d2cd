import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a toggle instead of a button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export const Chip = ({ label, onPress, isSelected, accessibilityLabel = label }: ChipProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      haptic="light"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'primary'}
          numberOfLines={1}
          isCentered
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    target: { justifyContent: 'center', maxWidth: '100%' },
    chip: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.button,
      backgroundColor: colors.primaryTint,
    },
    selectedChip: { backgroundColor: colors.primary },
  });
