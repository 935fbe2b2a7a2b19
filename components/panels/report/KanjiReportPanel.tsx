import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { reportStrings } from '../../../constants/strings';
import { MIN_TARGET_SIZE, palettes } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { useDismissToPractice } from '../../../hooks/useDismissToPractice';
import { findKanji } from '../../../lib/kanji/kanjiData';
import { STEPS } from '../../../types/practice';
import { Button } from '../../ui/Button';
import { formatLabel } from '../../ui/CaptionedLabel';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/StackScreen';
import { LinkRedirect } from '../shell/LinkRedirect';
import { AttemptBrowser } from './AttemptBrowser';
import { useLoadState } from './useLoadState';

function StoredAttempts({ kanjiId }: { kanjiId: string }): ReactElement {
  const loadAttempts = useAppStore((state) => state.loadAttempts);
  const loadAllSteps = useCallback(
    async () => (await Promise.all(STEPS.map((step) => loadAttempts(kanjiId, step)))).flat(),
    [kanjiId, loadAttempts],
  );
  const state = useLoadState(loadAllSteps);

  if (state.status === 'loading') {
    return (
      <ActivityIndicator
        size="large"
        color={palettes.blue.accent}
        aria-label={formatLabel(reportStrings.loading)}
        style={styles.indicator}
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={reportStrings.readFailureTitle}
        message={reportStrings.readFailureMessage}
        palette={palettes.amber}
      >
        <Button label={reportStrings.retry} icon="refresh" size="large" onPress={state.retryLoad} />
      </EmptyState>
    );
  }
  if (state.value.length === 0) {
    return (
      <EmptyState
        icon="brush-outline"
        title={reportStrings.emptyTitle}
        message={reportStrings.emptyMessage}
        palette={palettes.blue}
      />
    );
  }
  return <AttemptBrowser attempts={state.value} />;
}

/** The stored attempts of the route's kanji. An unknown kanji leads to List. */
export function KanjiReportPanel(): ReactElement {
  const { kanjiId } = useLocalSearchParams<{ kanjiId: string }>();
  const dismissToPractice = useDismissToPractice();
  if (!findKanji(kanjiId)) return <LinkRedirect />;

  return (
    <StackScreen
      title={reportStrings.formatKanjiTitle(kanjiId)}
      accessory={
        <Button
          label={reportStrings.practise}
          onPress={() => dismissToPractice(kanjiId)}
          style={styles.practiseButton}
        />
      }
    >
      <StoredAttempts kanjiId={kanjiId} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
  practiseButton: { minHeight: MIN_TARGET_SIZE },
});
