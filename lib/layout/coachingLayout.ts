import { spacing } from '../../constants/theme';
import type { Size } from './rect';

/** The rows of the coaching card, top to bottom. Lengths are in points. */
export interface CoachingLayout {
  padding: number;
  gap: number;
  hasTitle: boolean;
  bannerHeight: number;
  /** One sentence under the banner. */
  hasNote: boolean;
  /** The space left for the stroke strip or the words. Null when they do not fit. */
  reference: Size | null;
}

/** A shorter space holds the banner alone, without a card. */
export const MIN_COACHING_CARD_HEIGHT = 160;

const MIN_HEIGHT_WITH_TITLE = 380;
const TITLE_HEIGHT = 44;
const NOTE_LINE_HEIGHT = 23;
/** From this width a note is one line; below it, two. */
const MIN_ONE_LINE_NOTE_WIDTH = 580;
const MIN_REFERENCE_HEIGHT = 56;
const BANNER_HEIGHTS = { withTitle: 112, withoutTitle: 80 };

/** Rows are dropped as the card gets shorter: first the title, then the reference. */
export function getCoachingLayout({ width, height }: Size, fontScale: number): CoachingLayout {
  const hasTitle = height >= MIN_HEIGHT_WITH_TITLE;
  const padding = hasTitle ? spacing.xl : spacing.md;
  const gap = hasTitle ? spacing.md : spacing.sm;
  const innerWidth = width - 2 * padding;
  const noteLineCount = innerWidth >= MIN_ONE_LINE_NOTE_WIDTH * fontScale ? 1 : 2;
  const noteSpace = noteLineCount * NOTE_LINE_HEIGHT * fontScale + gap;
  const titleSpace = hasTitle ? TITLE_HEIGHT * fontScale + gap : 0;
  const flexibleHeight = height - 2 * padding - titleSpace - noteSpace;

  const bannerHeight = BANNER_HEIGHTS[hasTitle ? 'withTitle' : 'withoutTitle'];
  const referenceHeight = flexibleHeight - bannerHeight - gap;
  const rows = { padding, gap, hasTitle, hasNote: true };
  return referenceHeight >= MIN_REFERENCE_HEIGHT
    ? { ...rows, bannerHeight, reference: { width: innerWidth, height: referenceHeight } }
    : { ...rows, bannerHeight: flexibleHeight, reference: null };
}
