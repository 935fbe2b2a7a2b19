import { spacing } from '../../constants/theme';
import type { LayoutMode } from '../../types/layout';
import { MAX_QUESTION_COUNT } from '../progress/selectQuizKanji';
import type { Size } from './rect';

/** Lengths in points. */
export interface SheetLayout {
  /** Answers side by side with their text below, instead of one row per answer. */
  hasColumns: boolean;
  isCompact: boolean;
  padding: number;
  /** Between answers. */
  gap: number;
  cellWidth: number;
  squareSize: number;
  /** The space for an answer's word with its furigana. */
  wordSize: Size;
}

/** The sheet scrolls rather than shrink its squares further. */
const MIN_SQUARE_SIZE = 68;
/** Height of everything but the squares on a compact screen. */
const RESERVED_HEIGHT = 300;
/** Width of a row's Practise button and gaps. */
const ACTION_WIDTH = 110;
const PORTRAIT_COLUMN_COUNT = 3;

export function getSheetLayout(layoutMode: LayoutMode): SheetLayout {
  const { width, height, screenPadding, isLandscape, isNarrow, isShort } = layoutMode;
  const hasColumns = !isNarrow;
  const isCompact = isNarrow || isShort;
  const padding = isCompact ? spacing.lg : spacing.xxxl;
  const gap = isCompact ? spacing.sm : spacing.lg;

  const innerWidth = width - 2 * (screenPadding + padding);
  const columnCount = isLandscape ? MAX_QUESTION_COUNT : PORTRAIT_COLUMN_COUNT;
  const cellWidth = hasColumns ? Math.floor((innerWidth + gap) / columnCount - gap) : innerWidth;
  const maxHeight = (height - RESERVED_HEIGHT) / (hasColumns ? 1 : MAX_QUESTION_COUNT);
  const squareSize = Math.floor(Math.max(MIN_SQUARE_SIZE, Math.min(cellWidth, maxHeight)));
  const wordSize = {
    width: hasColumns ? cellWidth : cellWidth - squareSize - ACTION_WIDTH,
    height: isCompact ? 44 : 58,
  };
  return { hasColumns, isCompact, padding, gap, cellWidth, squareSize, wordSize };
}
