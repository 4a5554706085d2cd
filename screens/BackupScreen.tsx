import { useTranslation } from 'react-i18next';

import { BusyOverlay } from '../components/BusyOverlay';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Screen } from '../components/Screen';
import { useCreateBackup } from '../hooks/useCreateBackup';
import { useRestore } from '../hooks/useRestore';
import { useTaskGuard } from '../hooks/useTaskGuard';
import { BackupOptions } from './components/backup/BackupOptions';
import { RestorePreview } from './components/backup/RestorePreview';

export const BackupScreen = () => {
  const { t } = useTranslation();
  const backup = useCreateBackup();
  const restore = useRestore();
  const activeTask = backup.activeTask ?? restore.activeTask;
  useTaskGuard(activeTask !== null);

  return (
    <Screen
      title={t('backup.title')}
      overlay={activeTask && <BusyOverlay {...activeTask} subtitle={t('backup.keepOpen')} />}
      footer={
        restore.preview && (
          <ButtonRow>
            <Button variant="secondary" label={t('common.cancel')} onPress={restore.closePreview} />
            <Button
              variant={restore.mode === 'replace' ? 'destructive' : 'primary'}
              label={t(`backup.restore.action.${restore.mode}`)}
              onPress={restore.restoreBackup}
            />
          </ButtonRow>
        )
      }
    >
      {restore.preview ? (
        <RestorePreview {...restore.preview} mode={restore.mode} onModeChange={restore.setMode} />
      ) : (
        <BackupOptions
          onShare={backup.shareBackup}
          onSaveToDirectory={backup.saveBackupToDirectory}
          onRestore={restore.pickBackup}
        />
      )}
    </Screen>
  );
};
