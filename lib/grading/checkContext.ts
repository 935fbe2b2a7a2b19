import type { Point } from '../../types/geometry';
import type { GradingError } from '../../types/grading';
import type { Tolerances } from './thresholds';

/** What the check of one stroke knows about the whole attempt. */
export interface CheckContext {
  tolerances: Tolerances;
  isFromMemory: boolean;
  /** See `Alignment.typicalDeviation`. */
  typicalDeviation: number;
}

/** The paths of the well-formed written strokes, by the 1-based index of their model strokes. */
export type NeighbourPaths = Map<number, Point[]>;

/** An error before it is attributed to a stroke. */
export type Finding = Pick<GradingError, 'kind' | 'detail'>;
