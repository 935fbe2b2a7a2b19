import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { reportStrings } from '../../../constants/strings';
import { palettes, spacing } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { ALL_KANJI } from '../../../lib/kanji/kanjiData';
import { isDifficultKanji } from '../../../lib/progress/progressRules';
import { KanjiTile } from '../../domain/KanjiTile';
import { EmptyState } from '../../ui/EmptyState';
import { DifficultKanjiCard } from './DifficultKanjiCard';
import { KanjiFilterBar, type ReportFilter } from './KanjiFilterBar';
import { MistakeChart } from './MistakeChart';
import { ProgressTotals } from './ProgressTotals';

const CELL_GAP = spacing.md;
/** In points, the gap included. */
const MIN_CELL_WIDTHS: Record<ReportFilter, number> = { difficult: 330, practised: 84 };

function openKanjiReport(kanjiId: string): void {
  router.navigate({ pathname: '/report/[kanjiId]', params: { kanjiId } });
}

/** Totals and charts above a virtualized grid of kanji. Its first render reads no attempts. */
export function ReportOverview(): ReactElement {
  const progress = useAppStore((state) => state.progress);
  const { width, screenPadding, isNarrow } = useLayoutMode();
  const kanjiByFilter = useMemo(
    () => ({
      difficult: ALL_KANJI.filter(({ id }) => isDifficultKanji(progress[id])),
      practised: ALL_KANJI.filter(({ id }) => progress[id] !== undefined),
    }),
    [progress],
  );
  const [filter, setFilter] = useState<ReportFilter>(
    kanjiByFilter.difficult.length > 0 ? 'difficult' : 'practised',
  );

  const listPadding = screenPadding - CELL_GAP / 2;
  const gridWidth = width - 2 * listPadding;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_CELL_WIDTHS[filter]));

  return (
    <FlashList
      testID="report-list"
      data={kanjiByFilter[filter]}
      numColumns={columnCount}
      keyExtractor={(kanji) => kanji.id}
      getItemType={() => filter}
      // The filters share keys, and the list would scroll to keep a shared kanji where it was.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: listPadding, paddingVertical: spacing.md }}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={[styles.charts, !isNarrow && styles.wideCharts]}>
            <View style={!isNarrow && styles.column}>
              <ProgressTotals progress={progress} />
            </View>
            <View style={!isNarrow && styles.column}>
              <MistakeChart progress={progress} />
            </View>
          </View>
          <KanjiFilterBar kanjiByFilter={kanjiByFilter} filter={filter} onSelect={setFilter} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="happy-outline"
          title={reportStrings.noDifficultTitle}
          message={reportStrings.noDifficultMessage}
          palette={palettes.pass}
        />
      }
      renderItem={({ item: kanji }) => (
        <View style={styles.cell}>
          {filter === 'difficult' ? (
            <DifficultKanjiCard kanji={kanji} onPress={openKanjiReport} />
          ) : (
            <KanjiTile
              kanjiId={kanji.id}
              size={gridWidth / columnCount - CELL_GAP}
              onPress={openKanjiReport}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxl, padding: CELL_GAP / 2 },
  charts: { gap: CELL_GAP },
  wideCharts: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: { flexGrow: 1, padding: CELL_GAP / 2 },
});
