import { getAngle } from '../geometry/vector';
import type { CheckContext, Finding } from './checkContext';
import {
  getSlantAngle,
  getTotalTurning,
  hasCorner,
  measureChord,
  type Chord,
} from './measureBends';
import type { Overlay } from './overlayStroke';
import { SHAPE_THRESHOLDS } from './thresholds';

const RIGHTWARD = { x: 1, y: 0 };

function isZigzag({ body, modelBody }: Overlay): boolean {
  const excessTurning = getTotalTurning(body) - SHAPE_THRESHOLDS.maxExcessTurning;
  return excessTurning > 0 && excessTurning > getTotalTurning(modelBody);
}

function lacksCornerOf(chord: Chord, other: Chord, minDepthRatio: number): boolean {
  return (
    hasCorner(other, minDepthRatio) &&
    chord.depth < SHAPE_THRESHOLDS.minCornerRetention * other.depth
  );
}

/**
 * A long hook, or one that hangs from a bar, is also a corner. A stroke that heads straight for
 * its tip has cut that corner; one that ends at the corner has only left the hook off.
 */
function headsForHookTip({ model, hookLength }: Overlay, chord: Chord, modelChord: Chord): boolean {
  const { minCornerHookLength, minTipSlantRatio, minTipSlantAngle } = SHAPE_THRESHOLDS;
  if (!model.hook || hookLength > 0) return false;
  if (model.hook.length < minCornerHookLength && model.hook.outward.y > 0) return false;
  const tipSlant = getSlantAngle(modelChord, measureChord(model.points));
  const slant = model.hook.side * getAngle(modelChord.direction, chord.direction);
  return slant > Math.max(minTipSlantRatio * tipSlant, minTipSlantAngle);
}

function isDot({ length, direction }: Chord): boolean {
  const { maxDotLength, maxBarAngle } = SHAPE_THRESHOLDS;
  return length < maxDotLength && Math.abs(getAngle(RIGHTWARD, direction)) > maxBarAngle;
}

/** Finds the wrong shapes that stay within the distance tolerances. */
export function checkForm(
  overlay: Overlay,
  { tolerances, isFromMemory }: CheckContext,
): Finding | undefined {
  if (isZigzag(overlay)) return { kind: 'shape', detail: 'zigzag' };

  const { minModelCornerRatio, minWrittenCornerRatio } = SHAPE_THRESHOLDS;
  const chord = measureChord(overlay.trimmedBody);
  const modelChord = measureChord(overlay.modelBody);
  const isCornerCut =
    !overlay.model.isCornerOptional && lacksCornerOf(chord, modelChord, minModelCornerRatio);
  if (isCornerCut || headsForHookTip(overlay, chord, modelChord)) {
    return { kind: 'shape', detail: 'cornerExpected' };
  }
  if (!overlay.model.hook && lacksCornerOf(modelChord, chord, minWrittenCornerRatio)) {
    return { kind: 'shape', detail: 'cornerUnexpected' };
  }

  // In handwriting a dot may be upright, oblique or flat.
  const isSlantFree = isFromMemory && isDot(modelChord);
  const isSlanted = !isSlantFree && getSlantAngle(chord, modelChord) > tolerances.slantAngle;
  return isSlanted ? { kind: 'shape', detail: 'slanted' } : undefined;
}
