import { useStore } from 'zustand';

import type { AppState } from '../lib/store/appState';
import { useAppContext } from './AppProvider';

/** Subscribes to one slice of the app state. `selectSlice` must return a stable reference. */
export function useAppStore<Slice>(selectSlice: (state: AppState) => Slice): Slice {
  return useStore(useAppContext().store, selectSlice);
}
