import type { ReactElement } from 'react';

import { useWritingSession } from '../../../hooks/useWritingSession';
import type { WritingLayout } from '../../../lib/layout/writingLayout';
import type { Kanji } from '../../../types/kanji';
import type { Step } from '../../../types/practice';
import { CoachingCard } from '../../domain/coaching/CoachingCard';
import { VerdictCard } from '../../domain/verdict/VerdictCard';
import { Slot } from '../../domain/writing/Slot';
import { WritingButtons } from '../../domain/writing/WritingButtons';
import { WritingSquare } from '../../domain/writing/WritingSquare';
import { FlowerCelebration } from '../flower/FlowerCelebration';
import { StepTrack } from './StepTrack';
import { usePagerLock } from './usePagerLock';
import { useStepFlow } from './useStepFlow';

interface StepViewProps {
  kanji: Kanji;
  step: Step;
  layout: WritingLayout;
}

/** Steps 1–3. One instance serves every kanji and step, so that the canvas stays mounted. */
export function StepView({ kanji, step, layout }: StepViewProps): ReactElement {
  const session = useWritingSession(kanji, step);
  const { strokes, verdict } = session;
  const { checkInk, verdictAction, passMessage, flower, closeFlower } = useStepFlow(session);
  const handleTouchChange = usePagerLock(strokes.length > 0 && !verdict);

  return (
    <>
      <Slot rect={layout.square}>
        <WritingSquare
          session={session}
          size={layout.square.width}
          onTouchChange={handleTouchChange}
        />
      </Slot>
      <Slot rect={layout.coaching}>
        {verdict ? (
          <VerdictCard
            session={session}
            verdict={verdict}
            size={layout.coaching}
            passMessage={passMessage}
            passFooter={<StepTrack kanjiId={kanji.id} />}
          />
        ) : (
          <CoachingCard session={session} size={layout.coaching} />
        )}
      </Slot>
      <Slot rect={layout.buttons}>
        <WritingButtons
          session={session}
          layout={layout}
          verdictAction={verdictAction}
          hasShowOrder
          onCheck={checkInk}
        />
      </Slot>
      {flower?.isVisible && (
        <FlowerCelebration
          kanjiId={flower.kanjiId}
          strokes={flower.strokes}
          onClose={closeFlower}
        />
      )}
    </>
  );
}
