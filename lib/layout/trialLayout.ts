import { spacing, textSizes } from '../../constants/theme';
import type { Size } from './rect';

/** Text sizes of a card. `minWidth` fits the longest line of its feedback box, in points. */
const TEXT_VARIANTS = {
  compact: { heading: 'subtitle', title: 'small', message: 'small', minWidth: 152 },
  medium: { heading: 'subtitle', title: 'label', message: 'body', minWidth: 160 },
  regular: { heading: 'title', title: 'subtitle', message: 'body', minWidth: 216 },
  large: { heading: 'heading', title: 'title', message: 'subtitle', minWidth: 260 },
} as const;

type TextVariant = (typeof TEXT_VARIANTS)[keyof typeof TEXT_VARIANTS];

/** Lengths in points. */
export interface TrialLayout {
  /** Three columns with text above each square, instead of three rows with text beside it. */
  hasColumns: boolean;
  textVariant: TextVariant;
  /** Between cards. */
  gap: number;
  /** Inside a card, and between its text and its square. */
  padding: number;
  squareSize: number;
  /** Of the heading and the feedback box together. */
  textHeight: number;
  /** The feedback box is high enough for its icon to have a line of its own. */
  isIconAbove: boolean;
}

const CARD_COUNT = 3;
const ICON_LINE_HEIGHT = 40;

function selectTextVariant({ width, height }: Size): TextVariant {
  const shorterSide = Math.min(width, height);
  if (shorterSide < 400) return height < 520 ? TEXT_VARIANTS.compact : TEXT_VARIANTS.medium;
  return shorterSide < 540 ? TEXT_VARIANTS.regular : TEXT_VARIANTS.large;
}

/** Returns the largest squares with which the three cards fit `area` without scrolling. */
export function getTrialLayout(area: Size, fontScale: number): TrialLayout {
  const hasColumns = area.width > 1.3 * area.height;
  const textVariant = selectTextVariant(area);
  const isLarge = textVariant === TEXT_VARIANTS.large;
  const gap = isLarge ? spacing.lg : spacing.md;
  const padding = isLarge ? spacing.xl : 10;
  const getContentLength = (length: number): number =>
    (length + gap) / CARD_COUNT - gap - 2 * padding;

  const { heading, title, message, minWidth } = textVariant;
  const lineHeights = [heading, title, message, message].map((size) => textSizes[size].lineHeight);
  const minTextHeight =
    fontScale * lineHeights.reduce((sum, height) => sum + height, 0) + 2 * padding;
  const squareSize = Math.floor(
    hasColumns
      ? Math.min(getContentLength(area.width), area.height - minTextHeight - 3 * padding)
      : Math.min(getContentLength(area.height), area.width - minWidth - 3 * padding),
  );
  const textHeight = hasColumns ? minTextHeight : squareSize;
  const isIconAbove = textHeight >= minTextHeight + ICON_LINE_HEIGHT;
  return { hasColumns, textVariant, gap, padding, squareSize, textHeight, isIconAbove };
}
