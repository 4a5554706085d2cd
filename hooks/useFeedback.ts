import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/AppContext';
import type { DialogOptions } from '../stores/feedbackStore';
import { hasErrorCode } from '../types/errors';
import { describeError } from '../utils/describeError';
import { type HapticKind, playHaptic } from './haptics';

export interface Feedback {
  showToast(text: string, haptic?: HapticKind): void;
  /** Resolves when the alert is dismissed. */
  showAlert(options: Pick<DialogOptions, 'title' | 'message'>): Promise<void>;
  /** Shows nothing for the `cancelled` error code. */
  showError(error: unknown, title?: string): void;
  confirm(options: DialogOptions): Promise<boolean>;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { feedbackStore } = useStores();

  return useMemo(() => {
    const { openDialog, showToast } = feedbackStore.getState();
    const showAlert: Feedback['showAlert'] = async (options) => {
      await openDialog({ ...options, confirmLabel: t('common.ok') });
    };
    return {
      showToast: (text, haptic) => {
        if (haptic) {
          playHaptic(haptic);
        }
        showToast(text);
      },
      showAlert,
      showError: (error, title) => {
        if (hasErrorCode(error, 'cancelled')) {
          return;
        }
        const message = describeError(error);
        playHaptic('error');
        void showAlert(title ? { title, message } : { title: message });
      },
      confirm: (options) => openDialog({ cancelLabel: t('common.cancel'), ...options }),
    };
  }, [feedbackStore, t]);
}
