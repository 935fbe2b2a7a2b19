import type { InkStroke } from '../../types/ink';
import {
  findEarlierIndex,
  getDistance,
  getPolylineLength,
  interpolatePoint,
} from '../geometry/polyline';
import type { WrittenStroke } from './prepareInk';
import { ENDING_THRESHOLDS, INK_THRESHOLDS } from './thresholds';

/** A very slow, even stroke can satisfy both; one that slows only a little satisfies neither. */
export interface EndingMeasurement {
  isStop: boolean;
  isSweep: boolean;
}

/** Returns for how long before lift-off the pen was within `radius` of the lift-off point. */
function getTimeWithin(samples: InkStroke, radius: number): number {
  const liftOff = samples[samples.length - 1];
  const outerIndex = findEarlierIndex(samples, samples.length - 1, radius);
  const outer = samples[outerIndex];
  const outerDistance = getDistance(outer, liftOff);
  if (outerDistance <= radius) return liftOff.t - outer.t;
  const inner = samples[outerIndex + 1];
  const fraction = (outerDistance - radius) / (outerDistance - getDistance(inner, liftOff));
  return liftOff.t - outer.t - fraction * (inner.t - outer.t);
}

/** Returns the displacement over the last `durationMs`. Unlike arc length, it excludes tremor. */
function getFinalDisplacement(samples: InkStroke, durationMs: number): number {
  const liftOff = samples[samples.length - 1];
  const startTime = liftOff.t - durationMs;
  let index = samples.length - 1;
  while (index > 1 && samples[index - 1].t > startTime) index--;
  const intervalMs = samples[index].t - samples[index - 1].t;
  const fraction = intervalMs > 0 ? (startTime - samples[index - 1].t) / intervalMs : 0;
  return getDistance(interpolatePoint(samples[index - 1], samples[index], fraction), liftOff);
}

/** On a quick flick the delay of the lift-off event alone would fill the final 15%. */
function removeLiftOffLatency(samples: InkStroke): InkStroke {
  const [previous, liftOff] = samples.slice(-2);
  const isLatency =
    samples.length > 2 &&
    getDistance(previous, liftOff) === 0 &&
    liftOff.t - previous.t <= ENDING_THRESHOLDS.liftOffLatencyMs;
  return isLatency ? samples.slice(0, -1) : samples;
}

/** Returns the time near the lift-off point that moving at `msPerUnit` does not account for. */
function getPauseMs(samples: InkStroke, msPerUnit: number): number {
  const liftOff = samples[samples.length - 1];
  let radius = 0;
  let pauseMs = 0;
  for (let index = samples.length - 2; index >= 0; index--) {
    radius = Math.max(radius, getDistance(samples[index], liftOff));
    if (radius > ENDING_THRESHOLDS.slipRadius) break;
    pauseMs = Math.max(pauseMs, liftOff.t - samples[index].t - radius * msPerUnit);
  }
  return pauseMs;
}

/** Returns the stroke as it was before the pen slipped in lifting. */
function removeSlip(samples: InkStroke): InkStroke {
  const { liftOffLatencyMs, slipRadius } = ENDING_THRESHOLDS;
  const liftOff = samples[samples.length - 1];
  let restIndex = samples.length - 1;
  while (restIndex > 0 && liftOff.t - samples[restIndex - 1].t <= liftOffLatencyMs) restIndex--;
  const isSlip = getDistance(samples[restIndex], liftOff) <= slipRadius;
  return isSlip ? samples.slice(0, restIndex + 1) : samples;
}

export function endsWithDwell(samples: InkStroke): boolean {
  return [samples, removeSlip(samples)].some(
    (stroke) => getTimeWithin(stroke, INK_THRESHOLDS.noiseRadius) >= ENDING_THRESHOLDS.minDwellMs,
  );
}

/** A pause is a dwell that slow movement cannot explain. */
function endsWithPause(samples: InkStroke, meanMsPerUnit: number): boolean {
  const { maxStopSpeedRatio, minDwellMs } = ENDING_THRESHOLDS;
  return [samples, removeSlip(samples)].some(
    (stroke) => getPauseMs(stroke, meanMsPerUnit / maxStopSpeedRatio) >= minDwellMs,
  );
}

function keepsSpeed(samples: InkStroke, length: number, meanMsPerUnit: number): boolean {
  const { finalFraction, minSweepSpeedRatio, minSweepWindow, slipRadius } = ENDING_THRESHOLDS;
  const finalLength = Math.max(finalFraction * length, Math.min(minSweepWindow, length / 3));
  // A right-falling sweep is taught as a halt and then a flick, which only its tip shows.
  return [finalLength, slipRadius].some(
    (distance) =>
      getTimeWithin(samples, distance) <= (distance * meanMsPerUnit) / minSweepSpeedRatio,
  );
}

/** Measures the final speed of a stroke of at least two samples. */
export function measureEnding({ samples, path }: WrittenStroke): EndingMeasurement {
  const { finalFraction, maxStopSpeedRatio } = ENDING_THRESHOLDS;
  const moving = removeLiftOffLatency(samples);
  const length = getPolylineLength(path);
  const durationMs = moving[moving.length - 1].t - moving[0].t;
  const finalDisplacement = getFinalDisplacement(moving, finalFraction * durationMs);
  // On a short stroke the displacement that a stop allows is smaller than the sensor noise.
  const hasSlowed =
    finalDisplacement <
    Math.max(maxStopSpeedRatio * finalFraction * length, INK_THRESHOLDS.noiseRadius);
  // On a long stroke, a pause lowers the speed over the final length too little to show.
  const hasPaused = endsWithPause(samples, durationMs / length);
  return {
    isStop: hasSlowed || hasPaused || endsWithDwell(samples),
    isSweep: !hasPaused && keepsSpeed(moving, length, durationMs / length),
  };
}
