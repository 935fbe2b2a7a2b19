import { spacing, textSizes } from '../../../constants/theme';
import type { Size } from '../../../lib/layout/rect';

/** Lengths in points. */
export interface TrialLayout {
  /** Three columns with text above each square, instead of three rows with text beside it. */
  hasColumns: boolean;
  isCompact: boolean;
  /** Between cards. */
  gap: number;
  /** Inside a card, and between its parts. */
  padding: number;
  squareSize: number;
}

const CARD_COUNT = 3;
/** Limits on the area's shorter side, below which the text and the spacing are small. */
const MIN_SIDES = { regularText: 400, wideSpacing: 500 };
/** The longest line of a feedback box, with its padding. */
const TEXT_WIDTHS = { compact: 152, regular: 216 };

export function getFeedbackHeight(isCompact: boolean, fontScale: number): number {
  return isCompact
    ? 3 * textSizes.small.lineHeight * fontScale + spacing.md
    : 3 * textSizes.body.lineHeight * fontScale + spacing.xxl;
}

/** Returns the largest squares with which the three cards fit `area` without scrolling. */
export function getTrialLayout({ width, height }: Size, fontScale: number): TrialLayout {
  const hasColumns = width > 1.3 * height;
  const isCompact = Math.min(width, height) < MIN_SIDES.regularText;
  const hasWideSpacing = Math.min(width, height) >= MIN_SIDES.wideSpacing;
  const gap = hasWideSpacing ? spacing.lg : spacing.sm;
  const padding = hasWideSpacing ? spacing.xl : spacing.md;
  const getCardLength = (length: number): number => (length + gap) / CARD_COUNT - gap;

  const titleHeight = textSizes[isCompact ? 'subtitle' : 'heading'].lineHeight * fontScale;
  const textHeight = titleHeight + getFeedbackHeight(isCompact, fontScale) + 1.5 * padding;
  const textWidth = TEXT_WIDTHS[isCompact ? 'compact' : 'regular'] + padding;
  const outerSize = hasColumns
    ? Math.min(getCardLength(width), height - textHeight)
    : Math.min(getCardLength(height), width - textWidth);
  return { hasColumns, isCompact, gap, padding, squareSize: Math.floor(outerSize - 2 * padding) };
}
