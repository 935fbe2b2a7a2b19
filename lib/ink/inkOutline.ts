import { getStroke } from 'perfect-freehand';

import type { Point } from '../../types/geometry';
import type { InkSample, InkStroke } from '../../types/ink';
import type { Ending } from '../../types/stroke';
import {
  getDistance,
  getPolylineLength,
  interpolatePoint,
  thinPolyline,
} from '../geometry/polyline';
import { classifyEnding } from '../grading/classifyEnding';

interface PressurePoint extends Point {
  pressure: number;
}

/** Width of the child's ink at neutral pressure, in units. */
export const INK_WIDTH = 4;

/** perfect-freehand has fixed tolerances in pixels, so it is given coordinates of that order. */
const PIXELS_PER_UNIT = 8;
const NEUTRAL_PRESSURE = 0.5;
/** Part of a pressure change that shows in the next sample. */
const PRESSURE_RESPONSE = 0.15;
/** Samples closer than this many units are the tremor of a resting finger. */
const SAMPLE_SPACING = 1;
/** Bounds the outline of a very long scribble. */
const MAX_ADDED_SAMPLE_COUNT = 500;
const TAPER_LENGTHS: Record<Ending, number> = { stop: 0, hook: 7, sweep: 24 };
/** The largest part of a stroke that tapers. */
const MAX_TAPER_FRACTION = 0.7;

/** A flick leaves few samples, and the outline changes width only at a sample. */
function subdivideSamples(samples: InkSample[]): PressurePoint[] {
  const spacing = Math.max(SAMPLE_SPACING, getPolylineLength(samples) / MAX_ADDED_SAMPLE_COUNT);
  return samples.flatMap((sample, index) => {
    const previous = samples[Math.max(0, index - 1)];
    const stepCount = Math.max(1, Math.floor(getDistance(previous, sample) / spacing));
    return Array.from({ length: stepCount }, (_, step) => {
      const { x, y } = interpolatePoint(previous, sample, (step + 1) / stepCount);
      return {
        x: x * PIXELS_PER_UNIT,
        y: y * PIXELS_PER_UNIT,
        pressure: sample.pressure ?? NEUTRAL_PRESSURE,
      };
    });
  });
}

/** A stylus loses its pressure on the spot as it lifts, which would put a point on a stop. */
function smoothPressure(points: PressurePoint[]): PressurePoint[] {
  let pressure = NEUTRAL_PRESSURE;
  return points.map((point) => {
    pressure += PRESSURE_RESPONSE * (point.pressure - pressure);
    return { x: point.x, y: point.y, pressure };
  });
}

/** Returns the polygon of a written stroke. It shows the ending that the grader reads from it. */
export function getInkOutline(stroke: InkStroke): Point[] {
  const samples = thinPolyline(stroke, SAMPLE_SPACING);
  const taperLength = Math.min(
    TAPER_LENGTHS[classifyEnding(stroke)],
    MAX_TAPER_FRACTION * getPolylineLength(samples),
  );
  const outline = getStroke(smoothPressure(subdivideSamples(samples)), {
    size: INK_WIDTH * PIXELS_PER_UNIT,
    thinning: 0.4,
    smoothing: 0.15,
    streamline: 0.5,
    simulatePressure: false,
    last: true,
    end: { taper: taperLength * PIXELS_PER_UNIT, easing: (ratio) => ratio * (2 - ratio) },
  });
  return outline.map(([x, y]) => ({ x: x / PIXELS_PER_UNIT, y: y / PIXELS_PER_UNIT }));
}
