import { Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { colors, palettes } from '../../../constants/theme';
import type { StrokeError } from '../../../types/grading';
import type { InkStroke } from '../../../types/ink';
import { getInkPath } from './glyphPaths';

interface InkGlyphProps {
  /** Outlines are cached by the identity of each stroke. */
  strokes: readonly InkStroke[];
  /** The written strokes that these name are red. */
  errors?: readonly StrokeError[];
  color?: string;
}

/** The child's writing. */
export function InkGlyph({
  strokes,
  errors = [],
  color = colors.ink,
}: InkGlyphProps): ReactElement {
  // The index of a `missing` error is a model stroke's.
  const wrongStrokeIndices = errors
    .filter(({ kind }) => kind !== 'missing')
    .map(({ strokeIndex }) => strokeIndex);
  return (
    <>
      {strokes.map((stroke, index) => (
        <Path
          key={index}
          path={getInkPath(stroke)}
          color={wrongStrokeIndices.includes(index + 1) ? palettes.fail.accent : color}
        />
      ))}
    </>
  );
}
