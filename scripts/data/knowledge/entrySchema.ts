import { z } from 'zod';

import { isFuriganaMarkup, joinText, parseFurigana } from './furigana';
import { parseReading } from './readings';

const MAX_WORD_LENGTH = 5;
const MAX_PROMPT_PHRASE_LENGTH = 8;

const readingSchema = z
  .strictObject({
    text: z.string().regex(/^([ァ-ヺ]+|[ぁ-ゖ]+(\.[ぁ-ゖ]+)?)$/, {
      error: ({ input }) => `expected a reading such as エイ or うつ.る, received "${input}"`,
    }),
    stage: z.enum(['elementary', 'juniorHigh', 'highSchool']),
  })
  .transform(({ text, stage }) => parseReading(text, stage));

const radicalSchema = z.strictObject({
  form: z.string().length(1),
  name: z.string().min(1),
  strokeCount: z.int().positive(),
  number: z.int().min(1).max(214),
});

const furiganaSchema = z
  .string()
  .refine(isFuriganaMarkup, {
    error: ({ input }) => `expected furigana markup such as 映[うつ]る, received "${input}"`,
  })
  .transform(parseFurigana);

const wordSchema = furiganaSchema.refine(
  (segments) => joinText(segments).length <= MAX_WORD_LENGTH,
  `expected at most ${MAX_WORD_LENGTH} characters without furigana`,
);

const promptPhraseSchema = furiganaSchema.refine(
  (segments) => joinText(segments).length <= MAX_PROMPT_PHRASE_LENGTH,
  `expected at most ${MAX_PROMPT_PHRASE_LENGTH} characters without furigana`,
);

const strokeRangeSchema = z
  .tuple([z.int().positive(), z.int().positive()])
  .refine(([firstIndex, lastIndex]) => firstIndex <= lastIndex, 'expected an ascending range');

const componentSchema = z.strictObject({
  strokeRanges: z.array(strokeRangeSchema).min(1),
  role: z.enum(['meaning', 'sound', 'picture']),
  label: z.string().min(1).max(5),
});

/** The format of `content/kanji/<kanji>.yaml`. Rules that span fields are in `validateEntry`. */
export const entrySchema = z.strictObject({
  readings: z.array(readingSchema).min(1),
  radical: radicalSchema,
  meaning: z.string().min(1).max(40),
  usages: z.array(wordSchema).min(2).max(4),
  promptPhrase: promptPhraseSchema.optional(),
  origin: z.string().min(25).max(120),
  components: z.array(componentSchema).min(1),
  writingHint: z.string().min(1).max(50),
});

export type KanjiEntry = z.infer<typeof entrySchema>;
