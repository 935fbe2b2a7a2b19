import { traceKanji } from '../../dev/handwriting/traceKanji';
import { simplifyPolyline } from '../../lib/geometry/simplify';
import { getKanji } from '../../lib/kanji/kanjiData';
import type { InkSample, InkStroke } from '../../types/ink';

/** A steady hand. The grader's own tests cover sensor noise and tremor. */
const TRACE_OPTIONS = { speed: 200, sampleRateHz: 120, jitter: 0, tremor: 0, slip: 0 };
/** In units. */
const PATH_TOLERANCE = 0.3;
const MAX_SAMPLE_INTERVAL_MS = 100;

export function createCorrectStrokes(kanjiId: string): InkStroke[] {
  return traceKanji(getKanji(kanjiId), TRACE_OPTIONS);
}

/**
 * Keeps the samples that the path needs, and enough others to keep the changes of speed. Each
 * sample that is sent costs a frame of software WebGL.
 */
export function downsampleStroke(stroke: InkStroke): InkStroke {
  const vertices = new Set(simplifyPolyline(stroke, PATH_TOLERANCE));
  const getIntervalIndex = ({ t }: InkSample): number => Math.floor(t / MAX_SAMPLE_INTERVAL_MS);
  return stroke.filter(
    (sample, index) =>
      vertices.has(sample) || getIntervalIndex(sample) !== getIntervalIndex(stroke[index + 1]),
  );
}
