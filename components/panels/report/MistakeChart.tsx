import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { errorKindLabels, reportStrings } from '../../../constants/strings';
import { colors, type Palette, spacing } from '../../../constants/theme';
import { sumErrorsByKind } from '../../../lib/progress/mistakeStatistics';
import { listProgressRecords } from '../../../lib/progress/progressRules';
import type { ProgressByKanjiId } from '../../../types/progress';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { HintLine } from '../../ui/HintLine';
import { ChartRow } from './ChartRow';

interface MistakeChartProps {
  progress: ProgressByKanjiId;
}

const BAR_PALETTE: Palette = { accent: colors.highlight, tint: colors.background };

/** Checks per kind of mistake, most frequent first, with advice on that kind. */
export function MistakeChart({ progress }: MistakeChartProps): ReactElement {
  const totals = sumErrorsByKind(listProgressRecords(progress));
  const [largest] = totals;
  const hasMistakes = largest.checkCount > 0;
  return (
    <Card style={styles.card}>
      <CaptionedLabel label={reportStrings.mistakesByKind} layout="inline" isHeading />
      <View style={styles.rows}>
        {totals.map(({ kind, checkCount }) => (
          <ChartRow
            key={kind}
            label={errorKindLabels[kind]}
            labelWidth={126}
            fraction={hasMistakes ? checkCount / largest.checkCount : 0}
            valueText={reportStrings.formatCheckCount(checkCount)}
            palette={BAR_PALETTE}
          />
        ))}
      </View>
      <HintLine
        text={hasMistakes ? reportStrings.adviceByKind[largest.kind] : reportStrings.noMistakes}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  rows: { gap: spacing.sm },
});
