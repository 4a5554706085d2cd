import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/AppContext';
import { useFeedback } from './useFeedback';

/** Returns a function that runs `action` with add-only access, or explains the refusal. */
export function usePhotoLibraryAccess() {
  const { t } = useTranslation();
  const { photoLibrary, systemLinks } = useServices();
  const { confirm, showError } = useFeedback();

  async function offerSystemSettings(): Promise<void> {
    const shouldOpenSettings = await confirm({
      title: t('errors.photoLibraryDenied'),
      message: t('export.photoAccess.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('export.photoAccess.notNow'),
    });
    if (shouldOpenSettings) {
      await systemLinks.openAppSettings();
    }
  }

  return async function runWithAccess(action: () => void | Promise<void>): Promise<void> {
    try {
      const isGranted = await photoLibrary.requestAddPermission();
      await (isGranted ? action() : offerSystemSettings());
    } catch (error) {
      showError(error);
    }
  };
}
