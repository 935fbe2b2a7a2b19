import { STROKE_POINT_COUNT } from '../../constants/grid';
import type { Point } from '../../types/geometry';
import type { GradingError } from '../../types/grading';
import { getCentroid, getMeanDistance, resamplePolyline } from '../geometry/polyline';
import { getScale, invertTransform, transformPoints } from '../geometry/transform';
import { subtractPoints } from '../geometry/vector';
import type { StrokePair } from './assignStrokes';
import type { Match } from './matchStrokes';
import { ALIGNMENT_THRESHOLDS, TOLERANCES } from './thresholds';

export interface CountResult {
  extraErrors: GradingError[];
  missingErrors: GradingError[];
  /** The pairs that remain to be checked. */
  pairs: StrokePair[];
}

function centrePath(path: Point[]): Point[] {
  const points = resamplePolyline(path, STROKE_POINT_COUNT);
  const centroid = getCentroid(points);
  return points.map((point) => subtractPoints(point, centroid));
}

/** Disregards position, since a joined or split stroke distorts the alignment around it. */
function comparePaths(first: Point[], second: Point[]): number {
  return getMeanDistance(centrePath(first), centrePath(second));
}

/** Tests whether `whole` resembles two consecutive `parts` together more than its partner alone. */
function isJoinOf(
  whole: Point[],
  parts: Point[][],
  partnerIndex: number,
  unassignedIndex: number,
): boolean {
  if (Math.abs(partnerIndex - unassignedIndex) !== 1) return false;
  const firstIndex = Math.min(partnerIndex, unassignedIndex);
  const joinedDistance = comparePaths(whole, [...parts[firstIndex], ...parts[firstIndex + 1]]);
  return (
    joinedDistance < TOLERANCES.easy.meanDistance &&
    joinedDistance <
      ALIGNMENT_THRESHOLDS.maxJoinedDistanceRatio * comparePaths(whole, parts[partnerIndex])
  );
}

function listUnassigned(count: number, assignedIndices: number[]): number[] {
  return Array.from({ length: count }, (_, index) => index).filter(
    (index) => !assignedIndices.includes(index),
  );
}

function createMissingError(modelIndex: number, joined?: StrokePair): GradingError {
  const strokeIndex = modelIndex + 1;
  if (!joined) return { strokeIndex, kind: 'missing', modelStrokeIndex: strokeIndex };
  const modelStrokeIndex = Math.max(joined.modelIndex, modelIndex) + 1;
  return { strokeIndex, kind: 'missing', modelStrokeIndex, detail: 'joined' };
}

function createExtraError(inkIndex: number, split?: StrokePair): GradingError {
  const strokeIndex = inkIndex + 1;
  if (!split) return { strokeIndex, kind: 'extra' };
  return { strokeIndex, kind: 'extra', modelStrokeIndex: split.modelIndex + 1, detail: 'split' };
}

/** Returns an error for each written stroke and each model stroke without a partner. */
export function checkCount(
  { pairs, modelToInk }: Match,
  inkPaths: Point[][],
  model: Point[][],
): CountResult {
  const inkToModel = invertTransform(modelToInk);
  const ink = inkPaths.map((path) => transformPoints(path, inkToModel));
  const missingIndices = listUnassigned(
    model.length,
    pairs.map(({ modelIndex }) => modelIndex),
  );
  const extraIndices = listUnassigned(
    ink.length,
    pairs.map(({ inkIndex }) => inkIndex),
  );
  const joinedPairs = missingIndices.map((index) =>
    pairs.find(({ inkIndex, modelIndex }) => isJoinOf(ink[inkIndex], model, modelIndex, index)),
  );
  const splitPairs = extraIndices.map((index) =>
    pairs.find(({ inkIndex, modelIndex }) => isJoinOf(model[modelIndex], ink, inkIndex, index)),
  );
  const wholePairs = pairs.filter(
    (pair) => !joinedPairs.includes(pair) && !splitPairs.includes(pair),
  );

  // The assignment pairs up whatever is left over, such as a stray line and a forgotten stroke.
  const maxDistance = ALIGNMENT_THRESHOLDS.maxPairDistance * getScale(modelToInk);
  const falsePairs = wholePairs.filter(
    ({ inkIndex, modelIndex, distance }) => inkIndex !== modelIndex && distance > maxDistance,
  );
  return {
    pairs: wholePairs.filter((pair) => !falsePairs.includes(pair)),
    extraErrors: [
      ...extraIndices.map((inkIndex, rank) => createExtraError(inkIndex, splitPairs[rank])),
      ...falsePairs.map(({ inkIndex }) => createExtraError(inkIndex)),
    ],
    missingErrors: [
      ...missingIndices.map((modelIndex, rank) =>
        createMissingError(modelIndex, joinedPairs[rank]),
      ),
      ...falsePairs.map(({ modelIndex }) => createMissingError(modelIndex)),
    ],
  };
}
