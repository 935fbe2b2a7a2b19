type Phase = readonly [startMs: number, endMs: number];

/** The spiral starts when the modal has faded in. */
export const SPIRAL_PHASE: Phase = [250, 850];
export const OUTLINE_PHASE: Phase = [850, 1700];
/** The flower fills with white and swells once. */
export const FILL_PHASE: Phase = [1550, 2000];
/** Loose petals fly out from behind the flower. */
export const BURST_PHASE: Phase = [1650, 2700];

/** Returns 0 before `phase`, 1 after it, and the elapsed fraction within it. */
export function getPhaseFraction(phase: Phase, elapsedMs: number): number {
  'worklet';
  return Math.max(0, Math.min(1, (elapsedMs - phase[0]) / (phase[1] - phase[0])));
}
