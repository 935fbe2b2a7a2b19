/** Side of the box in which model strokes and ink are expressed, in units. */
export const GRID_SIZE = 109;

/** Point count of a resampled stroke. */
export const STROKE_POINT_COUNT = 32;

/** A stroke shorter than this many units is a tap. */
export const MIN_STROKE_LENGTH = 3;
