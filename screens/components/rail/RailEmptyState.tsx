import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Spinner } from '../../../components/Spinner';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { useNewItem } from '../../../hooks/useNewItem';
import type { Rail } from '../../../hooks/useRail';

interface RailEmptyStateProps {
  rail: Rail;
}

const NoMatches = ({ rail }: RailEmptyStateProps) => {
  const { t } = useTranslation();
  const otherTab = rail.tab === 'active' ? 'archived' : 'active';
  const showOtherTab = {
    label: t('rail.empty.search.showOtherTab', {
      count: rail.otherTabMatchCount,
      tab: t(`rail.tabs.${otherTab}`),
    }),
    onPress: () => rail.setTab(otherTab),
  };
  const clearSearch = { label: t('rail.empty.search.showAll'), onPress: () => rail.setQuery('') };

  return (
    <EmptyState
      icon="magnify"
      title={t('rail.empty.search.title')}
      message={t('rail.empty.search.message')}
      action={rail.otherTabMatchCount > 0 ? showOtherTab : clearSearch}
    />
  );
};

const EmptyStateContent = ({ rail }: RailEmptyStateProps) => {
  const { t } = useTranslation();
  const { startNewItem } = useNewItem();

  if (rail.loadStatus === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('rail.empty.failed.title')}
        message={t('rail.empty.failed.message')}
        action={{ label: t('common.tryAgain'), onPress: rail.reloadItems }}
      />
    );
  }
  if (rail.loadStatus !== 'complete') {
    return <Spinner size="large" style={styles.spinner} />;
  }
  if (rail.query.trim() !== '') {
    return <NoMatches rail={rail} />;
  }
  if (rail.tab === 'archived') {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('rail.empty.archived.title')}
        message={t('rail.empty.archived.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="hanger"
      title={t('rail.empty.active.title')}
      message={t('rail.empty.active.message')}
      action={{
        label: t(`rail.empty.active.${rail.totalCount === 0 ? 'firstAction' : 'action'}`),
        onPress: startNewItem,
      }}
    />
  );
};

export const RailEmptyState = ({ rail }: RailEmptyStateProps) => (
  <View style={styles.container}>
    <EmptyStateContent rail={rail} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.xs,
  },
  spinner: { padding: SPACING.xxl },
});
