import { getPointAtLength, getPolylineLength } from '../../lib/geometry/polyline';
import type { Point } from '../../types/geometry';
import type { InkSample, InkStroke } from '../../types/ink';
import type { Ending, ModelStroke } from '../../types/stroke';
import { createRandomSource, type RandomSource } from './randomSource';

export interface TraceOptions {
  seed?: number;
  sampleRateHz?: number;
  /** Cruising speed in units per second. */
  speed?: number;
  /** Maximum sensor noise of a sample, in units. */
  jitter?: number;
  /** Maximum smooth deviation from the centre line, in units. */
  drift?: number;
  /** Time for which the pen rests at a stop. */
  dwellMs?: number;
  /** Maximum movement of the resting pen, in units. */
  tremor?: number;
  /** Maximum movement at lift-off from a stop, in units. */
  slip?: number;
  /** Replaces the stroke's `displayEnding` in the timing. The geometry does not change. */
  ending?: Ending;
  startTimeMs?: number;
}

const DEFAULT_OPTIONS = {
  seed: 1,
  sampleRateHz: 60,
  speed: 130,
  jitter: 0.15,
  drift: 1,
  dwellMs: 160,
  tremor: 0.4,
  slip: 0.8,
  startTimeMs: 0,
};
/** Time that acceleration adds to every stroke. */
const ACCELERATION_MS = 120;
const PEN_UP_MS = 250;

/** Maps the elapsed fraction of a stroke's movement to the covered fraction of its length. */
const EASING_BY_ENDING: Record<Ending, (time: number) => number> = {
  stop: (time) => time * time * (3 - 2 * time),
  hook: (time) => time ** 1.3,
  sweep: (time) => time ** 1.8,
};

function displacePoint({ x, y }: Point, maxDistance: number, getRandom: RandomSource): Point {
  const angle = getRandom(0, 2 * Math.PI);
  const distance = getRandom(0, maxDistance);
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

function addDrift(points: Point[], maxDistance: number, getRandom: RandomSource): Point[] {
  const amplitude = displacePoint({ x: 0, y: 0 }, maxDistance, getRandom);
  const phase = getRandom(0, 2 * Math.PI);
  return points.map(({ x, y }, index) => {
    const weight = Math.sin(phase + (Math.PI * index) / points.length);
    return { x: x + amplitude.x * weight, y: y + amplitude.y * weight };
  });
}

/** Returns timed samples of a hand that follows one model stroke. */
export function traceStroke(
  stroke: Pick<ModelStroke, 'points' | 'displayEnding'>,
  traceOptions: TraceOptions = {},
): InkStroke {
  const options = { ...DEFAULT_OPTIONS, ending: stroke.displayEnding, ...traceOptions };
  const getRandom = createRandomSource(options.seed);
  const path = addDrift(stroke.points, options.drift, getRandom);
  const length = getPolylineLength(path);
  const intervalMs = 1000 / options.sampleRateHz;
  const moveCount = Math.ceil((ACCELERATION_MS + (1000 * length) / options.speed) / intervalMs);

  const positions = Array.from({ length: moveCount + 1 }, (_, index) => {
    const arcLength = length * EASING_BY_ENDING[options.ending](index / moveCount);
    return displacePoint(getPointAtLength(path, arcLength), options.jitter, getRandom);
  });
  if (options.ending === 'stop') {
    const end = path[path.length - 1];
    for (let elapsedMs = 0; elapsedMs < options.dwellMs; elapsedMs += intervalMs) {
      positions.push(displacePoint(end, options.tremor, getRandom));
    }
    positions.push(displacePoint(end, options.slip, getRandom));
  }
  return positions.map(({ x, y }, index): InkSample => ({
    t: options.startTimeMs + index * intervalMs,
    x,
    y,
  }));
}

/** Returns a correct, naturally timed tracing. Equal options give equal samples. */
export function traceKanji(
  kanji: { strokes: ModelStroke[] },
  options: TraceOptions = {},
): InkStroke[] {
  const { seed = DEFAULT_OPTIONS.seed } = options;
  let { startTimeMs = DEFAULT_OPTIONS.startTimeMs } = options;
  return kanji.strokes.map((stroke) => {
    const strokeSeed = seed * kanji.strokes.length + stroke.index;
    const samples = traceStroke(stroke, { ...options, seed: strokeSeed, startTimeMs });
    startTimeMs = samples[samples.length - 1].t + PEN_UP_MS;
    return samples;
  });
}
