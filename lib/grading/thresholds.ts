import type { Strictness } from '../../types/settings';

// Lengths are in units of the 109 box, angles in degrees.

export interface Tolerances {
  meanDistance: number;
  endpointDistance: number;
  overshoot: number;
}

export const TOLERANCES: Record<Strictness, Tolerances> = {
  easy: { meanDistance: 14, endpointDistance: 18, overshoot: 6 },
  normal: { meanDistance: 10, endpointDistance: 13, overshoot: 4 },
  hard: { meanDistance: 7, endpointDistance: 9, overshoot: 3 },
};

/** Minimum longer side of a character, as a fraction of the grid. */
export const MIN_SIZE_RATIO = 0.4;

export const ENDING_THRESHOLDS = {
  finalFraction: 0.15,
  maxStopSpeedRatio: 0.4,
  minSweepSpeedRatio: 0.6,
  minDwellMs: 80,
  dwellRadius: 1.6,
  minHookAngle: 60,
  minClearHookLength: 4,
};
