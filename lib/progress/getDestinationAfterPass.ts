import { type Step, STEPS } from '../../types/practice';
import type { Progress } from '../../types/progress';
import { isStepPassed } from './progressRules';

/** Returns what follows a pass of `step`. `progress` is the kanji's record before that pass. */
export function getDestinationAfterPass(
  progress: Progress | undefined,
  step: Step,
): Step | 'flower' {
  const unpassedStep = STEPS.find((other) => other !== step && !isStepPassed(progress, other));
  if (step === 3) return unpassedStep ?? 'flower';
  if (!unpassedStep && !isStepPassed(progress, step)) return 'flower';
  return step === 1 ? 2 : 3;
}
