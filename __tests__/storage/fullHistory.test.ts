import { createDemoStorage } from '../../dev/demo/createDemoStorage';
import { createRandomSource } from '../../dev/handwriting/randomSource';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { STEPS } from '../../types/practice';
import { flushStorage, launchStore } from './storeHarness';

jest.useFakeTimers();

const KEY_BUDGET_BYTES = 256_000;
const TOTAL_BUDGET_BYTES = 48_000_000;

/** Stores 20 attempts that have an error on every stroke, which is the largest verdict. */
async function fillHistory(store, { kanjiId, step, strokes }) {
  const errors = strokes.map((_, index) => ({ strokeIndex: index + 1, kind: 'overshoot' }));
  for (let count = 0; count < 20; count += 1) {
    store.getState().recordAttempt({ kanjiId, step, strokes, result: 'fail', errors });
  }
  await flushStorage();
}

function listValueSizes(storage) {
  return [...storage.entries.values()].map((text) => Buffer.byteLength(text));
}

test('full history from a slow 240 Hz stylus stays within 256 KB a key and 48 MB in all', async () => {
  const storage = createMemoryStorage();
  const store = await launchStore(storage);
  const getRandom = createRandomSource(1);
  for (const kanji of ALL_KANJI) {
    const strokes = traceKanji(kanji, { sampleRateHz: 240, speed: 70 }).map((stroke) =>
      stroke.map(({ t, x, y }) => ({ t, x, y, pressure: getRandom(0.4, 0.6) })),
    );
    for (const step of STEPS) await fillHistory(store, { kanjiId: kanji.id, step, strokes });
  }

  const sizes = listValueSizes(storage);
  expect(sizes).toHaveLength(191 * 3 + 1);
  expect(Math.max(...sizes)).toBeLessThan(KEY_BUDGET_BYTES);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(TOTAL_BUDGET_BYTES);
});

test('20 scribbles of 1,000 strokes stay within 256 KB', async () => {
  const storage = createMemoryStorage();
  const getRandom = createRandomSource(1);
  const createSample = (_, index) => ({
    t: 500 * index,
    x: getRandom(0, 109),
    y: getRandom(0, 109),
  });
  const strokes = Array.from({ length: 1000 }, () => Array.from({ length: 50 }, createSample));
  await fillHistory(await launchStore(storage), { kanjiId: '亡', step: 1, strokes });

  expect(Buffer.byteLength(storage.entries.get('attempts:亡:1'))).toBeLessThan(KEY_BUDGET_BYTES);
});

test('launch with full history reads only settings and progress', async () => {
  const storage = createDemoStorage('full-history');
  await launchStore(storage);

  expect(storage.calls).toEqual([
    { method: 'getItem', key: 'settings' },
    { method: 'getItem', key: 'progress' },
  ]);
});
