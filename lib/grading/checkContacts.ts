import type { Point } from '../../types/geometry';
import { findIntersections } from '../geometry/intersection';
import { getPolylineLength } from '../geometry/polyline';
import { extendPolyline } from '../geometry/polylineEnds';
import { getDistanceToPolyline } from '../geometry/pointDistance';
import type { Finding, Neighbours } from './checkContext';
import { measureProtrusion } from './measureProtrusion';
import type { Overlay } from './overlayStroke';
import { SHAPE_THRESHOLDS } from './thresholds';

const { crossingSearchLength, minCrossingArm, maxStartGap } = SHAPE_THRESHOLDS;

/** Both strokes are continued, so that only the one that falls short of the crossing is marked. */
function stopsShort({ written, scale }: Overlay, otherPath: Point[]): boolean {
  const extended = extendPolyline(written.path, crossingSearchLength);
  const length = getPolylineLength(extended);
  const intersections = findIntersections(
    extended,
    extendPolyline(otherPath, crossingSearchLength),
  );
  const shorterArms = intersections.map(
    ({ arcLength }) => Math.min(arcLength, length - arcLength) - crossingSearchLength,
  );
  return shorterArms.length > 0 && Math.max(...shorterArms) < minCrossingArm * scale;
}

/** Finds a stroke that stops at or before one that it must clearly cross. */
export function checkCrossings(overlay: Overlay, neighbours: Neighbours): Finding | undefined {
  const isCrossingAbsent = overlay.model.crossings.some((strokeIndex) => {
    const otherPath = neighbours.get(strokeIndex)?.path;
    return otherPath !== undefined && stopsShort(overlay, otherPath);
  });
  return isCrossingAbsent ? { kind: 'shape', detail: 'crossingExpected' } : undefined;
}

/** Finds a stroke that starts far short of the one that it starts from. Ends may stay open. */
export function checkStartGap(
  { path, model, scale }: Overlay,
  neighbours: Neighbours,
): Finding | undefined {
  const startPaths = model.junctions.flatMap(({ end, strokeIndex }) => {
    const otherPath = neighbours.get(strokeIndex)?.path;
    return end === 'start' && otherPath ? [otherPath] : [];
  });
  const isDetachedFrom = (otherPath: Point[]): boolean =>
    getDistanceToPolyline(path[0], otherPath) > maxStartGap * scale &&
    measureProtrusion(path, extendPolyline(otherPath, crossingSearchLength)) === 0;
  const isDetached = startPaths.length > 0 && startPaths.every(isDetachedFrom);
  return isDetached ? { kind: 'shape', detail: 'contactExpected' } : undefined;
}
