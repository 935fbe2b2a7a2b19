import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStrings } from '../../../constants/strings';
import { colors, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import type { HeaderItem } from './gridItems';

/** In points. Holds the title at the largest font scale. */
export const SECTION_HEADER_HEIGHT = 44;

interface SectionHeaderProps {
  header: HeaderItem;
  paddingLeft: number;
  /** FlashList draws the sticky header as a second copy, which screen readers skip. */
  isStickyCopy: boolean;
}

export function SectionHeader({
  header,
  paddingLeft,
  isStickyCopy,
}: SectionHeaderProps): ReactElement {
  return (
    <View aria-hidden={isStickyCopy} style={[styles.header, { paddingLeft }]}>
      <View style={styles.textRow}>
        <AppText role="heading" size="subtitle" font="bold">
          {header.title}
        </AppText>
        <AppText size="small" color={colors.textMuted}>
          {listStrings.formatKanjiCount(header.kanjiCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SECTION_HEADER_HEIGHT,
    justifyContent: 'center',
    paddingTop: 6,
    backgroundColor: colors.background,
  },
  textRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
