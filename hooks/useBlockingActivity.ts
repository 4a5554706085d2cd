import { useEffect } from 'react';

import { useStores } from '../contexts/AppContext';

/** Defers the rating request while `isActive` is true. */
export function useBlockingActivity(isActive: boolean): void {
  const { feedbackStore } = useStores();
  useEffect(
    () => (isActive ? feedbackStore.getState().beginBlockingActivity() : undefined),
    [feedbackStore, isActive],
  );
}
