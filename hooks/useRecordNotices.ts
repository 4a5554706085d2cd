import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';

const REPORTED_STATUSES = ['recovered', 'unreadable', 'newer'] as const;

/** One message for each kind of record that did not load normally. */
export function useRecordNotices(): string[] {
  const { t } = useTranslation();
  const { itemStore, preferencesStore } = useStores();
  const loadReport = useStore(itemStore, (state) => state.loadReport);
  const preferencesStatus = useStore(preferencesStore, (state) => state.recordStatus);

  const itemMessages = REPORTED_STATUSES.filter((status) => loadReport[status].length > 0).map(
    (status) => t(`storage.notices.${status}`, { count: loadReport[status].length }),
  );
  return preferencesStatus === 'unreadable' || preferencesStatus === 'newer'
    ? [...itemMessages, t(`storage.notices.${preferencesStatus}Preferences`)]
    : itemMessages;
}
