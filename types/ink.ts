import type { Point } from './geometry';

export interface InkSample extends Point {
  /** Milliseconds. Only differences are meaningful. */
  t: number;
  /** Stylus pressure from 0 to 1. Absent for a finger. */
  pressure?: number;
}

/** Samples from touch-down to lift-off. The interval before the last sample is the dwell. */
export type InkStroke = InkSample[];
