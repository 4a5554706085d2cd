import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/AppContext';
import { measureStorage } from '../services/measureStorage';
import { formatByteCount } from '../utils/describeBackup';
import { useAsyncValue } from './useAsyncValue';

/** Returns the text for the "Storage used" row. */
export function useStorageUsed(): string {
  const { t } = useTranslation();
  const services = useServices();
  const byteCount = useAsyncValue(useCallback(() => measureStorage(services), [services]));
  return byteCount.status === 'loaded'
    ? formatByteCount(byteCount.value)
    : t(`settings.data.storage.${byteCount.status}`);
}
