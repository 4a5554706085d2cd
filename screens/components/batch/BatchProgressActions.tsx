import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import type { BatchRun } from '../../../hooks/useBatchRun';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

interface BatchProgressActionsProps {
  run: BatchRun;
}

export const BatchProgressActions = ({ run }: BatchProgressActionsProps) => {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (run.isRunning) {
    return <Button variant="secondary" label={t('common.cancel')} onPress={run.cancelRun} />;
  }
  return (
    <>
      {run.packCount > 0 && (
        <ButtonRow>
          <Button variant="secondary" label={t('batch.shareAll')} onPress={run.shareAll} />
          <Button
            variant={run.hasUndeliveredPacks ? 'primary' : 'secondary'}
            label={t('batch.saveToDirectory')}
            onPress={run.saveAllToDirectory}
          />
        </ButtonRow>
      )}
      {!run.hasUndeliveredPacks && (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
    </>
  );
};
