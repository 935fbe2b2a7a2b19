import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';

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
    const { hydrateStore, saveChanges } = value.store.getState();
    void hydrateStore();
    // The system can end a background app before another Check would retry a failed write.
    const subscription = AppState.addEventListener('change', saveChanges);
    return () => subscription.remove();
  }, [value]);

  return <AppContext value={value}>{children}</AppContext>;
}

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext requires an AppProvider ancestor');
  return value;
}
