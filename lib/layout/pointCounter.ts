import type { Point } from '../../types/geometry';
import type { Rect } from './rect';

/** Returns the count of points in `rect`, enlarged by `margin` on every side. */
export type PointCounter = (rect: Rect, margin: number) => number;

const CELL_COUNT = 64;
const ROW_LENGTH = CELL_COUNT + 1;

/**
 * Builds a summed-area table of the points inside a square, so that each count takes constant
 * time. A rectangle's edges are rounded to 1/64 of `squareSize`.
 */
export function createPointCounter(points: readonly Point[], squareSize: number): PointCounter {
  const cellsPerPoint = CELL_COUNT / squareSize;
  const sums = new Uint16Array(ROW_LENGTH * ROW_LENGTH);
  for (const { x, y } of points) {
    const column = Math.ceil(x * cellsPerPoint);
    const row = Math.ceil(y * cellsPerPoint);
    const isInside = Math.min(column, row) >= 1 && Math.max(column, row) <= CELL_COUNT;
    if (isInside) sums[row * ROW_LENGTH + column]++;
  }
  for (let rowStart = ROW_LENGTH; rowStart < sums.length; rowStart += ROW_LENGTH) {
    let rowSum = 0;
    for (let index = rowStart; index < rowStart + ROW_LENGTH; index++) {
      rowSum += sums[index];
      sums[index] = rowSum + sums[index - ROW_LENGTH];
    }
  }

  const getEdgeIndex = (coordinate: number): number => {
    if (coordinate <= 0) return 0;
    return coordinate >= squareSize ? CELL_COUNT : Math.round(coordinate * cellsPerPoint);
  };
  return (rect, margin) => {
    const left = getEdgeIndex(rect.left - margin);
    const right = getEdgeIndex(rect.left + rect.width + margin);
    const top = ROW_LENGTH * getEdgeIndex(rect.top - margin);
    const bottom = ROW_LENGTH * getEdgeIndex(rect.top + rect.height + margin);
    return sums[bottom + right] - sums[bottom + left] - sums[top + right] + sums[top + left];
  };
}
