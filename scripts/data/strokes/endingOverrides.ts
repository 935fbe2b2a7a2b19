import { z } from 'zod';

import { ContentError, readContentFile } from '../contentFile';

const FILE_NAME = 'ending-overrides.yaml';

const overrideSchema = z.strictObject({
  ending: z.enum(['stop', 'hook', 'sweep']),
  /** Whether the grader checks the ending. By default the rules decide. */
  isChecked: z.optional(z.boolean()),
  /** Removes the hook that KanjiVG draws, so that the ending shown is the ending checked. */
  trimHook: z.optional(z.boolean()),
  reason: z.string().min(1),
});

type EndingOverride = z.infer<typeof overrideSchema>;

const OVERRIDES = readContentFile(
  FILE_NAME,
  z.record(z.string().length(1), z.record(z.string().regex(/^[1-9]\d*$/), overrideSchema)),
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
