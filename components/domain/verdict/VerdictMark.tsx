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

/** The ○ starts at the bottom and runs clockwise, as a teacher draws it. */
export const VERDICT_MARKS = {
  pass: {
    path: 'M49 97C23 97 3 77 3 51C3 24 24 3 51 3C77 3 97 23 97 49C97 76 76 97 49 97',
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
        {...VERDICT_MARKS[result]}
        end={drawnFraction}
        style="stroke"
        strokeCap="round"
        color={palettes[result].accent}
      />
    </Group>
  );
}
