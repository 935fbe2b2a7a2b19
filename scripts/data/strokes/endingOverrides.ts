import * as v from 'valibot';

import { ContentError, readContentFile } from '../contentFile';

const FILE_NAME = 'ending-overrides.yaml';

const kanjiIdSchema = v.pipe(v.string(), v.regex(/^\p{Script=Han}$/u, 'must be one kanji'));
const strokeIndexSchema = v.pipe(v.string(), v.regex(/^[1-9]\d*$/, 'must be a 1-based index'));
const overrideSchema = v.strictObject({
  ending: v.picklist(['stop', 'hook', 'sweep']),
  /** Whether the grader checks the ending. By default the rules decide. */
  isChecked: v.optional(v.boolean()),
  /** Removes the hook that KanjiVG draws, so that the ending shown is the ending checked. */
  trimHook: v.optional(v.boolean()),
  reason: v.pipe(v.string(), v.nonEmpty()),
});

type EndingOverride = v.InferOutput<typeof overrideSchema>;

const OVERRIDES = readContentFile(
  FILE_NAME,
  v.record(kanjiIdSchema, v.record(strokeIndexSchema, overrideSchema)),
);

/** Returns the override of each stroke, in stroke order. */
export function getEndingOverrides(
  kanjiId: string,
  strokeCount: number,
): (EndingOverride | undefined)[] {
  const overrides = OVERRIDES[kanjiId] ?? {};
  const excessIndex = Object.keys(overrides).find((index) => Number(index) > strokeCount);
  if (excessIndex) {
    throw new ContentError(
      FILE_NAME,
      `${kanjiId}.${excessIndex}`,
      `exceeds the stroke count of ${strokeCount}`,
    );
  }
  return Array.from({ length: strokeCount }, (_, index) => overrides[index + 1]);
}
