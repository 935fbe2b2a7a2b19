import type { FuriganaSegment } from '../../../types/kanji';

const SEGMENT = /(\p{Script=Han}+)\[([^\]]+)\]|([^\p{Script=Han}]+)/gu;

/** Parses furigana markup such as `映[えい]画[が]を見[み]る`. */
export function parseFurigana(markup: string): FuriganaSegment[] {
  return [...markup.matchAll(SEGMENT)].map(([, kanji, reading, kana]) =>
    kanji ? { text: kanji, reading } : { text: kana },
  );
}
