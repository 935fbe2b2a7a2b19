import { errorKindLabels, verdictStrings } from '../../../constants/strings';
import type { GradingError, Verdict } from '../../../types/grading';
import { formatLabel } from '../../ui/CaptionedLabel';

export interface VerdictSummary {
  title: string;
  message: string;
}

/** Returns the stroke's number and the reason, as an accessible name. */
export function formatErrorLabel({ kind, strokeIndex }: GradingError): string {
  const reason = formatLabel(errorKindLabels[kind]);
  return kind === 'tooSmall' ? reason : verdictStrings.formatErrorLabel(strokeIndex, reason);
}

/** A × leads with what was right. `strokeCount` is the model's. */
export function summarizeFailure({ errors }: Verdict, strokeCount: number): VerdictSummary {
  const { nearMissTitle, failTitle } = verdictStrings;
  if (errors.some(({ kind }) => kind === 'tooSmall')) {
    return { title: failTitle, message: verdictStrings.tooSmallSummary };
  }
  const title = errors.length <= strokeCount / 2 ? nearMissTitle : failTitle;
  const correctCount = strokeCount - errors.filter(({ kind }) => kind !== 'extra').length;
  if (correctCount <= 0) return { title, message: verdictStrings.noCorrectStrokeSummary };
  return correctCount === strokeCount
    ? { title, message: verdictStrings.formatExtraCount(errors.length) }
    : { title, message: verdictStrings.formatCorrectCount(strokeCount, correctCount) };
}
