import type { ReactElement } from 'react';

import { colors } from '../../../constants/theme';
import { ARROW_LINE_WIDTH } from '../../../lib/ink/annotations';
import type { Stroke } from '../../../types/stroke';
import { getArrowPaths } from './glyphPaths';
import { MemoizedPath } from './MemoizedPath';

interface StrokeArrowsProps {
  /** All strokes of the character. */
  strokes: readonly Stroke[];
  /** 1-based. Its arrow is emphasized, and earlier strokes have none. */
  nextStrokeIndex: number;
}

const EMPHASIS_SCALE = 1.35;

export function StrokeArrows({ strokes, nextStrokeIndex }: StrokeArrowsProps): ReactElement {
  const arrowPaths = getArrowPaths(strokes);
  // Reversed, so that the emphasized arrow lies on top.
  const unwrittenStrokes = strokes.filter(({ index }) => index >= nextStrokeIndex).reverse();
  return (
    <>
      {unwrittenStrokes.map((stroke) => {
        const isNext = stroke.index === nextStrokeIndex;
        return (
          <MemoizedPath
            key={stroke.index}
            path={arrowPaths[stroke.index - 1]}
            style="stroke"
            strokeWidth={ARROW_LINE_WIDTH * (isNext ? EMPHASIS_SCALE : 1)}
            strokeCap="round"
            strokeJoin="round"
            color={isNext ? colors.textOnAccent : colors.modelAnnotation}
          />
        );
      })}
    </>
  );
}
