import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from './useDiscardGuard';

/** Asks before Android's back button or the swipe-back gesture cancels a running task. */
export function useTaskGuard(isTaskRunning: boolean): void {
  const { t } = useTranslation();
  useDiscardGuard(isTaskRunning, {
    title: t('common.stopTask.title'),
    message: t('common.stopTask.message'),
    confirmLabel: t('common.stopTask.confirm'),
    cancelLabel: t('common.stopTask.cancel'),
  });
}
