import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import {
  createStorageWithFlowers,
  earnFlower,
  flushStorage,
  launchStore,
  listFlowers,
  loadStoredState,
  recordFail,
  recordPass,
  SAMPLE_STROKES,
} from './storeHarness';

jest.useFakeTimers();

describe('selection', () => {
  test('starts at Step 1 of the first kanji in reading order', async () => {
    expect((await launchStore()).getState()).toMatchObject({
      currentKanjiId: '胃',
      practiceView: 1,
    });
  });

  test('resumes at the first unpassed step of the last practised kanji', async () => {
    const storage = await createStorageWithFlowers('宇');
    const store = await launchStore(storage);
    jest.advanceTimersByTime(1000);
    recordPass(store, '我', 1);
    await flushStorage();

    expect(await loadStoredState(storage)).toMatchObject({ currentKanjiId: '我', practiceView: 2 });
  });

  test('opens a kanji that has a flower at Step 1', async () => {
    const store = await launchStore(await createStorageWithFlowers('宇'));
    store.getState().setPracticeView(3);
    store.getState().selectKanji('宇');

    expect(store.getState().practiceView).toBe(1);
  });

  test('opens the requested view', async () => {
    const store = await launchStore();
    store.getState().selectKanji('宇', 'knowledge');

    expect(store.getState()).toMatchObject({ currentKanjiId: '宇', practiceView: 'knowledge' });
  });
});

describe('recordAttempt', () => {
  test('updates progress before it calls storage', async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    const callCount = storage.calls.length;
    recordPass(store, '宇');

    expect(store.getState().progress['宇'].step1Passed).toBe(true);
    expect(storage.calls).toHaveLength(callCount);
  });

  test('keeps the identity of the records of other kanji', async () => {
    const store = await launchStore(await createStorageWithFlowers('宇'));
    const record = store.getState().progress['宇'];
    recordPass(store, '我');

    expect(store.getState().progress['宇']).toBe(record);
  });

  test('reports a new flower on the pass that completes the three steps', async () => {
    const store = await launchStore();
    recordPass(store, '宇', 3);
    recordPass(store, '宇', 1);
    expect(store.getState().newFlowerKanjiId).toBeNull();

    recordPass(store, '宇', 2);
    expect(store.getState().newFlowerKanjiId).toBe('宇');
  });

  test('does not report the same flower twice', async () => {
    const store = await launchStore();
    earnFlower(store, '宇');
    store.getState().clearNewFlower();
    recordPass(store, '宇', 3);

    expect(store.getState().newFlowerKanjiId).toBeNull();
  });

  test('keeps a flower after a fail under a stricter setting', async () => {
    const storage = await createStorageWithFlowers('宇');
    const store = await launchStore(storage);
    store.getState().updateSettings({ strictness: 'hard' });
    recordFail(store, '宇', 3);
    await flushStorage();

    expect(listFlowers(await loadStoredState(storage))).toEqual(['宇']);
  });
});

test('loadErrorLists returns the errors of each attempt, oldest first', async () => {
  const store = await launchStore();
  recordFail(store, '宇');
  recordPass(store, '宇');

  expect(await store.getState().loadErrorLists('宇', 1)).toEqual([
    [{ strokeIndex: 1, kind: 'shape' }],
    [],
  ]);
});

describe('after a restart', () => {
  test('settings keep their changes', async () => {
    const storage = createMemoryStorage();
    (await launchStore(storage)).getState().updateSettings({ sortMode: 'strokes', hand: 'left' });
    await flushStorage();

    expect((await loadStoredState(storage)).settings).toEqual({
      ...DEFAULT_SETTINGS,
      sortMode: 'strokes',
      hand: 'left',
    });
  });

  test('an attempt has its strokes, timing, verdict and strictness', async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    store.getState().updateSettings({ strictness: 'easy' });
    const createdAt = Date.now();
    recordFail(store, '宇', 2);
    await flushStorage();

    expect(await (await loadStoredState(storage)).loadAttempts('宇', 2)).toEqual([
      {
        id: expect.any(String),
        kanjiId: '宇',
        step: 2,
        strokes: SAMPLE_STROKES,
        result: 'fail',
        errors: [{ strokeIndex: 1, kind: 'shape' }],
        strictness: 'easy',
        createdAt,
      },
    ]);
  });

  test('the 21st attempt has pruned the oldest of its kanji and step only', async () => {
    const storage = await createStorageWithFlowers('宇', '我');
    const store = await launchStore(storage);
    for (let count = 0; count < 20; count += 1) {
      recordFail(store, '宇', 1);
      await flushStorage();
    }

    const { loadAttempts } = await loadStoredState(storage);
    expect((await loadAttempts('宇', 1)).map(({ result }) => result)).toEqual(
      Array(20).fill('fail'),
    );
    expect(await loadAttempts('宇', 2)).toHaveLength(1);
    expect(await loadAttempts('我', 1)).toHaveLength(1);
  });
});
