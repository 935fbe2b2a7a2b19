import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { quizStrings } from '../../../constants/strings';
import { colors, palettes, radii } from '../../../constants/theme';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { ResultIcon } from '../../domain/ResultIcon';
import { DiscNumber } from '../../ui/DiscNumber';
import type { QuizAnswer } from './useQuiz';

interface QuizPositionProps {
  answers: QuizAnswer[];
  questionCount: number;
}

/** One disc per question: ○ or × once it is answered, and otherwise its number. */
export function QuizPosition({ answers, questionCount }: QuizPositionProps): ReactElement {
  const { isNarrow } = useLayoutMode();
  const size = isNarrow ? 20 : 32;
  const discStyle = [styles.disc, { width: size, height: size }];

  return (
    <View
      accessible
      role="img"
      aria-label={quizStrings.formatPosition(answers.length + 1, questionCount)}
      style={[styles.row, { gap: isNarrow ? 2 : 6 }]}
    >
      {answers.map(({ kanji, verdict: { result } }) => (
        <View key={kanji.id} style={[discStyle, { backgroundColor: palettes[result].tint }]}>
          <ResultIcon result={result} size={size * 0.56} />
        </View>
      ))}
      {Array.from({ length: questionCount - answers.length }, (_, offset) => (
        <View key={offset} style={[discStyle, offset === 0 && styles.currentDisc]}>
          <DiscNumber
            size={isNarrow ? 'caption' : 'body'}
            color={offset === 0 ? colors.textOnAccent : colors.textMuted}
          >
            {answers.length + offset + 1}
          </DiscNumber>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  currentDisc: { backgroundColor: palettes.purple.accent },
});
