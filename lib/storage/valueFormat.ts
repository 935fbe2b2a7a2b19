import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import type { ProgressByKanjiId } from '../../types/progress';
import type { Settings } from '../../types/settings';
import { listProgressRecords } from '../progress/progressRules';
import {
  currentValueSchema,
  newerValueSchema,
  progressSchema,
  recordListSchema,
  settingsSchema,
  STORAGE_VERSION,
  storedAttemptSchema,
  type StoredAttempt,
} from './schemas';

export interface ParsedValue<Value> {
  /** The parts of the text that pass their schema. */
  value: Value;
  /** `corrupt`: some of the text is not in `value`. `newer`: a later app version wrote it. */
  status: 'valid' | 'corrupt' | 'newer';
}

/** `text` is null for an absent key. A parser never throws. */
export type ValueParser<Value> = (text: string | null) => ParsedValue<Value>;

export function serializeSettings(settings: Settings): string {
  return JSON.stringify({ version: STORAGE_VERSION, ...settings });
}

/** An absent or invalid setting takes its default. */
export function parseSettings(text: string | null): ParsedValue<Settings> {
  if (text === null) return { value: DEFAULT_SETTINGS, status: 'valid' };

  const json = parseJson(text);
  const fields = v.is(v.looseObject({}), json) ? json : {};
  const validEntries = Object.entries(settingsSchema.entries)
    .filter(([name, schema]) => v.is(schema, fields[name]))
    .map(([name]) => [name, fields[name]]);
  return {
    value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) },
    status: getStatus(json, v.is(settingsSchema, json)),
  };
}

export function serializeProgress(progress: ProgressByKanjiId): string {
  return serializeRecords(listProgressRecords(progress));
}

export function parseProgress(text: string | null): ParsedValue<ProgressByKanjiId> {
  const { value: records, status } = parseRecords(text, progressSchema);
  return { value: Object.fromEntries(records.map((record) => [record.kanjiId, record])), status };
}

export function parseAttempts(text: string | null): ParsedValue<StoredAttempt[]> {
  return parseRecords(text, storedAttemptSchema);
}

/** Returns JSON with one record per line, so that a truncated value keeps its complete records. */
export function serializeRecords(records: object[]): string {
  const lines = records.map((record) => JSON.stringify(record));
  return `{"version":${STORAGE_VERSION},"records":[\n${lines.join(',\n')}\n]}`;
}

function parseRecords<Item>(
  text: string | null,
  schema: v.GenericSchema<Item>,
): ParsedValue<Item[]> {
  if (text === null) return { value: [], status: 'valid' };

  const json = parseJson(text);
  const isRecordList = v.is(recordListSchema, json);
  const candidates = isRecordList ? json.records : parseLines(text);
  const records = candidates.filter((candidate) => v.is(schema, candidate));
  return {
    value: records,
    status: getStatus(json, isRecordList && records.length === candidates.length),
  };
}

function parseLines(text: string): unknown[] {
  return text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
}

/** Returns undefined for invalid JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function getStatus(json: unknown, passesSchema: boolean): ParsedValue<unknown>['status'] {
  if (v.is(currentValueSchema, json)) return passesSchema ? 'valid' : 'corrupt';
  return v.is(newerValueSchema, json) ? 'newer' : 'corrupt';
}
