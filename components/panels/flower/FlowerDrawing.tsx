import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { colors } from '../../../constants/theme';
import {
  FLOWER_BOX_SIZE,
  FLOWER_PETALS_PATH,
  FLOWER_SPIRAL_PATH,
} from '../../../lib/geometry/flowerPaths';
import type { InkStroke } from '../../../types/ink';
import { InkGlyph } from '../../domain/glyph/InkGlyph';
import { TransformGroup } from '../../domain/glyph/TransformGroup';
import { fitInkToFlower, FLOWER_CENTRE } from './fitInkToFlower';
import { FILL_PHASE, getPhaseFraction, OUTLINE_PHASE, SPIRAL_PHASE } from './flowerTimeline';

interface FlowerDrawingProps {
  strokes: readonly InkStroke[];
  /** Width and height in points. */
  size: number;
  elapsedMs: SharedValue<number>;
}

const LINE_PAINT = {
  style: 'stroke',
  strokeWidth: 2.3,
  strokeCap: 'round',
  strokeJoin: 'round',
  color: colors.modelNext,
} as const;
/** The spiral fades to this, so that the writing over it stays legible. */
const FINAL_SPIRAL_OPACITY = 0.35;
/** The largest growth that stays inside the flower box. */
const MAX_SCALE_INCREASE = 0.04;

/** The 花まる, drawn as by a teacher's pen around the child's writing. */
export function FlowerDrawing({ strokes, size, elapsedMs }: FlowerDrawingProps): ReactElement {
  const spiralEnd = useDerivedValue(() => getPhaseFraction(SPIRAL_PHASE, elapsedMs.get()) ** 2);
  const outlineEnd = useDerivedValue(() => getPhaseFraction(OUTLINE_PHASE, elapsedMs.get()));
  const fillFraction = useDerivedValue(() => getPhaseFraction(FILL_PHASE, elapsedMs.get()));
  const spiralOpacity = useDerivedValue(() => 1 - (1 - FINAL_SPIRAL_OPACITY) * fillFraction.get());
  const transform = useDerivedValue(() => [
    { scale: 1 + MAX_SCALE_INCREASE * Math.sin(Math.PI * fillFraction.get()) },
  ]);

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ scale: size / FLOWER_BOX_SIZE }]}>
        <Group origin={FLOWER_CENTRE} transform={transform}>
          <Path path={FLOWER_PETALS_PATH} color={colors.surface} opacity={fillFraction} />
          <Path path={FLOWER_SPIRAL_PATH} {...LINE_PAINT} end={spiralEnd} opacity={spiralOpacity} />
          <Path path={FLOWER_PETALS_PATH} {...LINE_PAINT} end={outlineEnd} />
          <TransformGroup transform={fitInkToFlower(strokes)}>
            <InkGlyph strokes={strokes} />
          </TransformGroup>
        </Group>
      </Group>
    </Canvas>
  );
}
