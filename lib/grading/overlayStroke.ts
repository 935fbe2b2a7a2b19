import type { AffineTransform, Point } from '../../types/geometry';
import type { ModelStroke, StrokeEnd } from '../../types/stroke';
import { getPolylineLength, resamplePolyline, slicePolyline } from '../geometry/polyline';
import { getOutwardDirection, orderFromEnd } from '../geometry/polylineEnds';
import { getScale, invertTransform, transformPoints } from '../geometry/transform';
import { getDotProduct, subtractPoints } from '../geometry/vector';
import { findHook } from './findHook';
import { removeNoise, type WrittenStroke } from './prepareInk';
import { removeSerifs } from './removeSerifs';

/** A written stroke laid over its model stroke, and divided among the checks. */
export interface Overlay {
  written: WrittenStroke;
  model: ModelStroke;
  /** The written path without its hook and serifs. */
  path: Point[];
  /** Ink units per model unit. All fields below are in model units. */
  scale: number;
  /** The written stroke and the model stroke, without their hooks. */
  body: Point[];
  modelBody: Point[];
  /** 0 when the written stroke has no hook. */
  hookLength: number;
  /** Length by which `body` exceeds `modelBody`; negative when it is shorter. */
  surplusLength: number;
  /** Length of `body` that continues past each end of `modelBody`. */
  overrun: Record<StrokeEnd, number>;
  /** `body` without its overrun. */
  trimmedBody: Point[];
}

/** Returns the points of a model stroke without its hook. The point count does not change. */
export function getModelBody({ points, hook }: ModelStroke): Point[] {
  if (!hook) return points;
  return resamplePolyline(
    slicePolyline(points, 0, getPolylineLength(points) - hook.length),
    points.length,
  );
}

function getDistancePastEnd(body: Point[], modelBody: Point[], end: StrokeEnd): number {
  const offset = subtractPoints(orderFromEnd(body, end)[0], orderFromEnd(modelBody, end)[0]);
  return Math.max(getDotProduct(offset, getOutwardDirection(modelBody, end)), 0);
}

/** A stroke that is displaced but no longer than the model has no overrun. */
function measureOverrun(
  body: Point[],
  modelBody: Point[],
  surplusLength: number,
): Overlay['overrun'] {
  if (surplusLength <= 0) return { start: 0, end: 0 };
  const start = getDistancePastEnd(body, modelBody, 'start');
  const end = getDistancePastEnd(body, modelBody, 'end');
  const fraction = Math.min(surplusLength / (start + end), 1);
  return { start: start * fraction, end: end * fraction };
}

export function overlayStroke(
  written: WrittenStroke,
  model: ModelStroke,
  modelToInk: AffineTransform,
): Overlay {
  const scale = getScale(modelToInk);
  const modelBody = getModelBody(model);
  const hook = findHook(written.samples, model);
  const unhookedPath = hook
    ? removeNoise(written.samples.slice(0, hook.cornerIndex + 1))
    : written.path;
  const path = removeSerifs(unhookedPath, modelBody, scale);
  const body = transformPoints(path, invertTransform(modelToInk));
  const length = getPolylineLength(body);
  const surplusLength = length - getPolylineLength(modelBody);
  const overrun = measureOverrun(body, modelBody, surplusLength);
  return {
    written,
    model,
    path,
    scale,
    body,
    modelBody,
    hookLength: (hook?.length ?? 0) / scale,
    surplusLength,
    overrun,
    trimmedBody: slicePolyline(body, overrun.start, length - overrun.end),
  };
}
