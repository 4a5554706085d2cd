import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { playHaptic } from './haptics';
import { useFeedback } from './useFeedback';

/** Returns a function that copies `text` and confirms it, naming it as `name`. */
export function useCopyText(): (name: string, text: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  return async (name, text) => {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    playHaptic(isCopied ? 'success' : 'error');
    showToast(isCopied ? t('item.text.copied', { name }) : t('item.text.copyFailed'));
  };
}
