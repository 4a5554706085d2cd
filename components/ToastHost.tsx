import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RADIUS, SPACING, type Theme } from '../constants/theme';
import { useStores } from '../contexts/AppContext';
import { useThemedStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 3000;

export const ToastHost = () => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { feedbackStore } = useStores();
  const toast = useStore(feedbackStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeoutId = setTimeout(feedbackStore.getState().hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [feedbackStore, toast]);

  return (
    <View role="status" style={[styles.container, { top: insets.top + SPACING.sm }]}>
      {toast && (
        <View style={styles.toast}>
          <AppText variant="label" color="background" isCentered>
            {toast.text}
          </AppText>
        </View>
      )}
    </View>
  );
};

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.lg,
      right: SPACING.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.text,
      boxShadow: shadows.large,
    },
  });
