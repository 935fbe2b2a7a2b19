import { errorKindLabels, verdictStrings } from '../../../constants/strings';
import { palettes } from '../../../constants/theme';
import type { WritingSession } from '../../../hooks/useWritingSession';
import { describeError } from '../../../lib/grading/describeError';
import { formatLabel } from '../../ui/CaptionedLabel';
import { Icon } from '../../ui/Icon';
import type { Advice } from './AdviceRow';
import { ErrorNumber } from './ErrorNumber';
import { formatErrorLabel } from './verdictText';

/** The demonstration is offered from this many failed checks in a row. */
const DEMONSTRATION_FAIL_COUNT = 3;

/** Returns a row for each error of the verdict, after the demonstration when that is offered. */
export function listAdvice(session: WritingSession): Advice[] {
  const { verdict, playback } = session;
  const errorAdvice = (verdict?.errors ?? []).map((error): Advice => ({
    badge: <ErrorNumber error={error} />,
    title: errorKindLabels[error.kind],
    message: describeError(error),
    accessibilityLabel: `${formatErrorLabel(error)}: ${describeError(error)}`,
    palette: palettes.fail,
    isPlaying: playback?.error === error,
    onPress: () => session.replayError(error),
  }));
  if (session.consecutiveFailCount < DEMONSTRATION_FAIL_COUNT) return errorAdvice;

  const demonstration: Advice = {
    badge: <Icon name="eye" size={28} color={palettes.amber.accent} />,
    title: verdictStrings.demonstration,
    message: verdictStrings.demonstrationMessage,
    accessibilityLabel: formatLabel(verdictStrings.demonstration),
    palette: palettes.amber,
    isPlaying: false,
    onPress: session.showOrder,
  };
  return [demonstration, ...errorAdvice];
}
