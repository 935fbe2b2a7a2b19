import { coachingStrings } from '../../../constants/strings';
import { colors, palettes, practicePalettes } from '../../../constants/theme';
import { describeError } from '../../../lib/grading/describeError';
import type { GradingError } from '../../../types/grading';
import type { Stroke } from '../../../types/stroke';
import { getModelPath } from '../glyph/glyphPaths';
import { GlyphThumbnail, ThumbnailModel, ThumbnailStroke } from '../glyph/GlyphThumbnail';
import type { CoachingMessage } from './CoachingBanner';
import type { CoachingState } from './getCoachingMessage';

function createStrokePicture(
  strokes: readonly Stroke[],
  emphasizedStroke: Stroke,
  color: string,
): CoachingMessage['picture'] {
  return function renderPicture(size) {
    return (
      <GlyphThumbnail size={size}>
        <ThumbnailModel strokes={strokes} color={colors.modelPending} />
        <ThumbnailStroke outline={getModelPath(emphasizedStroke)} color={color} />
      </GlyphThumbnail>
    );
  };
}

/** Returns Step 1's hint on a stroke that Check would reject, else its next stroke, if any. */
export function getTracingMessage(
  { kanji, step, strokes, notice, playback }: CoachingState,
  latestError: GradingError | undefined,
): CoachingMessage | undefined {
  if (step !== 1 || notice || playback) return undefined;

  if (latestError) {
    const expectedStroke = kanji.strokes[strokes.length - 1];
    const palette = palettes.amber;
    return {
      title: coachingStrings.hintTitles[expectedStroke ? 'rewrite' : 'remove'],
      message: describeError(latestError),
      palette,
      picture: expectedStroke
        ? createStrokePicture(kanji.strokes, expectedStroke, palette.accent)
        : 'arrow-undo',
    };
  }

  const nextStroke = kanji.strokes[strokes.length];
  if (!nextStroke) return undefined;
  const { index, displayEnding } = nextStroke;
  const palette = practicePalettes[step];
  return {
    overline: coachingStrings.strokeOverlines[index === 1 ? 'first' : 'next'],
    title: coachingStrings.formatNextStroke(index, coachingStrings.endingNames[displayEnding]),
    message: coachingStrings.endingAdvice[displayEnding],
    palette,
    picture: createStrokePicture(kanji.strokes, nextStroke, palette.accent),
  };
}
