import { coachingStrings } from '../../../constants/strings';
import { palettes, practicePalettes } from '../../../constants/theme';
import type { WritingSession } from '../../../hooks/useWritingSession';
import type { CoachingMessage } from './CoachingBanner';

export type CoachingState = Pick<
  WritingSession,
  'kanji' | 'step' | 'strokes' | 'notice' | 'playback'
>;

const NOTICE_ICONS = { secondTouch: 'hand-left', strokeLimit: 'alert-circle' } as const;

/** Returns the instruction for unchecked ink. In Step 3 it never depends on the stroke count. */
export function getCoachingMessage(state: CoachingState): CoachingMessage {
  const { kanji, step, strokes, notice, playback } = state;
  if (notice) {
    const picture = NOTICE_ICONS[notice];
    return { ...coachingStrings.notices[notice], palette: palettes.amber, picture };
  }
  const palette = practicePalettes[step];
  if (playback) return { ...coachingStrings.playing, palette, picture: 'eye' };
  if (step === 3) return { ...coachingStrings.memory, palette, picture: 'pencil' };
  return strokes.length < kanji.strokeCount
    ? { ...coachingStrings.recall, palette, picture: 'pencil' }
    : { ...coachingStrings.finished, palette, picture: 'flag' };
}
