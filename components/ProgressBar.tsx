import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../constants/theme';
import { useTheme } from '../contexts/ThemeContext';

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorToken;
}

export const ProgressBar = ({ label, progress, color = 'primary' }: ProgressBarProps) => {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: 4, overflow: 'hidden' },
});
