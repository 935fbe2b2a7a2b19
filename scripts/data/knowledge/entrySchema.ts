import * as v from 'valibot';

import { isFuriganaMarkup, joinText, parseFurigana } from './furigana';
import { parseReading } from './readings';

const MAX_WORD_LENGTH = 5;
const MAX_PROMPT_PHRASE_LENGTH = 8;
const READING_TEXT = /^([ァ-ヺ]+|[ぁ-ゖ]+(\.[ぁ-ゖ]+)?)$/;

const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const textSchema = v.pipe(v.string(), v.nonEmpty());

const readingSchema = v.pipe(
  v.strictObject({
    text: v.pipe(
      v.string(),
      v.regex(
        READING_TEXT,
        ({ input }) => `expected a reading such as エイ or うつ.る, received "${input}"`,
      ),
    ),
    stage: v.picklist(['elementary', 'juniorHigh', 'highSchool']),
  }),
  v.transform(({ text, stage }) => parseReading(text, stage)),
);

const radicalSchema = v.strictObject({
  form: v.pipe(v.string(), v.length(1)),
  name: textSchema,
  strokeCount: positiveIntegerSchema,
  number: v.pipe(positiveIntegerSchema, v.maxValue(214)),
});

const furiganaSchema = v.pipe(
  v.string(),
  v.check(
    isFuriganaMarkup,
    ({ input }) => `expected furigana markup such as 映[うつ]る, received "${input}"`,
  ),
  v.transform(parseFurigana),
);

const wordSchema = v.pipe(
  furiganaSchema,
  v.check(
    (segments) => joinText(segments).length <= MAX_WORD_LENGTH,
    `expected at most ${MAX_WORD_LENGTH} characters without furigana`,
  ),
);

const promptPhraseSchema = v.pipe(
  furiganaSchema,
  v.check(
    (segments) => joinText(segments).length <= MAX_PROMPT_PHRASE_LENGTH,
    `expected at most ${MAX_PROMPT_PHRASE_LENGTH} characters without furigana`,
  ),
);

const strokeRangeSchema = v.pipe(
  v.strictTuple([positiveIntegerSchema, positiveIntegerSchema]),
  v.check(([firstIndex, lastIndex]) => firstIndex <= lastIndex, 'expected an ascending range'),
);

const componentSchema = v.strictObject({
  strokeRanges: v.pipe(v.array(strokeRangeSchema), v.nonEmpty()),
  role: v.picklist(['meaning', 'sound', 'picture']),
  label: v.pipe(textSchema, v.maxLength(5)),
});

/** The format of `content/kanji/<kanji>.yaml`. Rules that span fields are in `validateEntry`. */
export const entrySchema = v.strictObject({
  readings: v.pipe(v.array(readingSchema), v.nonEmpty()),
  radical: radicalSchema,
  meaning: v.pipe(textSchema, v.maxLength(40)),
  usages: v.pipe(v.array(wordSchema), v.minLength(2), v.maxLength(4)),
  promptPhrase: v.optional(promptPhraseSchema),
  origin: v.pipe(v.string(), v.minLength(25), v.maxLength(120)),
  components: v.pipe(v.array(componentSchema), v.nonEmpty()),
  writingHint: v.pipe(textSchema, v.maxLength(50)),
});

export type KanjiEntry = v.InferOutput<typeof entrySchema>;
