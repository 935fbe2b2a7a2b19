import type { FuriganaSegment } from '../../types/kanji';
import type { Size } from './rect';

/** Upper bounds in ems of the base text, gaps included. */
const CHARACTER_WIDTH = 1.05;
const READING_CHARACTER_WIDTH = 0.5;
const BLANK_EXTRA_WIDTH = 0.3;
const LINE_HEIGHT = 1.75;

/** Returns the largest font size at which a word with furigana and one blank fits `size`. */
export function fitFuriganaFontSize(segments: readonly FuriganaSegment[], size: Size): number {
  const widthInEms = segments.reduce(
    (sum, { text, reading = '' }) =>
      sum + Math.max(text.length * CHARACTER_WIDTH, reading.length * READING_CHARACTER_WIDTH),
    BLANK_EXTRA_WIDTH,
  );
  return Math.floor(Math.min(size.width / widthInEms, size.height / LINE_HEIGHT));
}
