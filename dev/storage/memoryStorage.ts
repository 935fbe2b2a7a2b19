import type { KeyValueStorage } from '../../types/services';

export interface StorageCall {
  method: keyof KeyValueStorage;
  /** Absent for `getAllKeys` and `multiRemove`. */
  key?: string;
}

/** With `throw` and `hang` the call has no effect; with `delayMs` it takes effect after the delay. */
export type StorageFault = 'throw' | 'hang' | { delayMs: number };

export interface FaultOptions {
  /** Limits the fault to calls with this key. */
  key?: string;
  /** Number of calls that the fault affects. Unlimited by default. */
  callCount?: number;
}

export interface MemoryStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
  /** Every call so far, failed calls included. */
  readonly calls: StorageCall[];
  /** Where several faults match a call, the earliest injected one applies. */
  injectFault(method: StorageCall['method'], fault: StorageFault, options?: FaultOptions): void;
  clearFaults(): void;
}

interface FaultRule extends StorageCall {
  fault: StorageFault;
  remainingCallCount: number;
}

/** A Map-backed stand-in for AsyncStorage that can be told to throw, hang or delay. */
export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));
  const calls: StorageCall[] = [];
  let faultRules: FaultRule[] = [];

  async function runCall<Result>(call: StorageCall, operation: () => Result): Promise<Result> {
    calls.push(call);
    const rule = faultRules.find((candidate) => matchesCall(candidate, call));
    if (rule) {
      rule.remainingCallCount -= 1;
      await applyFault(rule.fault, call);
    }
    return operation();
  }

  return {
    entries,
    calls,
    getItem: (key) => runCall({ method: 'getItem', key }, () => entries.get(key) ?? null),
    setItem: (key, value) =>
      runCall({ method: 'setItem', key }, () => {
        entries.set(key, value);
      }),
    getAllKeys: () => runCall({ method: 'getAllKeys' }, () => [...entries.keys()]),
    multiRemove: (keys) =>
      runCall({ method: 'multiRemove' }, () => keys.forEach((key) => entries.delete(key))),
    injectFault(method, fault, { key, callCount = Infinity } = {}) {
      faultRules.push({ method, key, fault, remainingCallCount: callCount });
    },
    clearFaults() {
      faultRules = [];
    },
  };
}

function matchesCall(rule: FaultRule, call: StorageCall): boolean {
  const matchesKey = rule.key === undefined || rule.key === call.key;
  return rule.remainingCallCount > 0 && rule.method === call.method && matchesKey;
}

function applyFault(fault: StorageFault, { method, key = '' }: StorageCall): Promise<void> {
  if (fault === 'throw') return Promise.reject(new Error(`Injected fault in ${method}(${key})`));
  if (fault === 'hang') return new Promise(() => {});
  return new Promise((resolve) => setTimeout(resolve, fault.delayMs));
}
