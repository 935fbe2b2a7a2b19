import { applyAttempt } from '../../lib/progress/applyAttempt';

const PASS = { step: 3, result: 'pass', errors: [], createdAt: 0 };

export const FLOWER_CHECKS = [{ step: 1 }, { step: 2 }, { step: 3 }];
export const DIFFICULT_CHECKS = Array(3).fill({ result: 'fail' });

/** Returns one kanji's record after `checks`. A check is a Step 3 pass unless it says otherwise. */
export function createRecord(checks: object[], kanjiId = '宇') {
  return checks.reduce(
    (record, check) => applyAttempt(record, { ...PASS, kanjiId, ...check }),
    undefined,
  );
}

export function createRecordWithPasses(steps: number[], kanjiId?: string) {
  return createRecord(
    steps.map((step) => ({ step })),
    kanjiId,
  );
}

export function createProgress(checksByKanjiId: Record<string, object[]>) {
  return Object.fromEntries(
    Object.entries(checksByKanjiId).map(([kanjiId, checks]) => [
      kanjiId,
      createRecord(checks, kanjiId),
    ]),
  );
}
