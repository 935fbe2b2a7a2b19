import type { GradingError } from '../../types/grading';
import type { StrokePair } from './assignStrokes';
import type { Finding } from './checkContext';

export function createStrokeError(
  { inkIndex, modelIndex }: StrokePair,
  finding: Finding,
): GradingError {
  return { strokeIndex: inkIndex + 1, modelStrokeIndex: modelIndex + 1, ...finding };
}
