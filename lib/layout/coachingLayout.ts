import { spacing } from '../../constants/theme';
import { getStripLayout, type StripConstraints } from '../ink/stripLayout';
import type { Size } from './rect';

/** A card holds a title, the banner, a note and a reference row. Lengths are in points. */
export interface CoachingLayout {
  padding: number;
  gap: number;
  hasTitle: boolean;
  /** Height of the banner when the reference row takes all of `reference`. */
  minBannerHeight: number;
  /** The space for the stroke strip or the words. Its height can be negative. */
  reference: Size;
}

/** A shorter space holds the banner alone, without a card. */
export const MIN_COACHING_CARD_HEIGHT = 160;

const MIN_HEIGHT_WITH_TITLE = 380;
const TITLE_HEIGHT = 44;
const NOTE_LINE_HEIGHT = 23;
/** From this width a note is one line; below it, two. */
const MIN_ONE_LINE_NOTE_WIDTH = 580;
const MIN_BANNER_HEIGHTS = { withTitle: 112, withoutTitle: 80 };
/** The banner's picture is square, so a taller banner leaves its text too little width. */
const MAX_BANNER_ASPECT_RATIO = 0.42;
const MIN_STRIP_CELL_SIZE = 30;
const STRIP_ROW_COUNTS = [3, 2, 1];

export function getCoachingLayout({ width, height }: Size, fontScale: number): CoachingLayout {
  const hasTitle = height >= MIN_HEIGHT_WITH_TITLE;
  const padding = hasTitle ? spacing.xl : spacing.md;
  const gap = hasTitle ? spacing.md : spacing.sm;
  const innerWidth = width - 2 * padding;
  const noteLineCount = innerWidth >= MIN_ONE_LINE_NOTE_WIDTH * fontScale ? 1 : 2;
  const noteSpace = noteLineCount * NOTE_LINE_HEIGHT * fontScale + gap;
  const titleSpace = hasTitle ? TITLE_HEIGHT * fontScale + gap : 0;
  const minBannerHeight = MIN_BANNER_HEIGHTS[hasTitle ? 'withTitle' : 'withoutTitle'];
  const referenceHeight = height - 2 * padding - titleSpace - noteSpace - minBannerHeight - gap;
  const reference = { width: innerWidth, height: referenceHeight };
  return { padding, gap, hasTitle, minBannerHeight, reference };
}

/** The banner takes the height that the reference row leaves. `referenceHeight` is 0 for none. */
export function getBannerHeight(layout: CoachingLayout, referenceHeight: number): number {
  const { minBannerHeight, reference, gap } = layout;
  const freeHeight = reference.height - (referenceHeight > 0 ? referenceHeight : -gap);
  const maxHeight = MAX_BANNER_ASPECT_RATIO * reference.width;
  return Math.floor(Math.min(maxHeight, minBannerHeight + freeHeight));
}

/** Returns the strip with the largest cells that fits `size`, unless they would be illegible. */
export function fitStrokeStrip(strokeCount: number, size: Size): StripConstraints | undefined {
  return STRIP_ROW_COUNTS.map((maxRowCount) => ({
    strokeCount,
    width: size.width,
    maxRowCount,
  })).find((constraints) => {
    const { height, cellSize } = getStripLayout(constraints);
    return height <= size.height && cellSize >= MIN_STRIP_CELL_SIZE;
  });
}
