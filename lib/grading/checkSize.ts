import { GRID_SIZE } from '../../constants/grid';
import type { Point } from '../../types/geometry';
import { getBoundingBox, getLongerSide } from '../geometry/polyline';
import type { StrokePair } from './assignStrokes';
import { INK_THRESHOLDS } from './thresholds';

function getSize(paths: Point[][]): number {
  return getLongerSide(getBoundingBox(paths.flat()));
}

/** An unfinished character is measured against the part of the model that it covers. */
export function isTooSmall(pairs: StrokePair[], ink: Point[][], model: Point[][]): boolean {
  const sizeRatio = getSize(ink) / GRID_SIZE;
  if (sizeRatio >= INK_THRESHOLDS.minSizeRatio) return false;
  const coveredFraction =
    getSize(pairs.map(({ modelIndex }) => model[modelIndex])) / getSize(model);
  return sizeRatio < INK_THRESHOLDS.minSizeRatio * coveredFraction;
}
