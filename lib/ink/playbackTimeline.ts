import type { Ending, Stroke } from '../../types/stroke';
import { getPolylineLength } from '../geometry/polyline';

export interface StrokeTiming {
  strokeIndex: number;
  startMs: number;
  endMs: number;
  /** End of the pause after the stroke. */
  pauseEndMs: number;
  ending: Ending;
}

export interface PlaybackTimeline {
  timings: StrokeTiming[];
  durationMs: number;
}

const BASE_STROKE_DURATION_MS = 220;
const DURATION_PER_UNIT_MS = 6;
/** The pen is lifted for this long before and after each stroke. */
const PAUSE_MS = 180;
const SLOW_FACTOR = 2;

export function getPlaybackTimeline(strokes: readonly Stroke[], isSlow: boolean): PlaybackTimeline {
  const factor = isSlow ? SLOW_FACTOR : 1;
  const timings: StrokeTiming[] = [];
  let startMs = factor * PAUSE_MS;
  for (const { index, points, displayEnding } of strokes) {
    const endMs =
      startMs +
      factor * (BASE_STROKE_DURATION_MS + DURATION_PER_UNIT_MS * getPolylineLength(points));
    const pauseEndMs = endMs + factor * PAUSE_MS;
    timings.push({ strokeIndex: index, startMs, endMs, pauseEndMs, ending: displayEnding });
    startMs = pauseEndMs;
  }
  return { timings, durationMs: startMs };
}

/** Returns the written fraction of a stroke. The pen slows into a stop and speeds out of a sweep. */
export function getWrittenFraction(
  { startMs, endMs, ending }: StrokeTiming,
  elapsedMs: number,
): number {
  'worklet';
  const ratio = Math.max(0, Math.min(1, (elapsedMs - startMs) / (endMs - startMs)));
  return ending === 'stop'
    ? ratio * ratio * (3 - 2 * ratio)
    : ratio ** (ending === 'sweep' ? 1.8 : 1.2);
}
