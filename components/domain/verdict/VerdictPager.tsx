import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { verdictStrings } from '../../../constants/strings';
import { colors, MIN_TARGET_SIZE, palettes, radii, spacing } from '../../../constants/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { AdviceRow } from './AdviceRow';
import type { VerdictViewProps } from './VerdictDetails';
import { VerdictSummaryRow } from './VerdictSummaryRow';

const GAP = 6;
/** The summary's vertical padding, as a fraction of its height. */
const SUMMARY_PADDING_FRACTION = 0.09;
/** From this height the summary has a row of its own above the advice. */
const MIN_TWO_ROW_HEIGHT = 116;
const SUMMARY_ROW_FRACTION = 0.46;

function SummaryPage({
  session,
  heading,
  size,
}: Omit<VerdictViewProps, 'adviceList'>): ReactElement {
  const backgroundColor = heading.result === 'pass' ? palettes.pass.tint : colors.surface;
  const paddingVertical = Math.round(SUMMARY_PADDING_FRACTION * size.height);
  const paddingHorizontal = Math.max(spacing.sm, paddingVertical);
  return (
    <View style={[styles.summary, { backgroundColor, paddingHorizontal, paddingVertical }]}>
      <VerdictSummaryRow
        session={session}
        heading={heading}
        width={size.width - 2 * paddingHorizontal}
        height={size.height - 2 * paddingVertical}
      />
    </View>
  );
}

/** The verdict in a short space: one piece of advice at a time, and the summary. */
export function VerdictPager({ adviceList, size, ...summary }: VerdictViewProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const playingIndex = adviceList.findIndex(({ isPlaying }) => isPlaying);
  if (playingIndex >= 0 && playingIndex !== selectedIndex) setSelectedIndex(playingIndex);
  if (adviceList.length === 0) return <SummaryPage {...summary} size={size} />;

  const hasTwoRows = size.height >= MIN_TWO_ROW_HEIGHT;
  const pageCount = adviceList.length + (hasTwoRows ? 0 : 1);
  const pageIndex = selectedIndex % pageCount;
  const summaryHeight = Math.round(SUMMARY_ROW_FRACTION * size.height);
  const pageSize = {
    width: size.width - MIN_TARGET_SIZE - GAP,
    height: size.height - (hasTwoRows ? summaryHeight + GAP : 0),
  };

  function showNextPage(): void {
    summary.session.stopPlayback();
    setSelectedIndex(pageIndex + 1);
  }

  return (
    <View style={styles.column}>
      {hasTwoRows && <SummaryPage {...summary} size={{ ...size, height: summaryHeight }} />}
      <View style={styles.row}>
        <View style={styles.page}>
          {pageIndex < adviceList.length ? (
            <AdviceRow advice={adviceList[pageIndex]} height={pageSize.height} />
          ) : (
            <SummaryPage {...summary} size={pageSize} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  page: { flex: 1 },
  summary: { borderRadius: radii.lg },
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
