import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../contexts/AppContext';
import type { FilePath } from '../services/interfaces';
import { ensureThumbnail, getThumbnailPath } from '../services/photos/thumbnail';
import type { Photo } from '../types/item';

type Thumbnail = { status: 'loading' | 'missing' } | { status: 'ready'; uri: string };

export function useThumbnail(itemId: string, photo: Photo): Thumbnail {
  const services = useServices();
  const path = getThumbnailPath(itemId, photo);
  const [result, setResult] = useState<{ path: FilePath; thumbnail: Thumbnail }>();

  const loadThumbnail = useEffectEvent(async (signal: AbortSignal): Promise<Thumbnail> => {
    try {
      await ensureThumbnail(services, itemId, photo, signal);
      return { status: 'ready', uri: await services.fileStore.getUri(path) };
    } catch {
      return { status: 'missing' };
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadThumbnail(controller.signal).then((thumbnail) => {
      if (!controller.signal.aborted) {
        setResult({ path, thumbnail });
      }
    });
    return () => controller.abort();
  }, [path]);

  // A recycled list cell must not show the result for its previous photo.
  return result?.path === path ? result.thumbnail : { status: 'loading' };
}
