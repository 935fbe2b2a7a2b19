import type { GradingError, GradingInput, Verdict } from '../../types/grading';
import { IDENTITY_TRANSFORM } from '../geometry/transform';
import { alignFreehand, alignTracing, type Alignment } from './alignStrokes';
import { checkCount } from './checkCount';
import { findMisorderedPairs } from './checkOrder';
import { isTooSmall } from './checkSize';
import { checkStrokes } from './checkStrokes';
import { createStrokeError } from './createStrokeError';
import { prepareInk, type WrittenStroke } from './prepareInk';

function sortByStrokeIndex(errors: GradingError[]): GradingError[] {
  return errors.slice().sort((first, second) => first.strokeIndex - second.strokeIndex);
}

function findErrors(
  input: GradingInput,
  written: WrittenStroke[],
  alignment: Alignment,
): GradingError[] {
  const ink = written.map(({ path }) => path);
  const model = input.kanji.strokes.map(({ points }) => points);
  if (!input.isInProgress && isTooSmall(alignment.pairs, ink, model)) {
    return [{ strokeIndex: 0, kind: 'tooSmall' }];
  }

  const countResult = checkCount(alignment, ink, model);
  const isUnfinished = input.isInProgress || model.length - ink.length > 1;
  const misordered = findMisorderedPairs(countResult, isUnfinished);
  const pairs = countResult.pairs.filter((pair) => !misordered.includes(pair));

  const inkErrors = [
    ...misordered.map((pair) => createStrokeError(pair, { kind: 'order' })),
    ...checkStrokes(input, written, { ...alignment, pairs }),
    ...countResult.extraErrors,
  ];
  return [...sortByStrokeIndex(inkErrors), ...sortByStrokeIndex(countResult.missingErrors)];
}

/**
 * Marks a written character against its model. Pure and deterministic. The errors of written
 * strokes come first, in written order, then the missing strokes.
 */
export function gradeAttempt(input: GradingInput): Verdict {
  const written = prepareInk(input.strokes);
  const model = input.kanji.strokes.map(({ points }) => points);
  if (written.length === 0) {
    const modelToInk = IDENTITY_TRANSFORM;
    const { missingErrors } = checkCount({ pairs: [], modelToInk }, [], model);
    return { result: 'fail', errors: missingErrors, modelToInk };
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
