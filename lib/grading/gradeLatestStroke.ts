import type { GradingError, GradingInput } from '../../types/grading';
import { gradeAttempt } from './gradeAttempt';

/** Returns the error of the newest stroke of a character that is still being written. */
export function gradeLatestStroke(input: GradingInput): GradingError | undefined {
  return gradeAttempt({ ...input, isInProgress: true }).errors.find(
    ({ kind, strokeIndex }) => kind !== 'missing' && strokeIndex === input.strokes.length,
  );
}
