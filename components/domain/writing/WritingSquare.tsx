import { type ReactElement, useMemo } from 'react';

import type { StrokeCallbacks } from '../../../hooks/useStrokeCapture';
import type { WritingSession } from '../../../hooks/useWritingSession';
import { getVerdictLayout } from '../../../lib/layout/verdictLayout';
import { StrokeArrows } from '../glyph/StrokeArrows';
import { StrokeNumbers } from '../glyph/StrokeNumbers';
import { ErrorAnnotations } from '../verdict/ErrorAnnotations';
import { LeaderLines } from '../verdict/LeaderLines';
import { VerdictMark } from '../verdict/VerdictMark';
import { VerdictOverlay } from '../verdict/VerdictOverlay';
import { PlaybackLayer } from './PlaybackLayer';
import { TracingModel } from './TracingModel';
import { WritingCanvas } from './WritingCanvas';

interface WritingSquareProps extends Pick<StrokeCallbacks, 'onTouchChange'> {
  session: WritingSession;
  /** Side of the square, in points. */
  size: number;
  testID?: string;
}

/** The square of a session: the step's model, the ink, playback and the verdict. */
export function WritingSquare({ session, size, ...canvasProps }: WritingSquareProps): ReactElement {
  const { kanji, step, strokes, verdict, playback } = session;
  const marking = useMemo(
    () => verdict && { verdict, ...getVerdictLayout({ kanji, strokes, verdict, size }) },
    [kanji, strokes, verdict, size],
  );
  const hasOrderMarks = step === 1 && !verdict && !playback;
  const orderMarks = { strokes: kanji.strokes, nextStrokeIndex: strokes.length + 1 };

  return (
    <>
      <WritingCanvas
        {...canvasProps}
        size={size}
        strokes={strokes}
        errors={verdict?.errors}
        isEnabled={!session.isLocked}
        onStrokeStart={session.startStroke}
        onStrokeEnd={session.addStroke}
        onStrokeCancel={session.cancelStroke}
        foreground={
          marking ? (
            <LeaderLines bubbles={marking.bubbles} size={size} />
          ) : (
            hasOrderMarks && <StrokeArrows {...orderMarks} />
          )
        }
        animations={
          (marking || playback) && (
            <>
              {marking && (
                <VerdictMark result={marking.verdict.result} rect={marking.mark} size={size} />
              )}
              {playback && <PlaybackLayer key={playback.id} session={session} />}
            </>
          )
        }
      >
        {step !== 3 && (
          <TracingModel
            strokes={kanji.strokes}
            nextStroke={hasOrderMarks ? kanji.strokes[strokes.length] : undefined}
          />
        )}
        {verdict && <ErrorAnnotations kanji={kanji} verdict={verdict} />}
      </WritingCanvas>
      {hasOrderMarks && <StrokeNumbers {...orderMarks} size={size} />}
      {marking && (
        <VerdictOverlay {...marking} playback={playback} onReplay={session.replayError} />
      )}
    </>
  );
}
