import type { InkStroke } from '../../types/ink';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface ReplayTimeline {
  /** One range per written stroke. */
  ranges: TimeRange[];
  durationMs: number;
}

/** A longer pause between strokes would look like a stalled replay. */
export const MAX_PAUSE_MS = 1500;
/** Still time before the first stroke and after the last. */
const MARGIN_MS = 300;

/** Schedules non-empty `strokes` at the pace at which they were written. */
export function getReplayTimeline(strokes: readonly InkStroke[]): ReplayTimeline {
  let endMs = MARGIN_MS;
  let previousLiftOffTime = Infinity;
  const ranges = strokes.map((stroke) => {
    const touchDownTime = stroke[0].t;
    const liftOffTime = stroke[stroke.length - 1].t;
    const pauseMs = Math.max(0, Math.min(MAX_PAUSE_MS, touchDownTime - previousLiftOffTime));
    const startMs = endMs + pauseMs;
    endMs = startMs + liftOffTime - touchDownTime;
    previousLiftOffTime = liftOffTime;
    return { startMs, endMs };
  });
  return { ranges, durationMs: endMs + MARGIN_MS };
}
