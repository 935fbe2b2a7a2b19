import type { BoundingBox, Point } from './geometry';

export type Ending = 'stop' | 'hook' | 'sweep';

export type StrokeEnd = 'start' | 'end';

export interface Hook {
  /** Arc length from the corner to the end of the stroke. */
  length: number;
  /** 1 for a clockwise turn on screen, -1 for an anticlockwise one. */
  side: number;
  /** Unit vector that points out of the corner, along its bisector. */
  outward: Point;
}

/** An end of a stroke that stops at another stroke. */
export interface Junction {
  end: StrokeEnd;
  /** 1-based index of the other stroke. */
  strokeIndex: number;
  /** Length by which the model itself passes the other stroke. */
  protrusion: number;
  /** Whether the other stroke also ends there. */
  isCorner: boolean;
}

/** One stroke of the model character, as the grader sees it. */
export interface ModelStroke {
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
  /** Overshoot limits at other strokes. */
  junctions: Junction[];
  /** 1-based indices of the strokes that this one clearly passes through. */
  crossings: number[];
  /** Present where `displayEnding` is `hook`. */
  hook?: Hook;
  /** Set where a bent stroke has an accepted straight form, as in the 穴 of 窓. */
  isCornerOptional?: boolean;
}

/** A model stroke with its drawing properties. */
export interface Stroke extends ModelStroke {
  /** Nominal width of the drawn stroke, in units. */
  width: number;
  /** Units by which the start is drawn short of the path. A negative inset lengthens the stroke. */
  startInset: number;
  /** The same for the end. */
  endInset: number;
  /** Centre of the stroke's number in Step 1. */
  numberPosition: Point;
}
