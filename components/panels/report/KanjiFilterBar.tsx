import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reportStrings } from '../../../constants/strings';
import { colors, spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import type { Kanji } from '../../../types/kanji';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';

export type ReportFilter = 'difficult' | 'practised';

interface KanjiFilterBarProps {
  kanjiByFilter: Record<ReportFilter, Kanji[]>;
  filter: ReportFilter;
  onSelect: (filter: ReportFilter) => void;
}

export function KanjiFilterBar({
  kanjiByFilter: { difficult, practised },
  filter,
  onSelect,
}: KanjiFilterBarProps): ReactElement {
  const { isNarrow } = useLayoutMode();
  return (
    <View style={[styles.bar, !isNarrow && styles.wideBar]}>
      <View style={styles.heading}>
        <CaptionedLabel
          label={reportStrings.kanjiRecords}
          layout="inline"
          size="subtitle"
          isHeading
        />
        <AppText size="small" color={colors.textMuted}>
          {reportStrings.filterDescriptions[filter]}
        </AppText>
      </View>
      <SegmentedControl
        segments={[
          { value: 'difficult', label: reportStrings.formatDifficultFilter(difficult.length) },
          { value: 'practised', label: reportStrings.formatPractisedFilter(practised.length) },
        ]}
        selectedValue={filter}
        onSelect={onSelect}
        accessibilityLabel={formatLabel(reportStrings.kanjiRecords)}
        style={!isNarrow && styles.wideControl}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md },
  wideBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  heading: { flexShrink: 1 },
  wideControl: { width: 320 },
});
