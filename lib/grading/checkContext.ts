import type { GradingError } from '../../types/grading';
import type { Overlay } from './overlayStroke';
import type { Tolerances } from './thresholds';

/** What the check of one stroke knows about the whole attempt. */
export interface CheckContext {
  tolerances: Tolerances;
  isFromMemory: boolean;
  /** See `Alignment.typicalDeviation`. */
  typicalDeviation: number;
}

/** The well-formed written strokes, by the 1-based index of their model strokes. */
export type Neighbours = Map<number, Overlay>;

/** An error before it is attributed to a stroke. */
export type Finding = Pick<GradingError, 'kind' | 'detail'>;
