import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';

import { App } from '../App';
import { createStores } from '../stores/createStores';
import { getLocaleUnit } from '../utils/units';
import { adaptSkiaCanvas } from './adapters/skiaCanvas';
import { adaptPageStyles } from './adapters/pageStyles';
import { createBrowserServices } from './createServices';
import { APP_MOUNT_MARK } from './devApi';
import { devLogStore } from './devLog';
import { devSwitchStore } from './devSwitches';
import { seedItems } from './samples/seedItems';

export function registerApp(): void {
  adaptSkiaCanvas();
  adaptPageStyles();
  const services = createBrowserServices();
  const stores = createStores(services, getLocaleUnit(getLocales()[0]));

  window.swingtagDev = {
    services,
    stores,
    devSwitchStore,
    devLogStore,
    seedItems: (seeds) => seedItems(services, stores, seeds),
  };
  window.frameElement?.dispatchEvent(new Event('appready'));

  performance.mark(APP_MOUNT_MARK);
  registerRootComponent(function Root() {
    return <App services={services} stores={stores} />;
  });
}
