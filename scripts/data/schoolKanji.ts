import { z } from 'zod';

import { readContentFile } from './contentFile';

const ROWS_BY_GRADE = readContentFile(
  'school-kanji.yaml',
  z.record(z.string(), z.array(z.string())),
);

/** Returns the kanji taught in `grades`, in the order of the official list. */
export function getSchoolKanji(...grades: number[]): string[] {
  return grades.flatMap((grade) => [...ROWS_BY_GRADE[`grade${grade}`].join('')]);
}
