import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { coachingStrings } from '../../../constants/strings/practice';
import { MAX_FONT_SCALE } from '../../../constants/theme';
import { useAppStore } from '../../../hooks/useAppStore';
import { getCoachingLayout, MIN_COACHING_CARD_HEIGHT } from '../../../lib/layout/coachingLayout';
import type { Size } from '../../../lib/layout/rect';
import { CoachingBanner } from '../../domain/writing/CoachingBanner';
import { type CoachingState, getCoachingMessage } from '../../domain/writing/getCoachingMessage';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { HintLine } from '../../ui/HintLine';
import { getTracingMessage } from './getTracingMessage';

interface CoachingCardProps {
  session: CoachingState;
  /** The space to fill, in points. */
  size: Size;
}

/** Says what to do before Check. */
export function CoachingCard({ session, size }: CoachingCardProps): ReactElement {
  const { kanji, step } = session;
  const settings = useAppStore((state) => state.settings);
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const message = getTracingMessage(session, settings) ?? getCoachingMessage(session);
  if (size.height < MIN_COACHING_CARD_HEIGHT) {
    return <CoachingBanner {...message} height={size.height} />;
  }

  const { padding, gap, hasTitle, bannerHeight } = getCoachingLayout(size, fontScale);
  return (
    <Card style={[styles.card, { padding, gap }]}>
      {hasTitle && <CaptionedLabel label={coachingStrings.titles[step]} size="subtitle" isHeading />}
      <CoachingBanner {...message} height={bannerHeight} />
      <HintLine text={step === 1 ? kanji.writingHint : kanji.meaning} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
