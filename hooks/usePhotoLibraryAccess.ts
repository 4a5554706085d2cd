import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/AppContext';
import { useFeedback } from './useFeedback';

/** Returns a function that requests add-only access, and offers the system settings on refusal. */
export function usePhotoLibraryAccess() {
  const { t } = useTranslation();
  const { photoLibrary, systemLinks } = useServices();
  const { confirm } = useFeedback();

  return async function requestAccess(): Promise<boolean> {
    if (await photoLibrary.requestAddPermission()) {
      return true;
    }
    const shouldOpenSettings = await confirm({
      title: t('errors.photoLibraryDenied'),
      message: t('export.photoAccess.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('export.photoAccess.notNow'),
    });
    if (shouldOpenSettings) {
      await systemLinks.openAppSettings();
    }
    return false;
  };
}
