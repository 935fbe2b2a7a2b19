import type { AffineTransform, Point } from '../../types/geometry';
import type { ModelStroke, StrokeEnd } from '../../types/stroke';
import { getPolylineLength, resamplePolyline, slicePolyline } from '../geometry/polyline';
import { getOutwardDirection, orderFromEnd } from '../geometry/polylineEnds';
import { getScale, invertTransform, transformPoints } from '../geometry/transform';
import { getDotProduct, subtractPoints } from '../geometry/vector';
import { findHook } from './findHook';
import { removeNoise, type WrittenStroke } from './prepareInk';

/** A written stroke laid over its model stroke, and divided among the checks. */
export interface Overlay {
  written: WrittenStroke;
  model: ModelStroke;
  /** The written path without its hook. */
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

function getProtrusion(body: Point[], modelBody: Point[], end: StrokeEnd): number {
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
  const start = getProtrusion(body, modelBody, 'start');
  const end = getProtrusion(body, modelBody, 'end');
  const fraction = Math.min(surplusLength / (start + end), 1);
  return { start: start * fraction, end: end * fraction };
}

export function overlayStroke(
  written: WrittenStroke,
  model: ModelStroke,
  modelToInk: AffineTransform,
): Overlay {
  const hook = findHook(written.samples, model);
  const path = hook ? removeNoise(written.samples.slice(0, hook.cornerIndex + 1)) : written.path;
  const body = transformPoints(path, invertTransform(modelToInk));
  const modelLength = getPolylineLength(model.points) - (model.hook?.length ?? 0);
  const modelBody = model.hook
    ? resamplePolyline(slicePolyline(model.points, 0, modelLength), model.points.length)
    : model.points;
  const length = getPolylineLength(body);
  const surplusLength = length - modelLength;
  const overrun = measureOverrun(body, modelBody, surplusLength);
  const scale = getScale(modelToInk);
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
