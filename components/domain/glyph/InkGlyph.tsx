import type { ReactElement } from 'react';

import { colors, palettes } from '../../../constants/theme';
import { INK_WIDTH } from '../../../lib/ink/inkOutline';
import type { StrokeError } from '../../../types/grading';
import type { InkStroke } from '../../../types/ink';
import { getInkPath } from './glyphPaths';
import { MemoizedPath } from './MemoizedPath';

export interface InkGlyphProps {
  /** Outlines are cached by the identity of each stroke. */
  strokes: readonly InkStroke[];
  /** The written strokes that these name are red. */
  errors?: readonly StrokeError[];
}

/** Paint for ink that is drawn as a centre line instead of an outline. */
export const INK_LINE_PAINT = {
  style: 'stroke',
  strokeWidth: INK_WIDTH,
  strokeCap: 'round',
  strokeJoin: 'round',
} as const;

/** Returns the colour of the written stroke with the 1-based `strokeIndex`. */
export function getInkColor(strokeIndex: number, errors: readonly StrokeError[]): string {
  // The index of a `missing` error is a model stroke's.
  const isWrong = errors.some(
    (error) => error.kind !== 'missing' && error.strokeIndex === strokeIndex,
  );
  return isWrong ? palettes.fail.accent : colors.ink;
}

/** The child's writing. */
export function InkGlyph({ strokes, errors = [] }: InkGlyphProps): ReactElement {
  return (
    <>
      {strokes.map((stroke, index) => (
        <MemoizedPath
          key={index}
          path={getInkPath(stroke)}
          color={getInkColor(index + 1, errors)}
        />
      ))}
    </>
  );
}
