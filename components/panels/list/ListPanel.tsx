import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { ALL_KANJI } from '../../../lib/kanji/kanjiData';
import { isBlankQuery } from '../../../lib/kanji/searchKanji';
import { getListLayout } from '../../../lib/layout/listLayout';
import { countFlowers } from '../../../lib/progress/progressRules';
import { describeOutsideGrade } from './describeOutsideGrade';
import { buildSearchResultItems, buildSectionItems } from './gridItems';
import { KanjiGrid } from './KanjiGrid';
import { ListEmptyState } from './ListEmptyState';
import { ListHeader } from './ListHeader';
import { useListCriteria } from './useListCriteria';

export function ListPanel(): ReactElement {
  const { width, height, screenPadding } = useLayoutMode();
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => getListLayout({ width, height, screenPadding, fontScale }),
    [width, height, screenPadding, fontScale],
  );
  const sortMode = useAppStore((state) => state.settings.sortMode);
  const isComplete = useAppStore((state) => countFlowers(state.progress) === ALL_KANJI.length);
  const criteria = useListCriteria();
  const { query, filter, visibleKanji } = criteria;
  const { columnCount } = layout.grid;
  const items = useMemo(
    () =>
      isBlankQuery(query)
        ? buildSectionItems(visibleKanji, sortMode, columnCount)
        : buildSearchResultItems(visibleKanji, columnCount),
    [query, visibleKanji, sortMode, columnCount],
  );
  const notice = describeOutsideGrade(query);

  return (
    <View style={[styles.panel, layout.variant === 'side' && styles.sideBySide]}>
      <ListHeader layout={layout} criteria={criteria} />
      {visibleKanji.length > 0 ? (
        // New criteria start at the top. A change of progress keeps the scroll offset.
        <KanjiGrid
          key={`${sortMode}:${filter}:${query}`}
          items={items}
          layout={layout.grid}
          hasCompletionCard={isComplete && visibleKanji.length === ALL_KANJI.length}
          notice={notice}
        />
      ) : (
        <ListEmptyState
          filter={criteria.matches.length > 0 ? filter : 'all'}
          notice={notice}
          onShowAll={() => criteria.changeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
