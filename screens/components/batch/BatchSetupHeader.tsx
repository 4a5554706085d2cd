import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ExpandableRow } from '../../../components/ExpandableRow';
import { ExportOptions } from '../../../components/ExportOptions';
import { ItemStatusTabs } from '../../../components/ItemStatusTabs';
import { ListGroup } from '../../../components/ListGroup';
import { MAX_BATCH_ITEMS, MIN_BATCH_ITEMS } from '../../../constants/batch';
import { SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { BatchSelection } from '../../../hooks/useBatchSelection';
import type { ExportSettings } from '../../../types/preferences';
import { hasSelectedCutout } from '../../../utils/exportSettings';

interface BatchSetupHeaderProps {
  selection: BatchSelection;
  settings: ExportSettings;
  onChangeSettings: (settings: ExportSettings) => void;
}

export const BatchSetupHeader = ({
  selection,
  settings,
  onChangeSettings,
}: BatchSetupHeaderProps) => {
  const { t } = useTranslation();
  const [areOptionsExpanded, setOptionsExpanded] = useState(false);
  const selectedCount = selection.selectedItems.length;
  const optionsSummary = t('batch.optionsSummary', {
    ratio: settings.ratio,
    format: t(`export.options.formats.${settings.format}`),
    longEdge: settings.longEdge,
  });
  const showsSelectAll = selection.canSelectMore || selectedCount === 0;
  const countText =
    selectedCount < MIN_BATCH_ITEMS
      ? t('batch.selectRange', { min: MIN_BATCH_ITEMS, max: MAX_BATCH_ITEMS })
      : t('batch.selectedCount', { count: selectedCount });
  useAnnouncement(countText);

  return (
    <View style={styles.header}>
      <ListGroup>
        <ExpandableRow
          icon="tune-variant"
          label={t('batch.options')}
          description={optionsSummary}
          isExpanded={areOptionsExpanded}
          onChange={setOptionsExpanded}
        />
      </ListGroup>
      {areOptionsExpanded && (
        <ExportOptions
          settings={settings}
          onChange={onChangeSettings}
          canBeTransparent={selection.selectedItems.some(hasSelectedCutout)}
        />
      )}
      {selection.hasArchivedItems && (
        <ItemStatusTabs value={selection.visibleStatus} onChange={selection.setVisibleStatus} />
      )}
      <View style={styles.countRow}>
        <AppText variant="label" color="textSecondary" style={styles.count}>
          {countText}
        </AppText>
        <Button
          variant="plain"
          isCompact
          label={showsSelectAll ? t('batch.selectAll') : t('batch.deselectAll')}
          onPress={showsSelectAll ? selection.selectAll : selection.clearSelection}
          isDisabled={showsSelectAll && !selection.canSelectMore}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
  countRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  count: { flex: 1 },
});
