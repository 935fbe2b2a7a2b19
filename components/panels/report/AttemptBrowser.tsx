import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { type LayoutMode, useLayoutMode } from '../../../hooks/useLayoutMode';
import { STEPS } from '../../../types/practice';
import type { Attempt } from '../../../types/progress';
import { ReplayCard } from './ReplayCard';
import { StepAttemptsCard } from './StepAttemptsCard';

interface AttemptBrowserProps {
  /** At least one attempt, oldest first within each step. */
  attempts: Attempt[];
}

const PANE_GAP = spacing.lg;

/** The latest fail is what an adult looks for. Without one, the latest attempt. */
function findInitialAttempt(attempts: Attempt[]): Attempt {
  const newestFirst = [...attempts].sort((first, second) => second.createdAt - first.createdAt);
  return newestFirst.find(({ result }) => result === 'fail') ?? newestFirst[0];
}

function getPaneWidths(layoutMode: LayoutMode): { replayWidth: number; historyWidth: number } {
  const { width, height, screenPadding, isLandscape } = layoutMode;
  const contentWidth = width - 2 * screenPadding;
  if (!isLandscape) return { replayWidth: contentWidth, historyWidth: contentWidth };
  const replayWidth = Math.round(Math.min(0.62 * contentWidth, height));
  return { replayWidth, historyWidth: contentWidth - replayWidth - PANE_GAP };
}

/** The replay of one attempt, which stays in view while the thumbnails scroll. */
export function AttemptBrowser({ attempts }: AttemptBrowserProps): ReactElement {
  const layoutMode = useLayoutMode();
  const { replayWidth, historyWidth } = getPaneWidths(layoutMode);
  const [selectedAttempt, setSelectedAttempt] = useState(() => findInitialAttempt(attempts));
  const [playCount, setPlayCount] = useState(0);
  const attemptsByStep = useMemo(
    () => STEPS.map((step) => attempts.filter((attempt) => attempt.step === step).reverse()),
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
      </ScrollView>
      <ScrollView
        style={styles.fill}
        contentContainerStyle={[styles.paneContent, !layoutMode.isLandscape && styles.lowerContent]}
      >
        {STEPS.map((step) => (
          <StepAttemptsCard
            key={step}
            step={step}
            attempts={attemptsByStep[step - 1]}
            width={historyWidth}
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
  paneContent: { gap: spacing.md, paddingHorizontal: PANE_GAP / 2, paddingVertical: spacing.md },
  lowerContent: { paddingTop: 0 },
});
