import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { verdictStrings } from '../../../constants/strings/practice';
import { colors, MIN_TARGET_SIZE, palettes, radii, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { AdviceRow } from './AdviceRow';
import { GlyphComparison } from './GlyphComparison';
import type { VerdictViewProps } from './VerdictDetails';
import { VerdictHeading } from './VerdictHeading';

const PADDING = 6;
const MAX_COMPARISON_FRACTION = 0.38;
const MIN_REGULAR_HEADING_HEIGHT = 58;

/** The verdict in one row: a page for each piece of advice, then the comparison. */
export function VerdictPager({
  session,
  heading,
  adviceList,
  size: { width, height },
}: VerdictViewProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const playingIndex = adviceList.findIndex(({ isPlaying }) => isPlaying);
  if (playingIndex >= 0 && playingIndex !== selectedIndex) setSelectedIndex(playingIndex);
  const pageCount = adviceList.length + 1;
  const pageIndex = selectedIndex % pageCount;
  const pageWidth = pageCount > 1 ? width - MIN_TARGET_SIZE - PADDING : width;

  function showNextPage(): void {
    session.stopPlayback();
    setSelectedIndex(pageIndex + 1);
  }

  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {pageIndex < adviceList.length ? (
          <AdviceRow advice={adviceList[pageIndex]} height={height} />
        ) : (
          <View
            style={[styles.summary, { height, backgroundColor: palettes[heading.result].tint }]}
          >
            <View style={styles.fill}>
              <VerdictHeading
                {...heading}
                size={height >= MIN_REGULAR_HEADING_HEIGHT ? 'regular' : 'compact'}
              />
            </View>
            <GlyphComparison
              session={session}
              width={MAX_COMPARISON_FRACTION * pageWidth}
              height={height - 2 * PADDING}
            />
          </View>
        )}
      </View>
      {pageCount > 1 && (
        <PressableSurface
          accessibilityLabel={verdictStrings.formatNextPage(pageIndex + 1, pageCount)}
          onPress={showNextPage}
          style={styles.nextButton}
        >
          <Icon name="chevron-forward" size={20} />
          <AppText size="caption" color={colors.textMuted}>
            {pageIndex + 1}/{pageCount}
          </AppText>
        </PressableSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: PADDING },
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.lg,
  },
  nextButton: {
    width: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
