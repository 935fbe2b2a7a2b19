import type { BoundingBox, Point } from './geometry';

export type Ending = 'stop' | 'hook' | 'sweep';

/** One stroke of the model character. */
export interface Stroke {
  /** 1-based index in the stroke order. */
  index: number;
  /** SVG path of the centre line. */
  path: string;
  /** The centre line resampled to 32 equidistant points. */
  points: Point[];
  /** The ending that the grader requires; with `none`, the final speed is not checked. */
  ending: Ending | 'none';
  /** The ending that is drawn and named, also where `ending` is `none`. */
  displayEnding: Ending;
  /** Overshoot limit in free space. */
  boundary: BoundingBox;
  /** Nominal width of the drawn stroke, in units. */
  width: number;
  /** Centre of the stroke's number in Step 1. */
  numberPosition: Point;
}
