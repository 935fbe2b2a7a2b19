import { Group, Path } from '@shopify/react-native-skia';
import { type ReactElement, useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { GRID_SIZE } from '../../../constants/grid';
import { durationsMs, palettes } from '../../../constants/theme';
import type { Rect } from '../../../lib/layout/rect';
import type { AttemptResult } from '../../../types/grading';

interface VerdictMarkProps {
  result: AttemptResult;
  /** Bounds of the mark, in points. */
  rect: Rect;
  /** Side of the square, in points. */
  size: number;
}

const MARK_BOX_SIZE = 100;

/** The ○ starts at the bottom, runs clockwise and passes its own start, as a teacher draws it. */
const MARKS = {
  pass: {
    path: 'M54 94C26 96 4 78 4 51C4 24 24 4 51 4C77 4 96 24 96 50C96 74 80 93 56 97C50 98 45 98 40 97.5',
    strokeWidth: 3.2,
    opacity: 0.78,
  },
  fail: { path: 'M84 14Q54 54 14 86M16 15Q52 46 86 85', strokeWidth: 14, opacity: 1 },
};

/** Draws ○ or × along its path once per mount, on the UI thread. */
export function VerdictMark({ result, rect, size }: VerdictMarkProps): ReactElement {
  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.set(
      withTiming(1, { duration: durationsMs.slow, easing: Easing.out(Easing.quad) }),
    );
  }, [drawnFraction]);

  const transform = [
    { scale: GRID_SIZE / size },
    { translateX: rect.left },
    { translateY: rect.top },
    { scale: rect.width / MARK_BOX_SIZE },
  ];
  return (
    <Group transform={transform}>
      <Path
        {...MARKS[result]}
        end={drawnFraction}
        style="stroke"
        strokeCap="round"
        color={palettes[result].accent}
      />
    </Group>
  );
}
