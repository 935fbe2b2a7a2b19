import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import type { LayoutMode } from '../../../types/layout';
import type { Step } from '../../../types/practice';
import type { Attempt } from '../../../types/progress';
import { CorrectOrderCard } from './CorrectOrderCard';
import { ReplayCard } from './ReplayCard';
import { StepAttemptsCard } from './StepAttemptsCard';

interface AttemptBrowserProps {
  /** At least one attempt, oldest first within each step. */
  attempts: Attempt[];
}

const PANE_GAP = spacing.lg;
/** Height of the top bar and of the text around the replay's two squares, in points. */
const REPLAY_TEXT_HEIGHT = 200;
const MIN_REPLAY_WIDTH = 330;
/** Steps build their thumbnails one after another, so that none delays the replay's first frame. */
const DRAW_INTERVAL_MS = 100;
/** Later steps hold the recent work, so they come first. */
const LISTED_STEPS: Step[] = [3, 2, 1];

/** The latest fail is what an adult looks for. Without one, the latest attempt. */
function findInitialAttempt(attempts: Attempt[]): Attempt {
  const newestFirst = [...attempts].sort((first, second) => second.createdAt - first.createdAt);
  return newestFirst.find(({ result }) => result === 'fail') ?? newestFirst[0];
}

function getPaneWidths(layoutMode: LayoutMode): { replayWidth: number; historyWidth: number } {
  const { width, height, screenPadding, isLandscape } = layoutMode;
  const contentWidth = width - 2 * screenPadding;
  if (!isLandscape) return { replayWidth: contentWidth, historyWidth: contentWidth };
  const fittedWidth = Math.min(0.62 * contentWidth, 2 * (height - REPLAY_TEXT_HEIGHT));
  const replayWidth = Math.round(Math.max(MIN_REPLAY_WIDTH, fittedWidth));
  return { replayWidth, historyWidth: contentWidth - replayWidth - PANE_GAP };
}

/** The replay of one attempt, which stays in view while the thumbnails scroll. */
export function AttemptBrowser({ attempts }: AttemptBrowserProps): ReactElement {
  const layoutMode = useLayoutMode();
  const { replayWidth, historyWidth } = getPaneWidths(layoutMode);
  const [selectedAttempt, setSelectedAttempt] = useState(() => findInitialAttempt(attempts));
  const [playCount, setPlayCount] = useState(0);
  const attemptsByStep = useMemo(
    () => LISTED_STEPS.map((step) => attempts.filter((attempt) => attempt.step === step).reverse()),
    [attempts],
  );

  function playAttempt(attempt: Attempt): void {
    setSelectedAttempt(attempt);
    setPlayCount((count) => count + 1);
  }

  return (
    <View
      style={[
        styles.fill,
        layoutMode.isLandscape && styles.row,
        { paddingHorizontal: layoutMode.screenPadding - PANE_GAP / 2 },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.replayPane}
        contentContainerStyle={styles.paneContent}
      >
        <ReplayCard
          attempt={selectedAttempt}
          width={replayWidth}
          playCount={playCount}
          onReplay={() => playAttempt(selectedAttempt)}
        />
        {layoutMode.isLandscape && !layoutMode.isShort && (
          <CorrectOrderCard kanjiId={selectedAttempt.kanjiId} width={replayWidth} />
        )}
      </ScrollView>
      <ScrollView
        style={styles.fill}
        contentContainerStyle={[styles.paneContent, !layoutMode.isLandscape && styles.lowerContent]}
      >
        {LISTED_STEPS.map((step, index) => (
          <StepAttemptsCard
            key={step}
            step={step}
            attempts={attemptsByStep[index]}
            width={historyWidth}
            drawDelayMs={(index + 1) * DRAW_INTERVAL_MS}
            selectedAttempt={selectedAttempt}
            onSelect={playAttempt}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  replayPane: { flexGrow: 0 },
  paneContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: PANE_GAP / 2,
    paddingVertical: spacing.md,
  },
  lowerContent: { paddingTop: 0 },
});
