import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listStrings } from '../../../constants/strings';
import { colors, palettes, spacing } from '../../../constants/theme';
import type { KanjiFilter } from '../../../lib/kanji/filterKanji';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { EmptyState } from '../../ui/EmptyState';
import { IconBadge } from '../../ui/IconBadge';

const FILTER_APPEARANCES = {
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
  const button = <Button label={listStrings.showAll} onPress={onShowAll} style={styles.button} />;
  return (
    <ScrollView
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {filter === 'all' ? (
        // Short and at the top, because the keyboard is usually open.
        <View aria-live="polite" style={styles.noMatch}>
          <View style={styles.titleRow}>
            <IconBadge icon="search" palette={palettes.blue} />
            <CaptionedLabel label={listStrings.noMatch} size="subtitle" isHeading />
          </View>
          <AppText color={colors.textMuted} isCentred>
            {notice ?? listStrings.noMatchAdvice}
          </AppText>
          {button}
        </View>
      ) : (
        <EmptyState {...FILTER_APPEARANCES[filter]} {...listStrings.emptyFilters[filter]}>
          {button}
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1 },
  noMatch: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.lg,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
});
