import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../contexts/AppContext';
import { saveNewZip, shareNewZip } from '../services/deliverZip';
import type { FilePath } from '../services/interfaces';
import type { TaskOptions } from '../services/TaskOptions';
import { playHaptic } from './haptics';
import { useFeedback } from './useFeedback';
import { useTask } from './useTask';

type DeliverZip = (fileName: string, writeZip: (path: FilePath) => Promise<void>) => Promise<void>;

export function useCreateBackup() {
  const { t } = useTranslation();
  const services = useServices();
  const { createBackup, updateHistory } = useStores().backupStore.getState();
  const { showAlert, showToast } = useFeedback();
  const { activeTask, runTask } = useTask(t('backup.create.failed'));

  async function deliverBackup(deliverZip: DeliverZip, options: TaskOptions) {
    const startedAt = new Date();
    const fileName = t('backup.create.fileName', { date: format(startedAt, 'yyyy-MM-dd-HHmm') });
    let missingFileCount = 0;
    await deliverZip(fileName, async (path) => {
      missingFileCount = (await createBackup(path, options)).missingFiles.length;
    });
    await updateHistory({ lastBackupAt: startedAt.toISOString() });
    if (missingFileCount > 0) {
      void showAlert({
        title: t('backup.create.missingTitle'),
        message: t('backup.create.missing', { count: missingFileCount }),
      });
    }
  }

  const shareBackup = () =>
    runTask(t('backup.create.busy'), (options) =>
      deliverBackup((fileName, writeZip) => shareNewZip(services, fileName, writeZip), options),
    );

  const saveBackupToDirectory = () =>
    runTask(t('backup.create.busy'), async (options) => {
      const outputDirectory = await services.sharing.pickDirectory();
      if (!outputDirectory) {
        return;
      }
      await deliverBackup(
        (fileName, writeZip) => saveNewZip(services, fileName, outputDirectory, writeZip),
        options,
      );
      playHaptic('success');
      showToast(t('backup.create.saved'));
    });

  return { activeTask, shareBackup, saveBackupToDirectory };
}
