import * as v from 'valibot';

import { MAX_SAMPLE_COUNT } from '../../lib/ink/strokeCapture';
import { MAX_STROKE_COUNT } from '../../lib/ink/writingSession';
import { STEPS } from '../../types/practice';
import { STRICTNESS_LEVELS } from '../../types/settings';
import { hasModel } from './loadModel';

/** Keeps squared distances far from overflow. */
const MAX_COORDINATE = 1e9;

const coordinateSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_COORDINATE),
  v.maxValue(MAX_COORDINATE),
);
const sampleSchema = v.object({
  t: v.pipe(v.number(), v.finite()),
  x: coordinateSchema,
  y: coordinateSchema,
});

/** Checks the length before the items, so that an oversized array is refused at once. */
function createArraySchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  maxLength: number,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.custom<unknown[]>(Array.isArray, 'Invalid type: Expected Array'),
    v.maxLength(maxLength),
    v.array(itemSchema),
  );
}

export const attemptSchema = v.object({
  id: v.union([v.string(), v.number()]),
  kanjiId: v.pipe(
    v.string(),
    v.normalize(),
    v.check(hasModel, ({ received }) => `Expected one KanjiVG character but received ${received}`),
  ),
  step: v.picklist(STEPS),
  settings: v.object({
    strictness: v.picklist(STRICTNESS_LEVELS),
    endingCheck: v.boolean(),
    overshootCheck: v.boolean(),
  }),
  strokes: createArraySchema(createArraySchema(sampleSchema, MAX_SAMPLE_COUNT), MAX_STROKE_COUNT),
});
