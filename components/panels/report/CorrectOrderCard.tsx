import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { reportStrings } from '../../../constants/strings';
import { palettes, spacing } from '../../../constants/theme';
import { getKanji } from '../../../lib/kanji/kanjiData';
import { StrokeStrip } from '../../domain/glyph/StrokeStrip';
import { CaptionedLabel } from '../../ui/CaptionedLabel';
import { Card } from '../../ui/Card';
import { HintLine } from '../../ui/HintLine';

interface CorrectOrderCardProps {
  kanjiId: string;
  /** In points. */
  width: number;
}

const PADDING = spacing.xl;

/** The stroke order and the writing hint, for the adult who is helping. */
export const CorrectOrderCard = memo(function CorrectOrderCard({
  kanjiId,
  width,
}: CorrectOrderCardProps): ReactElement {
  const { strokes, writingHint } = getKanji(kanjiId);
  return (
    <Card style={[styles.card, { width }]}>
      <CaptionedLabel label={reportStrings.correctOrder} layout="inline" isHeading />
      <StrokeStrip
        strokes={strokes}
        width={width - 2 * PADDING}
        maxRowCount={1}
        accentColor={palettes.brand.accent}
      />
      <HintLine text={writingHint} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: PADDING },
});
