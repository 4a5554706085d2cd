import type { CameraSettings } from '../types/preferences';
import { useSettings } from './useSettings';

export function useCameraSettings() {
  const { settings, updateSettings } = useSettings();
  return {
    cameraSettings: settings.camera,
    updateCameraSettings: (patch: Partial<CameraSettings>) =>
      updateSettings({ camera: { ...settings.camera, ...patch } }),
  };
}
