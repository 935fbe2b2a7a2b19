import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStrings } from '../../../constants/strings';
import { palettes } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSortedKanji } from '../../../hooks/useSortedKanji';
import { findNextWithoutFlower } from '../../../lib/kanji/filterKanji';
import type { ListLayout } from '../../../lib/layout/listLayout';
import { countFlowers, findFirstUnpassedStep } from '../../../lib/progress/progressRules';
import { ActionCard, type ActionCardSize } from './ActionCard';
import { FlowerCounter } from './FlowerCounter';
import { useOpenPractice } from './useOpenPractice';

const CARD_SIZES = { wide: 'large', medium: 'regular', narrow: 'small', side: 'small' } as const;

interface SummaryCardsProps {
  variant: ListLayout['variant'];
  /** Space between cards, in points. */
  gap: number;
}

/** The flower counter, and the cards that lead to Practice and to the review quiz. */
export function SummaryCards({ variant, gap }: SummaryCardsProps): ReactElement {
  const flowerCount = useAppStore((state) => countFlowers(state.progress));
  const size = CARD_SIZES[variant];
  const isStretched = variant === 'side';

  return (
    <View style={[isStretched ? styles.fill : styles.row, { gap }]}>
      <FlowerCounter flowerCount={flowerCount} isCompact={size === 'small'} />
      <View style={[styles.row, isStretched && styles.fill, { gap }]}>
        <ContinueCard size={size} isStretched={isStretched} />
        {flowerCount > 0 && (
          <ActionCard
            symbol={{ icon: 'school-outline' }}
            label={listStrings.review}
            description={listStrings.reviewDescription}
            palette={palettes.purple}
            size={size}
            isStretched={isStretched}
            onPress={() => router.navigate('/quiz')}
          />
        )}
      </View>
    </View>
  );
}

/** Leads to the current kanji or, once that has its flower, to the next one without. */
function ContinueCard(props: { size: ActionCardSize; isStretched: boolean }): ReactElement | null {
  const progress = useAppStore((state) => state.progress);
  const currentKanjiId = useAppStore((state) => state.currentKanjiId);
  const sortedKanji = useSortedKanji();
  const openPractice = useOpenPractice();

  const kanji = findNextWithoutFlower(sortedKanji, currentKanjiId, progress);
  if (!kanji) return null;

  const hasStarted = Object.keys(progress).length > 0;
  const continueLabel = kanji.id === currentKanjiId ? listStrings.resume : listStrings.next;
  return (
    <ActionCard
      symbol={{ kanjiId: kanji.id }}
      label={hasStarted ? continueLabel : listStrings.start}
      description={listStrings.stepDescriptions[findFirstUnpassedStep(progress[kanji.id]) ?? 1]}
      palette={palettes.brand}
      isPrimary
      onPress={() => openPractice(kanji.id)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
