import { DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { GRID_SIZE } from '../../../constants/grid';
import { colors } from '../../../constants/theme';

export const CROSS_PATH = `M${GRID_SIZE / 2} 0V${GRID_SIZE}M0 ${GRID_SIZE / 2}H${GRID_SIZE}`;
/** With 4n + 1 intervals, a dash lies at each edge and at the centre. */
const DASH_LENGTH = GRID_SIZE / 65;

/** The dashed cross of a practice square. */
export function GridGuides(): ReactElement {
  return (
    <Path path={CROSS_PATH} style="stroke" strokeWidth={0.32} color={colors.guide}>
      <DashPathEffect intervals={[DASH_LENGTH, DASH_LENGTH]} />
    </Path>
  );
}
