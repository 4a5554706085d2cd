import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export const DEV_SWITCH_OPTIONS = {
  segmenter: ['model', 'fixedMask', 'throwing'],
  store: ['online', 'slow', 'offline', 'pending', 'cancelled'],
  subscription: ['none', 'monthly', 'yearly', 'lapsed'],
  disk: ['normal', 'full'],
  photoLibrary: ['granted', 'denied'],
} as const;

export type DevSwitchName = keyof typeof DEV_SWITCH_OPTIONS;
export type DevSwitches = { [Name in DevSwitchName]: (typeof DEV_SWITCH_OPTIONS)[Name][number] };

const DEFAULT_SWITCHES: DevSwitches = {
  segmenter: 'model',
  store: 'online',
  subscription: 'none',
  disk: 'normal',
  photoLibrary: 'granted',
};

export const devSwitchStore = createStore<DevSwitches>()(
  persist(() => DEFAULT_SWITCHES, {
    name: 'dev-switches',
    storage: createJSONStorage(() => localStorage),
  }),
);
