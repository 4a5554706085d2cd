import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { DialogOptions } from '../stores/feedbackStore';
import { useFeedback } from './useFeedback';
import { useRootNavigation } from './useRootNavigation';

export interface DiscardGuard {
  /** Goes back without asking, for use after a save. */
  leaveScreen(): void;
}

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  dialogOptions?: Partial<DialogOptions>,
): DiscardGuard {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const navigation = useRootNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    // Only the app resets the stack, after it has finished its work.
    const canLeave =
      isLeavingRef.current ||
      data.action.type === 'RESET' ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
        ...dialogOptions,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    leaveScreen: () => {
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}
