import { useTranslation } from 'react-i18next';

import type { PhotoImport } from '../hooks/usePhotoImport';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '../services/import/validatePhoto';
import { AppText } from './AppText';
import { BusyOverlay } from './BusyOverlay';
import { OptionCard } from './OptionCard';
import { Sheet } from './Sheet';

interface PhotoImportOverlaysProps {
  photoImport: PhotoImport;
}

export const PhotoImportOverlays = ({ photoImport }: PhotoImportOverlaysProps) => {
  const { t } = useTranslation();
  const { state, chooseSource, openPicker, cancelImport } = photoImport;

  return (
    <>
      <Sheet
        isVisible={state.phase === 'choosingSource'}
        title={t('import.chooserTitle')}
        onClose={cancelImport}
        onHidden={() => void openPicker()}
      >
        <OptionCard
          icon="image-multiple-outline"
          title={t('import.library.title')}
          description={t('import.library.description')}
          onPress={() => chooseSource('library')}
        />
        <OptionCard
          icon="folder-outline"
          title={t('import.files.title')}
          description={t('import.files.description')}
          onPress={() => chooseSource('files')}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('import.limits', {
            maxMegapixels: MAX_PHOTO_MEGAPIXELS,
            maxMegabytes: MAX_PHOTO_MEGABYTES,
          })}
        </AppText>
      </Sheet>
      {state.phase === 'picking' && (
        <BusyOverlay title={t('import.waiting')} onCancel={cancelImport} />
      )}
      {state.phase === 'importing' && (
        <BusyOverlay
          title={t('import.progress', { position: state.fileIndex + 1, count: state.fileCount })}
          progress={state.fileCount > 1 ? state.fileIndex / state.fileCount : undefined}
          onCancel={cancelImport}
        />
      )}
    </>
  );
};
