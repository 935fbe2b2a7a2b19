import { munkres } from 'munkres';

import { getDistance } from '../geometry/polyline';
import { getDotProduct } from '../geometry/vector';
import type { Signature } from './signature';
import { ALIGNMENT_THRESHOLDS } from './thresholds';

interface Comparison {
  /** RMS distance between corresponding points, in the direction that fits better. */
  distance: number;
  cost: number;
  isReversed: boolean;
}

/** A written stroke and its model stroke. Indices are 0-based. */
export interface StrokePair extends Comparison {
  inkIndex: number;
  modelIndex: number;
}

/** The square is capped, so that a stray stroke cannot displace well-matched ones. */
function getCost(dissimilarity: number): number {
  return Math.min(dissimilarity, ALIGNMENT_THRESHOLDS.maxDissimilarity) ** 2 + dissimilarity;
}

/** Uses |a − b|² = |a|² + |b|² − 2a·b, so that both directions cost one dot product each. */
export function compareSignatures(ink: Signature, model: Signature): Comparison {
  const pointCount = ink.points.length;
  let forwardSum = 0;
  let reverseSum = 0;
  for (let index = 0; index < pointCount; index++) {
    const { x, y } = ink.points[index];
    const forward = model.points[index];
    const reverse = model.points[pointCount - 1 - index];
    forwardSum += x * forward.x + y * forward.y;
    reverseSum += x * reverse.x + y * reverse.y;
  }
  const isReversed =
    (reverseSum - forwardSum) / pointCount >
    ALIGNMENT_THRESHOLDS.minReversalGain * Math.sqrt(ink.variance * model.variance);
  const covariance =
    (isReversed ? reverseSum : forwardSum) / pointCount -
    getDotProduct(ink.centroid, model.centroid);
  const centredSquare = Math.max(ink.variance + model.variance - 2 * covariance, 0);
  const offset = getDistance(ink.centroid, model.centroid);
  const distance = Math.sqrt(centredSquare + offset * offset);
  const centredDistance = Math.sqrt(centredSquare);
  const dissimilarity = distance + ALIGNMENT_THRESHOLDS.formWeight * centredDistance;
  return { distance, cost: getCost(dissimilarity), isReversed };
}

/** Skips the comparison of form where the offset alone reaches the cap. */
function estimateCost(ink: Signature, model: Signature): number {
  const offset = getDistance(ink.centroid, model.centroid);
  return offset > ALIGNMENT_THRESHOLDS.maxDissimilarity
    ? getCost(offset)
    : compareSignatures(ink, model).cost;
}

/** Returns the pairs of minimum total cost, in written order. */
export function assignStrokes(ink: Signature[], model: Signature[]): StrokePair[] {
  // Each missing or extra stroke shifts the strokes after it by one index.
  const minShift = Math.min(model.length - ink.length, 0);
  const maxShift = Math.max(model.length - ink.length, 0);
  const costs = ink.map((inkStroke, inkIndex) =>
    model.map((modelStroke, modelIndex) => {
      const cost = estimateCost(inkStroke, modelStroke);
      const shift = modelIndex - inkIndex;
      return shift >= minShift && shift <= maxShift
        ? cost * ALIGNMENT_THRESHOLDS.inOrderDiscount
        : cost;
    }),
  );
  return munkres(costs)
    .map(([inkIndex, modelIndex]) => ({
      inkIndex,
      modelIndex,
      ...compareSignatures(ink[inkIndex], model[modelIndex]),
    }))
    .sort((first, second) => first.inkIndex - second.inkIndex);
}
