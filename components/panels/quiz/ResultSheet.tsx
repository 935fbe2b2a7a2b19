import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { quizStrings } from '../../../constants/strings';
import { durationsMs, palettes, radii, shadows, spacing } from '../../../constants/theme';
import { useDismissToPractice } from '../../../hooks/useDismissToPractice';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { useLayoutMode } from '../../../hooks/useLayoutMode';
import { getSheetLayout } from '../../../lib/layout/sheetLayout';
import { BackToListButton } from '../../ui/BackToListButton';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { AnswerCell } from './AnswerCell';
import { SheetHeader } from './SheetHeader';
import type { QuizAnswer } from './useQuiz';

interface ResultSheetProps {
  answers: QuizAnswer[];
  onRestart: () => void;
}

/** The child's answers, marked like a school test. The buttons stay in view while it scrolls. */
export function ResultSheet({ answers, onRestart }: ResultSheetProps): ReactElement {
  const dismissToPractice = useDismissToPractice();
  const layoutMode = useLayoutMode();
  const layout = getSheetLayout(layoutMode);
  const { hasColumns, isCompact, padding, gap } = layout;
  const passCount = answers.filter(({ verdict }) => verdict.result === 'pass').length;
  // The second tap of a double tap on See results would land on a button that leaves the sheet.
  const isInteractive = useHasElapsed(answers, durationsMs.slow);
  const buttonSize = isCompact ? 'regular' : 'large';
  const margins = { paddingHorizontal: layoutMode.screenPadding };

  return (
    <View style={[styles.screen, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, margins]}
      >
        <Card style={[styles.sheet, { padding, gap: 1.5 * gap }]}>
          <SheetHeader passCount={passCount} questionCount={answers.length} isCompact={isCompact} />
          <View style={[hasColumns && styles.grid, { gap }]}>
            {answers.map((answer, index) => (
              <AnswerCell
                key={answer.kanji.id}
                answer={answer}
                questionNumber={index + 1}
                layout={layout}
                onPractise={dismissToPractice}
              />
            ))}
          </View>
        </Card>
      </ScrollView>
      <View style={[styles.buttons, margins, { gap }]}>
        <Button
          label={quizStrings.restart}
          icon="refresh"
          size={buttonSize}
          onPress={onRestart}
          style={styles.button}
        />
        <BackToListButton size={buttonSize} palette={palettes.purple} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
  scrollView: { flexGrow: 0 },
  content: { paddingVertical: spacing.md },
  sheet: { borderRadius: radii.sm, ...shadows.raised },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.sm },
  button: { flex: 1, maxWidth: 260 },
});
