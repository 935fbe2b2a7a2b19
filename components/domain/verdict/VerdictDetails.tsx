import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import type { WritingSession } from '../../../hooks/useWritingSession';
import type { Size } from '../../../lib/layout/rect';
import { Card } from '../../ui/Card';
import { type Advice, AdviceRow } from './AdviceRow';
import { GlyphComparison } from './GlyphComparison';
import { PassedChecks } from './PassedChecks';
import { VerdictHeading, type VerdictHeadingContent } from './VerdictHeading';

export interface VerdictViewProps {
  session: WritingSession;
  heading: VerdictHeadingContent;
  adviceList: Advice[];
  /** In points. */
  size: Size;
}

const GAP = 10;
/** From this width the comparison is beside the list instead of under it. */
const MIN_TWO_COLUMN_WIDTH = 520;
const TWO_COLUMN_COMPARISON_FRACTION = 0.38;
const MIN_LARGE_HEADING_HEIGHT = 340;
/** Heights at font scale 1, from which the comparison takes the remainder. The list scrolls. */
const HEIGHTS = { large: 53, regular: 44, adviceRow: 64, passedChecks: 27, minComparison: 104 };

/** The verdict as a card: heading, advice or passed checks, and the comparison. */
export function VerdictDetails({
  session,
  heading,
  adviceList,
  size: { width, height },
}: VerdictViewProps): ReactElement {
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const headingSize = height >= MIN_LARGE_HEADING_HEIGHT ? 'large' : 'regular';
  const padding = headingSize === 'large' ? spacing.xl : spacing.md;
  const innerHeight = height - 2 * padding;
  const listHeight =
    heading.result === 'pass'
      ? HEIGHTS.passedChecks + GAP
      : adviceList.length * (HEIGHTS.adviceRow + GAP);
  const remainingHeight = innerHeight - HEIGHTS[headingSize] - GAP - listHeight;

  return (
    <Card style={styles.card}>
      <ScrollView persistentScrollbar contentContainerStyle={[styles.list, { padding }]}>
        <VerdictHeading {...heading} size={headingSize} />
        {heading.result === 'pass' && <PassedChecks />}
        {adviceList.map((advice, index) => (
          <AdviceRow key={index} advice={advice} />
        ))}
        {!hasTwoColumns && (
          <GlyphComparison
            session={session}
            width={width - 2 * padding}
            height={Math.max(HEIGHTS.minComparison, remainingHeight)}
          />
        )}
      </ScrollView>
      {hasTwoColumns && (
        <View style={[styles.sideColumn, { paddingRight: padding }]}>
          <GlyphComparison
            session={session}
            width={TWO_COLUMN_COMPARISON_FRACTION * width}
            height={innerHeight}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', padding: 0, overflow: 'hidden' },
  list: { flexGrow: 1, justifyContent: 'space-around', gap: GAP },
  sideColumn: { justifyContent: 'center' },
});
