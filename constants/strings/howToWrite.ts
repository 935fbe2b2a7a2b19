import type { Ending } from '../../types/stroke';

export const howToWriteStrings = {
  introduction: {
    text: 'ピンクの線を なぞってみよう',
    caption: 'A stroke ends in one of three ways. Trace each.',
  },
  endingCaptions: { stop: 'Stop', hook: 'Hook', sweep: 'Sweep' } satisfies Record<Ending, string>,
  /** How to move the finger or pen. */
  techniques: {
    stop: 'ひと息 止まってから\n画面から はなそう',
    hook: '向きを変えて\n上へ はね上げよう',
    sweep: '動かしたまま\n画面から はなそう',
  } satisfies Record<Ending, string>,
  formatSquareLabel: (endingLabel: string): string => `書くマス Writing square、${endingLabel}`,
  untriedTitles: {
    stop: 'ぴたっと とめる',
    hook: 'ぴょんと はねる',
    sweep: 'すうっと はらう',
  } satisfies Record<Ending, string>,
  formatMatchTitle: (endingName: string): string => `${endingName} できた！`,
  matchMessage: 'その調子！\n練習でも使おう',
  formatMismatchTitle: (endingName: string): string => `今のは「${endingName}」`,
  done: { text: 'わかった', caption: 'Got it' },
};
