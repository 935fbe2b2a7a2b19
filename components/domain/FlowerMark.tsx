import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors, palettes } from '../../constants/theme';
import {
  FLOWER_BOX_SIZE,
  FLOWER_PETALS_PATH,
  FLOWER_SPIRAL_PATH,
} from '../../lib/geometry/flowerPaths';

interface FlowerMarkProps {
  /** Width and height in points. */
  size: number;
  fillColor?: string;
}

/** The static 花まる. It is SVG because a Skia canvas per tile would be a GPU surface per tile. */
export const FlowerMark = memo(function FlowerMark({
  size,
  fillColor = colors.surface,
}: FlowerMarkProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${FLOWER_BOX_SIZE} ${FLOWER_BOX_SIZE}`}
      stroke={palettes.brand.accent}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={FLOWER_PETALS_PATH} fill={fillColor} strokeWidth={6} />
      <Path d={FLOWER_SPIRAL_PATH} fill="none" strokeWidth={5} />
    </Svg>
  );
});
