import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { isStepPassed } from '../../lib/progress/progressRules';
import { STORAGE_TIMEOUT_MS } from '../../lib/store/persistence';
import { STEPS } from '../../types/practice';
import {
  copyEntries,
  earnFlower,
  flushStorage,
  launchStore,
  listCalledKeys,
  listFlowers,
  loadStoredState,
  recordPass,
} from './storeHarness';

jest.useFakeTimers();

let storage;
let store;

beforeEach(async () => {
  storage = createMemoryStorage();
  store = await launchStore(storage);
});

test('writes progress before the attempt', async () => {
  recordPass(store, '宇');
  await flushStorage();

  expect(listCalledKeys(storage, 'setItem')).toEqual(['progress', 'attempts:宇:1']);
});

test('retries a write that fails once, without reporting a failure', async () => {
  storage.injectFault('setItem', 'throw', { callCount: 1 });
  recordPass(store, '宇');
  await flushStorage();

  expect(store.getState().hasWriteFailure).toBe(false);
  expect((await loadStoredState(storage)).progress['宇'].step1Passed).toBe(true);
});

test('reports one failure for a write that fails twice', async () => {
  storage.injectFault('setItem', 'throw');
  recordPass(store, '宇');
  const failureFlags = [];
  store.subscribe((state) => failureFlags.push(state.hasWriteFailure));
  await flushStorage();

  expect(listCalledKeys(storage, 'setItem')).toEqual(['progress', 'progress']);
  expect(failureFlags).toEqual([true]);
});

test('stores everything unsaved with the next successful write of any key', async () => {
  storage.injectFault('setItem', 'throw');
  earnFlower(store, '宇');
  await flushStorage();
  storage.clearFaults();
  store.getState().updateSettings({ hand: 'left' });
  await flushStorage();

  const storedState = await loadStoredState(storage);
  expect(listFlowers(storedState)).toEqual(['宇']);
  expect(await storedState.loadAttempts('宇', 3)).toHaveLength(1);
});

test.each(['attempts:宇:1', 'settings'])(
  'stores a flower while every write of %s fails',
  async (key) => {
    storage.injectFault('setItem', 'throw', { key });
    store.getState().updateSettings({ hand: 'left' });
    for (const step of STEPS) {
      recordPass(store, '宇', step);
      await flushStorage();
    }

    expect(listFlowers(await loadStoredState(storage))).toEqual(['宇']);
  },
);

test('keeps the stored attempts when reading them for an append fails', async () => {
  recordPass(store, '宇');
  await flushStorage();
  const expectedText = storage.entries.get('attempts:宇:1');
  storage.injectFault('getItem', 'throw');
  recordPass(store, '宇');
  await flushStorage();

  expect(storage.entries.get('attempts:宇:1')).toBe(expectedText);
  expect(store.getState().hasWriteFailure).toBe(true);
});

test('stores an attempt once when its failed write had taken effect', async () => {
  storage.setItem = async (key, value) => {
    storage.entries.set(key, value);
    if (key === 'attempts:宇:1') throw new Error('Failed to write manifest file.');
  };
  recordPass(store, '宇');
  await flushStorage();

  expect(await (await loadStoredState(storage)).loadAttempts('宇', 1)).toHaveLength(1);
});

test('reports a failure for a write that never settles', async () => {
  storage.injectFault('setItem', 'hang');
  recordPass(store, '宇');
  await flushStorage();

  expect(store.getState().hasWriteFailure).toBe(true);
});

test.each([900, 2 * STORAGE_TIMEOUT_MS])(
  'ends in the newest state when the first of rapid writes takes %i ms',
  async (delayMs) => {
    storage.injectFault('setItem', { delayMs }, { callCount: 1 });
    storage.injectFault('setItem', { delayMs: 50 }, { callCount: 1 });
    for (const step of STEPS) {
      recordPass(store, '宇', step);
      await jest.advanceTimersByTimeAsync(10);
    }
    await flushStorage();

    expect((await loadStoredState(storage)).progress).toEqual(store.getState().progress);
  },
);

test('loads every pass whose write had finished when the app is killed after any write', async () => {
  const snapshots = [];
  storage.setItem = async (key, value) => {
    storage.entries.set(key, value);
    snapshots.push(createMemoryStorage(copyEntries(storage)));
  };
  for (const step of STEPS) {
    recordPass(store, '宇', step);
    await flushStorage();
  }

  const passedStepsBySnapshot = [];
  for (const snapshot of snapshots) {
    const { progress } = await loadStoredState(snapshot);
    passedStepsBySnapshot.push(STEPS.filter((step) => isStepPassed(progress['宇'], step)));
  }
  expect(passedStepsBySnapshot).toEqual([[1], [1], [1, 2], [1, 2], [1, 2, 3], [1, 2, 3]]);
});
