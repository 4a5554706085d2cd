import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import { useIsAppActive } from './useIsAppActive';

/** Outlasts the gap between one overlay closing and the next one opening. */
const IDLE_DELAY_MS = 1500;

/** Makes a rating request that is due, once no export, sheet or dialog is open. */
export function useRatingPrompt(): void {
  const { feedbackStore, ratingStore } = useStores();
  const isPromptDue = useStore(ratingStore, (state) => state.isPromptDue);
  const isIdle = useStore(feedbackStore, (state) => state.blockingActivityCount === 0);
  const isAppActive = useIsAppActive();
  const canPrompt = isPromptDue && isIdle && isAppActive;

  useEffect(() => {
    if (!canPrompt) {
      return;
    }
    const timeoutId = setTimeout(ratingStore.getState().requestRating, IDLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [canPrompt, ratingStore]);
}
