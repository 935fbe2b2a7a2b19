import type { AffineTransform } from './geometry';
import type { InkStroke } from './ink';
import type { Step } from './practice';
import type { GradingSettings } from './settings';
import type { ModelStroke } from './stroke';

export const ERROR_KINDS = [
  'order',
  'direction',
  'shape',
  'ending',
  'overshoot',
  'missing',
  'extra',
  'tooSmall',
] as const;
export type ErrorKind = (typeof ERROR_KINDS)[number];

export type ErrorDetail =
  // shape
  | 'displaced'
  | 'tooShort'
  | 'slanted'
  | 'zigzag'
  | 'cornerExpected'
  | 'cornerUnexpected'
  | 'crossingExpected'
  | 'contactExpected'
  // ending
  | 'stopExpected'
  | 'hookExpected'
  | 'sweepExpected'
  | 'hookUnexpected'
  // overshoot
  | 'pastJunction'
  // missing: the stroke at `modelStrokeIndex` and the one before it were written as one
  | 'joined'
  // extra: part of a model stroke that was written as two
  | 'split';

export const ATTEMPT_RESULTS = ['pass', 'fail'] as const;
export type AttemptResult = (typeof ATTEMPT_RESULTS)[number];

/** The part of an error that is stored with an attempt. */
export interface StrokeError {
  /** 1-based index of the written stroke; of the model stroke for `missing`; 0 for `tooSmall`. */
  strokeIndex: number;
  kind: ErrorKind;
}

export interface GradingError extends StrokeError {
  /** 1-based index of the model stroke to replay. Absent when the error has none. */
  modelStrokeIndex?: number;
  /** Selects a more specific message than the kind's own. */
  detail?: ErrorDetail;
}

export interface GradingInput {
  kanji: { strokes: ModelStroke[] };
  strokes: InkStroke[];
  step: Step;
  settings: GradingSettings;
  /** More strokes may follow: a skipped stroke is an `order` error, and size is not checked. */
  isInProgress?: boolean;
}

export interface Verdict {
  result: AttemptResult;
  errors: GradingError[];
  /** Positions the model on the written character. The identity in Steps 1 and 2. */
  modelToInk: AffineTransform;
}
