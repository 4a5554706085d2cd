import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { MAX_CONTENT_WIDTH, SPACING, type Theme } from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { BatchRun } from '../../../hooks/useBatchRun';

interface BatchSummaryProps {
  run: BatchRun;
}

export const BatchSummary = ({ run }: BatchSummaryProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { destination, isRunning, doneCount, failedCount, stoppedCount } = run;

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <View style={styles.row}>
          <AppText
            role="heading"
            aria-level={2}
            aria-live="polite"
            variant="section"
            style={styles.rowText}
          >
            {isRunning
              ? t(`batch.running.${destination}`)
              : t(`batch.finished.${destination}`, { count: doneCount })}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t('batch.percentage', { percentage: Math.floor(run.progress * 100) })}
          </AppText>
        </View>
        <ProgressBar label={t('batch.progressLabel')} progress={run.progress} color="success" />
        {isRunning && (
          <AppText variant="secondary" color="textSecondary">
            {t('batch.keepOpen', { done: doneCount + failedCount, total: run.entries.length })}
          </AppText>
        )}
        {!isRunning && failedCount > 0 && (
          <View style={styles.row}>
            <AppText variant="label" color="error" style={styles.rowText}>
              {t('batch.failedCount', { count: failedCount })}
            </AppText>
            <Button
              variant="secondary"
              isCompact
              icon="refresh"
              label={t('batch.retryFailed')}
              onPress={run.retryFailed}
            />
          </View>
        )}
        {!isRunning && stoppedCount > 0 && (
          <View style={styles.row}>
            <AppText variant="label" color="textSecondary" style={styles.rowText}>
              {t('batch.stoppedCount', { count: stoppedCount })}
            </AppText>
            <Button
              variant="secondary"
              isCompact
              icon="play"
              label={t('batch.resume')}
              onPress={run.resumeStopped}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
    },
    content: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    rowText: { flex: 1 },
  });
