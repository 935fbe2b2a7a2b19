import type { Step } from '../../types/practice';
import type { Attempt, Progress } from '../../types/progress';
import { isStepPassed, RECENT_RESULT_COUNT } from './progressRules';

type AttemptOutcome = Pick<Attempt, 'kanjiId' | 'step' | 'result' | 'errors' | 'createdAt'>;

/** Returns the kanji's progress after one more check. A fail revokes no earlier pass. */
export function applyAttempt(progress: Progress | undefined, attempt: AttemptOutcome): Progress {
  const isPassedAfterAttempt = (step: Step): boolean =>
    isStepPassed(progress, step) || (attempt.step === step && attempt.result === 'pass');
  const step1Passed = isPassedAfterAttempt(1);
  const step2Passed = isPassedAfterAttempt(2);
  const step3Passed = isPassedAfterAttempt(3);

  const errorCountsByKind = { ...progress?.errorCountsByKind };
  for (const kind of new Set(attempt.errors.map((error) => error.kind))) {
    errorCountsByKind[kind] = (errorCountsByKind[kind] ?? 0) + 1;
  }

  return {
    kanjiId: attempt.kanjiId,
    step1Passed,
    step2Passed,
    step3Passed,
    flower: step1Passed && step2Passed && step3Passed,
    lastAttemptAt: attempt.createdAt,
    attempts: (progress?.attempts ?? 0) + 1,
    recentResults: [...(progress?.recentResults ?? []), attempt.result].slice(-RECENT_RESULT_COUNT),
    errorCountsByKind,
  };
}
