import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { Entitlement } from '../types/subscription';

export function useEntitlement(): Entitlement {
  return useStore(useStores().entitlementStore, (state) => state.entitlement);
}
