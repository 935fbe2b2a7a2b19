import { munkres } from 'munkres';

import { getDistance } from '../geometry/polyline';
import type { Signature } from './signature';

/** A written stroke and its model stroke. Indices are 0-based. */
export interface StrokePair {
  inkIndex: number;
  modelIndex: number;
  isReversed: boolean;
  cost: number;
}

function compareSignatures(
  ink: Signature,
  model: Signature,
): Pick<StrokePair, 'isReversed' | 'cost'> {
  const pointCount = ink.offsets.length;
  let forwardProduct = 0;
  let reverseProduct = 0;
  for (let index = 0; index < pointCount; index++) {
    const { x, y } = ink.offsets[index];
    const forward = model.offsets[index];
    const reverse = model.offsets[pointCount - 1 - index];
    forwardProduct += x * forward.x + y * forward.y;
    reverseProduct += x * reverse.x + y * reverse.y;
  }
  const covariance = Math.max(forwardProduct, reverseProduct) / pointCount;
  const centredSquare = Math.max(ink.variance + model.variance - 2 * covariance, 0);
  const offset = getDistance(ink.centroid, model.centroid);
  const distance = Math.sqrt(centredSquare + offset * offset) + Math.sqrt(centredSquare);
  return { isReversed: reverseProduct > forwardProduct, cost: distance * distance };
}

/** Returns the pairs of minimum total cost, in written order. */
export function assignStrokes(ink: Signature[], model: Signature[]): StrokePair[] {
  const comparisons = ink.map((inkStroke) =>
    model.map((modelStroke) => compareSignatures(inkStroke, modelStroke)),
  );
  return munkres(comparisons.map((row) => row.map(({ cost }) => cost)))
    .map(([inkIndex, modelIndex]) => ({
      inkIndex,
      modelIndex,
      ...comparisons[inkIndex][modelIndex],
    }))
    .sort((first, second) => first.inkIndex - second.inkIndex);
}
