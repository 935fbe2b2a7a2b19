import type { Point } from '../../types/geometry';
import { getDistanceToSegment } from './pointDistance';

/** Replaces each run of points within `radius` of their mean by that mean. Both ends are kept. */
export function averageClusters(points: readonly Point[], radius: number): Point[] {
  const means: Point[] = [];
  let mean = { x: Infinity, y: Infinity };
  let count = 0;
  for (let index = 1; index < points.length - 1; index++) {
    const { x, y } = points[index];
    const deltaX = x - mean.x;
    const deltaY = y - mean.y;
    if (deltaX * deltaX + deltaY * deltaY <= radius * radius) {
      count++;
      mean.x += deltaX / count;
      mean.y += deltaY / count;
    } else {
      count = 1;
      mean = { x, y };
      means.push(mean);
    }
  }
  return [points[0], ...means, points[points.length - 1]];
}

/** Ramer–Douglas–Peucker: keeps only the points needed to stay within `tolerance`. */
export function simplifyPolyline(points: readonly Point[], tolerance: number): Point[] {
  const kept = [points[0]];
  const simplifyRange = (fromIndex: number, toIndex: number): void => {
    let maxDistance = tolerance;
    let splitIndex = fromIndex;
    for (let index = fromIndex + 1; index < toIndex; index++) {
      const distance = getDistanceToSegment(points[index], points[fromIndex], points[toIndex]);
      if (distance > maxDistance) {
        maxDistance = distance;
        splitIndex = index;
      }
    }
    if (splitIndex === fromIndex) {
      kept.push(points[toIndex]);
    } else {
      simplifyRange(fromIndex, splitIndex);
      simplifyRange(splitIndex, toIndex);
    }
  };
  simplifyRange(0, points.length - 1);
  return kept;
}
