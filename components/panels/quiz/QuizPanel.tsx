import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { quizStrings } from '../../../constants/strings';
import { palettes } from '../../../constants/theme';
import { BackToListButton } from '../../ui/BackToListButton';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/StackScreen';
import { QuestionView } from './QuestionView';
import { QuizPosition } from './QuizPosition';
import { ResultSheet } from './ResultSheet';
import { useQuiz } from './useQuiz';

function EmptyQuiz(): ReactElement {
  return (
    <EmptyState
      icon="school-outline"
      title={quizStrings.emptyTitle}
      message={quizStrings.emptyMessage}
      palette={palettes.purple}
    >
      <BackToListButton palette={palettes.purple} />
    </EmptyState>
  );
}

export function QuizPanel(): ReactElement {
  const { questions, answers, submitAnswer, restartQuiz } = useQuiz();
  const remainingCount = questions.length - answers.length;

  return (
    <StackScreen
      title={quizStrings.title}
      exitAction="close"
      accessory={
        remainingCount > 0 && <QuizPosition answers={answers} questionCount={questions.length} />
      }
    >
      <Stack.Screen options={{ gestureEnabled: false }} />
      {questions.length === 0 && <EmptyQuiz />}
      {remainingCount > 0 && (
        <QuestionView
          kanji={questions[answers.length]}
          isLast={remainingCount === 1}
          onSubmit={submitAnswer}
        />
      )}
      {questions.length > 0 && remainingCount === 0 && (
        <ResultSheet answers={answers} onRestart={restartQuiz} />
      )}
    </StackScreen>
  );
}
