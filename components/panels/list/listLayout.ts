import { MIN_TARGET_SIZE, spacing } from '../../../constants/theme';
import type { LayoutMode } from '../../../hooks/useLayoutMode';

/** Below this height the cards and controls move beside the tiles. */
const MIN_STACKED_HEIGHT = 480;
const SIDE_HEADER_WIDTH = 284;
const MIN_TILE_SIZES = { phone: 66, tablet: 100 };

/** All lengths are in points. */
export interface GridLayout {
  columnCount: number;
  tileSize: number;
  tileGap: number;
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

type ScreenSize = Pick<LayoutMode, 'width' | 'height' | 'screenPadding'>;

function getVariant({ width, height }: ScreenSize): ListLayout['variant'] {
  if (height < MIN_STACKED_HEIGHT && width >= 2 * SIDE_HEADER_WIDTH) return 'side';
  if (width >= 940) return 'wide';
  return width >= 700 ? 'medium' : 'narrow';
}

export function getListLayout(screenSize: ScreenSize): ListLayout {
  const { width, screenPadding } = screenSize;
  const variant = getVariant(screenSize);
  const isPhone = variant === 'side' || variant === 'narrow';
  const tileGap = isPhone ? spacing.sm : spacing.md;
  const indexWidth = MIN_TARGET_SIZE + (isPhone ? spacing.sm : spacing.xl);
  const sideWidth = variant === 'side' ? screenPadding + SIDE_HEADER_WIDTH : 0;
  const tilesWidth = width - sideWidth - screenPadding - indexWidth;
  const minTileSize = isPhone ? MIN_TILE_SIZES.phone : MIN_TILE_SIZES.tablet;
  const columnCount = Math.max(1, Math.floor((tilesWidth + tileGap) / (minTileSize + tileGap)));
  const tileSize = (tilesWidth + tileGap) / columnCount - tileGap;
  const headerWidths = {
    wide: tilesWidth,
    medium: tilesWidth,
    narrow: width - 2 * screenPadding,
    side: SIDE_HEADER_WIDTH,
  };

  return {
    variant,
    headerWidth: headerWidths[variant],
    grid: { columnCount, tileSize, tileGap, paddingLeft: screenPadding, indexWidth },
  };
}
