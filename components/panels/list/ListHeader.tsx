import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStrings } from '../../../constants/strings';
import { spacing } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import type { ListLayout } from '../../../lib/layout/listLayout';
import { SORT_MODES } from '../../../types/settings';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { FilterChips } from './FilterChips';
import { SearchField } from './SearchField';
import { SummaryCards } from './SummaryCards';
import type { ListCriteria } from './useListCriteria';

const SORT_SEGMENTS = SORT_MODES.map((value) => ({ value, label: listStrings.sortModes[value] }));

interface ListHeaderProps {
  layout: ListLayout;
  criteria: ListCriteria;
}

/** Stays outside the scrolling list, so that new results never remount the search field. */
export function ListHeader({ layout, criteria }: ListHeaderProps): ReactElement {
  const { variant, headerWidth } = layout;
  const { isShort, screenPadding } = useLayoutMode();
  const sortMode = useAppStore((state) => state.settings.sortMode);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const [isEditing, setIsEditing] = useState(false);

  const isPhone = variant === 'narrow' || variant === 'side';
  const isCompact = isPhone || isShort;
  const hasSearchField = !isPhone || isEditing || criteria.query !== '';
  const hasSortControl = !isPhone || !hasSearchField;
  // A small phone has no room for both the cards and a row of results above the keyboard.
  const hasTopCards = variant !== 'side' && (hasSortControl || !isShort);
  const gap = isCompact ? spacing.sm : spacing.md;
  const filterChips = <FilterChips criteria={criteria} isStretched={isPhone} />;

  return (
    <View
      style={[
        isCompact ? styles.compactHeader : styles.header,
        variant === 'side' && styles.sideHeader,
        { width: headerWidth, marginLeft: screenPadding, gap },
      ]}
    >
      {hasTopCards && <SummaryCards variant={variant} gap={gap} />}
      <View style={[styles.controls, { gap }]}>
        {hasSortControl && (
          <SegmentedControl
            segments={SORT_SEGMENTS}
            selectedValue={sortMode}
            onSelect={(value) => updateSettings({ sortMode: value })}
            accessibilityLabel={listStrings.sortControl}
            isCompact={isCompact}
            style={styles.sortControl}
          />
        )}
        {variant === 'wide' && filterChips}
        {hasSearchField ? (
          <SearchField
            query={criteria.query}
            isEditing={isEditing}
            onChangeQuery={criteria.changeQuery}
            onChangeEditing={setIsEditing}
          />
        ) : (
          <IconButton
            icon="search"
            accessibilityLabel={listStrings.search}
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      {variant !== 'wide' && filterChips}
      {/* In landscape the keyboard covers the lower half, so the controls come first. */}
      {variant === 'side' && <SummaryCards variant={variant} gap={gap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  compactHeader: { paddingTop: spacing.md },
  sideHeader: { paddingBottom: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center' },
  sortControl: { flex: 1 },
});
