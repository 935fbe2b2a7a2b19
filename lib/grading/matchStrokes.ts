import type { AffineTransform } from '../../types/geometry';
import { IDENTITY_TRANSFORM } from '../geometry/transform';
import { assignStrokes, type StrokePair } from './assignStrokes';
import { fitTransform, matchSpread, measureMoments } from './fitTransform';
import { transformSignature, type Signatures } from './signature';
import { ALIGNMENT_THRESHOLDS } from './thresholds';

export interface Match {
  /** In written order. */
  pairs: StrokePair[];
  /** Fits the whole model to the ink. */
  modelToInk: AffineTransform;
}

function matchWithTransform({ ink, model }: Signatures, modelToInk: AffineTransform): Match {
  const positionedModel = model.map((signature) => transformSignature(signature, modelToInk));
  return { pairs: assignStrokes(ink, positionedModel), modelToInk };
}

/** Fits the model to the assigned strokes, and assigns once more. */
function refineMatch(signatures: Signatures, match: Match): Match {
  const moments = match.pairs.map((pair) => measureMoments(signatures, pair));
  const weights = moments.map(() => 1);
  const modelToInk = fitTransform(moments, weights, match.modelToInk);
  return matchWithTransform(signatures, modelToInk);
}

/** With unequal counts, the ink may be the beginning of the character, all of it, or any part. */
function listInitialTransforms({ ink, model }: Signatures): AffineTransform[] {
  const whole = matchSpread(model, ink);
  if (ink.length === model.length) return [whole];
  const beginning = matchSpread(model.slice(0, ink.length), ink.slice(0, model.length));
  return ink.length < model.length ? [beginning, whole, IDENTITY_TRANSFORM] : [beginning, whole];
}

function getTotalCost({ pairs }: Match): number {
  return pairs.reduce((sum, { cost }) => sum + cost, 0);
}

/** Matches a character of unknown size and position. */
export function matchFreehand(signatures: Signatures): Match {
  const { minCostGain } = ALIGNMENT_THRESHOLDS;
  return listInitialTransforms(signatures)
    .map((initial) => refineMatch(signatures, matchWithTransform(signatures, initial)))
    .reduce((best, match) =>
      getTotalCost(match) + minCostGain < getTotalCost(best) ? match : best,
    );
}

/** Matches a tracing. A fit is needed only to rule out that an offset has caused a misorder. */
export function matchTracing(signatures: Signatures): Match {
  const match = matchWithTransform(signatures, IDENTITY_TRANSFORM);
  const isInOrder = match.pairs.every(({ inkIndex, modelIndex }) => inkIndex === modelIndex);
  return isInOrder ? match : refineMatch(signatures, match);
}
