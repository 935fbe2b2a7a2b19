import { STORAGE_TIMEOUT_MS } from '../../lib/store/persistence';
import {
  createStorageWithFlowers,
  earnFlower,
  flushStorage,
  flushUntilSettled,
  launchStore,
  listFlowers,
  loadStoredState,
  recordPass,
} from './storeHarness';

jest.useFakeTimers();

let storage;
let store;

beforeEach(async () => {
  storage = await createStorageWithFlowers('宇');
  store = await launchStore(storage);
});

function resetProgress() {
  return flushUntilSettled(store.getState().resetProgress());
}

test('returns the store to the state of a first launch', async () => {
  earnFlower(store, '我');

  expect(await resetProgress()).toBe(true);
  expect(store.getState().progress).toEqual({});
  expect(store.getState()).toMatchObject({
    currentKanjiId: '胃',
    practiceView: 1,
    newFlowerKanjiId: null,
  });
});

test('removes progress, attempts and their backups, and keeps settings', async () => {
  storage.entries.set('backup:progress:1', 'corrupt');
  storage.entries.set('backup:attempts:宇:1:1', 'corrupt');
  store.getState().updateSettings({ hand: 'left' });
  await resetProgress();

  expect([...storage.entries.keys()]).toEqual(['settings']);
});

test('leaves nothing behind when writes are pending', async () => {
  storage.injectFault('setItem', { delayMs: 300 });
  earnFlower(store, '我');
  await jest.advanceTimersByTimeAsync(100);
  recordPass(store, '亡');
  await resetProgress();

  expect([...storage.entries.keys()]).toEqual([]);
});

test('discards attempts that failed to save', async () => {
  storage.injectFault('setItem', 'throw');
  recordPass(store, '我');
  await resetProgress();
  storage.clearFaults();
  store.getState().updateSettings({ hand: 'left' });
  await flushStorage();

  expect([...storage.entries.keys()]).toEqual(['settings']);
});

test('does not back up a corrupt value that it removed', async () => {
  storage.entries.set('progress', 'corrupt');
  store = await launchStore(storage);
  await resetProgress();
  recordPass(store, '我');
  await flushStorage();

  expect([...storage.entries.keys()]).toEqual(['progress', 'attempts:我:1']);
});

test.each([
  ['multiRemove', 'throw'],
  ['multiRemove', 'hang'],
  ['getAllKeys', 'throw'],
])('resolves to false and keeps progress when %s has the fault %s', async (method, fault) => {
  storage.injectFault(method, fault);

  expect(await resetProgress()).toBe(false);
  expect(listFlowers(store.getState())).toEqual(['宇']);
});

test('resolves to false when storage is unavailable', async () => {
  storage.injectFault('getItem', 'throw');
  store = await launchStore(storage);

  expect(await resetProgress()).toBe(false);
});

test('removes nothing later when it timed out behind a slow write', async () => {
  storage.injectFault('setItem', { delayMs: 2 * STORAGE_TIMEOUT_MS }, { callCount: 1 });
  earnFlower(store, '我');

  expect(await resetProgress()).toBe(false);
  expect(listFlowers(await loadStoredState(storage))).toEqual(['宇', '我']);
});
