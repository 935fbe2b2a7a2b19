import AsyncStorage from '@react-native-async-storage/async-storage';

import type { HapticEvent, KeyValueStorage, Services } from '../types/services';
import { createDemoStorage } from './demo/createDemoStorage';
import { DEMO_PLANNERS } from './demo/demoPlans';
import { createMemoryStorage } from './storage/memoryStorage';

/** The methods that throw, for each value of `?storage=`. */
const FAILING_METHODS = {
  unavailable: ['getItem', 'setItem', 'getAllKeys', 'multiRemove'],
  'write-failure': ['setItem', 'multiRemove'],
} as const;

/** The `playHaptic` for each value of `?haptics=`. A throw on a flower reaches the error boundary. */
const HAPTIC_STAND_INS = {
  none: (): void => {},
  failure: (event: HapticEvent): void => {
    if (event === 'flower') throw new Error('Injected fault in playHaptic(flower)');
  },
};

/** `?demo=` and `?storage=` can be combined. Either one replaces AsyncStorage until a reload. */
export function createPreviewServices(query: URLSearchParams): Services {
  const hapticsName = readOption(query, 'haptics', HAPTIC_STAND_INS) ?? 'none';
  return { storage: createStorage(query), playHaptic: HAPTIC_STAND_INS[hapticsName] };
}

function createStorage(query: URLSearchParams): KeyValueStorage {
  const demoName = readOption(query, 'demo', DEMO_PLANNERS);
  const faultName = readOption(query, 'storage', FAILING_METHODS);
  if (!demoName && !faultName) return AsyncStorage;

  const storage = demoName ? createDemoStorage(demoName) : createMemoryStorage();
  if (faultName)
    FAILING_METHODS[faultName].forEach((method) => storage.injectFault(method, 'throw'));
  return storage;
}

function readOption<Name extends string>(
  query: URLSearchParams,
  parameter: string,
  options: Record<Name, unknown>,
): Name | undefined {
  const value = query.get(parameter);
  if (value === null) return undefined;

  const names = Object.keys(options);
  if (!names.includes(value)) {
    throw new Error(
      `Query parameter ${parameter} is "${value}"; expected one of ${names.join(', ')}`,
    );
  }
  return value as Name;
}
