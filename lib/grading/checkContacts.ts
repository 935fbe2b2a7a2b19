import type { Point } from '../../types/geometry';
import { findIntersections } from '../geometry/intersection';
import { getPolylineLength } from '../geometry/polyline';
import { extendPolyline } from '../geometry/polylineEnds';
import { getDistanceToPolyline } from '../geometry/simplify';
import type { Finding, NeighbourPaths } from './checkContext';
import { measureProtrusion } from './measureProtrusion';
import type { Overlay } from './overlayStroke';
import { SHAPE_THRESHOLDS } from './thresholds';

/** Length by which two strokes are continued to find where they would cross. */
const SEARCH_LENGTH = 30;

/** Both strokes are continued, so that only the one that falls short of the crossing is marked. */
function stopsShort({ written, scale }: Overlay, otherPath: Point[]): boolean {
  const length = getPolylineLength(written.path);
  const arms = findIntersections(
    extendPolyline(written.path, SEARCH_LENGTH),
    extendPolyline(otherPath, SEARCH_LENGTH),
  ).map(({ arcLength }) => Math.min(arcLength - SEARCH_LENGTH, length + SEARCH_LENGTH - arcLength));
  return arms.length > 0 && Math.max(...arms) < SHAPE_THRESHOLDS.minCrossingArm * scale;
}

/** Finds a stroke that stops at or before one that it must clearly cross. */
export function checkCrossings(overlay: Overlay, neighbours: NeighbourPaths): Finding | undefined {
  const isCrossingAbsent = overlay.model.crossings.some((strokeIndex) => {
    const otherPath = neighbours.get(strokeIndex);
    return otherPath !== undefined && stopsShort(overlay, otherPath);
  });
  return isCrossingAbsent ? { kind: 'shape', detail: 'crossingExpected' } : undefined;
}

/** Finds a stroke that starts far short of the one that it starts from. Ends may stay open. */
export function checkStartGap(
  { path, model, scale }: Overlay,
  neighbours: NeighbourPaths,
): Finding | undefined {
  const { maxStartGap } = SHAPE_THRESHOLDS;
  const startPaths = model.junctions.flatMap(({ end, strokeIndex }) => {
    const otherPath = neighbours.get(strokeIndex);
    return end === 'start' && otherPath ? [otherPath] : [];
  });
  const isDetachedFrom = (otherPath: Point[]): boolean =>
    getDistanceToPolyline(path[0], otherPath) > maxStartGap * scale &&
    measureProtrusion(path, extendPolyline(otherPath, SEARCH_LENGTH)) === 0;
  const isDetached = startPaths.length > 0 && startPaths.every(isDetachedFrom);
  return isDetached ? { kind: 'shape', detail: 'contactExpected' } : undefined;
}
