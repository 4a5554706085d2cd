import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import type { ColorToken } from '../../../constants/theme';
import { useTheme } from '../../../contexts/ThemeContext';
import { useItem } from '../../../hooks/useItem';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { BatchEntry, BatchEntryStatus } from '../../../stores/batchExportStore';
import { describeError } from '../../../utils/describeError';
import { getDisplayTitle } from '../../../utils/item';
import { BatchRow } from './BatchRow';

const DISC_SIZE = 40;

/** A disc without an icon shows a spinner. */
const STATUS_DISCS: Record<BatchEntryStatus, { fill: ColorToken; icon?: IconName }> = {
  waiting: { fill: 'textSecondary', icon: 'clock-outline' },
  running: { fill: 'warning' },
  done: { fill: 'success', icon: 'check' },
  failed: { fill: 'error', icon: 'exclamation-thick' },
  stopped: { fill: 'textSecondary', icon: 'minus' },
};

function describeEntry({ status, error, pack, savedImageIds }: BatchEntry, t: TFunction): string {
  switch (status) {
    case 'done':
      return pack?.name ?? t('export.savedToPhotos', { count: savedImageIds.size });
    case 'failed':
      return describeError(error);
    default:
      return t(`batch.entry.${status}`);
  }
}

interface BatchEntryCardProps {
  entry: BatchEntry;
  isBatchRunning: boolean;
}

export const BatchEntryCard = ({ entry, isBatchRunning }: BatchEntryCardProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const item = useItem(entry.itemId);
  const { fill, icon } = STATUS_DISCS[entry.status];
  const title = item ? getDisplayTitle(item) : t('batch.entry.deletedItem');
  const detail = describeEntry(entry, t);
  const hasFailed = entry.status === 'failed';
  const canOpenItem = hasFailed && item !== undefined && !isBatchRunning;

  const row = (
    <BatchRow
      leading={
        <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
          {icon ? (
            <Icon name={icon} color="onPrimary" />
          ) : (
            <Spinner aria-hidden color={colors.onPrimary} />
          )}
        </View>
      }
      title={title}
      detail={detail}
      detailColor={hasFailed ? 'error' : 'textSecondary'}
      trailing={canOpenItem && <Icon name="chevron-right" color="textSecondary" />}
    />
  );

  if (!canOpenItem) {
    return row;
  }
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      accessibilityHint={t('batch.entry.openHint')}
      haptic="light"
      onPress={() => navigation.navigate('ItemDetail', { itemId: entry.itemId })}
    >
      {row}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
});
