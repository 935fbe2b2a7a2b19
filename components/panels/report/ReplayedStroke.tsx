import { Path, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { TimeRange } from '../../../lib/progress/replayTimeline';
import type { InkStroke } from '../../../types/ink';
import { getInkPath } from '../../domain/glyph/glyphPaths';
import { INK_LINE_PAINT } from '../../domain/glyph/InkGlyph';

interface ReplayedStrokeProps {
  stroke: InkStroke;
  range: TimeRange;
  elapsedMs: SharedValue<number>;
  color: string;
}

/** A written stroke as the child saw it: a line under the pen, then its outline at lift-off. */
export function ReplayedStroke({
  stroke,
  range: { startMs, endMs },
  elapsedMs,
  color,
}: ReplayedStrokeProps): ReactElement {
  // Constant while the pen is up, so only the stroke being written is rebuilt each frame.
  const penDownMs = useDerivedValue(() =>
    elapsedMs.get() >= startMs && elapsedMs.get() < endMs ? elapsedMs.get() - startMs : -1,
  );
  const line = useDerivedValue(() => {
    const time = stroke[0].t + penDownMs.get();
    const samples = stroke.filter((sample) => sample.t <= time);
    return Skia.PathBuilder.Make().addPoly(samples, false).build();
  });
  const outlineOpacity = useDerivedValue((): number => (elapsedMs.get() >= endMs ? 1 : 0));

  return (
    <>
      <Path path={line} {...INK_LINE_PAINT} color={color} />
      <Path path={getInkPath(stroke)} color={color} opacity={outlineOpacity} />
    </>
  );
}
