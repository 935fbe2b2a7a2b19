import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { verdictStrings } from '../../../constants/strings';
import { colors, spacing } from '../../../constants/theme';
import type { WritingSession } from '../../../hooks/useWritingSession';
import type { Size } from '../../../lib/layout/rect';
import { FittedText } from '../../ui/FittedText';
import { GlyphThumbnail, ThumbnailInk, ThumbnailModel } from '../glyph/GlyphThumbnail';

/** `width` and `height` are the space that the pair must fit, in points. */
interface GlyphComparisonProps extends Size {
  session: WritingSession;
}

const CAPTION_HEIGHT = 24;
const MIN_HEIGHT_WITH_CAPTIONS = 96;

/** The child's character beside the model. */
export function GlyphComparison({ session, width, height }: GlyphComparisonProps): ReactElement {
  const { kanji, strokes, verdict } = session;
  const hasCaptions = height >= MIN_HEIGHT_WITH_CAPTIONS;
  const gap = hasCaptions ? spacing.md : spacing.xs;
  const size = Math.floor(Math.min((width - gap) / 2, height - (hasCaptions ? CAPTION_HEIGHT : 0)));
  const ink = <ThumbnailInk strokes={strokes} errors={verdict?.errors} />;
  const model = <ThumbnailModel strokes={kanji.strokes} color={colors.text} />;

  return (
    <View
      accessible
      role="img"
      aria-label={verdictStrings.comparisonLabel}
      style={[styles.row, { gap }]}
    >
      {[
        { caption: verdictStrings.ownWriting, glyph: ink },
        { caption: verdictStrings.model, glyph: model },
      ].map(({ caption, glyph }) => (
        <View key={caption} style={[styles.figure, { width: size }]}>
          <GlyphThumbnail size={size}>{glyph}</GlyphThumbnail>
          {hasCaptions && (
            <FittedText size="small" color={colors.textMuted} isCentred>
              {caption}
            </FittedText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  figure: { gap: spacing.xs },
});
