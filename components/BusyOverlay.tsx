import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { SPACING, type Theme } from '../constants/theme';
import { useThemedStyles } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBlockingActivity } from '../hooks/useBlockingActivity';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';

interface BusyOverlayProps {
  title: string;
  subtitle?: string;
  /** From 0 to 1. Without it only the spinner shows. */
  progress?: number;
  onCancel?: () => void;
}

/**
 * Covers its parent while mounted. It is not a Modal, because iOS cannot present a share sheet or
 * a picker while a modal is opening or closing.
 */
export const BusyOverlay = ({ title, subtitle, progress, onCancel }: BusyOverlayProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  useBlockingActivity(true);
  useAnnouncement(title);

  return (
    <View accessibilityViewIsModal style={styles.scrim}>
      <Animated.View style={animatedStyles.entrance}>
        <Card style={styles.card}>
          <Spinner aria-hidden size="large" />
          <AppText variant="section" isCentered>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary" isCentered>
              {subtitle}
            </AppText>
          )}
          {progress !== undefined && <ProgressBar label={title} progress={progress} />}
          {onCancel && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
        </Card>
      </Animated.View>
    </View>
  );
};

const animatedStyles = css.create({
  entrance: {
    width: '100%',
    maxWidth: 320,
    animationName: { from: { opacity: 0, transform: [{ scale: 0.9 }] } },
    animationDuration: 300,
  },
});

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    scrim: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.xl,
      backgroundColor: colors.busyScrim,
    },
    card: { padding: 30, boxShadow: shadows.large },
  });
