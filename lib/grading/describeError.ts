import { errorAdvice } from '../../constants/strings';
import type { GradingError } from '../../types/grading';

/** Returns a short Japanese sentence that tells the child what to do. */
export function describeError(error: GradingError): string {
  return errorAdvice[error.detail ?? error.kind](error.modelStrokeIndex ?? error.strokeIndex);
}
