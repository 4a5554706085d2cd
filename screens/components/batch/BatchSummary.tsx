import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import {
  COMPACT_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  SPACING,
  type Theme,
} from '../../../constants/theme';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { BatchRun } from '../../../hooks/useBatchRun';

/** The summary does not scroll, so large text must leave room for the list. */
const SummaryText = (textProps: AppTextProps) => (
  <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...textProps} />
);

interface BatchSummaryProps {
  run: BatchRun;
}

export const BatchSummary = ({ run }: BatchSummaryProps) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { destination, isRunning, doneCount, failedCount, stoppedCount } = run;

  const renderUnfinished = (status: 'failed' | 'stopped', count: number) =>
    count > 0 && (
      <View style={styles.row}>
        <SummaryText
          variant="label"
          color={status === 'failed' ? 'error' : 'textSecondary'}
          style={styles.rowText}
        >
          {t(`batch.${status}.summary`, { count })}
        </SummaryText>
        <Button
          variant="secondary"
          isCompact
          icon="refresh"
          label={t(`batch.${status}.action`)}
          onPress={() => run.runEntries(status)}
        />
      </View>
    );
  const heading = isRunning
    ? t(`batch.running.${destination}`)
    : t(`batch.finished.${destination}`, { count: doneCount });
  useAnnouncement(heading);

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <View style={styles.row}>
          <SummaryText role="heading" aria-level={2} variant="section" style={styles.rowText}>
            {heading}
          </SummaryText>
          <SummaryText variant="label" color="textSecondary">
            {t('common.percentage', { value: Math.floor(run.progress * 100) })}
          </SummaryText>
        </View>
        <ProgressBar label={t('batch.progressLabel')} progress={run.progress} color="success" />
        {isRunning && (
          <SummaryText variant="secondary" color="textSecondary">
            {t('batch.keepOpen', { done: doneCount + failedCount, total: run.entries.length })}
          </SummaryText>
        )}
        {!isRunning && renderUnfinished('failed', failedCount)}
        {!isRunning && renderUnfinished('stopped', stoppedCount)}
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
