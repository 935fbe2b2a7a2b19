import { z } from 'zod';

import { readContentFile } from '../contentFile';

const overrideSchema = z.strictObject({
  ending: z.enum(['stop', 'hook', 'sweep']),
  reason: z.string().min(1),
});

export type EndingOverride = z.infer<typeof overrideSchema>;

const OVERRIDES = readContentFile(
  'ending-overrides.yaml',
  z.record(z.string().length(1), z.record(z.string().regex(/^[1-9]\d*$/), overrideSchema)),
);

/** `strokeIndex` is 1-based. */
export function findEndingOverride(
  kanjiId: string,
  strokeIndex: number,
): EndingOverride | undefined {
  return OVERRIDES[kanjiId]?.[strokeIndex];
}
