import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { OptionCard } from '../../../components/OptionCard';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useFocusedItemState } from '../../../hooks/useFocusedItemState';
import { BackupStatus } from './BackupStatus';
import { RecordNotices } from './RecordNotices';

interface BackupOptionsProps {
  onShare: () => void;
  onSaveToDirectory: () => void;
  onRestore: () => void;
}

export const BackupOptions = ({ onShare, onSaveToDirectory, onRestore }: BackupOptionsProps) => {
  const { t } = useTranslation();
  const { items, loadStatus, reloadItems } = useFocusedItemState();
  const isDisabled = loadStatus !== 'complete';

  return (
    <ScreenScrollView>
      {loadStatus === 'failed' ? (
        <Notice kind="error" message={t('storage.loadFailed')}>
          <Button label={t('common.tryAgain')} onPress={reloadItems} isCompact />
        </Notice>
      ) : (
        <BackupStatus items={items} />
      )}
      <RecordNotices />
      <Notice
        icon="lock-open-variant-outline"
        title={t('backup.warning.title')}
        message={t('backup.warning.message')}
      />
      <OptionCard
        icon="export-variant"
        title={t('backup.create.title')}
        description={t('backup.create.description')}
        onPress={onShare}
        isDisabled={isDisabled}
      />
      <OptionCard
        icon="folder-download-outline"
        title={t('backup.create.directoryTitle')}
        description={t('backup.create.directoryDescription')}
        onPress={onSaveToDirectory}
        isDisabled={isDisabled}
      />
      <OptionCard
        icon="backup-restore"
        title={t('backup.restore.title')}
        description={t('backup.restore.description')}
        onPress={onRestore}
        isDisabled={isDisabled}
      />
    </ScreenScrollView>
  );
};
