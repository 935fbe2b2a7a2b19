// Lengths are in units of the 109 box and angles in degrees. docs/grading.md explains the rules.

import type { Strictness } from '../../types/settings';

export interface Tolerances {
  meanDistance: number;
  endpointDistance: number;
  overshoot: number;
  /** Rotation of the line from a stroke's start to its end. */
  slantAngle: number;
  /** From memory, limits of the fit of a single stroke: a factor and a distance. */
  maxEnlargement: number;
  maxShift: number;
}

export const TOLERANCES: Record<Strictness, Tolerances> = {
  easy: {
    meanDistance: 14,
    endpointDistance: 18,
    overshoot: 6,
    slantAngle: 60,
    maxEnlargement: 1.5,
    maxShift: 4,
  },
  normal: {
    meanDistance: 10,
    endpointDistance: 13,
    overshoot: 4,
    slantAngle: 50,
    maxEnlargement: 1.5,
    maxShift: 4,
  },
  hard: {
    meanDistance: 7,
    endpointDistance: 9,
    overshoot: 3,
    slantAngle: 40,
    maxEnlargement: 1,
    maxShift: 0,
  },
};

export const INK_THRESHOLDS = {
  /** Minimum longer side of a character, as a fraction of the grid. */
  minSizeRatio: 0.4,
  /** Movement below this distance is tremor or sensor noise. */
  noiseRadius: 1.6,
  /** Maximum deviation of the simplified path from the samples. */
  simplifyTolerance: 0.8,
  /** Limits of the work on one stroke's geometry. The longest model stroke is half as long. */
  maxPointCount: 200,
  maxPathLength: 320,
};

export const ALIGNMENT_THRESHOLDS = {
  /** Variance added to ink and model, so that a lone dot does not determine the scale. */
  scalePrior: 10,
  /** Ridge weight that pulls a fit toward its prior, as a variance. */
  regularization: 40,
  /** Maximum factor between the scale of one axis and the overall scale. */
  maxStretch: 1.3,
  /** Maximum tangent of rotation or shear. */
  maxShear: 0.25,
  /** Ink is taken for the beginning of the character unless another match costs this much less. */
  minCostGain: 25,
  /** A residual is an outlier beyond both this minimum and this multiple of the median. */
  minOutlierResidual: 2,
  outlierFactor: 3.4,
  /** A stroke is the only outlier when it is this many times as far off as any other. */
  soleOutlierFactor: 4,
  /** Standard deviation of the Gaussian that weights the strokes in a local fit. */
  neighbourRadius: 15,
  /** Weight of the whole character in a local fit, where the stroke itself has 1. */
  globalWeight: 0.2,
  /** Extra weight of a stroke's form in the cost. Writers vary position more than form. */
  formWeight: 0.5,
  /** Beyond this dissimilarity, one mismatch costs little more than another. */
  maxDissimilarity: 35,
  /** Cost factor of a pair in the model's order, which decides a close call for the writer. */
  inOrderDiscount: 0.7,
  /** A stroke is reversed when its correlation with the model is this much higher in reverse. */
  minReversalGain: 0.5,
  /** An out-of-sequence pair above this RMS distance is one missing and one extra stroke. */
  maxPairDistance: 25,
  /** Two strokes are joined when that reduces the mean distance to this fraction. */
  maxJoinedDistanceRatio: 0.9,
};

export const SHAPE_THRESHOLDS = {
  /** Minimum length of a stroke, as a fraction of the model's. */
  minLengthRatio: 0.25,
  /** A model stroke that is shorter than this, and steeper than a bar, is a dot. */
  maxDotLength: 18,
  maxBarAngle: 15,
  /** A bend that deviates less than this from a straight line does not count as turning. */
  bendTolerance: 2.5,
  /** A tick of up to this length at either end is the pen landing or lifting. */
  maxSerifLength: 10,
  /** Maximum total turning beyond the model's. A single turn, however sharp, is no zigzag. */
  maxExcessTurning: 180,
  /** A corner lies at least this far from the chord, the line through the stroke's ends. */
  minCornerDepth: 6,
  /** The same as a fraction of the chord. A written stroke may bow more than the model does. */
  minModelCornerRatio: 0.2,
  minWrittenCornerRatio: 0.3,
  /** Replaces `minModelCornerRatio` where the hook is absent, and only the bow shows the form. */
  minUnhookedCornerRatio: 0.12,
  /** A stroke lacks another's corner when it has less than this fraction of its depth. */
  minCornerRetention: 0.3,
  /** A hook of this length is also a corner of the character's form. */
  minCornerHookLength: 15,
  /** A stroke without its hook cuts that corner when it ends this far toward the hook's side. */
  minCornerCutOffset: 4.5,
  /** Minimum length on each side of a stroke that must be crossed. */
  minCrossingArm: 1,
  /** Length by which two strokes are continued to find where they would cross. */
  crossingSearchLength: 30,
  /** Maximum distance between a stroke's start and the stroke that it starts from. */
  maxStartGap: 22,
};

export const OVERSHOOT_THRESHOLDS = {
  /** Margin of `Stroke.boundary` around the bounding box. */
  boundaryMargin: 4,
  /** From memory a further margin grows with the typical deviation beyond this baseline. */
  baselineDeviation: 1.5,
  marginPerDeviation: 6,
  minMemoryMargin: 3,
  maxMemoryMargin: 12,
  /** Length by which a hook may exceed the model's. */
  hookMargin: 16,
  /** Protrusion that the width of the other stroke's ink covers. */
  inkAllowance: 1.5,
  /** A stroke may stick out of a corner, as the verticals of a box do, unless it is too long. */
  cornerAllowance: 7,
  /** A written junction may be open by this much. */
  maxJunctionGap: 6,
  /** A bar is clearly longer than another from this ratio of their lengths. */
  minBarLengthRatio: 1.15,
  /** Part of a stroke, from one end, in which a crossing belongs to that end. */
  endFraction: 0.7,
  /** A protrusion counts up to this multiple of its clearance from the other stroke. */
  maxObliqueFactor: 1.5,
};

/** How the data builder finds the junctions and crossings of a model. */
export const CONTACT_THRESHOLDS = {
  /** An end stops at a stroke that lies up to this far ahead of it. */
  maxGap: 8,
  /** An end stops at a stroke that it passes by less than this. */
  maxProtrusion: 4,
  /** Two strokes clearly cross when all four arms are at least this long. */
  minClearArm: 8,
  /** A junction within this distance of the other stroke's end is a corner. */
  cornerRadius: 4,
};

export const ENDING_THRESHOLDS = {
  /** Part of the duration (stop) or length (sweep) over which the final speed is measured. */
  finalFraction: 0.15,
  maxStopSpeedRatio: 0.4,
  minSweepSpeedRatio: 0.6,
  /** Over a shorter length, the final speed measures only the drag of lifting the pen. */
  minSweepWindow: 6,
  /** A shorter written stroke has too few samples to show that it slows down. */
  minStopLength: 18,
  minDwellMs: 80,
  /** Maximum movement of a finger as it lifts. */
  slipRadius: 3,
  /** The lift-off event follows the last movement by up to this long without any dwell. */
  liftOffLatencyMs: 35,
};

export const HOOK_THRESHOLDS = {
  minAngle: 60,
  /** A greater turn is a turn to the other side. */
  maxAngle: 235,
  /** A hook this close to the model's direction counts too. The model of ㇟ turns only 70°. */
  maxModelDeviation: 25,
  /** Minimum length of a hook where the model has one. At a stop it must exceed tremor and slip. */
  minFlickedLength: 1.2,
  minStoppedLength: 3,
  /** Caps `minStoppedLength` at this fraction of the model's hook, which may itself be tiny. */
  maxRequiredFraction: 0.4,
  /** Length range of a hook where the model has none. A shorter one is a slip. */
  minUnexpectedLength: 4.5,
  maxUnexpectedLength: 16,
  /** A hook closes a box when its tip is this close to the end of another stroke. */
  maxClosingGap: 6,
  /** The direction before a hook is measured between these distances from its rounded corner. */
  approachStart: 16,
  approachEnd: 6,
};
