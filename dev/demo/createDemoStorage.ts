import { applyAttempt } from '../../lib/progress/applyAttempt';
import { encodeAttempt } from '../../lib/storage/attemptHistory';
import type { StoredAttempt } from '../../lib/storage/schemas';
import { getAttemptsKey } from '../../lib/storage/storageKeys';
import { serializeRecords } from '../../lib/storage/valueFormat';
import { STEPS } from '../../types/practice';
import type { ProgressByKanjiId } from '../../types/progress';
import { createStorageEntries } from '../storage/createStorageEntries';
import { createMemoryStorage, type MemoryStorage } from '../storage/memoryStorage';
import { DEMO_PLANNERS, type DemoName, type DemoPlan, type Outcome } from './demoPlans';
import { generateAttempt, type PlannedAttempt } from './generateAttempt';

const FIRST_ATTEMPT_TIME = Date.UTC(2025, 3, 7);
const ATTEMPT_INTERVAL_MS = 60_000;

/** Later attempts of a key reuse earlier handwriting, which keeps the first read short. */
const DISTINCT_ATTEMPT_COUNT = 3;

/** The value of an attempts key until its first read. */
const NOT_GENERATED = '';

/** Progress follows from the plan; the handwriting of a key is generated when it is first read. */
export function createDemoStorage(demoName: DemoName): MemoryStorage {
  const plannedByKey = scheduleAttempts(DEMO_PLANNERS[demoName]());
  const progress = computeProgress([...plannedByKey.values()].flat());
  const storage = createMemoryStorage(
    createStorageEntries({ settings: { hasSeenHowToWrite: true }, progress }),
  );
  for (const key of plannedByKey.keys()) storage.entries.set(key, NOT_GENERATED);

  return {
    ...storage,
    getItem(key) {
      const planned = plannedByKey.get(key);
      if (planned && storage.entries.get(key) === NOT_GENERATED) {
        storage.entries.set(key, serializeRecords(generateHistory(planned)));
      }
      return storage.getItem(key);
    },
  };
}

function generateHistory(plannedAttempts: PlannedAttempt[]): StoredAttempt[] {
  const attemptByOutcome = new Map<Outcome, StoredAttempt>();
  return plannedAttempts.map((planned, index) => {
    const reusable =
      index < DISTINCT_ATTEMPT_COUNT ? undefined : attemptByOutcome.get(planned.outcome);
    const attempt = reusable ?? encodeAttempt(generateAttempt(planned));
    attemptByOutcome.set(planned.outcome, attempt);
    return { ...attempt, id: `${attempt.id}-${index}`, createdAt: planned.createdAt };
  });
}

function scheduleAttempts(demoPlan: DemoPlan): Map<string, PlannedAttempt[]> {
  const plannedByKey = new Map<string, PlannedAttempt[]>();
  let seed = 0;
  for (const [kanjiId, plan] of demoPlan) {
    for (const step of STEPS) {
      const planned = plan[step]?.map((outcome) => {
        seed += 1;
        const createdAt = FIRST_ATTEMPT_TIME + seed * ATTEMPT_INTERVAL_MS;
        return { kanjiId, step, outcome, seed, createdAt };
      });
      if (planned) plannedByKey.set(getAttemptsKey(kanjiId, step), planned);
    }
  }
  return plannedByKey;
}

function computeProgress(plannedAttempts: PlannedAttempt[]): ProgressByKanjiId {
  const progress: ProgressByKanjiId = {};
  for (const { kanjiId, step, createdAt, outcome } of plannedAttempts) {
    const result = outcome === 'pass' ? 'pass' : 'fail';
    const errors = outcome === 'pass' ? [] : [{ strokeIndex: 1, kind: outcome }];
    progress[kanjiId] = applyAttempt(progress[kanjiId], {
      kanjiId,
      step,
      createdAt,
      result,
      errors,
    });
  }
  return progress;
}
