import { Fill } from '@shopify/react-native-skia';
import { type ReactElement, useEffect, useState } from 'react';

import { colors, palettes, practicePalettes } from '../../../constants/theme';
import type { WritingSession } from '../../../hooks/useWritingSession';
import type { GradingError } from '../../../types/grading';
import type { Stroke } from '../../../types/stroke';
import { StrokeAnimation } from '../glyph/StrokeAnimation';

/** Time for which the finished strokes stay on the square. */
const HOLD_DURATION_MS = 900;
const SCRIM_OPACITY = { order: 0.8, error: 0.55 };

/** An error that concerns no single model stroke replays the whole character. */
function selectStrokes(strokes: Stroke[], error?: GradingError): Stroke[] {
  if (!error?.modelStrokeIndex) return strokes;
  const strokeCount = error.detail === 'joined' ? 2 : 1;
  return strokes.slice(error.modelStrokeIndex - strokeCount, error.modelStrokeIndex);
}

/** Fades the square and writes model strokes over it. Plays once per mount. */
export function PlaybackLayer({ session }: { session: WritingSession }): ReactElement {
  const { kanji, step, verdict, playback, stopPlayback } = session;
  const error = playback?.error;
  const strokes = selectStrokes(kanji.strokes, error);
  const [isFinished, setFinished] = useState(false);

  useEffect(() => {
    if (!isFinished) return;
    const timeout = setTimeout(stopPlayback, HOLD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isFinished, stopPlayback]);

  return (
    <>
      <Fill color={colors.surface} opacity={SCRIM_OPACITY[error ? 'error' : 'order']} />
      <StrokeAnimation
        strokes={strokes}
        color={error ? palettes.pass.accent : practicePalettes[step].accent}
        finishedColor={error ? palettes.pass.accent : colors.text}
        isSlow={strokes !== kanji.strokes}
        transform={error && error.kind !== 'tooSmall' ? verdict?.modelToInk : undefined}
        onFinish={() => setFinished(true)}
      />
    </>
  );
}
