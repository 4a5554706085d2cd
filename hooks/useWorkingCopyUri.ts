import { useCallback } from 'react';

import { useServices } from '../contexts/AppContext';
import { ensureWorkingCopy, WORKING_COPY_LEVELS } from '../services/import/workingCopy';
import { enqueueWork } from '../services/workQueue';
import type { Photo } from '../types/item';
import { useAsyncValue } from './useAsyncValue';

/** Loads the URI of the unedited, upright photo on mount. Key the caller by `photo.id`. */
export function useWorkingCopyUri(itemId: string, photo: Photo) {
  const services = useServices();
  const loadUri = useCallback(async () => {
    const path = await enqueueWork(() =>
      ensureWorkingCopy(services, itemId, photo, WORKING_COPY_LEVELS.medium),
    );
    return services.fileStore.getUri(path);
  }, [services, itemId, photo]);
  return useAsyncValue(loadUri);
}
