import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { verdictStrings } from '../../../constants/strings';
import type { WritingState } from '../../../lib/ink/writingSession';
import type { VerdictLayout } from '../../../lib/layout/verdictLayout';
import type { GradingError, Verdict } from '../../../types/grading';
import { ErrorBubble } from './ErrorBubble';
import { formatErrorLabel } from './verdictText';

interface VerdictOverlayProps extends VerdictLayout, Pick<WritingState, 'playback'> {
  verdict: Verdict;
  onReplay: (error: GradingError) => void;
}

const ANNOUNCED_ERROR_COUNT = 3;

/** Views over the square: the bubbles, and the accessible element of the mark that Skia draws. */
export function VerdictOverlay({
  verdict,
  mark,
  bubbles,
  playback,
  onReplay,
}: VerdictOverlayProps): ReactElement {
  const markLabel = verdictStrings.marks[verdict.result];

  useEffect(() => {
    const errorLabels = verdict.errors.slice(0, ANNOUNCED_ERROR_COUNT).map(formatErrorLabel);
    AccessibilityInfo.announceForAccessibility([markLabel, ...errorLabels].join(', '));
  }, [verdict, markLabel]);

  return (
    <>
      <View accessible role="img" aria-label={markLabel} style={[styles.mark, mark]} />
      {bubbles.map((bubble, index) => (
        <ErrorBubble
          key={index}
          bubble={bubble}
          isDimmed={playback !== null && playback.error !== bubble.error}
          onPress={() => onReplay(bubble.error)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', pointerEvents: 'none' },
});
