import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createAppStoreBilling, type StoreKitModule } from '../services/billing/appStoreBilling';
import type { Billing } from '../services/billing/Billing';
import { createPlayBilling, type PlayBillingModule } from '../services/billing/playBilling';

const NATIVE_MODULE_NAME = 'StoreBilling';

export function createNativeBilling(): Billing {
  return Platform.OS === 'ios'
    ? createAppStoreBilling(requireNativeModule<StoreKitModule>(NATIVE_MODULE_NAME))
    : createPlayBilling(requireNativeModule<PlayBillingModule>(NATIVE_MODULE_NAME));
}
