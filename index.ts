import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';

import { App } from './App';
import { createNativeServices } from './platform/createServices';
import { createStores } from './stores/createStores';
import { getLocaleUnit } from './utils/units';

const services = createNativeServices();
const stores = createStores(services, getLocaleUnit(getLocales()[0]));

registerRootComponent(function Root() {
  return createElement(App, { services, stores });
});
