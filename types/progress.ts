import type { AttemptResult, ErrorKind, StrokeError } from './grading';
import type { InkStroke } from './ink';
import type { Step } from './practice';
import type { Strictness } from './settings';

export interface Progress {
  kanjiId: string;
  step1Passed: boolean;
  step2Passed: boolean;
  step3Passed: boolean;
  flower: boolean;
  /** Unix time in milliseconds. */
  lastAttemptAt: number;
  /** Count of all checks, pruned attempts included. */
  attempts: number;
  /** Results of the last five checks, oldest first. */
  recentResults: AttemptResult[];
  /** For each kind, the count of checks that had at least one error of that kind. */
  errorCountsByKind: Partial<Record<ErrorKind, number>>;
}

/** A kanji that has never been checked has no entry. */
export type ProgressByKanjiId = Partial<Record<string, Progress>>;

export interface Attempt {
  id: string;
  kanjiId: string;
  step: Step;
  strokes: InkStroke[];
  result: AttemptResult;
  errors: StrokeError[];
  strictness: Strictness;
  /** Unix time in milliseconds. */
  createdAt: number;
}
