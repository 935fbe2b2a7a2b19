import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { coachingStrings, howToWriteStrings } from '../../../constants/strings';
import { colors } from '../../../constants/theme';
import { useAppContext } from '../../../hooks/AppProvider';
import { useAppStore } from '../../../hooks/useAppStore';
import { classifyEnding } from '../../../lib/grading/classifyEnding';
import { getKanji } from '../../../lib/kanji/kanjiData';
import type { TrialLayout } from '../../../lib/layout/trialLayout';
import type { InkStroke } from '../../../types/ink';
import type { Ending } from '../../../types/stroke';
import { ModelGlyph } from '../../domain/glyph/ModelGlyph';
import { ModelStroke } from '../../domain/glyph/ModelStroke';
import { StrokeAnimation } from '../../domain/glyph/StrokeAnimation';
import { StrokeArrows } from '../../domain/glyph/StrokeArrows';
import { WritingCanvas } from '../../domain/writing/WritingCanvas';
import { CaptionedLabel, formatLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { EndingFeedback, getFeedback } from './EndingFeedback';
import { EXAMPLE_KANJI_IDS } from './exampleKanji';

interface EndingTrialProps {
  ending: Ending;
  layout: TrialLayout;
}

/** A square in which to try one ending. Each stroke replaces the previous one. */
export function EndingTrial({ ending, layout }: EndingTrialProps): ReactElement {
  const { hasColumns, textVariant, padding, squareSize, textHeight } = layout;
  const { playHaptic } = useAppContext();
  const hand = useAppStore((state) => state.settings.hand);
  const [strokes, setStrokes] = useState<InkStroke[]>([]);
  const [hasStarted, setHasStarted] = useState(false);
  const label = {
    text: coachingStrings.endingNames[ending],
    caption: howToWriteStrings.endingCaptions[ending],
  };
  const modelStrokes = getKanji(EXAMPLE_KANJI_IDS[ending]).strokes;
  const exampleStroke = modelStrokes[modelStrokes.length - 1];
  const columnWidth = Math.max(squareSize, textVariant.minWidth) + 2 * padding;

  function handleStrokeStart(): void {
    setHasStarted(true);
    setStrokes([]);
  }

  function handleStrokeEnd(stroke: InkStroke): void {
    const writtenEnding = classifyEnding(stroke);
    setStrokes([stroke]);
    if (writtenEnding === ending) playHaptic('pass');
    AccessibilityInfo.announceForAccessibility(getFeedback(ending, writtenEnding).title);
  }

  return (
    <Card
      style={[
        styles.card,
        hasColumns ? { maxWidth: columnWidth } : styles[hand],
        { padding, gap: padding },
      ]}
    >
      <WritingCanvas
        size={squareSize}
        strokes={strokes}
        onStrokeStart={handleStrokeStart}
        onStrokeEnd={handleStrokeEnd}
        accessibilityLabel={howToWriteStrings.formatSquareLabel(formatLabel(label))}
        testID={`${ending}-square`}
        animations={
          !hasStarted && (
            <>
              <StrokeAnimation strokes={[exampleStroke]} color={colors.modelNext} isSlow />
              <StrokeArrows strokes={modelStrokes} nextStrokeIndex={exampleStroke.index} />
            </>
          )
        }
      >
        <ModelGlyph strokes={modelStrokes} getColor={() => colors.surfaceInset} />
        <ModelStroke stroke={exampleStroke} color={colors.model} />
      </WritingCanvas>
      <View
        style={[
          hasColumns ? styles.textAbove : styles.textBeside,
          { height: textHeight, gap: padding / 2 },
        ]}
      >
        <CaptionedLabel label={label} layout="inline" size={textVariant.heading} isHeading />
        <EndingFeedback
          expectedEnding={ending}
          writtenEnding={strokes.length > 0 ? classifyEnding(strokes[0]) : undefined}
          layout={layout}
        />
      </View>
    </Card>
  );
}

// The text is above the square or opposite the writing hand, where the hand cannot cover it.
const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
  },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row-reverse' },
  textAbove: { alignSelf: 'stretch' },
  textBeside: { flex: 1 },
});
