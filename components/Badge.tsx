import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  color?: 'primary' | 'success' | 'warning' | 'error' | 'textSecondary';
  style?: StyleProp<ViewStyle>;
}

export const Badge = ({ label, color = 'primary', style }: BadgeProps) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
});
