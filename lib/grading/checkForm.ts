import type { Hook } from '../../types/stroke';
import { getCrossProduct } from '../geometry/vector';
import type { CheckContext, Finding } from './checkContext';
import {
  getSlantAngle,
  getTotalTurning,
  hasCorner,
  isBar,
  measureChord,
  type Chord,
} from './measureBends';
import type { Overlay } from './overlayStroke';
import { SHAPE_THRESHOLDS } from './thresholds';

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
function headsForHookTip(hook: Hook, chord: Chord, modelChord: Chord): boolean {
  const { minCornerHookLength, minCornerCutOffset } = SHAPE_THRESHOLDS;
  if (hook.length < minCornerHookLength && hook.outward.y > 0) return false;
  const lateralOffset = chord.length * getCrossProduct(modelChord.direction, chord.direction);
  return hook.side * lateralOffset > minCornerCutOffset;
}

function isCornerCut(overlay: Overlay, chord: Chord, modelChord: Chord): boolean {
  const { minModelCornerRatio, minUnhookedCornerRatio } = SHAPE_THRESHOLDS;
  const { hook, isCornerOptional } = overlay.model;
  if (isCornerOptional) return false;
  if (!hook || overlay.hookLength > 0) return lacksCornerOf(chord, modelChord, minModelCornerRatio);
  return (
    lacksCornerOf(chord, modelChord, minUnhookedCornerRatio) ||
    headsForHookTip(hook, chord, modelChord)
  );
}

function isDot(chord: Chord): boolean {
  return chord.length < SHAPE_THRESHOLDS.maxDotLength && !isBar(chord);
}

/** Finds the wrong shapes that stay within the distance tolerances. */
export function checkForm(
  overlay: Overlay,
  { tolerances, isFromMemory }: CheckContext,
): Finding | undefined {
  if (isZigzag(overlay)) return { kind: 'shape', detail: 'zigzag' };

  const { minWrittenCornerRatio } = SHAPE_THRESHOLDS;
  const chord = measureChord(overlay.trimmedBody);
  const modelChord = measureChord(overlay.modelBody);
  if (isCornerCut(overlay, chord, modelChord)) return { kind: 'shape', detail: 'cornerExpected' };
  if (!overlay.model.hook && lacksCornerOf(modelChord, chord, minWrittenCornerRatio)) {
    return { kind: 'shape', detail: 'cornerUnexpected' };
  }

  // In handwriting a dot may be upright, oblique or flat.
  const isSlantFree = isFromMemory && isDot(modelChord);
  const isSlanted = !isSlantFree && getSlantAngle(chord, modelChord) > tolerances.slantAngle;
  return isSlanted ? { kind: 'shape', detail: 'slanted' } : undefined;
}
