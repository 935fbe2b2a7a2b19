import { ERROR_KINDS, type ErrorKind, type StrokeError } from '../../types/grading';
import type { Progress } from '../../types/progress';

export interface ErrorKindTotal {
  kind: ErrorKind;
  /** Checks that had at least one error of `kind`. */
  checkCount: number;
}

export interface FrequentMistake {
  /** 1-based index of the model stroke. Absent when no error names a model stroke. */
  strokeIndex?: number;
  kind: ErrorKind;
}

/** Returns a total for every kind, largest first. */
export function sumErrorsByKind(records: readonly Progress[]): ErrorKindTotal[] {
  return ERROR_KINDS.map((kind) => ({
    kind,
    checkCount: records.reduce((sum, record) => sum + (record.errorCountsByKind[kind] ?? 0), 0),
  })).sort((first, second) => second.checkCount - first.checkCount);
}

/** Returns the `strokeIndex` of each error of `kind`, in ascending order. */
export function listStrokeIndices(errors: readonly StrokeError[], kind: ErrorKind): number[] {
  return errors
    .filter((error) => error.kind === kind)
    .map((error) => error.strokeIndex)
    .sort((first, second) => first - second);
}

/**
 * Returns the index of the model stroke that was due at `writtenIndex`, or undefined for an extra
 * stroke. The two indices differ after a missing or an extra stroke.
 */
export function findDueStrokeIndex(
  writtenIndex: number,
  errors: readonly StrokeError[],
): number | undefined {
  const extraIndices = listStrokeIndices(errors, 'extra');
  if (extraIndices.includes(writtenIndex)) return undefined;
  let modelIndex = writtenIndex - extraIndices.filter((index) => index < writtenIndex).length;
  for (const missingIndex of listStrokeIndices(errors, 'missing')) {
    if (missingIndex <= modelIndex) modelIndex += 1;
  }
  return modelIndex;
}

/** Returns those errors of one check that concern a model stroke, with that stroke's index. */
function listModelStrokeErrors(errors: readonly StrokeError[]): StrokeError[] {
  return errors.flatMap(({ strokeIndex, kind }) => {
    if (kind === 'tooSmall') return [];
    const modelIndex = kind === 'missing' ? strokeIndex : findDueStrokeIndex(strokeIndex, errors);
    return modelIndex === undefined ? [] : [{ strokeIndex: modelIndex, kind }];
  });
}

/** Returns the most frequent value of a non-empty list; in a tie, the one that occurs last. */
function findMode<Value>(values: readonly Value[]): Value {
  const counts = new Map<Value, number>();
  let mode = values[0];
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count >= (counts.get(mode) ?? 0)) mode = value;
  }
  return mode;
}

/**
 * Returns the stroke that fails most, with its most frequent kind of error. `errorLists` has one
 * list per check. Returns null when they are all empty.
 */
export function findFrequentMistake(errorLists: readonly StrokeError[][]): FrequentMistake | null {
  const modelErrors = errorLists.flatMap(listModelStrokeErrors);
  if (modelErrors.length > 0) {
    const strokeIndex = findMode(modelErrors.map((error) => error.strokeIndex));
    const strokeErrors = modelErrors.filter((error) => error.strokeIndex === strokeIndex);
    return { strokeIndex, kind: findMode(strokeErrors.map((error) => error.kind)) };
  }

  const kinds = errorLists.flat().map((error) => error.kind);
  return kinds.length > 0 ? { kind: findMode(kinds) } : null;
}
