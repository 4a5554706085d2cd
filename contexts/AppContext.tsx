import { createContext, type ReactNode, useContext, useMemo } from 'react';

import type { Services } from '../services/interfaces';
import type { Stores } from '../stores/createStores';

export interface AppDependencies {
  services: Services;
  stores: Stores;
}

const AppContext = createContext<AppDependencies | null>(null);

interface AppProviderProps extends AppDependencies {
  children: ReactNode;
}

export const AppProvider = ({ services, stores, children }: AppProviderProps) => {
  const dependencies = useMemo(() => ({ services, stores }), [services, stores]);
  return <AppContext value={dependencies}>{children}</AppContext>;
};

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) {
    throw new Error('useServices and useStores require an AppProvider ancestor');
  }
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}
