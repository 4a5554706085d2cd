import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/AppContext';
import type { Item } from '../types/item';
import { getDisplayTitle } from '../utils/item';
import { useFeedback } from './useFeedback';
import { useItemUpdater } from './useItemUpdater';
import { useRootNavigation } from './useRootNavigation';

export interface ItemActions {
  setTitle(title: string): void;
  archiveItem(): void;
  deleteItem(): Promise<void>;
}

export function useItemActions(item: Item): ItemActions {
  const { t } = useTranslation();
  const { itemStore } = useStores();
  const { confirm, showError, showToast } = useFeedback();
  const navigation = useRootNavigation();
  const updateItem = useItemUpdater(item.id);

  function returnToRail(toastText: string): void {
    showToast(toastText, 'success');
    navigation.popTo('Rail');
  }

  function setTitle(title: string): void {
    updateItem((latestItem) => ({ ...latestItem, title: title.replace(/[\r\n]+/g, ' ') }));
  }

  function archiveItem(): void {
    updateItem((latestItem) => ({ ...latestItem, status: 'archived' }));
    returnToRail(t('item.archivedToast'));
  }

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('item.deleteTitle'),
      message: t('item.deleteMessage', { title: getDisplayTitle(item) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await itemStore.getState().deleteItem(item.id);
      returnToRail(t('item.deletedToast'));
    } catch (error) {
      showError(error);
    }
  }

  return { setTitle, archiveItem, deleteItem };
}
