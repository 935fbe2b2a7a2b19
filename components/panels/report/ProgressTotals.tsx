import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { practiceStrings, reportStrings } from '../../../constants/strings';
import { colors, palettes, practicePalettes, spacing } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { ALL_KANJI } from '../../../lib/kanji/kanjiData';
import {
  countFlowers,
  isStepPassed,
  listProgressRecords,
} from '../../../lib/progress/progressRules';
import type { Label } from '../../../types/label';
import { STEPS } from '../../../types/practice';
import type { ProgressByKanjiId } from '../../../types/progress';
import { FlowerMark } from '../../domain/FlowerMark';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { ChartRow } from './ChartRow';

interface ProgressTotalsProps {
  progress: ProgressByKanjiId;
}

interface TotalProps {
  label: Label;
  value: number;
  suffix: string;
  color?: string;
}

/** Screen width in points. */
const MIN_LARGE_TOTALS_WIDTH = 900;

function Total({ label, value, suffix, color }: TotalProps): ReactElement {
  const isLarge = useLayoutMode().width >= MIN_LARGE_TOTALS_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLabel(label)} ${value} ${suffix}`}
      style={styles.total}
    >
      <CaptionedLabel label={label} size={isLarge ? 'label' : 'small'} />
      <AppText color={colors.textMuted}>
        <AppText size={isLarge ? 'display' : 'heading'} font="bold" color={color}>
          {value}
        </AppText>
        {` ${suffix}`}
      </AppText>
    </View>
  );
}

/** Flowers, checks, and the count of kanji that passed each step. */
export function ProgressTotals({ progress }: ProgressTotalsProps): ReactElement {
  const { width } = useLayoutMode();
  const records = listProgressRecords(progress);
  return (
    <View style={styles.column}>
      <Card style={styles.totals}>
        <FlowerMark
          size={width >= MIN_LARGE_TOTALS_WIDTH ? 104 : 56}
          fillColor={palettes.brand.tint}
        />
        <Total
          label={reportStrings.flowers}
          value={countFlowers(progress)}
          suffix={`/ ${ALL_KANJI.length}`}
          color={palettes.brand.accent}
        />
        <Total
          label={reportStrings.checks}
          value={records.reduce((sum, record) => sum + record.attempts, 0)}
          suffix={reportStrings.checkUnit}
        />
      </Card>
      <Card style={styles.steps}>
        <CaptionedLabel label={reportStrings.stepsPassed} layout="inline" isHeading />
        {STEPS.map((step) => {
          const passedCount = records.filter((record) => isStepPassed(record, step)).length;
          return (
            <ChartRow
              key={step}
              label={practiceStrings.views[step]}
              labelWidth={76}
              fraction={passedCount / ALL_KANJI.length}
              valueText={reportStrings.formatKanjiCount(passedCount)}
              palette={practicePalettes[step]}
            />
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.md },
  totals: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.md,
  },
  total: { flexShrink: 1 },
  steps: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
});
