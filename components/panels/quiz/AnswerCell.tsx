import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { errorKindLabels, quizStrings } from '../../../constants/strings';
import { MIN_TARGET_SIZE, palettes, radii, spacing } from '../../../constants/theme';
import { fitFuriganaFontSize } from '../../../lib/layout/fitFuriganaFontSize';
import type { SheetLayout } from '../../../lib/layout/sheetLayout';
import { FuriganaText } from '../../domain/FuriganaText';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { FittedText } from '../../ui/FittedText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { MarkedCharacter } from './MarkedCharacter';
import type { QuizAnswer } from './useQuiz';

interface AnswerCellProps {
  answer: QuizAnswer;
  /** 1-based. */
  questionNumber: number;
  layout: SheetLayout;
  onPractise: (kanjiId: string) => void;
}

/** One marked answer with its word. A missed answer is a button that opens its practice. */
export function AnswerCell({
  answer,
  questionNumber,
  layout,
  onPractise,
}: AnswerCellProps): ReactElement {
  const { kanji, verdict } = answer;
  const { hasColumns, isCompact, cellWidth, squareSize, wordSize } = layout;
  const isPassed = verdict.result === 'pass';
  const remark = isPassed ? quizStrings.correct : errorKindLabels[verdict.errors[0].kind];
  const word = kanji.usages[0]?.furigana ?? [{ text: kanji.id }];
  const cellStyle = [hasColumns ? styles.column : styles.row, { width: cellWidth }];

  const content = (
    <>
      <MarkedCharacter answer={answer} questionNumber={questionNumber} size={squareSize} />
      <View style={hasColumns ? styles.textBelow : styles.textBeside}>
        <FuriganaText segments={word} fontSize={fitFuriganaFontSize(word, wordSize)} />
        <FittedText
          size={isCompact ? 'small' : 'body'}
          font="bold"
          color={palettes[verdict.result].accent}
        >
          {remark.text}
        </FittedText>
      </View>
    </>
  );

  if (isPassed) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${kanji.id} ${formatLabel(remark)}`}
        style={cellStyle}
      >
        {content}
      </View>
    );
  }
  const labels = [quizStrings.missed, remark, quizStrings.practise];
  return (
    <PressableSurface
      accessibilityLabel={`${kanji.id} ${labels.map(formatLabel).join(', ')}`}
      onPress={() => onPractise(kanji.id)}
      style={cellStyle}
    >
      {content}
      <View style={styles.action}>
        <CaptionedLabel
          label={quizStrings.practise}
          layout="centred"
          size={isCompact ? 'small' : 'label'}
          color={palettes.purple.accent}
        />
        <Icon name="chevron-forward" size={16} color={palettes.purple.accent} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textBelow: { alignItems: 'center', gap: spacing.xs },
  textBeside: { flex: 1, gap: spacing.xs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: palettes.purple.tint,
  },
});
