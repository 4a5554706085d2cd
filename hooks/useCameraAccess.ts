import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useServices } from '../contexts/AppContext';
import { useFeedback } from './useFeedback';
import { useIsAppActive } from './useIsAppActive';

/** Requests the camera permission on mount. `status` is undefined until it is known. */
export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const { systemLinks } = useServices();
  const { showError } = useFeedback();
  const isAppActive = useIsAppActive();

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isAppActive) {
      void refreshPermission();
    }
  }, [isAppActive, refreshPermission]);

  return {
    status: permission?.status,
    requestPermission,
    openSettings: () => systemLinks.openAppSettings().catch(showError),
  };
}
