import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { ExportOptions } from '../../../components/ExportOptions';
import { LabeledIconButton } from '../../../components/LabeledIconButton';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useExportSettings } from '../../../hooks/useExportSettings';
import { useItemExport } from '../../../hooks/useItemExport';
import type { RunTask } from '../../../hooks/useTask';
import type { Item } from '../../../types/item';
import { hasSelectedCutout } from '../../../utils/exportSettings';
import { PackPreviewCard } from './PackPreviewCard';

interface ExportTabProps {
  item: Item;
  /** Owned by the screen, so that its progress overlay also covers the tabs. */
  runTask: RunTask;
}

export const ExportTab = ({ item, runTask }: ExportTabProps) => {
  const { t } = useTranslation();
  const { settings, setSettings } = useExportSettings(item.id);
  const { shareZip, saveZipToDirectory, saveToPhotos } = useItemExport(item, settings, runTask);

  if (item.selectedPhotoIds.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="image-multiple-outline"
          title={t('export.empty.title')}
          message={t('export.empty.message')}
        />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <ScreenScrollView>
        <PackPreviewCard item={item} settings={settings} />
        <Notice message={t('export.marketplaceRules')} />
        <ExportOptions
          settings={settings}
          onChange={setSettings}
          canBeTransparent={hasSelectedCutout(item)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <ButtonRow>
          <LabeledIconButton
            icon="folder-download-outline"
            color="primary"
            label={t('export.directory')}
            aria-label={t('export.saveToDirectory')}
            onPress={saveZipToDirectory}
          />
          <Button variant="secondary" label={t('export.saveToPhotos')} onPress={saveToPhotos} />
          <Button label={t('export.exportZip')} onPress={shareZip} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
};
