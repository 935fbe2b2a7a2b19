import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { practiceStrings } from '../../../constants/strings';
import { MIN_TARGET_SIZE, radii, spacing } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { useSortedKanji } from '../../../hooks/useSortedKanji';
import type { Size } from '../../../lib/layout/rect';
import type { Kanji } from '../../../types/kanji';
import { WordPrompt } from '../../domain/writing/WordPrompt';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { KanjiSummary } from './KanjiSummary';

interface KanjiHeaderProps {
  kanji: Kanji;
  /** Shows the word prompt instead of the character and its facts. */
  isAnswerHidden: boolean;
  /** In points. */
  size: Size;
}

/** The current kanji between arrows to its neighbours in the sort order. */
export function KanjiHeader({ kanji, isAnswerHidden, size }: KanjiHeaderProps): ReactElement {
  const { store, playHaptic } = useAppContext();
  const sortedKanji = useSortedKanji();
  const index = sortedKanji.indexOf(kanji);

  function selectNeighbour(offset: number): void {
    const { practiceView, selectKanji } = store.getState();
    playHaptic('select');
    // Knowledge stays open, so that the child can read through the kanji.
    const view = practiceView === 'knowledge' ? practiceView : undefined;
    selectKanji(sortedKanji[index + offset].id, view);
  }

  const padding = Math.min(spacing.md, (size.height - MIN_TARGET_SIZE) / 2);
  const isCompact = padding < spacing.md;
  const contentWidth = size.width - 2 * (padding + MIN_TARGET_SIZE + Math.max(spacing.xs, padding));

  return (
    <Card style={[styles.card, isCompact && styles.compactCard, { paddingHorizontal: padding }]}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={practiceStrings.previousKanji}
        disabled={index === 0}
        onPress={() => selectNeighbour(-1)}
      />
      <View style={styles.content}>
        {isAnswerHidden ? (
          <WordPrompt kanji={kanji} width={contentWidth} height={size.height} />
        ) : (
          <KanjiSummary kanji={kanji} width={contentWidth} height={size.height - 1.25 * padding} />
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        accessibilityLabel={practiceStrings.nextKanji}
        disabled={index === sortedKanji.length - 1}
        onPress={() => selectNeighbour(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  // Concentric with the round buttons.
  compactCard: { borderRadius: radii.full },
  content: { flex: 1, alignItems: 'center' },
});
