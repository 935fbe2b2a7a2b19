import type { ReactElement } from 'react';

import type { Stroke } from '../../../types/stroke';
import { ModelStroke } from './ModelStroke';

interface ModelGlyphProps {
  strokes: readonly Stroke[];
  /** A stroke whose colour is null is not drawn. */
  getColor: (stroke: Stroke) => string | null;
}

export function ModelGlyph({ strokes, getColor }: ModelGlyphProps): ReactElement {
  return (
    <>
      {strokes.map((stroke) => {
        const color = getColor(stroke);
        return color === null ? null : (
          <ModelStroke key={stroke.index} stroke={stroke} color={color} />
        );
      })}
    </>
  );
}
