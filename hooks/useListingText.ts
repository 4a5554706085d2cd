import { useTranslation } from 'react-i18next';

import type { Item } from '../types/item';
import {
  acknowledgeFactChanges,
  editListingText,
  getListingText,
  isListingTextOutdated,
  resetListingText,
} from '../utils/listingText';
import { useFeedback } from './useFeedback';
import { useItemUpdater } from './useItemUpdater';

export interface ListingTextController {
  text: string;
  isOutdated: boolean;
  setText(text: string): void;
  keepText(): void;
  regenerateText(): Promise<void>;
}

export function useListingText(item: Item): ListingTextController {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const updateItem = useItemUpdater(item.id);

  async function regenerateText(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('item.text.regenerateTitle'),
      message: t('item.text.regenerateMessage'),
      confirmLabel: t('item.text.regenerateConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updateItem(resetListingText);
    }
  }

  return {
    text: getListingText(item),
    isOutdated: isListingTextOutdated(item),
    setText: (text) => updateItem((latestItem) => editListingText(latestItem, text)),
    keepText: () => updateItem(acknowledgeFactChanges),
    regenerateText,
  };
}
