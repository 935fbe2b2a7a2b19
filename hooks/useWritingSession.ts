import { useMemo, useReducer } from 'react';

import { gradeAttempt } from '../lib/grading/gradeAttempt';
import {
  INITIAL_WRITING_STATE,
  reduceWritingState,
  type WritingState,
} from '../lib/ink/writingSession';
import type { GradingError, Verdict } from '../types/grading';
import type { InkStroke } from '../types/ink';
import type { Kanji } from '../types/kanji';
import type { Step } from '../types/practice';
import { useAppContext } from './AppProvider';
import { useAppStore } from './useAppStore';
import { useChangeDuringRender } from './useChangeDuringRender';

interface WritingActions {
  startStroke: () => void;
  addStroke: (stroke: InkStroke) => void;
  cancelStroke: () => void;
  undoStroke: () => void;
  clearInk: () => void;
  showOrder: () => void;
  replayError: (error: GradingError) => void;
  stopPlayback: () => void;
}

export interface WritingSession extends WritingState, WritingActions {
  kanji: Kanji;
  step: Step;
  /** True while a final verdict shows: the ink cannot be edited. */
  isLocked: boolean;
  /** Grades the ink, records the attempt, plays the haptic and shows the verdict. */
  checkInk: () => Verdict;
}

interface WritingSessionOptions {
  /** Allows one Check for each kanji. */
  isVerdictFinal?: boolean;
}

/** A touch that began before Check can still report its stroke after the square is locked. */
const LOCKED_ACTIONS: Partial<WritingActions> = { startStroke: () => {}, addStroke: () => {} };

/** The ink and verdict of one square. Another `kanji` or `step`, or a progress reset, clears them. */
export function useWritingSession(
  kanji: Kanji,
  step: Step,
  { isVerdictFinal = false }: WritingSessionOptions = {},
): WritingSession {
  const { store, playHaptic } = useAppContext();
  const settings = useAppStore((state) => state.settings);
  const resetCount = useAppStore((state) => state.resetCount);
  const [state, dispatch] = useReducer(reduceWritingState, INITIAL_WRITING_STATE);

  useChangeDuringRender(`${kanji.id}:${step}:${resetCount}`, () => dispatch({ type: 'reset' }));
  useChangeDuringRender(settings, () => dispatch({ type: 'dismissVerdict' }));

  const actions = useMemo<WritingActions>(
    () => ({
      startStroke: () => dispatch({ type: 'startStroke' }),
      addStroke: (stroke) => dispatch({ type: 'addStroke', stroke }),
      cancelStroke: () => dispatch({ type: 'cancelStroke' }),
      undoStroke: () => dispatch({ type: 'undoStroke' }),
      clearInk: () => dispatch({ type: 'clearInk' }),
      showOrder: () => dispatch({ type: 'startPlayback' }),
      replayError: (error) => dispatch({ type: 'startPlayback', error }),
      stopPlayback: () => dispatch({ type: 'stopPlayback' }),
    }),
    [],
  );

  function checkInk(): Verdict {
    const { strokes } = state;
    const verdict = gradeAttempt({ kanji, strokes, step, settings });
    const { result, errors } = verdict;
    store.getState().recordAttempt({ kanjiId: kanji.id, step, strokes, result, errors });
    dispatch({ type: 'showVerdict', verdict });
    playHaptic(result);
    return verdict;
  }

  const isLocked = isVerdictFinal && state.verdict !== null;
  return { ...state, ...actions, ...(isLocked && LOCKED_ACTIONS), kanji, step, isLocked, checkInk };
}
