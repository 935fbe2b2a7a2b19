import type { Point } from '../../types/geometry';
import type { ModelStroke } from '../../types/stroke';
import type { Neighbours } from './checkContext';
import { isBar, measureChord } from './measureBends';
import type { Overlay } from './overlayStroke';
import { OVERSHOOT_THRESHOLDS } from './thresholds';

/** Where `stem` meets exactly two strokes and crosses the earlier one, maps each to the other. */
function findPartnerIndex(stem: ModelStroke, strokeIndex: number): number | undefined {
  const indices = [...stem.crossings, ...stem.junctions.map((junction) => junction.strokeIndex)];
  return indices.length === 2 &&
    indices.includes(strokeIndex) &&
    stem.crossings.includes(Math.min(...indices))
    ? indices.find((index) => index !== strokeIndex)
    : undefined;
}

function isLongerBar(points: Point[], otherPoints: Point[]): boolean {
  const chord = measureChord(points);
  const otherChord = measureChord(otherPoints);
  return (
    chord.length > OVERSHOOT_THRESHOLDS.minBarLengthRatio * otherChord.length &&
    isBar(chord) &&
    isBar(otherChord)
  );
}

/**
 * Of two bars on one stem, tests whether the model's shorter one is written as the longer one.
 * That makes another character (土 for 士, 末 for 未), however small the distances are.
 */
export function exceedsLongerBar(
  { path, model, surplusLength }: Overlay,
  neighbours: Neighbours,
): boolean {
  if (surplusLength <= 0) return false;
  return [...neighbours.values()].some((stem) => {
    const partnerIndex = findPartnerIndex(stem.model, model.index);
    const partner = partnerIndex && neighbours.get(partnerIndex);
    return (
      partner && isLongerBar(path, partner.path) && isLongerBar(partner.model.points, model.points)
    );
  });
}
