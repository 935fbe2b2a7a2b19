/** The subset of AsyncStorage that the app calls. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type HapticEvent = 'select' | 'pass' | 'fail' | 'flower' | 'reset';

/** Platform services. An entry point or a test creates them and passes them to the app. */
export interface Services {
  storage: KeyValueStorage;
  playHaptic(event: HapticEvent): void;
}
