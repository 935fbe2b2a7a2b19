import type { FuriganaSegment } from '../../../types/kanji';

const SEGMENT = /(\p{Script=Han})\[([ぁ-ゖ]+)\]|([ぁ-ゖァ-ヺー]+)/gu;

/** True when `markup` holds only kana, and single kanji followed by a hiragana `[reading]`. */
export function isFuriganaMarkup(markup: string): boolean {
  return markup.replace(SEGMENT, '') === '';
}

/** Parses furigana markup such as `映[えい]画[が]を見[み]る`. */
export function parseFurigana(markup: string): FuriganaSegment[] {
  return [...markup.matchAll(SEGMENT)].map(([, kanji, reading, kana]) =>
    kanji ? { text: kanji, reading } : { text: kana },
  );
}

export function joinText(segments: FuriganaSegment[]): string {
  return segments.map((segment) => segment.text).join('');
}

export function joinReading(segments: FuriganaSegment[]): string {
  return segments.map((segment) => segment.reading ?? segment.text).join('');
}
