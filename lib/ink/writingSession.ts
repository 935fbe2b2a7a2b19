import type { GradingError, Verdict } from '../../types/grading';
import type { InkStroke } from '../../types/ink';

export const MAX_STROKE_COUNT = 60;

/** Why the latest stroke left no ink. */
type CaptureNotice = 'secondTouch' | 'strokeLimit';

export interface WritingState {
  strokes: InkStroke[];
  verdict: Verdict | null;
  /** `error` is the one being replayed; without it the whole stroke order plays. */
  playback: { id: number; error?: GradingError } | null;
  notice: CaptureNotice | null;
  /** Failed checks since the last pass or demonstration. */
  consecutiveFailCount: number;
}

export type WritingAction =
  | { type: 'startStroke' | 'cancelStroke' | 'undoStroke' | 'clearInk' }
  | { type: 'dismissVerdict' | 'stopPlayback' | 'reset' }
  | { type: 'addStroke'; stroke: InkStroke }
  | { type: 'showVerdict'; verdict: Verdict }
  | { type: 'startPlayback'; error?: GradingError };

export const INITIAL_WRITING_STATE: WritingState = {
  strokes: [],
  verdict: null,
  playback: null,
  notice: null,
  consecutiveFailCount: 0,
};

const NO_FEEDBACK = { verdict: null, playback: null, notice: null };

export function reduceWritingState(state: WritingState, action: WritingAction): WritingState {
  switch (action.type) {
    case 'startStroke':
    case 'dismissVerdict':
      // The same object keeps React from rendering under the pen.
      return state.verdict || state.playback ? { ...state, ...NO_FEEDBACK } : state;
    case 'addStroke':
      return state.strokes.length < MAX_STROKE_COUNT
        ? { ...state, ...NO_FEEDBACK, strokes: [...state.strokes, action.stroke] }
        : { ...state, ...NO_FEEDBACK, notice: 'strokeLimit' };
    case 'cancelStroke':
      return { ...state, notice: 'secondTouch' };
    case 'undoStroke':
      return { ...state, ...NO_FEEDBACK, strokes: state.strokes.slice(0, -1) };
    case 'clearInk':
      return { ...state, ...NO_FEEDBACK, strokes: [] };
    case 'showVerdict':
      return {
        ...state,
        ...NO_FEEDBACK,
        verdict: action.verdict,
        consecutiveFailCount: action.verdict.result === 'fail' ? state.consecutiveFailCount + 1 : 0,
      };
    case 'startPlayback':
      return {
        ...state,
        notice: null,
        playback: { id: (state.playback?.id ?? 0) + 1, error: action.error },
        consecutiveFailCount: action.error ? state.consecutiveFailCount : 0,
      };
    case 'stopPlayback':
      return { ...state, playback: null };
    case 'reset':
      return INITIAL_WRITING_STATE;
  }
}
