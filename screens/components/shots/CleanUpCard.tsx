import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { SPACING } from '../../../constants/theme';
import { useCleanUp } from '../../../hooks/useCleanUp';
import type { Item } from '../../../types/item';
import { CleanUpResultRow } from './CleanUpResultRow';

interface CleanUpCardProps {
  item: Item;
}

/** Offers Clean Up, then shows its progress and each photo's before and after. */
export const CleanUpCard = ({ item }: CleanUpCardProps) => {
  const { t } = useTranslation();
  const { candidateCount, job, startCleanUp, revertResult, dismissResults } = useCleanUp(item);
  const startButton = (
    <Button
      variant="secondary"
      isCompact
      icon="auto-fix"
      label={t('cleanUp.title')}
      onPress={startCleanUp}
    />
  );

  if (!job) {
    return candidateCount === 0 ? null : (
      <Card style={styles.offer}>
        <AppText variant="secondary" style={styles.offerText}>
          {t('cleanUp.offer', { count: candidateCount })}
        </AppText>
        {startButton}
      </Card>
    );
  }

  const doneCount = job.results.length;
  const isRunning = doneCount < job.photoCount;
  return (
    <Card
      title={t('cleanUp.title')}
      detail={t('cleanUp.progress', { doneCount, totalCount: job.photoCount })}
    >
      {job.results.map((result) => (
        <CleanUpResultRow
          key={result.photoId}
          item={item}
          result={result}
          onRevert={() => revertResult(result)}
        />
      ))}
      {isRunning ? (
        <>
          <ProgressBar label={t('cleanUp.title')} progress={doneCount / job.photoCount} />
          <AppText variant="secondary" color="textSecondary">
            {t('cleanUp.running')}
          </AppText>
        </>
      ) : (
        <ButtonRow>
          {candidateCount > 0 && startButton}
          <Button variant="secondary" isCompact label={t('common.done')} onPress={dismissResults} />
        </ButtonRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  offerText: { flexGrow: 1, flexBasis: 130 },
});
