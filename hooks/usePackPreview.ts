import { useEffect, useState } from 'react';

import { type PackImage, renderPackPreview } from '../services/pack/packImages';

const PREVIEW_LONG_EDGE = 360;

export type PackPreview =
  { status: 'loading' } | { status: 'ready'; uri: string } | { status: 'failed'; error: unknown };

/** Renders `image` whenever it changes, keeping the previous picture until the new one is ready. */
export function usePackPreview(image: PackImage): PackPreview {
  const [preview, setPreview] = useState<PackPreview>({ status: 'loading' });

  useEffect(() => {
    const controller = new AbortController();
    renderPackPreview(image, PREVIEW_LONG_EDGE, controller.signal).then(
      (uri) => setPreview({ status: 'ready', uri }),
      (error: unknown) => {
        if (!controller.signal.aborted) {
          setPreview({ status: 'failed', error });
        }
      },
    );
    return () => controller.abort();
  }, [image]);

  return preview;
}
