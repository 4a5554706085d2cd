import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';

interface ScreenFooterProps {
  children: ReactNode;
}

/** Holds a screen's main actions within thumb reach, clear of the home indicator. */
export const ScreenFooter = ({ children }: ScreenFooterProps) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    footer: {
      alignItems: 'center',
      paddingTop: SPACING.sm,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
      boxShadow: shadows.upward,
    },
    content: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
    },
  });
