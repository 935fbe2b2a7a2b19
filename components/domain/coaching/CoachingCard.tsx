import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { coachingStrings } from '../../../constants/strings';
import { useFontScale } from '../../../hooks/useFontScale';
import {
  fitStrokeStrip,
  getBannerHeight,
  getCoachingLayout,
} from '../../../lib/layout/coachingLayout';
import type { Size } from '../../../lib/layout/rect';
import { getStripLayout } from '../../../lib/layout/stripLayout';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { HintLine } from '../../ui/HintLine';
import { CoachingBanner } from './CoachingBanner';
import { type CoachingState, getCoachingMessage } from './getCoachingMessage';
import { getTracingMessage } from './getTracingMessage';
import { TracingStrip } from './TracingStrip';
import { useLatestStrokeError } from './useLatestStrokeError';
import { MIN_WORD_CLUES_HEIGHT, WordClues } from './WordClues';

interface CoachingCardProps {
  session: CoachingState;
  /** The space to fill, in points. */
  size: Size;
}

/** Says what to do before Check. Rows are dropped as the space gets shorter. */
export function CoachingCard({ session, size }: CoachingCardProps): ReactElement {
  const { kanji, step, strokes } = session;
  const latestError = useLatestStrokeError(session);
  // The writing hint and the strip reveal the order, so only Step 1 has them.
  const note = step === 1 ? kanji.writingHint : coachingStrings.formatMeaning(kanji.meaning);
  const layout = getCoachingLayout(size, note.length, useFontScale());
  const message = getTracingMessage(session, latestError) ?? getCoachingMessage(session);
  if (!layout) return <CoachingBanner {...message} width={size.width} height={size.height} />;

  const { padding, gap, hasTitle, reference } = layout;
  const strip = step === 1 ? fitStrokeStrip(kanji.strokeCount, reference) : undefined;
  const hasWords = step !== 1 && reference.height >= MIN_WORD_CLUES_HEIGHT;
  const stripHeight = strip ? getStripLayout(strip).height : 0;
  const bannerHeight = getBannerHeight(layout, hasWords ? reference.height : stripHeight);

  return (
    <Card style={[styles.card, { padding, gap }]}>
      {hasTitle && (
        <CaptionedLabel label={coachingStrings.titles[step]} size="subtitle" isHeading />
      )}
      <CoachingBanner {...message} width={reference.width} height={bannerHeight} />
      <HintLine text={note} />
      {strip && <TracingStrip kanji={kanji} nextStrokeIndex={strokes.length + 1} {...strip} />}
      {hasWords && <WordClues kanji={kanji} isAnswerHidden={step === 3} {...reference} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between' },
});
