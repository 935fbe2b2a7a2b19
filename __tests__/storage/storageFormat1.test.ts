// The fixture is what version 1.0.0 leaves on a device. Never regenerate it: every later version
// must load these exact values.

import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import entries from '../fixtures/storageFormat1.json';
import { launchStore } from './storeHarness';

jest.useFakeTimers();

let state;

beforeEach(async () => {
  state = (await launchStore(createMemoryStorage(entries))).getState();
});

test('opens the storage for writing', () => {
  expect(state.storageStatus).toBe('ready');
});

test('loads the settings', () => {
  expect(state.settings).toEqual({
    strictness: 'hard',
    endingCheck: false,
    overshootCheck: false,
    hand: 'left',
    sortMode: 'radical',
    hasSeenHowToWrite: true,
  });
});

test('loads the progress', () => {
  expect(state.progress).toMatchObject({
    亡: {
      flower: true,
      attempts: 4,
      recentResults: ['pass', 'fail', 'pass', 'pass'],
      errorCountsByKind: { order: 1 },
    },
    宇: { step1Passed: true, step2Passed: false, step3Passed: false, flower: false },
  });
});

test('loads the attempts of a step in order', async () => {
  expect((await state.loadAttempts('亡', 2)).map(({ result }) => result)).toEqual(['fail', 'pass']);
});

test('loads the samples of an attempt', async () => {
  const [attempt] = await state.loadAttempts('宇', 2);

  expect(attempt.strokes).toEqual([
    [
      { t: 0, x: 52.5, y: 10.1, pressure: 0.4 },
      { t: 48, x: 53, y: 21.7, pressure: 0.65 },
      { t: 230, x: 53, y: 21.7, pressure: 0.1 },
    ],
  ]);
});
