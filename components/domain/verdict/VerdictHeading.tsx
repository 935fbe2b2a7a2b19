import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, palettes } from '../../../constants/theme';
import type { AttemptResult } from '../../../types/grading';
import { FittedText } from '../../ui/FittedText';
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
      <Svg
        width={scale.markSize}
        height={scale.markSize}
        viewBox="0 0 24 24"
        fill="none"
        stroke={palettes[result].accent}
        strokeWidth={3.6}
        strokeLinecap="round"
      >
        {result === 'pass' ? <Circle cx={12} cy={12} r={10} /> : <Path d="M4 4L20 20M20 4L4 20" />}
      </Svg>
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
