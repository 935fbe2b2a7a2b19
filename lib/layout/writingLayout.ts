import type { WritingHand } from '../../types/settings';
import type { Rect, Size } from './rect';
import {
  getControlsHeight,
  selectLandscapeMetrics,
  selectPortraitMetrics,
  type WritingMetrics,
} from './writingMetrics';

/** The available area in points, and the options that move its parts. */
export interface WritingLayoutInput extends Size {
  hand: WritingHand;
  hasSwitcher: boolean;
}

/** Positions in points. They depend on no step or verdict, so the square never moves. */
export interface WritingLayout {
  /** Two columns: the square, and the controls beside it. */
  isLandscape: boolean;
  hand: WritingHand;
  gap: number;
  /** Its height is 0 without a switcher. */
  switcher: Rect;
  header: Rect;
  square: Rect;
  coaching: Rect;
  buttons: Rect;
  /** All of the header's column below the header. */
  body: Rect;
}

type Column = Pick<Rect, 'left' | 'width'>;
type Regions = Omit<WritingLayout, 'isLandscape' | 'hand'>;

const MIN_SQUARE_SIZE = 280;
const MIN_SIDE_WIDTH = 340;
const MAX_SIDE_WIDTH = 500;
/** A single column is as wide as the square, but not narrower than this. */
const MIN_COLUMN_WIDTH = 400;
/** In a shorter area the switcher moves to the side column, and leaves its height to the square. */
const MIN_HEIGHT_WITH_SWITCHER_ABOVE = 640;

function createRect({ left, width }: Column, top: number, bottom: number): Rect {
  return { left, width, top, height: bottom - top };
}

/** Splits `area` into the coaching card and the buttons under it. */
function splitControls(
  area: Rect,
  { buttonsHeight, gap }: WritingMetrics,
): Pick<Regions, 'coaching' | 'buttons'> {
  const bottom = area.top + area.height;
  return {
    coaching: createRect(area, area.top, bottom - buttonsHeight - gap),
    buttons: createRect(area, bottom - buttonsHeight, bottom),
  };
}

function getPortraitRegions({ width, height, hasSwitcher }: WritingLayoutInput): Regions {
  const metrics = selectPortraitMetrics({ width, height });
  const { paddingX, paddingY, gap, switcherHeight, headerHeight } = metrics;
  const switcherSpace = switcherHeight + gap;
  const maxWidth = width - 2 * paddingX;
  const maxHeight = height - getControlsHeight(metrics) + (hasSwitcher ? 0 : switcherSpace);
  const size = Math.floor(Math.min(maxWidth, maxHeight));
  const columnWidth = Math.min(maxWidth, Math.max(size, MIN_COLUMN_WIDTH));
  const column = { left: (width - columnWidth) / 2, width: columnWidth };

  const headerTop = paddingY + (hasSwitcher ? switcherSpace : 0);
  const squareTop = headerTop + headerHeight + gap;
  const bottom = height - paddingY;
  return {
    gap,
    switcher: { ...column, top: paddingY, height: hasSwitcher ? switcherHeight : 0 },
    header: { ...column, top: headerTop, height: headerHeight },
    square: { left: (width - size) / 2, top: squareTop, width: size, height: size },
    body: createRect(column, squareTop, bottom),
    ...splitControls(createRect(column, squareTop + size + gap, bottom), metrics),
  };
}

function getLandscapeRegions({ width, height, hand, hasSwitcher }: WritingLayoutInput): Regions {
  const metrics = selectLandscapeMetrics({ width, height });
  const { paddingX, paddingY, gap, switcherHeight, headerHeight } = metrics;
  const isSwitcherAbove = height >= MIN_HEIGHT_WITH_SWITCHER_ABOVE;
  const switcherSpace = hasSwitcher ? switcherHeight + gap : 0;
  const spaceAboveSquare = isSwitcherAbove ? switcherSpace : 0;

  const columnsWidth = width - 3 * paddingX;
  const maxWidth = Math.max(MIN_SQUARE_SIZE, columnsWidth - MIN_SIDE_WIDTH);
  const size = Math.floor(Math.min(maxWidth, height - 2 * paddingY - spaceAboveSquare));
  const sideWidth = Math.min(MAX_SIDE_WIDTH, columnsWidth - size);
  const margin = (width - size - paddingX - sideWidth) / 2;
  const side = { left: hand === 'right' ? margin : margin + size + paddingX, width: sideWidth };
  const main = { left: hand === 'right' ? margin + sideWidth + paddingX : margin, width: size };

  // Where the width limits the square, both columns are centred vertically.
  const usedHeight = Math.max(size + spaceAboveSquare, getControlsHeight(metrics));
  const top = Math.max(paddingY, (height - usedHeight) / 2);
  const headerTop = top + switcherSpace - spaceAboveSquare;
  const body = createRect(side, headerTop + headerHeight + gap, height - top);
  return {
    gap,
    switcher: { ...(isSwitcherAbove ? main : side), top, height: hasSwitcher ? switcherHeight : 0 },
    header: { ...side, top: headerTop, height: headerHeight },
    square: { ...main, top: top + spaceAboveSquare, height: size },
    body,
    ...splitControls(body, metrics),
  };
}

export function getWritingLayout(input: WritingLayoutInput): WritingLayout {
  const isLandscape = input.width - input.height > MIN_SIDE_WIDTH / 2;
  const regions = isLandscape ? getLandscapeRegions(input) : getPortraitRegions(input);
  return { ...regions, isLandscape, hand: input.hand };
}
