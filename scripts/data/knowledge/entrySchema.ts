import { z } from 'zod';

const strokeIndex = z.int().positive();

/** The format of `content/kanji/<kanji>.yaml`. */
export const entrySchema = z.strictObject({
  readings: z
    .array(
      z.strictObject({
        text: z.string(),
        stage: z.enum(['elementary', 'juniorHigh', 'highSchool']),
      }),
    )
    .min(1),
  radical: z.strictObject({
    form: z.string(),
    name: z.string(),
    strokeCount: z.int().positive(),
    number: z.int().min(1).max(214),
  }),
  meaning: z.string().default(''),
  usages: z.array(z.string()).default([]),
  promptPhrase: z.string().optional(),
  origin: z.string().default(''),
  components: z
    .array(
      z.strictObject({
        strokeRanges: z.array(z.tuple([strokeIndex, strokeIndex])).min(1),
        role: z.enum(['meaning', 'sound', 'picture']),
        label: z.string(),
      }),
    )
    .default([]),
  writingHint: z.string().default(''),
});

export type KanjiEntry = z.infer<typeof entrySchema>;
