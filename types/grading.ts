import type { AffineTransform } from './geometry';
import type { InkStroke } from './ink';
import type { Kanji } from './kanji';
import type { Step } from './practice';
import type { GradingSettings } from './settings';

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
  | 'zigzag'
  | 'cornerExpected'
  | 'crossingExpected'
  // ending
  | 'stopExpected'
  | 'hookExpected'
  | 'sweepExpected'
  | 'hookUnexpected'
  // overshoot
  | 'pastJunction'
  // missing: written as one with the previous model stroke
  | 'joined'
  // extra: the second half of one model stroke
  | 'split';

export type AttemptResult = 'pass' | 'fail';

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
  kanji: Pick<Kanji, 'strokes'>;
  strokes: InkStroke[];
  step: Step;
  settings: GradingSettings;
}

export interface Verdict {
  result: AttemptResult;
  errors: GradingError[];
  /** Positions the model on the written character. The identity in Steps 1 and 2. */
  modelToInk: AffineTransform;
}
