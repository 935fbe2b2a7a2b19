import { memo, type ReactElement } from 'react';

import { colors } from '../../../constants/theme';
import type { Stroke } from '../../../types/stroke';
import { ModelGlyph } from '../glyph/ModelGlyph';
import { ModelStroke } from '../glyph/ModelStroke';

interface TracingModelProps {
  strokes: readonly Stroke[];
  /** Drawn darker, over the other strokes. */
  nextStroke?: Stroke;
}

const MemoizedModelGlyph = memo(ModelGlyph);

function getModelColor(): string {
  return colors.model;
}

/** The pink character that the child traces. */
export function TracingModel({ strokes, nextStroke }: TracingModelProps): ReactElement {
  return (
    <>
      <MemoizedModelGlyph strokes={strokes} getColor={getModelColor} />
      {nextStroke && <ModelStroke stroke={nextStroke} color={colors.modelNext} />}
    </>
  );
}
