import { isKatakana, toHiragana, toRomaji } from 'wanakana';

import type { ReadingDetail, SchoolStage } from '../../../types/kanji';

const VOICING_MARKS = ['\u3099', '\u309a'];

/** Parses a reading such as `エイ` or `うつ.る`, where the dot precedes the okurigana. */
export function parseReading(text: string, stage: SchoolStage): ReadingDetail {
  const [stem, okurigana = ''] = text.split('.');
  return { type: isKatakana(stem) ? 'on' : 'kun', stem, okurigana, stage };
}

/**
 * Lists the furigana that a reading can have inside a word: its stem, also with rendaku (背骨 ぼね),
 * renjō (天皇 のう) or gemination (骨折 こっ).
 */
export function listFuriganaVariants({ stem }: ReadingDetail): string[] {
  const kana = toHiragana(stem);
  const voicedVariants = VOICING_MARKS.map((mark) =>
    (kana[0] + mark + kana.slice(1)).normalize('NFC'),
  );
  const renjoVariants = /^[あいうえお]/.test(kana) ? [toHiragana(`n${toRomaji(kana)}`)] : [];
  return [kana, ...voicedVariants, ...renjoVariants].flatMap((variant) => [
    variant,
    variant.replace(/(?<=.)[きくちつ]$/, 'っ'),
  ]);
}
