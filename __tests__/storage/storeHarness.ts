import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { createAppStore } from '../../lib/store/createAppStore';
import { STEPS } from '../../types/practice';

export const SAMPLE_STROKES = [
  [
    { t: 0, x: 20, y: 50 },
    { t: 240, x: 90.5, y: 48.2 },
    { t: 420, x: 90.5, y: 48.2 },
  ],
];

/** Completes every pending storage call and timeout. Requires fake timers. */
export function flushStorage() {
  return jest.runAllTimersAsync();
}

export async function flushUntilSettled(promise) {
  const [result] = await Promise.all([promise, flushStorage()]);
  return result;
}

export async function launchStore(storage = createMemoryStorage()) {
  const store = createAppStore(storage);
  await flushUntilSettled(store.getState().hydrateStore());
  return store;
}

export function copyEntries(storage) {
  return Object.fromEntries(storage.entries);
}

/** Returns the state that a launch would load from the current contents of `storage`. */
export async function loadStoredState(storage) {
  return (await launchStore(createMemoryStorage(copyEntries(storage)))).getState();
}

export function recordPass(store, kanjiId, step = 1) {
  store
    .getState()
    .recordAttempt({ kanjiId, step, strokes: SAMPLE_STROKES, result: 'pass', errors: [] });
}

export function recordFail(store, kanjiId, step = 1) {
  const errors = [{ strokeIndex: 1, kind: 'shape' }];
  store
    .getState()
    .recordAttempt({ kanjiId, step, strokes: SAMPLE_STROKES, result: 'fail', errors });
}

export function earnFlower(store, kanjiId) {
  STEPS.forEach((step) => recordPass(store, kanjiId, step));
}

export async function createStorageWithFlowers(...kanjiIds) {
  const storage = createMemoryStorage();
  const store = await launchStore(storage);
  kanjiIds.forEach((kanjiId) => earnFlower(store, kanjiId));
  await flushStorage();
  return createMemoryStorage(copyEntries(storage));
}

export function listFlowers({ progress }) {
  return Object.keys(progress).filter((kanjiId) => progress[kanjiId].flower);
}

export function listCalledKeys(storage, method) {
  return storage.calls.filter((call) => call.method === method).map(({ key }) => key);
}
