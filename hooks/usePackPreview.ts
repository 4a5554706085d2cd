import { useEffect, useState } from 'react';

import { useServices } from '../contexts/AppContext';
import type { PackImage } from '../services/pack/packImages';
import { renderPackPreview } from '../services/pack/packPreview';

type PackPreview =
  { status: 'loading' } | { status: 'ready'; uri: string } | { status: 'failed'; error: unknown };

/** Renders `image` whenever it changes, keeping the previous picture until the new one is ready. */
export function usePackPreview(image: PackImage): PackPreview {
  const { skia } = useServices();
  const [preview, setPreview] = useState<PackPreview>({ status: 'loading' });

  useEffect(() => {
    const controller = new AbortController();
    renderPackPreview(skia, image, controller.signal).then(
      (uri) => setPreview({ status: 'ready', uri }),
      (error: unknown) => {
        if (!controller.signal.aborted) {
          setPreview({ status: 'failed', error });
        }
      },
    );
    return () => controller.abort();
  }, [skia, image]);

  return preview;
}
