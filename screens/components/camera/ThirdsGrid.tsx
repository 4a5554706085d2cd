import { StyleSheet, View } from 'react-native';

import type { Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';

const ONE_THIRD = '33.33%';

export const ThirdsGrid = () => {
  const styles = useThemedStyles(createStyles);
  return (
    <View testID="thirds-grid" style={[StyleSheet.absoluteFill, styles.grid]}>
      <View style={[styles.line, styles.vertical, { left: ONE_THIRD }]} />
      <View style={[styles.line, styles.vertical, { right: ONE_THIRD }]} />
      <View style={[styles.line, styles.horizontal, { top: ONE_THIRD }]} />
      <View style={[styles.line, styles.horizontal, { bottom: ONE_THIRD }]} />
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { opacity: 0.5, pointerEvents: 'none' },
    // The shadow keeps a white line visible against a white sheet or wall.
    line: {
      position: 'absolute',
      backgroundColor: colors.onPhoto,
      boxShadow: `0px 0px 2px ${colors.background}`,
    },
    vertical: { width: 1, height: '100%' },
    horizontal: { width: '100%', height: 1 },
  });
