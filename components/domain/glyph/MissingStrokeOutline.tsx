import { DashPathEffect, Path, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';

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
  // The raw outline loops inside each corner, which a fill hides and a dashed line would show.
  const outline = useMemo(
    () => Skia.Path.Simplify(getModelPath(stroke)) ?? getModelPath(stroke),
    [stroke],
  );
  return (
    <TransformGroup transform={transform}>
      <Path path={outline} color={palettes.fail.accent} opacity={0.1} />
      <Path
        path={outline}
        style="stroke"
        strokeWidth={0.5}
        strokeCap="round"
        strokeJoin="round"
        color={palettes.fail.accent}
      >
        <DashPathEffect intervals={[1.3, 1.3]} />
      </Path>
    </TransformGroup>
  );
}
