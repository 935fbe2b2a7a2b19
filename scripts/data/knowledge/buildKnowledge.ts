import { toHiragana } from 'wanakana';

import type { FuriganaSegment, Kanji, ReadingDetail, Usage } from '../../../types/kanji';
import { readContentFile } from '../contentFile';
import { entrySchema } from './entrySchema';
import { joinReading, joinText } from './furigana';
import type { TargetKanji } from './rules/entryRule';
import { validateEntry } from './validateEntry';

type Knowledge = Omit<Kanji, 'id' | 'strokeCount' | 'strokes'>;

function listReadings(details: ReadingDetail[], type: ReadingDetail['type']): string[] {
  return details
    .filter((detail) => detail.type === type)
    .map((detail) => detail.stem + detail.okurigana);
}

function buildUsage(furigana: FuriganaSegment[]): Usage {
  return { word: joinText(furigana), reading: joinReading(furigana), furigana };
}

/** Builds the fields that come from `content/kanji/<kanji>.yaml`, or throws a `ContentError`. */
export function buildKnowledge(kanji: TargetKanji): Knowledge {
  const fileName = `kanji/${kanji.id}.yaml`;
  const entry = readContentFile(fileName, entrySchema);
  validateEntry(fileName, entry, kanji);

  const onReadings = listReadings(entry.readings, 'on');
  const kunReadings = listReadings(entry.readings, 'kun');
  const usages = entry.usages.map(buildUsage);
  if (entry.promptPhrase) usages[0].promptPhrase = entry.promptPhrase;

  return {
    onReadings,
    kunReadings,
    readingDetails: entry.readings,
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
