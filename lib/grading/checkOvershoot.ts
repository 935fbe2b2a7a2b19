import type { BoundingBox, Point } from '../../types/geometry';
import type { Junction } from '../../types/stroke';
import { extendPolyline, orderFromEnd } from '../geometry/polylineEnds';
import type { CheckContext, Finding, NeighbourPaths } from './checkContext';
import { measureProtrusion } from './measureProtrusion';
import type { Overlay } from './overlayStroke';
import { OVERSHOOT_THRESHOLDS } from './thresholds';

function getDistanceOutside({ x, y }: Point, { x0, y0, x1, y1 }: BoundingBox): number {
  return Math.max(x0 - x, x - x1, y0 - y, y - y1);
}

/** Counts only surplus ink: a stroke that is merely displaced is a matter for the shape check. */
function getBoundaryExcess({ body, model, surplusLength, overrun }: Overlay): number {
  const { boundaryMargin } = OVERSHOOT_THRESHOLDS;
  const distanceOutside = Math.max(
    ...body.map((point) => getDistanceOutside(point, model.boundary)),
  );
  // A diagonal leaves its box slowly, so the margin also applies along the stroke.
  const distanceAlong = Math.max(overrun.start, overrun.end) - boundaryMargin;
  return Math.max(Math.min(distanceOutside, surplusLength - boundaryMargin), distanceAlong);
}

/** A stroke is too long only when it stands out from the writer's own variation. */
function getMemoryMargin({ isFromMemory, typicalDeviation }: CheckContext): number {
  if (!isFromMemory) return 0;
  const { minMemoryMargin, maxMemoryMargin, neatDeviation, marginPerDeviation } =
    OVERSHOOT_THRESHOLDS;
  const addedMargin = marginPerDeviation * Math.max(typicalDeviation - neatDeviation, 0);
  return Math.min(minMemoryMargin + addedMargin, maxMemoryMargin);
}

/** Finds a stroke or hook that runs too far into free space. */
export function checkBoundary(overlay: Overlay, context: CheckContext): Finding | undefined {
  const { model, hookLength } = overlay;
  const boundaryExcess = getBoundaryExcess(overlay) - getMemoryMargin(context);
  const hookExcess = model.hook
    ? hookLength - model.hook.length - OVERSHOOT_THRESHOLDS.hookMargin
    : 0;
  return Math.max(boundaryExcess, hookExcess) > context.tolerances.overshoot
    ? { kind: 'overshoot' }
    : undefined;
}

function getJunctionExcess(
  { path, scale, overrun }: Overlay,
  { end, protrusion, isCorner }: Junction,
  otherPath: Point[],
): number {
  const { inkAllowance, cornerAllowance, maxCornerGap } = OVERSHOOT_THRESHOLDS;
  const limit = isCorner ? extendPolyline(otherPath, maxCornerGap * scale) : otherPath;
  const allowance = Math.max(
    protrusion + inkAllowance / scale,
    isCorner ? cornerAllowance - overrun[end] : 0,
  );
  return measureProtrusion(orderFromEnd(path, end), limit) / scale - allowance;
}

/** Finds an end that passes the child's own version of the stroke at which the model stops. */
export function checkJunctions(
  overlay: Overlay,
  neighbours: NeighbourPaths,
  { tolerances }: CheckContext,
): Finding | undefined {
  const isPastJunction = overlay.model.junctions.some((junction) => {
    const otherPath = neighbours.get(junction.strokeIndex);
    return otherPath && getJunctionExcess(overlay, junction, otherPath) > tolerances.overshoot;
  });
  return isPastJunction ? { kind: 'overshoot', detail: 'pastJunction' } : undefined;
}
