import type { Point } from '../../types/geometry';

/** All lengths are in points. */
export interface StripConstraints {
  strokeCount: number;
  width: number;
  maxCellSize?: number;
  /** Cells shrink until they fit in this many rows. */
  maxRowCount?: number;
}

export interface StripLayout {
  cellSize: number;
  /** Top-left corner of each cell. */
  cellOrigins: Point[];
  height: number;
}

/** Height of the number under a cell. */
export const STRIP_LABEL_HEIGHT = 20;
const CELL_GAP = 4;
const DEFAULT_MAX_CELL_SIZE = 58;

export function getStripLayout({
  strokeCount,
  width,
  maxCellSize = DEFAULT_MAX_CELL_SIZE,
  maxRowCount = strokeCount,
}: StripConstraints): StripLayout {
  const columnCount = Math.max(
    Math.ceil((width + CELL_GAP) / (maxCellSize + CELL_GAP)),
    Math.ceil(strokeCount / maxRowCount),
  );
  const columnPitch = (width + CELL_GAP) / columnCount;
  const rowPitch = columnPitch + STRIP_LABEL_HEIGHT;
  return {
    cellSize: columnPitch - CELL_GAP,
    cellOrigins: Array.from({ length: strokeCount }, (_, index) => ({
      x: (index % columnCount) * columnPitch,
      y: Math.floor(index / columnCount) * rowPitch,
    })),
    height: Math.ceil(strokeCount / columnCount) * rowPitch - CELL_GAP,
  };
}
