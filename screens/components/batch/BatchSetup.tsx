import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { MAX_BATCH_ITEMS, MIN_BATCH_ITEMS } from '../../../constants/batch';
import { useBatchSelection } from '../../../hooks/useBatchSelection';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSettings } from '../../../hooks/useSettings';
import type { BatchDestination, BatchRequest } from '../../../stores/batchExportStore';
import { BatchItemCheckbox } from './BatchItemCheckbox';
import { BatchList } from './BatchList';
import { BatchSetupHeader } from './BatchSetupHeader';

interface BatchSetupProps {
  onStart: (request: BatchRequest) => void;
}

export const BatchSetup = ({ onStart }: BatchSetupProps) => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const selection = useBatchSelection();
  const { exportDefaults } = useSettings().settings;
  const [settings, setSettings] = useState(exportDefaults);
  const itemIds = selection.selectedItems.map((item) => item.id);
  const hasTooFewItems = itemIds.length < MIN_BATCH_ITEMS;
  const startBatch = (destination: BatchDestination) => onStart({ itemIds, settings, destination });

  if (selection.itemCount < MIN_BATCH_ITEMS) {
    return (
      <Screen title={t('batch.title')}>
        <ScreenScrollView>
          <EmptyState
            icon="layers-outline"
            title={t('batch.empty.title')}
            message={t('batch.empty.message', { min: MIN_BATCH_ITEMS, max: MAX_BATCH_ITEMS })}
            action={{ label: t('batch.empty.action'), onPress: () => navigation.goBack() }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('batch.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('export.saveToPhotos')}
            isDisabled={hasTooFewItems}
            onPress={() => startBatch('photos')}
          />
          <Button
            label={t('batch.exportZips')}
            isDisabled={hasTooFewItems}
            onPress={() => startBatch('zip')}
          />
        </ButtonRow>
      }
    >
      <BatchList
        data={selection.visibleItems}
        extraData={selection.selectedIds}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={
          <BatchSetupHeader
            selection={selection}
            settings={settings}
            onChangeSettings={setSettings}
          />
        }
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered>
            {t('batch.noActiveItems')}
          </AppText>
        }
        renderItem={({ item }) => (
          <BatchItemCheckbox
            item={item}
            isChecked={selection.selectedIds.has(item.id)}
            onToggle={() => selection.toggleItem(item.id)}
          />
        )}
      />
    </Screen>
  );
};
