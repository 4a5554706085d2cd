import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '../contexts/AppContext';
import { importFiles, type ImportFilesRequest, type ImportOutcome } from '../stores/importFiles';
import { describeError } from '../utils/describeError';
import { playHaptic } from './haptics';
import { useFeedback } from './useFeedback';

/** Returns a function that imports picked files and then names each file that failed. */
export function useFileImporter(): (request: ImportFilesRequest) => Promise<ImportOutcome> {
  const { t } = useTranslation();
  const services = useServices();
  const { itemStore } = useStores();
  const { showAlert } = useFeedback();

  return async (request) => {
    const outcome = await importFiles(services, itemStore, request);
    const { importedCount, failures } = outcome;
    if (failures.length > 0) {
      const lines = failures.map(({ fileName, error }) =>
        t('import.failure', { fileName, reason: describeError(error) }),
      );
      if (importedCount > 0) {
        lines.push(t('import.othersImported', { count: importedCount }));
      }
      playHaptic('error');
      void showAlert({
        title: t('import.failureTitle', { count: failures.length }),
        message: lines.join('\n\n'),
      });
    } else if (importedCount > 0) {
      playHaptic('success');
    }
    return outcome;
  };
}
