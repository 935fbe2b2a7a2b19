import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import { type AppStore, createAppStore } from '../lib/store/createAppStore';
import type { Services } from '../types/services';

interface AppContextValue {
  store: AppStore;
  playHaptic: Services['playHaptic'];
}

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

const AppContext = createContext<AppContextValue | null>(null);

/** Creates the store over `services` and starts its launch read. */
export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const [value] = useState(() => ({
    store: createAppStore(services.storage),
    playHaptic: services.playHaptic,
  }));

  useEffect(() => {
    void value.store.getState().hydrateStore();
  }, [value]);

  return <AppContext value={value}>{children}</AppContext>;
}

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext requires an AppProvider ancestor');
  return value;
}
