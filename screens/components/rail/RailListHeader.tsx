import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { ItemStatusTabs } from '../../../components/ItemStatusTabs';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { FREE_ACTIVE_ITEM_LIMIT } from '../../../constants/limits';
import { SPACING } from '../../../constants/theme';
import { useIsPro } from '../../../hooks/useIsPro';
import type { Rail } from '../../../hooks/useRail';
import { BackupReminder } from '../backup/BackupReminder';
import { RecordNotices } from '../backup/RecordNotices';

interface RailListHeaderProps {
  rail: Rail;
}

export const RailListHeader = ({ rail }: RailListHeaderProps) => {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { activeCount } = rail;
  const isLoaded = rail.loadStatus === 'complete';
  const isCapVisible = isLoaded && !isPro;
  const isOverCap = activeCount > FREE_ACTIVE_ITEM_LIMIT;

  return (
    <View style={styles.header}>
      <ItemStatusTabs value={rail.tab} onChange={rail.setTab} />
      {rail.totalCount > 0 && (
        <TextField
          label={t('rail.search')}
          isLabelHidden
          placeholder={t('rail.searchPlaceholder')}
          value={rail.query}
          onChangeText={rail.setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            rail.query !== '' && (
              <IconButton
                icon="close"
                label={t('rail.clearSearch')}
                onPress={() => rail.setQuery('')}
              />
            )
          }
        />
      )}
      <View style={styles.countRow}>
        <AppText variant="label" color="textSecondary" style={styles.count}>
          {isLoaded && t('common.itemCount', { count: rail.visibleItems.length })}
        </AppText>
        {isCapVisible && (
          <>
            <AppText variant="caption" color="textSecondary">
              {t('rail.capLabel')}
            </AppText>
            <Badge
              label={t('rail.capBadge', { activeCount, limit: FREE_ACTIVE_ITEM_LIMIT })}
              color={isOverCap ? 'warning' : 'primary'}
            />
          </>
        )}
      </View>
      {isCapVisible && isOverCap && (
        <Notice kind="info" message={t('rail.overCap', { limit: FREE_ACTIVE_ITEM_LIMIT })} />
      )}
      <RecordNotices />
      <BackupReminder />
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, padding: SPACING.xs, paddingBottom: SPACING.sm },
  countRow: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  count: { flex: 1 },
});
