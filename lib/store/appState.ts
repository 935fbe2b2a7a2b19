import type { StrokeError } from '../../types/grading';
import type { PracticeView, Step } from '../../types/practice';
import type { Attempt, ProgressByKanjiId } from '../../types/progress';
import type { Settings } from '../../types/settings';

export type NewAttempt = Pick<Attempt, 'kanjiId' | 'step' | 'strokes' | 'result' | 'errors'>;

export interface AppState {
  /** With `unavailable`, the app runs in memory and shows the storage banner. */
  storageStatus: 'loading' | 'ready' | 'unavailable';
  /** True from a write's second failure until the toast is dismissed. */
  hasWriteFailure: boolean;
  settings: Settings;
  progress: ProgressByKanjiId;
  /** Before any selection: the last practised kanji, else the first in the sort order. */
  currentKanjiId: string;
  practiceView: PracticeView;
  /** The kanji whose flower was just earned, until List has animated it. */
  newFlowerKanjiId: string | null;
  /** Disables swiping between tabs. */
  isPagerLocked: boolean;
  /** Resets since launch. A screen discards its own state when this changes. */
  resetCount: number;

  /** Reads settings and progress. Never rejects. */
  hydrateStore(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
  /** Sets the current kanji. `view` defaults to its first unpassed step, or Step 1. */
  selectKanji(kanjiId: string, view?: PracticeView): void;
  setPracticeView(view: PracticeView): void;
  /** Updates `progress` synchronously, then writes progress and the attempt. */
  recordAttempt(attempt: NewAttempt): void;
  /** Writes what failed writes left unsaved. With nothing unsaved it makes no storage call. */
  saveChanges(): void;
  /** Resolves to at most 20 attempts, oldest first. Rejects when the read fails. */
  loadAttempts(kanjiId: string, step: Step): Promise<Attempt[]>;
  /** Like `loadAttempts`, but resolves to each attempt's errors and decodes no strokes. */
  loadErrorLists(kanjiId: string, step: Step): Promise<StrokeError[][]>;
  /** Removes all progress and attempts. Resolves to false, with no change, on a failure. */
  resetProgress(): Promise<boolean>;
  dismissWriteFailure(): void;
  clearNewFlower(): void;
  setPagerLocked(isLocked: boolean): void;
}
