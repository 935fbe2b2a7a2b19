import type { GradingError, GradingInput, Verdict } from '../../types/grading';
import { IDENTITY_TRANSFORM, invertTransform, transformPoints } from '../geometry/transform';
import { alignFreehand, alignTracing, isPlausiblePair, type Alignment } from './alignStrokes';
import { checkCount } from './checkCount';
import { findMisorderedPairs, findSkippingPair } from './checkOrder';
import { isTooSmall } from './checkSize';
import { checkStrokes, createStrokeError } from './checkStrokes';
import { prepareInk, type WrittenStroke } from './prepareInk';

function findErrors(
  input: GradingInput,
  written: WrittenStroke[],
  alignment: Alignment,
): GradingError[] {
  const ink = written.map(({ path }) => path);
  const model = input.kanji.strokes.map(({ points }) => points);
  if (!input.isInProgress && isTooSmall(alignment.pairs, ink, model))
    return [{ strokeIndex: 0, kind: 'tooSmall' }];

  const inkToModel = invertTransform(alignment.modelToInk);
  const { extraErrors, missingErrors, pairs } = checkCount(
    alignment.pairs.filter((pair) => isPlausiblePair(pair, alignment)),
    ink.map((path) => transformPoints(path, inkToModel)),
    model,
  );
  const isUnfinished = input.isInProgress || model.length - ink.length > 1;
  const skippingPair = isUnfinished ? findSkippingPair(pairs, missingErrors) : undefined;
  const misordered = new Set([
    ...findMisorderedPairs(pairs),
    ...(skippingPair ? [skippingPair] : []),
  ]);

  const inkErrors = [
    ...[...misordered].map((pair) => createStrokeError(pair, { kind: 'order' })),
    ...checkStrokes(input, written, {
      ...alignment,
      pairs: pairs.filter((pair) => !misordered.has(pair)),
    }),
    ...extraErrors,
  ];
  return [
    ...inkErrors.sort((first, second) => first.strokeIndex - second.strokeIndex),
    ...missingErrors,
  ];
}

/**
 * Marks a written character against its model. Pure and deterministic. The errors of written
 * strokes come first, in written order, then the missing strokes.
 */
export function gradeAttempt(input: GradingInput): Verdict {
  const written = prepareInk(input.strokes);
  const model = input.kanji.strokes.map(({ points }) => points);
  if (written.length === 0) {
    return {
      result: 'fail',
      errors: checkCount([], [], model).missingErrors,
      modelToInk: IDENTITY_TRANSFORM,
    };
  }
  const alignStrokes = input.step === 3 ? alignFreehand : alignTracing;
  const alignment = alignStrokes(
    written.map(({ path }) => path),
    model,
  );
  const errors = findErrors(input, written, alignment);
  return {
    result: errors.length === 0 ? 'pass' : 'fail',
    errors,
    modelToInk: alignment.modelToInk,
  };
}
