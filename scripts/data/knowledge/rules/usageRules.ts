import type { FuriganaSegment, ReadingDetail } from '../../../../types/kanji';
import type { KanjiEntry } from '../entrySchema';
import { joinReading, joinText } from '../furigana';
import { listFuriganaVariants } from '../readings';
import type { TargetKanji, Violation } from './entryRule';

function usesReading(word: FuriganaSegment[], kanjiId: string, reading: ReadingDetail): boolean {
  return listFuriganaVariants(reading).some((variant) =>
    word.some((segment) => segment.text === kanjiId && segment.reading === variant),
  );
}

function getElementaryReadings(entry: KanjiEntry): ReadingDetail[] {
  return entry.readings.filter((reading) => reading.stage === 'elementary');
}

function formatWord(word: FuriganaSegment[]): string {
  return `"${joinText(word)}" (${joinReading(word)})`;
}

export function* checkUsageWords(entry: KanjiEntry, { id }: TargetKanji): Iterable<Violation> {
  const formattedWords = entry.usages.map(formatWord);
  for (const [index, word] of entry.usages.entries()) {
    const field = `usages.${index}`;
    const formattedWord = formattedWords[index];
    if (!joinText(word).includes(id)) {
      yield { field, reason: `${formattedWord} does not contain ${id}` };
    }
    if (!entry.readings.some((reading) => usesReading(word, id, reading))) {
      yield { field, reason: `${formattedWord} uses no listed reading of ${id}` };
    }
    if (formattedWords.indexOf(formattedWord) < index) {
      yield { field, reason: `${formattedWord} is a duplicate` };
    }
  }
}

export function* checkReadingCoverage(entry: KanjiEntry, { id }: TargetKanji): Iterable<Violation> {
  for (const reading of getElementaryReadings(entry)) {
    if (!entry.usages.some((word) => usesReading(word, id, reading))) {
      yield { field: 'usages', reason: `no word uses the elementary reading ${reading.stem}` };
    }
  }
}

export function* checkPromptWord(entry: KanjiEntry, { id }: TargetKanji): Iterable<Violation> {
  const [word] = entry.usages;
  if (!getElementaryReadings(entry).some((reading) => usesReading(word, id, reading))) {
    yield { field: 'usages.0', reason: `prompt ${formatWord(word)} uses no elementary reading` };
  }
}

export function* checkPromptPhrase({ usages, promptPhrase }: KanjiEntry): Iterable<Violation> {
  if (!promptPhrase) return;
  const [word] = usages;
  const containsText = joinText(promptPhrase).includes(joinText(word));
  const containsReading = joinReading(promptPhrase).includes(joinReading(word));
  if (!containsText || !containsReading) {
    yield { field: 'promptPhrase', reason: `does not contain the first usage ${formatWord(word)}` };
  }
}

export function* checkAnswerCount(entry: KanjiEntry, { id }: TargetKanji): Iterable<Violation> {
  const prompt = entry.promptPhrase ?? entry.usages[0];
  if (prompt.filter((segment) => segment.text === id).length > 1) {
    yield {
      field: entry.promptPhrase ? 'promptPhrase' : 'usages.0',
      reason: `prompt ${formatWord(prompt)} contains its answer ${id} more than once`,
    };
  }
}
