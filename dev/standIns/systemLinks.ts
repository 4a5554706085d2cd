import type { SystemLinks } from '../../services/interfaces';
import { recordDevEvent } from '../devLog';

export function createRecordingSystemLinks(): SystemLinks {
  return {
    openAppSettings: async () => recordDevEvent('openAppSettings'),
    openUrl: async (url) => recordDevEvent('openUrl', url),
  };
}
