import type { GradingError, GradingInput } from '../../types/grading';
import type { Alignment } from './alignStrokes';
import type { CheckContext, Finding, Neighbours } from './checkContext';
import { checkCrossings, checkStartGap } from './checkContacts';
import { checkDistance } from './checkDistance';
import { checkEnding } from './checkEnding';
import { checkForm } from './checkForm';
import { checkBoundary, checkNeighbourLimits } from './checkOvershoot';
import { createStrokeError } from './createStrokeError';
import { overlayStroke } from './overlayStroke';
import type { WrittenStroke } from './prepareInk';
import { TOLERANCES } from './thresholds';

/** Returns the first error of each pair. A stroke is checked alone, then against the others. */
export function checkStrokes(
  { kanji, settings }: GradingInput,
  written: WrittenStroke[],
  alignment: Alignment,
): GradingError[] {
  const { pairs, fitLocally, isFromMemory, typicalDeviation } = alignment;
  const context: CheckContext = {
    tolerances: TOLERANCES[settings.strictness],
    isFromMemory,
    typicalDeviation,
  };
  const overlays = pairs.map(({ inkIndex, modelIndex }) =>
    overlayStroke(written[inkIndex], kanji.strokes[modelIndex], fitLocally(modelIndex)),
  );
  const ownFindings = overlays.map((overlay, index): Finding | undefined => {
    if (pairs[index].isReversed) return { kind: 'direction' };
    return (
      checkForm(overlay, context) ??
      checkDistance(overlay, context) ??
      (settings.overshootCheck ? checkBoundary(overlay, context) : undefined)
    );
  });
  // A wrong stroke is no limit for others: one mistake must not mark the strokes that it meets.
  const neighbours: Neighbours = new Map(
    overlays
      .filter((_, index) => !ownFindings[index])
      .map((overlay) => [overlay.model.index, overlay]),
  );
  return overlays.flatMap((overlay, index) => {
    const finding =
      ownFindings[index] ??
      checkCrossings(overlay, neighbours) ??
      checkStartGap(overlay, neighbours) ??
      (settings.overshootCheck ? checkNeighbourLimits(overlay, neighbours, context) : undefined) ??
      (settings.endingCheck ? checkEnding(overlay, neighbours) : undefined);
    return finding ? createStrokeError(pairs[index], finding) : [];
  });
}
