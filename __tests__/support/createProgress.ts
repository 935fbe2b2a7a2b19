import { applyAttempt } from '../../lib/progress/applyAttempt';

const PASS = { step: 3, result: 'pass', errors: [], createdAt: 0 };

export const FLOWER_CHECKS = [{ step: 1 }, { step: 2 }, { step: 3 }];
export const DIFFICULT_CHECKS = Array(3).fill({ result: 'fail' });

/** Returns the progress after the given checks. A check is a Step 3 pass unless it says otherwise. */
export function createProgress(checksByKanjiId: Record<string, object[]>) {
  return Object.fromEntries(
    Object.entries(checksByKanjiId).map(([kanjiId, checks]) => [
      kanjiId,
      checks.reduce(
        (record, check) => applyAttempt(record, { ...PASS, kanjiId, ...check }),
        undefined,
      ),
    ]),
  );
}
