import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorToken, RADIUS, SPACING, TITLE_FONT_SCALE } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorToken; foreground: ColorToken }> = {
  primary: { fill: 'primary', foreground: 'onPrimary' },
  secondary: { fill: 'primaryTint', foreground: 'primary' },
  destructive: { fill: 'errorTint', foreground: 'error' },
  plain: { foreground: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const { fill, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      haptic={variant === 'primary' ? 'medium' : 'light'}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={foreground}
        maxFontSizeMultiplier={TITLE_FONT_SCALE}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  regular: { minHeight: 50, gap: SPACING.sm, paddingHorizontal: SPACING.md },
  compact: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
