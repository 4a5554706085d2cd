import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../contexts/AppContext';
import { saveNewZip, shareNewZip } from '../services/deliverZip';
import type { FilePath } from '../services/interfaces';
import type { TaskOptions } from '../services/TaskOptions';
import { useFeedback } from './useFeedback';
import { useTask } from './useTask';

type DeliverZip = (fileName: string, writeZip: (path: FilePath) => Promise<void>) => Promise<void>;

export function useCreateBackup() {
  const { t } = useTranslation();
  const services = useServices();
  const { createBackup, updateHistory } = useStores().backupStore.getState();
  const { confirm, showAlert, showToast } = useFeedback();
  const { activeTask, runTask } = useTask(t('backup.create.failed'));

  /** Returns the time that the backup's content dates from. */
  async function deliverBackup(deliverZip: DeliverZip, options: TaskOptions) {
    const startedAt = new Date();
    const fileName = t('backup.create.fileName', { date: format(startedAt, 'yyyy-MM-dd-HHmm') });
    let missingFileCount = 0;
    await deliverZip(fileName, async (path) => {
      missingFileCount = (await createBackup(path, options)).missingFiles.length;
    });
    if (missingFileCount > 0) {
      void showAlert({
        title: t('backup.create.missingTitle'),
        message: t('backup.create.missing', { count: missingFileCount }),
      });
    }
    return startedAt.toISOString();
  }

  /** The system does not tell a shared file from a dismissed share sheet. */
  async function recordBackupIfConfirmed(lastBackupAt: string) {
    const isSaved = await confirm({
      title: t('backup.create.confirmTitle'),
      message: t('backup.create.confirmMessage'),
      confirmLabel: t('backup.create.confirmSaved'),
      cancelLabel: t('backup.create.confirmNotSaved'),
    });
    if (isSaved) {
      await updateHistory({ lastBackupAt });
    }
  }

  const shareBackup = () =>
    runTask(t('backup.create.busy'), async (options) => {
      const lastBackupAt = await deliverBackup(
        (fileName, writeZip) => shareNewZip(services, fileName, writeZip),
        options,
      );
      void recordBackupIfConfirmed(lastBackupAt);
    });

  const saveBackupToDirectory = () =>
    runTask(t('backup.create.busy'), async (options) => {
      const outputDirectory = await services.sharing.pickDirectory();
      if (!outputDirectory) {
        return;
      }
      const lastBackupAt = await deliverBackup(
        (fileName, writeZip) => saveNewZip(services, fileName, outputDirectory, writeZip),
        options,
      );
      await updateHistory({ lastBackupAt });
      showToast(t('backup.create.saved'), 'success');
    });

  return { activeTask, shareBackup, saveBackupToDirectory };
}
