import { DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { palettes } from '../../../constants/theme';
import type { AffineTransform } from '../../../types/geometry';
import type { Stroke } from '../../../types/stroke';
import { getModelPath } from './glyphPaths';
import { TransformGroup } from './TransformGroup';

interface MissingStrokeOutlineProps {
  stroke: Stroke;
  /** Positions the model on the child's character. */
  transform?: AffineTransform;
}

export function MissingStrokeOutline({
  stroke,
  transform,
}: MissingStrokeOutlineProps): ReactElement {
  const outline = getModelPath(stroke);
  // The fill goes on top: it hides the inner half of the line, and the loops inside each corner.
  return (
    <TransformGroup transform={transform}>
      <Path
        path={outline}
        style="stroke"
        strokeWidth={1}
        strokeJoin="round"
        color={palettes.fail.accent}
      >
        <DashPathEffect intervals={[1.6, 1.1]} />
      </Path>
      <Path path={outline} color={palettes.fail.tint} />
    </TransformGroup>
  );
}
