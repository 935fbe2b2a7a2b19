import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import type { WritingSession } from '../../../hooks/useWritingSession';
import type { Size } from '../../../lib/layout/rect';
import { GlyphComparison } from './GlyphComparison';
import { VerdictHeading, type VerdictHeadingContent } from './VerdictHeading';

/** `width` and `height` are the space to fill, in points. */
interface VerdictSummaryRowProps extends Size {
  session: WritingSession;
  heading: VerdictHeadingContent;
}

/** The width of the longest heading at each size. */
const HEADING_WIDTHS = { regular: 208, compact: 192 };
const MIN_REGULAR_SIZE = { width: 300, height: 44 };

/** The heading with a small comparison beside it. */
export function VerdictSummaryRow({
  session,
  heading,
  width,
  height,
}: VerdictSummaryRowProps): ReactElement {
  const fontScale = useFontScale();
  const isRegular =
    width >= MIN_REGULAR_SIZE.width && height >= MIN_REGULAR_SIZE.height * fontScale;
  const size = isRegular ? 'regular' : 'compact';
  return (
    <View style={[styles.row, { height }]}>
      <View style={styles.heading}>
        <VerdictHeading {...heading} size={size} />
      </View>
      <GlyphComparison session={session} width={width - HEADING_WIDTHS[size]} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  heading: { flex: 1 },
});
