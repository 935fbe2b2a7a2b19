import { MAX_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import type { LayoutMode } from '../../types/layout';

/** Below this height the cards and controls move beside the tiles. */
const MIN_STACKED_HEIGHT = 480;
const SIDE_HEADER_WIDTH = 296;
const MIN_SIDE_GRID_WIDTH = 260;
/** The narrowest screens that hold each header variant, at font scale 1. */
const MIN_WIDE_WIDTH = 940;
const MIN_MEDIUM_WIDTH = 730;
const MIN_TABLET_GRID_WIDTH = 600;
const MIN_TABLET_GRID_HEIGHT = 700;

const PHONE_GRID = { targetTileSize: 77, tileGap: spacing.sm, indexMargin: spacing.sm };
const TABLET_GRID = { targetTileSize: 106, tileGap: spacing.md, indexMargin: spacing.xl };
const SHORT_TABLET_GRID = { ...TABLET_GRID, targetTileSize: 88 };

type GridMetrics = Record<keyof typeof PHONE_GRID, number>;

/** All lengths are in points. */
export interface GridLayout {
  columnCount: number;
  tileSize: number;
  tileGap: number;
  /** Width of a full row of tiles. */
  rowWidth: number;
  paddingLeft: number;
  /** Width of the index and its margins, right of the tiles. */
  indexWidth: number;
}

export interface ListLayout {
  /** `side` for a phone in landscape, `narrow` for one in portrait. */
  variant: 'wide' | 'medium' | 'narrow' | 'side';
  headerWidth: number;
  grid: GridLayout;
}

interface ScreenMetrics extends Pick<LayoutMode, 'width' | 'height' | 'screenPadding'> {
  fontScale: number;
}

function getGridLayout(width: number, paddingLeft: number, metrics: GridMetrics): GridLayout {
  const { targetTileSize, tileGap, indexMargin } = metrics;
  const indexWidth = MIN_TARGET_SIZE + indexMargin;
  const rowWidth = width - paddingLeft - indexWidth;
  const columnCount = Math.max(1, Math.round((rowWidth + tileGap) / (targetTileSize + tileGap)));
  const tileSize = (rowWidth + tileGap) / columnCount - tileGap;
  return { columnCount, tileSize, tileGap, rowWidth, paddingLeft, indexWidth };
}

export function getListLayout(metrics: ScreenMetrics): ListLayout {
  const { width, height, screenPadding, fontScale } = metrics;
  if (height < MIN_STACKED_HEIGHT && width >= SIDE_HEADER_WIDTH + MIN_SIDE_GRID_WIDTH) {
    const grid = getGridLayout(
      width - screenPadding - SIDE_HEADER_WIDTH,
      screenPadding,
      PHONE_GRID,
    );
    return { variant: 'side', headerWidth: SIDE_HEADER_WIDTH, grid };
  }

  const tabletGrid = height >= MIN_TABLET_GRID_HEIGHT ? TABLET_GRID : SHORT_TABLET_GRID;
  const gridMetrics = width >= MIN_TABLET_GRID_WIDTH ? tabletGrid : PHONE_GRID;
  const grid = getGridLayout(width, screenPadding, gridMetrics);
  const scaledWidth = width / Math.max(1, Math.min(fontScale, MAX_FONT_SCALE));
  if (scaledWidth < MIN_MEDIUM_WIDTH) {
    return { variant: 'narrow', headerWidth: width - 2 * screenPadding, grid };
  }
  const variant = scaledWidth < MIN_WIDE_WIDTH ? 'medium' : 'wide';
  return { variant, headerWidth: grid.rowWidth, grid };
}
