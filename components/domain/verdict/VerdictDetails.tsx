import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFontScale } from '../../../hooks/useFontScale';
import type { WritingSession } from '../../../hooks/useWritingSession';
import type { Size } from '../../../lib/layout/rect';
import { getVerdictCardLayout } from '../../../lib/layout/verdictCardLayout';
import { Card } from '../../ui/Card';
import { type Advice, AdviceRow } from './AdviceRow';
import { GlyphComparison } from './GlyphComparison';
import { PassedChecks } from './PassedChecks';
import { VerdictHeading, type VerdictHeadingContent } from './VerdictHeading';
import { VerdictSummaryRow } from './VerdictSummaryRow';

export interface VerdictViewProps {
  session: WritingSession;
  heading: VerdictHeadingContent;
  adviceList: Advice[];
  /** In points. */
  size: Size;
}

interface VerdictDetailsProps extends VerdictViewProps {
  footer?: ReactNode;
}

/** The verdict as a card: heading, advice or passed checks, and the comparison. */
export function VerdictDetails({
  session,
  heading,
  adviceList,
  size,
  footer,
}: VerdictDetailsProps): ReactElement {
  const layout = getVerdictCardLayout(size, adviceList.length, useFontScale());
  const { padding, gap, headingSize, comparisonPosition, comparisonSize } = layout;
  const comparison = <GlyphComparison session={session} {...comparisonSize} />;

  return (
    <Card style={[styles.card, { paddingHorizontal: padding, gap: padding }]}>
      <View style={[styles.mainColumn, { paddingTop: padding, gap }]}>
        {comparisonPosition === 'heading' ? (
          <VerdictSummaryRow session={session} heading={heading} {...comparisonSize} />
        ) : (
          <VerdictHeading {...heading} size={headingSize} />
        )}
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.list,
            { gap, paddingBottom: padding },
            heading.result === 'pass' && styles.spreadList,
          ]}
        >
          {heading.result === 'pass' && <PassedChecks />}
          {adviceList.map((advice, index) => (
            <AdviceRow key={index} advice={advice} />
          ))}
          {comparisonPosition === 'below' && <View style={styles.lowerRow}>{comparison}</View>}
          {layout.hasFooter && footer}
        </ScrollView>
      </View>
      {comparisonPosition === 'side' && <View style={styles.sideColumn}>{comparison}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', paddingVertical: 0 },
  mainColumn: { flex: 1 },
  list: { flexGrow: 1 },
  spreadList: { justifyContent: 'space-around' },
  lowerRow: { flexGrow: 1, justifyContent: 'center' },
  sideColumn: { justifyContent: 'center' },
});
