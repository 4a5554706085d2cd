import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/interfaces';
import { createStoredValue } from '../services/records/storedValue';
import { ratingStateSchema, type RatingState } from '../types/rating';
import { ignoreError } from '../utils/ignoreError';
import { isRatingPromptDue } from '../utils/ratingRule';

interface RatingStoreState {
  /** Set only by an export, so that a request follows a finished pack and never an app start. */
  isPromptDue: boolean;
  recordPackExported(): void;
  requestRating(): void;
}

export type RatingStore = StoreApi<RatingStoreState>;

export function createRatingStore({
  keyValueStore,
  ratingPrompter,
}: Pick<Services, 'keyValueStore' | 'ratingPrompter'>): RatingStore {
  const storedState = createStoredValue(keyValueStore, 'rating', ratingStateSchema);

  async function updateStoredState(
    update: (state: RatingState) => RatingState,
  ): Promise<RatingState> {
    const state = update((await storedState.read()) ?? { packsExported: 0 });
    await storedState.write(state);
    return state;
  }

  return createStore<RatingStoreState>((set) => ({
    isPromptDue: false,

    recordPackExported() {
      updateStoredState((state) => ({ ...state, packsExported: state.packsExported + 1 }))
        .then((state) => set({ isPromptDue: isRatingPromptDue(state, new Date()) }))
        .catch(ignoreError);
    },

    requestRating() {
      set({ isPromptDue: false });
      // The time is stored first: if that write failed afterwards, every export would ask again.
      updateStoredState((state) => ({ ...state, lastPromptAt: new Date().toISOString() }))
        .then(() => ratingPrompter.requestReview())
        .catch(ignoreError);
    },
  }));
}
