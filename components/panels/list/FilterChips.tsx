import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStrings } from '../../../constants/strings';
import { colors, MIN_TARGET_SIZE, radii, spacing } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { filterKanji, KANJI_FILTERS } from '../../../lib/kanji/filterKanji';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { PressableSurface } from '../../ui/PressableSurface';
import type { ListCriteria } from './useListCriteria';

interface FilterChipsProps {
  criteria: ListCriteria;
  /** The chips share the row's full width. */
  isStretched: boolean;
}

/** Each chip counts the search matches that it would show. */
export function FilterChips({ criteria, isStretched }: FilterChipsProps): ReactElement {
  const progress = useAppStore((state) => state.progress);
  return (
    <View role="radiogroup" aria-label={listStrings.filterControl} style={styles.row}>
      {KANJI_FILTERS.map((filter) => {
        const label = listStrings.filters[filter];
        const kanjiCount = filterKanji(criteria.matches, filter, progress).length;
        const isSelected = filter === criteria.filter;
        return (
          <PressableSurface
            key={filter}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${formatLabel(label)} ${kanjiCount}`}
            onPress={() => criteria.changeFilter(filter)}
            style={[styles.chip, isStretched && styles.stretched, isSelected && styles.selected]}
          >
            <CaptionedLabel
              label={{ ...label, text: `${label.text} ${kanjiCount}` }}
              layout="centred"
              size="small"
              color={isSelected ? colors.textOnAccent : colors.textMuted}
            />
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretched: { flexGrow: 1, paddingHorizontal: 0 },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
});
