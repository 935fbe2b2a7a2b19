import { spacing, textSizes } from '../../constants/theme';
import type { Size } from './rect';
import { getStripLayout, STRIP_LABEL_HEIGHT, type StripConstraints } from './stripLayout';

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

/** The first row whose `minHeight` the card meets applies. */
const CARD_METRICS = [
  { minHeight: 380, padding: spacing.xl, gap: spacing.md, hasTitle: true, minBannerHeight: 112 },
  { minHeight: 170, padding: spacing.md, gap: spacing.sm, hasTitle: false, minBannerHeight: 80 },
  { minHeight: 120, padding: spacing.sm, gap: spacing.xs, hasTitle: false, minBannerHeight: 54 },
];
const TITLE_HEIGHT = 44;
const NOTE_ICON_SPACE = 30;
/** The banner's picture is square, so a taller banner leaves its text too little width. */
const MAX_BANNER_ASPECT_RATIO = 0.4;
const STRIP_CELL_SIZES = { min: 27, preferred: 40, max: 72 };
const STRIP_ROW_COUNTS = [1, 2, 3];

/** A character is at most one em wide. Line-breaking rules can move one to the next line. */
function countNoteLines(noteLength: number, width: number, fontScale: number): number {
  const lineLength = Math.floor((width - NOTE_ICON_SPACE) / (textSizes.body.fontSize * fontScale));
  return Math.ceil(noteLength / (lineLength - 1));
}

/** Returns undefined when `size` has room for the banner alone. */
export function getCoachingLayout(
  size: Size,
  noteLength: number,
  fontScale: number,
): CoachingLayout | undefined {
  const metrics = CARD_METRICS.find(({ minHeight }) => size.height >= minHeight);
  if (!metrics) return undefined;
  const { padding, gap, hasTitle, minBannerHeight } = metrics;
  const width = size.width - 2 * padding;
  const noteLineCount = countNoteLines(noteLength, width, fontScale);
  const noteSpace = noteLineCount * textSizes.body.lineHeight * fontScale + gap;
  const titleSpace = hasTitle ? TITLE_HEIGHT * fontScale + gap : 0;
  const freeHeight = size.height - 2 * padding - titleSpace - noteSpace - minBannerHeight;
  return freeHeight < 0
    ? undefined
    : { ...metrics, reference: { width, height: freeHeight - gap } };
}

/** The banner takes the height that the reference row leaves. `referenceHeight` is 0 for none. */
export function getBannerHeight(layout: CoachingLayout, referenceHeight: number): number {
  const { minBannerHeight, reference, gap } = layout;
  const freeHeight = reference.height - (referenceHeight > 0 ? referenceHeight : -gap);
  const maxHeight = MAX_BANNER_ASPECT_RATIO * reference.width;
  return Math.floor(Math.min(maxHeight, minBannerHeight + freeHeight));
}

/** Returns the strip with the fewest rows whose cells are comfortable, or at least legible. */
export function fitStrokeStrip(strokeCount: number, size: Size): StripConstraints | undefined {
  const { min, preferred, max } = STRIP_CELL_SIZES;
  const candidates = STRIP_ROW_COUNTS.map((maxRowCount) => ({
    strokeCount,
    width: size.width,
    maxRowCount,
    maxCellSize: Math.min(max, size.height / maxRowCount - STRIP_LABEL_HEIGHT - spacing.xs),
  })).filter(({ maxCellSize }) => maxCellSize >= min);
  const findStrip = (minCellSize: number): StripConstraints | undefined =>
    candidates.find((candidate) => getStripLayout(candidate).cellSize >= minCellSize);
  return findStrip(preferred) ?? findStrip(min);
}
