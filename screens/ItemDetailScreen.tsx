import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { BusyOverlay } from '../components/BusyOverlay';
import { EmptyState } from '../components/EmptyState';
import { PhotoImportOverlays } from '../components/PhotoImportOverlays';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { SegmentedControl } from '../components/SegmentedControl';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/theme';
import { useItem } from '../hooks/useItem';
import { usePhotoImport } from '../hooks/usePhotoImport';
import { useTask } from '../hooks/useTask';
import { useTaskGuard } from '../hooks/useTaskGuard';
import type { ScreenProps } from '../navigation/types';
import { ExportTab } from './components/export/ExportTab';
import { FactsTab } from './components/facts/FactsTab';
import { ItemHeaderActions } from './components/item/ItemHeaderActions';
import { ItemTitleField } from './components/item/ItemTitleField';
import { ShotsTab } from './components/shots/ShotsTab';
import { TextTab } from './components/text/TextTab';

const TABS = ['shots', 'facts', 'text', 'export'] as const;

export const ItemDetailScreen = ({ route }: ScreenProps<'ItemDetail'>) => {
  const { t } = useTranslation();
  const item = useItem(route.params.itemId);
  const photoImport = usePhotoImport(route.params.itemId);
  const exportTask = useTask(t('export.failed'));
  useTaskGuard(exportTask.activeTask !== null);
  const [tab, setTab] = useState<(typeof TABS)[number]>('shots');

  if (!item) {
    return (
      <Screen title={t('common.appName')}>
        <ScreenScrollView>
          <EmptyState
            icon="hanger"
            title={t('item.missingTitle')}
            message={t('item.missingMessage')}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title={<ItemTitleField item={item} />}
      headerActions={<ItemHeaderActions item={item} />}
      overlay={
        <>
          <PhotoImportOverlays photoImport={photoImport} />
          {exportTask.activeTask && <BusyOverlay {...exportTask.activeTask} />}
        </>
      }
    >
      <View style={styles.tabs}>
        {item.status === 'archived' && (
          <AppText variant="captionStrong" color="textSecondary" isCentered>
            {t('item.archivedLabel')}
          </AppText>
        )}
        <SegmentedControl
          kind="tabs"
          label={t('item.tabsLabel')}
          options={TABS.map((value) => ({ value, label: t(`item.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'shots' && (
        <ShotsTab
          item={item}
          onImport={photoImport.startImport}
          onContinue={() => setTab('facts')}
        />
      )}
      {tab === 'facts' && <FactsTab item={item} />}
      {tab === 'text' && <TextTab item={item} />}
      {tab === 'export' && <ExportTab item={item} runTask={exportTask.runTask} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
