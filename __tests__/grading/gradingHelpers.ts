import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { gradeAttempt } from '../../lib/grading/gradeAttempt';
import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';

/** Returns the errors as strings such as "3 order". The default is Step 2 with default settings. */
export function listErrors(kanji, strokes, { step = 2, ...settings } = {}) {
  const verdict = gradeAttempt({
    kanji,
    strokes,
    step,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  });
  return verdict.errors.map(({ strokeIndex, kind }) => `${strokeIndex} ${kind}`);
}

/** Grades a tracing of one kanji after `changeInk`, and returns the whole verdict. */
export function gradeChangedTracing(kanjiId, changeInk, step = 3) {
  const kanji = getKanji(kanjiId);
  return gradeAttempt({
    kanji,
    strokes: changeInk(traceKanji(kanji)),
    step,
    settings: DEFAULT_SETTINGS,
  });
}

/** Returns the errors of all kanji as strings such as "宇 3 order". */
export function listErrorsOfAllKanji(createInk, options) {
  return ALL_KANJI.flatMap((kanji) =>
    listErrors(kanji, createInk(kanji), options).map((error) => `${kanji.id} ${error}`),
  );
}

export function listPassingKanji(createInk, options) {
  return ALL_KANJI.filter((kanji) => listErrors(kanji, createInk(kanji), options).length === 0).map(
    ({ id }) => id,
  );
}

/** Returns one case for each selected stroke of each kanji, with a correct tracing as `ink`. */
export function listStrokeCases(isSelected = () => true) {
  const cases = ALL_KANJI.flatMap((kanji) => {
    const ink = traceKanji(kanji);
    return kanji.strokes
      .filter((stroke) => isSelected(stroke, kanji))
      .map((stroke) => ({ kanji, ink, stroke, index: stroke.index }));
  });
  if (cases.length === 0) throw new Error('isSelected matches no stroke');
  return cases;
}

/** Returns a description of each case whose errors are not exactly the expected ones. */
export function listMismatches(cases, { createInk, getExpected = () => [], ...options }) {
  return cases.flatMap((strokeCase) => {
    const actual = listErrors(strokeCase.kanji, createInk(strokeCase), options).join();
    return actual === getExpected(strokeCase).join()
      ? []
      : `${strokeCase.kanji.id}${strokeCase.index}: ${actual || 'pass'}`;
  });
}
