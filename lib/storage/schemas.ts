import * as v from 'valibot';

import { ATTEMPT_RESULTS, ERROR_KINDS } from '../../types/grading';
import type { Progress } from '../../types/progress';
import { SORT_MODES, STRICTNESS_LEVELS, WRITING_HANDS, type Settings } from '../../types/settings';
import { findKanji } from '../kanji/kanjiData';
import { ENCODED_STROKE_PATTERN } from './strokeCodec';

/** The `version` of every stored value. A change to a schema or to the codec needs a new one. */
export const STORAGE_VERSION = 1;

export const newerValueSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(STORAGE_VERSION)),
});

export const currentValueSchema = v.object({ version: v.literal(STORAGE_VERSION) });

export const recordListSchema = v.object({ records: v.array(v.unknown()) });

export const settingsSchema = v.object({
  strictness: v.picklist(STRICTNESS_LEVELS),
  endingCheck: v.boolean(),
  overshootCheck: v.boolean(),
  hand: v.picklist(WRITING_HANDS),
  sortMode: v.picklist(SORT_MODES),
  hasSeenHowToWrite: v.boolean(),
}) satisfies v.GenericSchema<Settings>;

export const progressSchema = v.object({
  kanjiId: v.custom<string>(isKanjiId),
  step1Passed: v.boolean(),
  step2Passed: v.boolean(),
  step3Passed: v.boolean(),
  flower: v.boolean(),
  lastAttemptAt: v.number(),
  attempts: v.number(),
  // Launch validates up to 191 records; `v.array` and `v.record` here would triple that time.
  recentResults: v.custom<Progress['recentResults']>(isResultList),
  errorCountsByKind: v.custom<Progress['errorCountsByKind']>(isCountRecord),
}) satisfies v.GenericSchema<Progress>;

/** An attempt without its `kanjiId` and `step`, which are in its key. */
export const storedAttemptSchema = v.object({
  id: v.string(),
  createdAt: v.number(),
  strictness: v.picklist(STRICTNESS_LEVELS),
  result: v.picklist(ATTEMPT_RESULTS),
  errors: v.array(v.object({ strokeIndex: v.number(), kind: v.picklist(ERROR_KINDS) })),
  strokes: v.array(v.pipe(v.string(), v.regex(ENCODED_STROKE_PATTERN))),
});

export type StoredAttempt = v.InferOutput<typeof storedAttemptSchema>;

function isKanjiId(input: unknown): boolean {
  return typeof input === 'string' && findKanji(input) !== undefined;
}

function isResultList(input: unknown): boolean {
  return Array.isArray(input) && input.every((result) => result === 'pass' || result === 'fail');
}

function isCountRecord(input: unknown): boolean {
  return (
    typeof input === 'object' && input !== null && Object.values(input).every(Number.isInteger)
  );
}
