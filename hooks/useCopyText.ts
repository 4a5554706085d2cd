import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

/** Returns a function that copies `text` and confirms it, naming it as `name`. */
export function useCopyText(): (name: string, text: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  return async (name, text) => {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    if (isCopied) {
      showToast(t('item.text.copied', { name }), 'success');
    } else {
      showToast(t('item.text.copyFailed'), 'error');
    }
  };
}
