import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { quizStrings } from '../../../constants/strings';
import { colors, palettes, spacing } from '../../../constants/theme';
import { FlowerMark } from '../../domain/FlowerMark';
import { AppText } from '../../ui/AppText';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { GlyphText } from '../../ui/GlyphText';

interface SheetHeaderProps {
  passCount: number;
  questionCount: number;
  isCompact: boolean;
}

const MAX_POINTS = 100;
const MARK_COLOR = palettes.brand.accent;
const DOUBLE_UNDERLINE_PATH = 'M2 4Q50 0.5 98 2.5M12 10Q55 6.5 92 8.5';

function getComment(passCount: number, questionCount: number): string {
  if (passCount === questionCount) return quizStrings.perfectComment;
  if (passCount === 0) return quizStrings.noPassComment;
  return quizStrings.formatPartialComment(passCount);
}

/** The title of the test, with a comment and the score in the teacher's pen. */
export function SheetHeader({
  passCount,
  questionCount,
  isCompact,
}: SheetHeaderProps): ReactElement {
  const points = Math.round((MAX_POINTS * passCount) / questionCount);
  const scoreSize = isCompact ? 44 : 80;
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <CaptionedLabel
          label={quizStrings.sheetTitle}
          layout="inline"
          size={isCompact ? 'subtitle' : 'heading'}
          isHeading
        />
        <AppText size={isCompact ? 'small' : 'subtitle'} color={MARK_COLOR}>
          {getComment(passCount, questionCount)}
        </AppText>
      </View>
      {points === MAX_POINTS && <FlowerMark size={scoreSize} fillColor={palettes.brand.tint} />}
      <View
        accessible
        role="img"
        aria-label={quizStrings.formatScore(points, passCount, questionCount)}
        style={styles.score}
      >
        <View style={styles.points}>
          <GlyphText fontSize={scoreSize} color={MARK_COLOR}>
            {points}
          </GlyphText>
          <GlyphText fontSize={scoreSize * 0.36} color={MARK_COLOR}>
            {quizStrings.pointsUnit}
          </GlyphText>
        </View>
        <Svg width={scoreSize * 1.7} height={scoreSize * 0.2} viewBox="0 0 100 12">
          <Path
            d={DOUBLE_UNDERLINE_PATH}
            fill="none"
            stroke={MARK_COLOR}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: 2,
    borderBottomColor: colors.text,
  },
  titles: { flex: 1, gap: spacing.xs },
  score: { alignItems: 'center', marginTop: -spacing.sm, transform: [{ rotate: '-6deg' }] },
  points: { flexDirection: 'row', alignItems: 'baseline' },
});
