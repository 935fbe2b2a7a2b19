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

function assignUnder({ ink, model }: Signatures, modelToInk: AffineTransform): StrokePair[] {
  return assignStrokes(
    ink,
    model.map((signature) => transformSignature(signature, modelToInk)),
  );
}

/** Assigns the strokes, fits the model to the assigned strokes, and assigns once more. */
export function matchFrom(signatures: Signatures, initial: AffineTransform): Match {
  const moments = assignUnder(signatures, initial).map((pair) => measureMoments(signatures, pair));
  const modelToInk = fitTransform(
    moments,
    moments.map(() => 1),
    initial,
  );
  return { pairs: assignUnder(signatures, modelToInk), modelToInk };
}

/** With unequal counts, the ink may be the beginning of the character, all of it, or any part. */
function listInitialTransforms({ ink, model }: Signatures): AffineTransform[] {
  const whole = matchSpread(model, ink);
  if (ink.length === model.length) return [whole];
  const beginning = matchSpread(model.slice(0, ink.length), ink.slice(0, model.length));
  return [beginning, whole, IDENTITY_TRANSFORM];
}

function getTotalCost({ pairs }: Match): number {
  return pairs.reduce((sum, { cost }) => sum + cost, 0);
}

/** Matches a character of unknown size and position. */
export function matchAnywhere(signatures: Signatures): Match {
  const { minCostGain } = ALIGNMENT_THRESHOLDS;
  return listInitialTransforms(signatures)
    .map((initial) => matchFrom(signatures, initial))
    .reduce((best, match) =>
      getTotalCost(match) + minCostGain < getTotalCost(best) ? match : best,
    );
}
