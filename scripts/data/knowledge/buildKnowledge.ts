import { isKatakana, toHiragana } from 'wanakana';

import type { Kanji, ReadingDetail, Usage } from '../../../types/kanji';
import { readContentFile } from '../contentFile';
import { entrySchema, type KanjiEntry } from './entrySchema';
import { parseFurigana } from './furigana';

type Knowledge = Omit<Kanji, 'id' | 'strokeCount' | 'strokes'>;

function buildReadingDetail({ text, stage }: KanjiEntry['readings'][number]): ReadingDetail {
  const [stem, okurigana = ''] = text.split('.');
  return { type: isKatakana(stem) ? 'on' : 'kun', stem, okurigana, stage };
}

function listReadings(details: ReadingDetail[], type: ReadingDetail['type']): string[] {
  return details
    .filter((detail) => detail.type === type)
    .map((detail) => detail.stem + detail.okurigana);
}

function buildUsage(markup: string): Usage {
  const furigana = parseFurigana(markup);
  return {
    word: furigana.map((segment) => segment.text).join(''),
    reading: furigana.map((segment) => segment.reading ?? segment.text).join(''),
    furigana,
  };
}

export function buildKnowledge(kanjiId: string): Knowledge {
  const entry = readContentFile(`kanji/${kanjiId}.yaml`, entrySchema);
  const readingDetails = entry.readings.map(buildReadingDetail);
  const onReadings = listReadings(readingDetails, 'on');
  const kunReadings = listReadings(readingDetails, 'kun');
  const usages = entry.usages.map(buildUsage);
  if (entry.promptPhrase) usages[0].promptPhrase = parseFurigana(entry.promptPhrase);

  return {
    onReadings,
    kunReadings,
    readingDetails,
    sortReading: toHiragana(onReadings[0] ?? kunReadings[0]),
    radical: entry.radical.form,
    radicalName: entry.radical.name,
    radicalStrokes: entry.radical.strokeCount,
    radicalNumber: entry.radical.number,
    meaning: entry.meaning,
    origin: entry.origin,
    components: entry.components,
    usages,
    writingHint: entry.writingHint,
  };
}
