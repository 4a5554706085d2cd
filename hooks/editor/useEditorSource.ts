import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { useServices, useStores } from '../../contexts/AppContext';
import { decodeImage } from '../../imaging/images';
import { WORKING_COPY_LEVELS } from '../../services/import/workingCopy';
import { loadRecipe, loadWorkingImage } from '../../services/photos/loadPhoto';
import { enqueueWork } from '../../services/workQueue';
import type { Recipe } from '../../types/edit';
import type { Photo } from '../../types/item';

export interface EditorSource {
  image: SkImage;
  savedRecipe: Recipe;
}

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'loaded'; source: EditorSource };

/** Disposes on the UI runtime, so that a frame in progress there can still use `image`. */
function releaseImage(image: SkImage): void {
  scheduleOnUI(() => {
    'worklet';
    image.dispose();
  });
}

/** Loads the photo and its recipe once. A later change to `photo` does not restart the editor. */
export function useEditorSource(itemId: string, photo: Photo) {
  const services = useServices();
  const { cleanUpStore } = useStores();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  const loadSource = useEffectEvent(async (): Promise<LoadState> => {
    try {
      const savedRecipe = await loadRecipe(services, itemId, photo);
      if (savedRecipe.maskPng) {
        // A damaged mask must fail here, where the screen can offer to discard the edit.
        decodeImage(services.skia, savedRecipe.maskPng).dispose();
      }
      const image = await loadWorkingImage(services, itemId, photo, WORKING_COPY_LEVELS.medium);
      return { status: 'loaded', source: { image, savedRecipe } };
    } catch (error) {
      return { status: 'failed', error };
    }
  });

  useEffect(() => {
    // A recipe loaded during Clean Up would lack its cutout, and saving it would remove the cutout.
    const loading = cleanUpStore
      .getState()
      .waitUntilIdle(itemId)
      .then(() => enqueueWork(() => loadSource()));
    void loading.then(setState);
    return () => {
      void loading.then(
        (result) => result.status === 'loaded' && releaseImage(result.source.image),
      );
    };
  }, [attemptCount, cleanUpStore, itemId]);

  function reload(): void {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }

  return { state, reload };
}
