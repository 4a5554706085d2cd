import { useMemo } from 'react';

import { listOverlayPhotos, type OverlayPhoto } from '../utils/overlayPhotos';
import { useFocusedItemState } from './useFocusedItemState';

export function useOverlayPhotos(): OverlayPhoto[] {
  const { items } = useFocusedItemState();
  return useMemo(() => listOverlayPhotos(items.values()), [items]);
}
