import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { coachingStrings, knowledgeStrings } from '../../../constants/strings';
import { colors, palettes, radii, shadows, spacing } from '../../../constants/theme';
import type { Kanji } from '../../../types/kanji';
import type { Stroke } from '../../../types/stroke';
import { GlyphCanvas } from '../../domain/glyph/GlyphCanvas';
import { GridGuides } from '../../domain/glyph/GridGuides';
import { ModelGlyph } from '../../domain/glyph/ModelGlyph';
import { StrokeAnimation } from '../../domain/glyph/StrokeAnimation';
import { AppText } from '../../ui/AppText';
import type { StrokePlayer } from './useStrokePlayer';

interface PlayerSquareProps {
  kanji: Kanji;
  player: StrokePlayer;
  /** Side of the square, in points. */
  size: number;
}

function describeStroke({ index, displayEnding }: Stroke): string {
  return coachingStrings.formatNextStroke(index, coachingStrings.endingNames[displayEnding]);
}

/** The large character as the player has written it so far, with the current stroke named. */
export function PlayerSquare({
  kanji: { id, strokes },
  player,
  size,
}: PlayerSquareProps): ReactElement {
  const { mode, strokeIndex } = player;
  const animatedStrokes = useMemo(
    () => (mode === 'playing' ? strokes : strokes.filter(({ index }) => index === strokeIndex)),
    [mode, strokeIndex, strokes],
  );
  const firstUnwrittenIndex = animatedStrokes[0]?.index ?? Infinity;

  return (
    <View style={[styles.square, { width: size, height: size }]}>
      <View accessible role="img" aria-label={knowledgeStrings.formatAnimationName(id)}>
        <GlyphCanvas size={size}>
          <GridGuides />
          <ModelGlyph
            strokes={strokes}
            getColor={({ index }) =>
              index < firstUnwrittenIndex ? colors.text : colors.modelPending
            }
          />
          {mode !== 'finished' && (
            <StrokeAnimation
              key={player.playbackId}
              strokes={animatedStrokes}
              color={palettes.brand.accent}
              finishedColor={mode === 'playing' ? colors.text : palettes.brand.accent}
              onStrokeStart={player.handleStrokeStart}
              onFinish={player.handleFinish}
            />
          )}
        </GlyphCanvas>
      </View>
      {strokeIndex !== undefined && (
        <View
          aria-live={mode === 'stepping' ? 'polite' : 'off'}
          collapsable={false}
          style={styles.caption}
        >
          <AppText size="small" font="bold" color={palettes.brand.accent}>
            {describeStroke(strokes[strokeIndex - 1])}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: radii.xl, backgroundColor: colors.surface, ...shadows.card },
  caption: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderBottomRightRadius: radii.md,
    backgroundColor: palettes.brand.tint,
  },
});
