import { STROKE_POINT_COUNT } from '../../constants/grid';
import type { Point } from '../../types/geometry';
import type { GradingError } from '../../types/grading';
import { getMeanDistance, resamplePolyline } from '../geometry/polyline';
import type { StrokePair } from './assignStrokes';
import { ALIGNMENT_THRESHOLDS, TOLERANCES } from './thresholds';

interface CountResult {
  extraErrors: GradingError[];
  missingErrors: GradingError[];
  /** The pairs that remain to be checked. */
  pairs: StrokePair[];
}

interface CountError {
  error: GradingError;
  /** The pair whose misfit this error explains: two strokes written as one, or one as two. */
  explainedPair?: StrokePair;
}

function comparePaths(first: Point[], second: Point[]): number {
  return getMeanDistance(
    resamplePolyline(first, STROKE_POINT_COUNT),
    resamplePolyline(second, STROKE_POINT_COUNT),
  );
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

function describeMissing(
  modelIndex: number,
  pairs: StrokePair[],
  ink: Point[][],
  model: Point[][],
): CountError {
  const error: GradingError = {
    strokeIndex: modelIndex + 1,
    kind: 'missing',
    modelStrokeIndex: modelIndex + 1,
  };
  const joined = pairs.find((pair) =>
    isJoinOf(ink[pair.inkIndex], model, pair.modelIndex, modelIndex),
  );
  if (!joined) return { error };
  const modelStrokeIndex = Math.max(joined.modelIndex, modelIndex) + 1;
  return { error: { ...error, modelStrokeIndex, detail: 'joined' }, explainedPair: joined };
}

function describeExtra(
  inkIndex: number,
  pairs: StrokePair[],
  ink: Point[][],
  model: Point[][],
): CountError {
  const error: GradingError = { strokeIndex: inkIndex + 1, kind: 'extra' };
  const split = pairs.find((pair) =>
    isJoinOf(model[pair.modelIndex], ink, pair.inkIndex, inkIndex),
  );
  if (!split) return { error };
  return {
    error: { ...error, modelStrokeIndex: split.modelIndex + 1, detail: 'split' },
    explainedPair: split,
  };
}

/** Returns an error for each stroke without a partner. `ink` is in the model's coordinates. */
export function checkCount(pairs: StrokePair[], ink: Point[][], model: Point[][]): CountResult {
  const inkIndices = new Set(pairs.map(({ inkIndex }) => inkIndex));
  const modelIndices = new Set(pairs.map(({ modelIndex }) => modelIndex));
  const extra = ink.flatMap((_, index) =>
    inkIndices.has(index) ? [] : describeExtra(index, pairs, ink, model),
  );
  const missing = model.flatMap((_, index) =>
    modelIndices.has(index) ? [] : describeMissing(index, pairs, ink, model),
  );
  const explainedPairs = new Set([...extra, ...missing].map(({ explainedPair }) => explainedPair));
  return {
    extraErrors: extra.map(({ error }) => error),
    missingErrors: missing.map(({ error }) => error),
    pairs: pairs.filter((pair) => !explainedPairs.has(pair)),
  };
}
