import { spacing } from '../../constants/theme';
import type { Size } from './rect';

/** Lengths are in points. */
export interface VerdictCardLayout {
  padding: number;
  gap: number;
  headingSize: 'large' | 'regular';
  /** Beside the list, under it, or small in the heading's row. */
  comparisonPosition: 'side' | 'below' | 'heading';
  /** The space of the comparison, or of the row that it shares with the heading. */
  comparisonSize: Size;
  /** True when a ○ leaves room for one more row. */
  hasFooter: boolean;
}

const LARGE = { headingSize: 'large', headingHeight: 53, padding: spacing.xl, gap: 10 } as const;
const REGULAR = { headingSize: 'regular', headingHeight: 44, padding: spacing.md, gap: 6 } as const;
const MIN_LARGE_HEIGHT = 340;
const MIN_TWO_COLUMN_WIDTH = 520;
const SIDE_COLUMN_FRACTION = 0.36;
/** At font scale 1. The list scrolls where wrapped text exceeds these. */
const ROW_HEIGHTS = { advice: 60, passedChecks: 27, footer: 60 };
const SUMMARY_HEIGHTS = { min: 68, max: 120 };
const MIN_COMPARISON_HEIGHT = 96;
/** At font scale 1. In a narrower list the passed checks take two rows. */
const PASSED_CHECKS_WIDTH = 392;

/** Returns the summary height that cuts the list through a row, which shows that it scrolls. */
function getScrollingSummaryHeight(sharedHeight: number, rowSpace: number): number {
  const { min, max } = SUMMARY_HEIGHTS;
  const height = min + (Math.max(0, sharedHeight - min - 1.5 * rowSpace) % rowSpace);
  return height <= max ? height : min;
}

/** `adviceCount` is 0 for a ○. */
export function getVerdictCardLayout(
  size: Size,
  adviceCount: number,
  fontScale: number,
): VerdictCardLayout {
  const { headingHeight, ...metrics } = size.height >= MIN_LARGE_HEIGHT ? LARGE : REGULAR;
  const { padding, gap } = metrics;
  const width = size.width - 2 * padding;
  const height = size.height - 2 * padding;
  const getRowSpace = (rowHeight: number): number => rowHeight * fontScale + gap;
  const isPass = adviceCount === 0;
  const hasTwoColumns = size.width >= MIN_TWO_COLUMN_WIDTH;
  const sideWidth = SIDE_COLUMN_FRACTION * size.width;
  const listWidth = hasTwoColumns ? width - padding - sideWidth : width;
  const checkRowCount = listWidth >= PASSED_CHECKS_WIDTH * fontScale ? 1 : 2;
  const listSpace = isPass
    ? checkRowCount * getRowSpace(ROW_HEIGHTS.passedChecks)
    : adviceCount * getRowSpace(ROW_HEIGHTS.advice);
  const freeHeight = height - getRowSpace(headingHeight) - listSpace;
  const footerSpace = getRowSpace(ROW_HEIGHTS.footer);

  if (hasTwoColumns) {
    const comparisonSize = { width: sideWidth, height };
    const hasFooter = isPass && freeHeight >= footerSpace;
    return { ...metrics, comparisonPosition: 'side', comparisonSize, hasFooter };
  }
  if (freeHeight < MIN_COMPARISON_HEIGHT) {
    const isScrolling = height - listSpace < SUMMARY_HEIGHTS.min;
    const summaryHeight = isScrolling
      ? getScrollingSummaryHeight(height + padding - gap, getRowSpace(ROW_HEIGHTS.advice))
      : Math.min(SUMMARY_HEIGHTS.max, height - listSpace);
    const comparisonSize = { width, height: summaryHeight };
    return { ...metrics, comparisonPosition: 'heading', comparisonSize, hasFooter: false };
  }
  // The comparison is two squares side by side, so it needs about half of its width.
  const hasFooter = isPass && freeHeight - footerSpace >= width / 2;
  const comparisonSize = { width, height: freeHeight - (hasFooter ? footerSpace : 0) };
  return { ...metrics, comparisonPosition: 'below', comparisonSize, hasFooter };
}
