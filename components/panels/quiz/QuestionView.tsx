import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { practiceStrings, quizStrings, verdictStrings } from '../../../constants/strings';
import { palettes, spacing } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { useWritingSession } from '../../../hooks/useWritingSession';
import type { Kanji } from '../../../types/kanji';
import { CoachingCard } from '../../domain/coaching/CoachingCard';
import { VerdictCard } from '../../domain/verdict/VerdictCard';
import { Slot } from '../../domain/writing/Slot';
import { WordPrompt } from '../../domain/writing/WordPrompt';
import { type ButtonAction, WritingButtons } from '../../domain/writing/WritingButtons';
import { WritingFrame } from '../../domain/writing/WritingFrame';
import { WritingSquare } from '../../domain/writing/WritingSquare';
import { Card } from '../../ui/Card';
import { FlowerCelebration } from '../flower/FlowerCelebration';
import type { QuizAnswer } from './useQuiz';

interface QuestionViewProps {
  kanji: Kanji;
  isLast: boolean;
  /** Called when the child leaves the verdict. Check has already recorded the attempt. */
  onSubmit: (answer: QuizAnswer) => void;
}

/** Step 3 with one Check and no Show order. One instance serves every question. */
export function QuestionView({ kanji, isLast, onSubmit }: QuestionViewProps): ReactElement {
  const { store } = useAppContext();
  const session = useWritingSession(kanji, 3, { isVerdictFinal: true });
  const { strokes, verdict } = session;
  const [flowerState, setFlowerState] = useState<'none' | 'earned' | 'visible'>('none');

  function checkAnswer(): void {
    const hasFlower = (): boolean => store.getState().progress[kanji.id]?.flower ?? false;
    const hadFlower = hasFlower();
    session.checkInk();
    if (hasFlower() && !hadFlower) setFlowerState('earned');
  }

  function submitAnswer(): void {
    setFlowerState('none');
    if (verdict) onSubmit({ kanji, strokes, verdict });
  }

  const nextAction: ButtonAction = {
    label: isLast ? quizStrings.showResults : quizStrings.nextQuestion,
    icon: 'arrow-forward',
    onPress: submitAnswer,
  };
  const flowerAction: ButtonAction = {
    label: practiceStrings.showFlower,
    icon: 'flower',
    palette: palettes.brand,
    onPress: () => setFlowerState('visible'),
  };

  return (
    <WritingFrame hasSwitcher={false}>
      {(layout) => (
        <>
          <Slot rect={layout.header}>
            <Card style={styles.prompt}>
              <WordPrompt
                kanji={kanji}
                width={layout.header.width - 2 * spacing.lg}
                height={layout.header.height}
              />
            </Card>
          </Slot>
          <Slot rect={layout.square}>
            <WritingSquare session={session} size={layout.square.width} testID="quiz-square" />
          </Slot>
          <Slot rect={layout.coaching}>
            {verdict ? (
              <VerdictCard
                session={session}
                verdict={verdict}
                size={layout.coaching}
                passMessage={flowerState === 'none' ? undefined : verdictStrings.flowerEarned}
              />
            ) : (
              <CoachingCard session={session} size={layout.coaching} />
            )}
          </Slot>
          <Slot rect={layout.buttons}>
            <WritingButtons
              session={session}
              layout={layout}
              hasShowOrder={false}
              onCheck={checkAnswer}
              verdictAction={flowerState === 'none' ? nextAction : flowerAction}
            />
          </Slot>
          {flowerState === 'visible' && (
            <FlowerCelebration
              kanjiId={kanji.id}
              strokes={strokes}
              closeButton={nextAction}
              onClose={submitAnswer}
            />
          )}
        </>
      )}
    </WritingFrame>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 0 },
});
