import { createAppStore } from '../../lib/store/createAppStore';
import { STORAGE_TIMEOUT_MS } from '../../lib/store/persistence';
import {
  copyEntries,
  createStorageWithFlowers,
  earnFlower,
  flushStorage,
  launchStore,
  listFlowers,
  recordPass,
} from './storeHarness';

jest.useFakeTimers();

describe.each([
  ['throws', 'throw'],
  ['never settles', 'hang'],
  ['resolves after the timeout', { delayMs: STORAGE_TIMEOUT_MS + 1 }],
])('when the launch read %s', (_description, fault) => {
  let storage;
  let store;

  beforeEach(async () => {
    storage = await createStorageWithFlowers('宇');
    storage.injectFault('getItem', fault, { key: 'progress', callCount: 1 });
    store = await launchStore(storage);
  });

  test('storage is unavailable', () => {
    expect(store.getState().storageStatus).toBe('unavailable');
  });

  test('practice works in memory, without a write failure', async () => {
    earnFlower(store, '我');
    await flushStorage();

    expect(listFlowers(store.getState())).toEqual(['我']);
    expect(await store.getState().loadAttempts('我', 3)).toHaveLength(1);
    expect(store.getState().hasWriteFailure).toBe(false);
  });

  test('the stored values stay byte-identical', async () => {
    const expectedEntries = copyEntries(storage);
    earnFlower(store, '我');
    store.getState().updateSettings({ strictness: 'easy' });
    await store.getState().resetProgress();
    await flushStorage();

    expect(copyEntries(storage)).toEqual(expectedEntries);
  });
});

test('loads the flowers when only the settings read fails', async () => {
  const storage = await createStorageWithFlowers('宇');
  storage.injectFault('getItem', 'throw', { key: 'settings' });
  const state = (await launchStore(storage)).getState();

  expect(listFlowers(state)).toEqual(['宇']);
  expect(state.storageStatus).toBe('unavailable');
});

test('writes nothing for a change before the launch read finishes', async () => {
  const storage = await createStorageWithFlowers('宇');
  const expectedEntries = copyEntries(storage);
  storage.injectFault('getItem', { delayMs: 1000 });
  const store = createAppStore(storage);
  store.getState().hydrateStore();
  recordPass(store, '我');
  await flushStorage();

  expect(copyEntries(storage)).toEqual(expectedEntries);
});

test('keeps unsaved progress when it is hydrated a second time', async () => {
  const storage = await createStorageWithFlowers('宇');
  const store = await launchStore(storage);
  storage.injectFault('setItem', 'throw');
  earnFlower(store, '我');
  await store.getState().hydrateStore();

  expect(listFlowers(store.getState())).toEqual(['宇', '我']);
});
