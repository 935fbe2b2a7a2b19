import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { listStrings } from '../../../constants/strings/list';
import { palettes, spacing } from '../../../constants/theme';
import type { KanjiFilter } from '../../../lib/kanji/filterKanji';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

const APPEARANCES = {
  all: { icon: 'search', palette: palettes.blue },
  noFlower: { icon: 'trophy-outline', palette: palettes.brand },
  difficult: { icon: 'happy-outline', palette: palettes.teal },
} as const;

interface ListEmptyStateProps {
  /** The filter that left no kanji, or `all` when the query matched none. */
  filter: KanjiFilter;
  /** Explains why the query matched nothing, in place of the general advice. */
  notice?: string;
  onShowAll: () => void;
}

export function ListEmptyState({ filter, notice, onShowAll }: ListEmptyStateProps): ReactElement {
  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      <EmptyState
        {...APPEARANCES[filter]}
        title={listStrings.emptyTitles[filter]}
        message={filter === 'all' && notice ? notice : listStrings.emptyMessages[filter]}
      >
        <Button label={listStrings.showAll} onPress={onShowAll} style={styles.button} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  // The height limit keeps the message near the top, above an open keyboard.
  content: { flexGrow: 1, maxHeight: 380 },
  button: { paddingHorizontal: spacing.xxl },
});
