import { ContentError } from '../contentFile';
import type { KanjiEntry } from './entrySchema';
import type { EntryRule, TargetKanji } from './rules/entryRule';
import { checkProseKanji, checkWordKanji } from './rules/readingLevelRules';
import {
  checkComponentCoverage,
  checkComponentRanges,
  checkHintStrokes,
} from './rules/strokeRules';
import {
  checkAnswerCount,
  checkPromptPhrase,
  checkPromptWord,
  checkReadingCoverage,
  checkUsageWords,
} from './rules/usageRules';

const ENTRY_RULES: EntryRule[] = [
  checkUsageWords,
  checkReadingCoverage,
  checkPromptWord,
  checkPromptPhrase,
  checkAnswerCount,
  checkWordKanji,
  checkProseKanji,
  checkComponentRanges,
  checkComponentCoverage,
  checkHintStrokes,
];

/** Throws a `ContentError` for the first rule that `entry` violates. */
export function validateEntry(fileName: string, entry: KanjiEntry, kanji: TargetKanji): void {
  for (const checkRule of ENTRY_RULES) {
    const [violation] = checkRule(entry, kanji);
    if (violation) throw new ContentError(fileName, violation.field, violation.reason);
  }
}
