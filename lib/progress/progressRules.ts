import { STEPS, type Step } from '../../types/practice';
import type { Progress, ProgressByKanjiId } from '../../types/progress';

/** Length of `Progress.recentResults`. */
export const RECENT_RESULT_COUNT = 5;

const DIFFICULT_FAIL_COUNT = 3;

export function isStepPassed(progress: Progress | undefined, step: Step): boolean {
  return progress?.[`step${step}Passed`] ?? false;
}

/** Returns undefined when all three steps are passed. */
export function findFirstUnpassedStep(progress: Progress | undefined): Step | undefined {
  return STEPS.find((step) => !isStepPassed(progress, step));
}

/** にがて: three or more of the kanji's last five checks failed. */
export function isDifficultKanji(progress: Progress | undefined): boolean {
  const failCount = progress?.recentResults.filter((result) => result === 'fail').length ?? 0;
  return failCount >= DIFFICULT_FAIL_COUNT;
}

/** Returns the record of every kanji that has been checked at least once. */
export function listProgressRecords(progressByKanjiId: ProgressByKanjiId): Progress[] {
  return Object.values(progressByKanjiId).filter((progress) => progress !== undefined);
}

export function countFlowers(progressByKanjiId: ProgressByKanjiId): number {
  return listProgressRecords(progressByKanjiId).filter((progress) => progress.flower).length;
}

/** Returns undefined before the first check. */
export function findLastPractisedKanjiId(progressByKanjiId: ProgressByKanjiId): string | undefined {
  let latest: Progress | undefined;
  for (const progress of listProgressRecords(progressByKanjiId)) {
    if (!latest || progress.lastAttemptAt >= latest.lastAttemptAt) latest = progress;
  }
  return latest?.kanjiId;
}
