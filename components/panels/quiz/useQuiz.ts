import { useState } from 'react';

import { useAppContext } from '../../../hooks/AppProvider';
import { getKanji } from '../../../lib/kanji/kanjiData';
import { selectQuizKanji } from '../../../lib/progress/selectQuizKanji';
import type { Verdict } from '../../../types/grading';
import type { InkStroke } from '../../../types/ink';
import type { Kanji } from '../../../types/kanji';

export interface QuizAnswer {
  kanji: Kanji;
  strokes: InkStroke[];
  verdict: Verdict;
}

interface Quiz {
  /** Fixed when the quiz starts, although each answer changes the progress that selected them. */
  questions: Kanji[];
  /** The answers to the questions before the current one. */
  answers: QuizAnswer[];
  submitAnswer: (answer: QuizAnswer) => void;
  restartQuiz: () => void;
}

export function useQuiz(): Quiz {
  const { store } = useAppContext();
  const selectQuestions = (): Kanji[] => selectQuizKanji(store.getState().progress).map(getKanji);
  const [questions, setQuestions] = useState(selectQuestions);
  const [answers, setAnswers] = useState<QuizAnswer[]>([]);

  return {
    questions,
    answers,
    submitAnswer: (answer) => setAnswers([...answers, answer]),
    restartQuiz: () => {
      setQuestions(selectQuestions());
      setAnswers([]);
    },
  };
}
