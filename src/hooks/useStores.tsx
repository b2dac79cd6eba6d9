import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '@/src/services/services';
import { createStores, type Stores, type StoreStates } from '@/src/stores/createStores';

interface Dependencies {
  services: Services;
  stores: Stores;
}

interface StoresProviderProps {
  services: Services;
  children: ReactNode;
}

const DependenciesContext = createContext<Dependencies | null>(null);

export function StoresProvider({ services, children }: StoresProviderProps): ReactElement {
  const [dependencies] = useState(() => ({ services, stores: createStores(services) }));
  return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useStores(): Stores {
  return useDependencies().stores;
}

/** Subscribes to part of one store: `useStoreState('plan', (state) => state.plan)`. */
export function useStoreState<Name extends keyof StoreStates, Selected>(
  name: Name,
  selector: (state: StoreStates[Name]) => Selected,
): Selected {
  const store: StoreApi<StoreStates[Name]> = useStores()[name];
  return useStore(store, selector);
}

function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useStores and useServices require a StoresProvider ancestor');
  return dependencies;
}
