import { Path, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { getPartialNibOutline } from '../../../lib/ink/nibOutline';
import { getWrittenFraction, type StrokeTiming } from '../../../lib/ink/playbackTimeline';
import type { Stroke } from '../../../types/stroke';
import { getModelSamples } from './glyphPaths';

interface AnimatedStrokeProps {
  stroke: Stroke;
  timing: StrokeTiming;
  elapsedMs: SharedValue<number>;
  color: string;
  /** Replaces `color` at `timing.pauseEndMs`. */
  finishedColor: string;
}

/** One model stroke, written as `elapsedMs` passes through its `timing`. */
export function AnimatedStroke({
  stroke,
  timing,
  elapsedMs,
  color,
  finishedColor,
}: AnimatedStrokeProps): ReactElement {
  const writtenFraction = useDerivedValue(() => getWrittenFraction(timing, elapsedMs.get()));
  const samples = getModelSamples(stroke);
  // Depends on `writtenFraction` alone, so only the stroke being written is rebuilt each frame.
  const outline = useDerivedValue(() =>
    Skia.PathBuilder.Make()
      .addPoly(getPartialNibOutline(samples, writtenFraction.get()), true)
      .build(),
  );
  const currentColor = useDerivedValue(() =>
    elapsedMs.get() < timing.pauseEndMs ? color : finishedColor,
  );
  return <Path path={outline} color={currentColor} />;
}
