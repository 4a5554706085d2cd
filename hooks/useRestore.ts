import { getDocumentAsync } from 'expo-document-picker';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../contexts/AppContext';
import { openBackup, type OpenedBackup } from '../services/backup/openBackup';
import type { TaskOptions } from '../services/TaskOptions';
import { UnreadableBackupError, type RestoreMode } from '../types/backup';
import { describeError } from '../utils/describeError';
import { describeUnreadableBackup } from '../utils/describeBackup';
import { playHaptic } from './haptics';
import { useFeedback } from './useFeedback';
import { useIsPro } from './useIsPro';
import { useRootNavigation } from './useRootNavigation';
import { useTask } from './useTask';

export function useRestore() {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { backupStore } = useStores();
  const navigation = useRootNavigation();
  const isPro = useIsPro();
  const { confirm, showAlert, showToast } = useFeedback();
  const { activeTask, runTask } = useTask(t('backup.restore.failed'));
  const [backup, setBackup] = useState<OpenedBackup>();
  const [mode, setMode] = useState<RestoreMode>('merge');

  useEffect(() => () => void backup?.close(), [backup]);

  const preview = useMemo(
    () =>
      backup && { backup, plan: backupStore.getState().previewRestore({ backup, mode, isPro }) },
    [backup, backupStore, isPro, mode],
  );

  const closePreview = () => setBackup(undefined);

  function runRestoreTask(title: string, task: (options: TaskOptions) => Promise<void>) {
    return runTask(title, async (options) => {
      try {
        await task(options);
      } catch (error) {
        if (!(error instanceof UnreadableBackupError)) {
          throw error;
        }
        closePreview();
        playHaptic('error');
        void showAlert({
          title: describeError(error),
          message: describeUnreadableBackup(error.reason),
        });
      }
    });
  }

  const pickBackup = () =>
    runRestoreTask(t('backup.restore.opening'), async ({ signal }) => {
      // There is no `type` filter, because a renamed backup may have lost its extension.
      const [file] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
      if (file) {
        setMode('merge');
        setBackup(await openBackup(fileStore, file.uri, signal));
      }
    });

  const confirmReplace = () =>
    confirm({
      title: t('backup.restore.confirmTitle'),
      message: t('backup.restore.confirmMessage'),
      confirmLabel: t('backup.restore.confirm'),
      isDestructive: true,
    });

  async function restoreBackup() {
    if (!backup || (mode === 'replace' && !(await confirmReplace()))) {
      return;
    }
    await runRestoreTask(t('backup.restore.busy'), async (options) => {
      await backupStore.getState().restoreBackup({ backup, mode, isPro }, options);
      // A new Rail, because the mounted one shows thumbnails of files that were replaced.
      navigation.reset({ routes: [{ name: 'Rail' }] });
      showToast(t('backup.restore.done'), 'success');
    });
  }

  return { activeTask, preview, mode, setMode, pickBackup, closePreview, restoreBackup };
}
