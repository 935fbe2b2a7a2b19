import type { BoundingBox, Point } from '../../types/geometry';
import type { Junction } from '../../types/stroke';
import { findIntersections } from '../geometry/intersection';
import { extendPolyline, orderFromEnd } from '../geometry/polylineEnds';
import type { CheckContext, Finding, Neighbours } from './checkContext';
import { exceedsLongerBar } from './compareBars';
import { measureProtrusion } from './measureProtrusion';
import type { Overlay } from './overlayStroke';
import { CONTACT_THRESHOLDS, OVERSHOOT_THRESHOLDS } from './thresholds';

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
  const { minMemoryMargin, maxMemoryMargin, baselineDeviation, marginPerDeviation } =
    OVERSHOOT_THRESHOLDS;
  const addedMargin = marginPerDeviation * Math.max(typicalDeviation - baselineDeviation, 0);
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
  const { inkAllowance, cornerAllowance, maxJunctionGap } = OVERSHOOT_THRESHOLDS;
  // Where the written junction is open, only an overlong end can pass it.
  const limit = extendPolyline(otherPath, Math.min(overrun[end], maxJunctionGap) * scale);
  const allowance = Math.max(
    protrusion + inkAllowance / scale,
    isCorner ? cornerAllowance - overrun[end] : 0,
  );
  return measureProtrusion(orderFromEnd(path, end), limit) / scale - allowance;
}

/** Tests for an end that passes the child's own version of the stroke at which the model stops. */
function passesJunction(overlay: Overlay, neighbours: Neighbours, tolerance: number): boolean {
  return overlay.model.junctions.some((junction) => {
    const other = neighbours.get(junction.strokeIndex);
    return other && getJunctionExcess(overlay, junction, other.path) > tolerance;
  });
}

/** Tests for an overlong end that passes through a stroke that the model does not meet. */
function addsCrossing(
  { path, model, scale, overrun }: Overlay,
  neighbours: Neighbours,
  tolerance: number,
): boolean {
  if (overrun.end <= tolerance) return false;
  const fromEnd = orderFromEnd(path, 'end');
  return [...neighbours.values()].some(
    (other) =>
      other.model !== model &&
      measureProtrusion(fromEnd, other.path) > CONTACT_THRESHOLDS.minClearArm * scale &&
      other.model.junctions.every(({ strokeIndex }) => strokeIndex !== model.index) &&
      findIntersections(model.points, other.model.points).length === 0,
  );
}

/** Finds a stroke that passes a limit that the child's other strokes set. */
export function checkNeighbourLimits(
  overlay: Overlay,
  neighbours: Neighbours,
  { tolerances }: CheckContext,
): Finding | undefined {
  if (
    passesJunction(overlay, neighbours, tolerances.overshoot) ||
    addsCrossing(overlay, neighbours, tolerances.overshoot)
  ) {
    return { kind: 'overshoot', detail: 'pastJunction' };
  }
  return exceedsLongerBar(overlay, neighbours) ? { kind: 'overshoot' } : undefined;
}
