import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { isStepPassed } from '../../lib/progress/progressRules';
import { STEPS } from '../../types/practice';
import { STRICTNESS_LEVELS } from '../../types/settings';
import {
  flushStorage,
  flushUntilSettled,
  launchStore,
  recordFail,
  recordPass,
} from './storeHarness';

jest.useFakeTimers();

const KANJI_IDS = ['宇', '亡'];
const EMPTY_SNAPSHOT = { checks: [], strictness: DEFAULT_SETTINGS.strictness };

/** Only `readOnly` loses a write: the retry absorbs `failOnce`, and `slow` only delays. */
const FAULT_INJECTORS = {
  none: () => {},
  failOnce: (storage) => storage.injectFault('setItem', 'throw', { callCount: 1 }),
  slow: (storage) => {
    storage.injectFault('setItem', { delayMs: 200 }, { callCount: 1 });
    storage.injectFault('setItem', { delayMs: 15 });
  },
  readOnly: (storage) => {
    storage.injectFault('setItem', 'throw');
    storage.injectFault('multiRemove', 'throw');
  },
};

/** The model is two logs of checks: what the store shows, and what a restart would load. */
function changeModel(model, changes) {
  model.memory = { ...model.memory, ...changes };
  if (model.isAvailable && model.fault !== 'readOnly') model.stored = model.memory;
}

const OPERATIONS = {
  async check(model, system, check) {
    (check.result === 'pass' ? recordPass : recordFail)(system.store, check.kanjiId, check.step);
    changeModel(model, {
      checks: [...model.memory.checks, { ...check, strictness: model.memory.strictness }],
    });
    await jest.advanceTimersByTimeAsync(10);
  },
  async setStrictness(model, system, strictness) {
    system.store.getState().updateSettings({ strictness });
    changeModel(model, { strictness });
  },
  async reset(model, system) {
    const isRemoved = await flushUntilSettled(system.store.getState().resetProgress());
    expect(isRemoved).toBe(model.isAvailable && model.fault !== 'readOnly');
    if (!isRemoved) return;
    model.memory = { ...model.memory, checks: [] };
    model.stored = { ...model.stored, checks: [] };
  },
  async restart(model, system, isReadable) {
    await flushStorage();
    if (!isReadable) system.storage.injectFault('getItem', 'throw', { callCount: 2 });
    system.store = await launchStore(system.storage);
    model.isAvailable = isReadable;
    model.memory = isReadable ? model.stored : EMPTY_SNAPSHOT;
  },
  async setFault(model, system, fault) {
    await flushStorage();
    system.storage.clearFaults();
    FAULT_INJECTORS[fault](system.storage);
    model.fault = fault;
  },
};

function createOperation(name, weight, argument) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), argument) };
}

const operation = fc.oneof(
  createOperation(
    'check',
    20,
    fc.record({
      kanjiId: fc.constantFrom(...KANJI_IDS),
      step: fc.constantFrom(...STEPS),
      result: fc.constantFrom('pass', 'fail'),
    }),
  ),
  createOperation('setStrictness', 3, fc.constantFrom(...STRICTNESS_LEVELS)),
  createOperation('reset', 1, fc.constant(undefined)),
  createOperation('restart', 3, fc.constantFrom(true, true, true, false)),
  createOperation('setFault', 4, fc.constantFrom(...Object.keys(FAULT_INJECTORS))),
);

function expectProgressToMatch({ progress, settings }, snapshot) {
  expect(settings.strictness).toBe(snapshot.strictness);
  for (const kanjiId of KANJI_IDS) {
    const checks = snapshot.checks.filter((check) => check.kanjiId === kanjiId);
    const passedSteps = STEPS.filter((step) =>
      checks.some((check) => check.step === step && check.result === 'pass'),
    );

    expect(STEPS.filter((step) => isStepPassed(progress[kanjiId], step))).toEqual(passedSteps);
    expect(progress[kanjiId]?.flower ?? false).toBe(passedSteps.length === STEPS.length);
    expect(progress[kanjiId]?.attempts ?? 0).toBe(checks.length);
  }
}

async function expectAttemptsToMatch({ loadAttempts }, snapshot) {
  for (const kanjiId of KANJI_IDS) {
    for (const step of STEPS) {
      const checks = snapshot.checks.filter(
        (check) => check.kanjiId === kanjiId && check.step === step,
      );
      expect(await flushUntilSettled(loadAttempts(kanjiId, step))).toMatchObject(checks.slice(-20));
    }
  }
}

test('matches the model over random checks, settings changes, resets, restarts and faults', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 60, size: 'max' }), async (operations) => {
      const model = {
        memory: EMPTY_SNAPSHOT,
        stored: EMPTY_SNAPSHOT,
        isAvailable: true,
        fault: 'none',
      };
      const storage = createMemoryStorage();
      const system = { storage, store: await launchStore(storage) };

      for (const [name, argument] of [...operations, ['restart', true]]) {
        if (name === 'restart') await expectAttemptsToMatch(system.store.getState(), model.memory);
        await OPERATIONS[name](model, system, argument);
        expectProgressToMatch(system.store.getState(), model.memory);
      }
      await expectAttemptsToMatch(system.store.getState(), model.memory);
    }),
    { seed: 1, numRuns: 60 },
  );
});
