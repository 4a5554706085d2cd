import { useTranslation } from 'react-i18next';

import { ITEM_STATUSES, type ItemStatus } from '../types/item';
import { SegmentedControl } from './SegmentedControl';

interface ItemStatusTabsProps {
  value: ItemStatus;
  onChange: (status: ItemStatus) => void;
}

export const ItemStatusTabs = ({ value, onChange }: ItemStatusTabsProps) => {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      kind="tabs"
      label={t('rail.tabsLabel')}
      options={ITEM_STATUSES.map((status) => ({ value: status, label: t(`rail.tabs.${status}`) }))}
      value={value}
      onChange={onChange}
    />
  );
};
