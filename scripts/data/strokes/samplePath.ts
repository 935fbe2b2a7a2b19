import { svgPathProperties } from 'svg-path-properties';

import type { Point } from '../../../types/geometry';

/** Rounds to 0.01 units, the precision of KanjiVG. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Returns `pointCount` points at equal arc length along an SVG path. */
export function samplePath(svgPath: string, pointCount: number): Point[] {
  const properties = new svgPathProperties(svgPath);
  const spacing = properties.getTotalLength() / (pointCount - 1);
  return Array.from({ length: pointCount }, (_, index) => {
    const { x, y } = properties.getPointAtLength(index * spacing);
    return { x: roundCoordinate(x), y: roundCoordinate(y) };
  });
}
