import { coachingStrings } from '../../../constants/strings/practice';
import { colors, palettes, practicePalettes } from '../../../constants/theme';
import { describeError } from '../../../lib/grading/describeError';
import type { GradingError } from '../../../types/grading';
import { getModelPath } from '../../domain/glyph/glyphPaths';
import type { CoachingMessage } from '../../domain/writing/CoachingBanner';
import type { CoachingState } from '../../domain/writing/getCoachingMessage';
import { GlyphThumbnail, ThumbnailStroke } from '../../domain/writing/GlyphThumbnail';

/** Returns Step 1's hint on a stroke that Check would reject, else its next stroke, if any. */
export function getTracingMessage(
  { kanji, step, strokes, notice, playback }: CoachingState,
  latestError: GradingError | undefined,
): CoachingMessage | undefined {
  if (step !== 1 || notice || playback) return undefined;

  if (latestError) {
    const message = describeError(latestError);
    return { title: coachingStrings.hintTitle, message, palette: palettes.amber, picture: 'bulb' };
  }

  const nextStroke = kanji.strokes[strokes.length];
  if (!nextStroke) return undefined;
  const { index, displayEnding } = nextStroke;
  const palette = practicePalettes[step];
  return {
    title: coachingStrings.formatNextStroke(index, coachingStrings.endingNames[displayEnding]),
    message: coachingStrings.endingAdvice[displayEnding],
    palette,
    picture: (size) => (
      <GlyphThumbnail size={size}>
        {kanji.strokes.map((stroke) => (
          <ThumbnailStroke
            key={stroke.index}
            outline={getModelPath(stroke)}
            color={colors.modelPending}
          />
        ))}
        <ThumbnailStroke outline={getModelPath(nextStroke)} color={palette.accent} />
      </GlyphThumbnail>
    ),
  };
}
