import { Group, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { GRID_SIZE } from '../../../constants/grid';
import { palettes } from '../../../constants/theme';
import { getRectCentre } from '../../../lib/layout/rect';
import type { Bubble } from '../../../lib/layout/verdictLayout';

interface LeaderLinesProps {
  bubbles: readonly Bubble[];
  /** Side of the square, in points. */
  size: number;
}

/** In points. */
const LEADER_WIDTH = 2;

/** Joins each bubble to its stroke. Under the ink, a line would seem to end at any that it crosses. */
export function LeaderLines({ bubbles, size }: LeaderLinesProps): ReactElement {
  return (
    <Group transform={[{ scale: GRID_SIZE / size }]}>
      {bubbles.map(({ anchor, rect }, index) => (
        <Line
          key={index}
          p1={anchor}
          p2={getRectCentre(rect)}
          strokeWidth={LEADER_WIDTH}
          color={palettes.fail.accent}
        />
      ))}
    </Group>
  );
}
