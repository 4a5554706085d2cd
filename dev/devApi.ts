import type { Services } from '../services/interfaces';
import type { Stores } from '../stores/createStores';
import type { devLogStore } from './devLog';
import type { devSwitchStore } from './devSwitches';
import type { ItemSeed } from './samples/seedItems';

/** The performance mark that the dev entry sets just before `App` mounts. */
export const APP_MOUNT_MARK = 'app-mount';

/** What the dev entry exposes to the dev panel, the browser tests and the benchmarks. */
export interface DevApi {
  services: Services;
  stores: Stores;
  devSwitchStore: typeof devSwitchStore;
  devLogStore: typeof devLogStore;
  /** Returns the ids of the new items. */
  seedItems(seeds: ItemSeed[]): Promise<string[]>;
}

declare global {
  interface Window {
    swingtagDev: DevApi;
  }
}
