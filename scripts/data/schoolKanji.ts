import * as v from 'valibot';

import { readContentFile } from './contentFile';

const ROWS_BY_GRADE = readContentFile(
  'school-kanji.yaml',
  v.record(v.string(), v.array(v.string())),
);

/** Returns the kanji taught in `grades`, in the order of the official list. */
export function getSchoolKanji(...grades: number[]): string[] {
  return grades.flatMap((grade) => [...ROWS_BY_GRADE[`grade${grade}`].join('')]);
}
