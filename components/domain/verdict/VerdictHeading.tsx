import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../../constants/theme';
import type { AttemptResult } from '../../../types/grading';
import { FittedText } from '../../ui/FittedText';
import { ResultIcon } from '../ResultIcon';
import type { VerdictSummary } from './verdictText';

const SCALES = {
  large: { markSize: 52, title: 'title', message: 'body' },
  regular: { markSize: 36, title: 'subtitle', message: 'small' },
  compact: { markSize: 28, title: 'small', message: 'small' },
} as const;

export interface VerdictHeadingContent extends VerdictSummary {
  result: AttemptResult;
}

interface VerdictHeadingProps extends VerdictHeadingContent {
  size: keyof typeof SCALES;
}

export function VerdictHeading({
  result,
  title,
  message,
  size,
}: VerdictHeadingProps): ReactElement {
  const scale = SCALES[size];
  return (
    <View style={[styles.row, { gap: scale.markSize / 4 }]}>
      <ResultIcon result={result} size={scale.markSize} />
      <View style={styles.text}>
        <FittedText role="heading" size={scale.title} font="bold">
          {title}
        </FittedText>
        <FittedText size={scale.message} color={colors.textMuted}>
          {message}
        </FittedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
