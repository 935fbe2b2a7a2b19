import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';

import { colors, palettes } from '../../../constants/theme';
import { GlyphThumbnail, ThumbnailInk } from '../../domain/glyph/GlyphThumbnail';
import { VERDICT_MARKS } from '../../domain/verdict/VerdictMark';
import { GlyphText } from '../../ui/GlyphText';
import type { QuizAnswer } from './useQuiz';

interface MarkedCharacterProps {
  answer: QuizAnswer;
  /** 1-based. */
  questionNumber: number;
  /** Side of the square, in points. */
  size: number;
}

/** The ○ surrounds the character; the × is in its top-right corner. */
const MARK_TRANSFORMS = { pass: 'translate(2 2) scale(1.05)', fail: 'translate(83 3) scale(0.23)' };
/** Shrinks the character about the centre of the 109 box, to leave room for the mark. */
const INK_TRANSFORM = 'translate(8.7 8.7) scale(0.84)';
/** In a smaller square the question number would touch the ○. In points. */
const MIN_NUMBERED_SIZE = 120;

/** The child's character under the teacher's ○ or ×. */
export function MarkedCharacter({
  answer,
  questionNumber,
  size,
}: MarkedCharacterProps): ReactElement {
  const { result, errors } = answer.verdict;
  const { path, strokeWidth, opacity } = VERDICT_MARKS[result];
  return (
    <View>
      <GlyphThumbnail size={size}>
        <G transform={INK_TRANSFORM}>
          <ThumbnailInk strokes={answer.strokes} errors={errors} />
        </G>
        <Path
          d={path}
          transform={MARK_TRANSFORMS[result]}
          fill="none"
          stroke={palettes[result].accent}
          strokeWidth={strokeWidth}
          strokeOpacity={opacity}
          strokeLinecap="round"
        />
      </GlyphThumbnail>
      {size >= MIN_NUMBERED_SIZE && (
        <GlyphText fontSize={size / 12} color={colors.textMuted} style={styles.number}>
          {questionNumber}
        </GlyphText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  number: { position: 'absolute', top: '2%', left: '6%' },
});
