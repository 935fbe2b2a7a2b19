import { createDemoStorage } from '../../dev/demo/createDemoStorage';
import {
  countFlowers,
  findFirstUnpassedStep,
  isDifficultKanji,
  listProgressRecords,
} from '../../lib/progress/progressRules';
import { ERROR_KINDS } from '../../types/grading';
import { STEPS } from '../../types/practice';
import { launchStore } from '../storage/storeHarness';

jest.useFakeTimers();

async function loadDemo(demoName) {
  return (await launchStore(createDemoStorage(demoName))).getState();
}

async function loadKanjiAttempts({ loadAttempts }, kanjiId) {
  return (await Promise.all(STEPS.map((step) => loadAttempts(kanjiId, step)))).flat();
}

test.each([
  ['in-progress', 24],
  ['almost-complete', 190],
  ['complete', 191],
  ['full-history', 191],
])('%s has %i flowers', async (demoName, expectedCount) => {
  expect(countFlowers((await loadDemo(demoName)).progress)).toBe(expectedCount);
});

test('almost-complete lacks only Step 3 of 亡', async () => {
  expect(findFirstUnpassedStep((await loadDemo('almost-complete')).progress['亡'])).toBe(3);
});

test('full-history has 20 attempts for a step', async () => {
  expect(await (await loadDemo('full-history')).loadAttempts('臓', 3)).toHaveLength(20);
});

test('a reset also removes attempts that were never generated', async () => {
  const state = await loadDemo('complete');
  await state.resetProgress();

  expect(await state.loadAttempts('宇', 1)).toEqual([]);
});

describe('in-progress', () => {
  let state;

  beforeAll(async () => {
    state = await loadDemo('in-progress');
  });

  test('has five difficult kanji', () => {
    expect(listProgressRecords(state.progress).filter(isDifficultKanji)).toHaveLength(5);
  });

  test('has attempts with every kind of error', async () => {
    const attempts = await Promise.all(
      Object.keys(state.progress).map((kanjiId) => loadKanjiAttempts(state, kanjiId)),
    );
    const kinds = attempts.flat().flatMap(({ errors }) => errors.map(({ kind }) => kind));

    expect(new Set(kinds)).toEqual(new Set(ERROR_KINDS));
  });

  test('has progress that agrees with the verdicts of its attempts', async () => {
    for (const { kanjiId, recentResults } of listProgressRecords(state.progress)) {
      const attempts = await loadKanjiAttempts(state, kanjiId);
      expect(attempts.slice(-5).map(({ result }) => result)).toEqual(recentResults);
    }
  });
});
