import { useTranslation } from 'react-i18next';

import { LabeledIconButton } from '../../../components/LabeledIconButton';
import { useItemActions } from '../../../hooks/useItemActions';
import { useUnarchiveItem } from '../../../hooks/useUnarchiveItem';
import type { Item } from '../../../types/item';

interface ItemHeaderActionsProps {
  item: Item;
}

export const ItemHeaderActions = ({ item }: ItemHeaderActionsProps) => {
  const { t } = useTranslation();
  const { archiveItem, deleteItem } = useItemActions(item);
  const unarchiveItem = useUnarchiveItem();
  const isActive = item.status === 'active';

  return (
    <>
      <LabeledIconButton
        icon={isActive ? 'archive-arrow-down-outline' : 'archive-arrow-up-outline'}
        label={isActive ? t('item.archive') : t('item.unarchive')}
        color="primary"
        onPress={isActive ? archiveItem : () => unarchiveItem(item.id)}
      />
      <LabeledIconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        color="error"
        onPress={deleteItem}
      />
    </>
  );
};
