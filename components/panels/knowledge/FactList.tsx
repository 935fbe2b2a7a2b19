import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { knowledgeStrings } from '../../../constants/strings';
import { spacing } from '../../../constants/theme';
import type { Kanji, ReadingDetail } from '../../../types/kanji';
import type { Label } from '../../../types/label';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { MissingField } from './MissingField';
import { ReadingChip } from './ReadingChip';

interface FactProps {
  label: Label;
  isMissing?: boolean;
  children: ReactNode;
}

/** Fits three characters at the largest font scale. */
const LABEL_WIDTH = 68;

function Fact({ label, isMissing = false, children }: FactProps): ReactElement {
  return (
    <View style={styles.fact} testID={`fact-${label.caption}`}>
      <View style={styles.label}>
        <CaptionedLabel label={label} />
      </View>
      <View style={styles.value}>{isMissing ? <MissingField /> : children}</View>
    </View>
  );
}

function Readings({ label, readings }: { label: Label; readings: ReadingDetail[] }): ReactElement {
  return (
    <Fact label={label} isMissing={readings.length === 0}>
      {readings.map((reading, index) => (
        <ReadingChip key={index} {...reading} />
      ))}
    </Fact>
  );
}

export const FactList = memo(function FactList({ kanji }: { kanji: Kanji }): ReactElement {
  const { readingDetails, meaning, radical, radicalName, radicalStrokes, strokeCount } = kanji;
  return (
    <View style={styles.list}>
      <Readings
        label={knowledgeStrings.onReadings}
        readings={readingDetails.filter(({ type }) => type === 'on')}
      />
      <Readings
        label={knowledgeStrings.kunReadings}
        readings={readingDetails.filter(({ type }) => type === 'kun')}
      />
      <Fact label={knowledgeStrings.meaning} isMissing={meaning === ''}>
        <AppText style={styles.sentence}>{meaning}</AppText>
      </Fact>
      <View style={styles.pair}>
        <View style={styles.radical}>
          <Fact label={knowledgeStrings.radical} isMissing={radical === ''}>
            <AppText size="title" font="handwriting">
              {radical}
            </AppText>
            <AppText>{knowledgeStrings.formatRadicalName(radicalName, radicalStrokes)}</AppText>
          </Fact>
        </View>
        <View style={styles.strokeCount}>
          <Fact label={knowledgeStrings.strokeCount}>
            <AppText>{knowledgeStrings.formatStrokeCount(strokeCount)}</AppText>
          </Fact>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  fact: { flexDirection: 'row' },
  label: { width: LABEL_WIDTH },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  sentence: { flex: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  radical: { flexGrow: 1, flexBasis: 280 },
  strokeCount: { flexGrow: 1, flexBasis: 120 },
});
