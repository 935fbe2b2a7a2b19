import type { KanjiEntry } from '../entrySchema';
import type { TargetKanji, Violation } from './entryRule';

const STROKE_REFERENCE = /(\d+)画/g;
const TOTAL_STROKE_COUNT = /全部で(\d+)画/g;

export function* checkComponentRanges(
  { components }: KanjiEntry,
  { strokeCount }: TargetKanji,
): Iterable<Violation> {
  for (const [index, { strokeRanges }] of components.entries()) {
    const maxStrokeIndex = Math.max(...strokeRanges.flat());
    if (maxStrokeIndex > strokeCount) {
      yield {
        field: `components.${index}.strokeRanges`,
        reason: `stroke ${maxStrokeIndex} exceeds strokeCount ${strokeCount}`,
      };
    }
  }
}

export function* checkComponentCoverage(
  { components }: KanjiEntry,
  { strokeCount }: TargetKanji,
): Iterable<Violation> {
  const strokeRanges = components.flatMap((component) => component.strokeRanges);
  for (let strokeIndex = 1; strokeIndex <= strokeCount; strokeIndex += 1) {
    const rangeCount = strokeRanges.filter(
      ([firstIndex, lastIndex]) => firstIndex <= strokeIndex && strokeIndex <= lastIndex,
    ).length;
    if (rangeCount !== 1) {
      yield {
        field: 'components',
        reason: `stroke ${strokeIndex} is in ${rangeCount} ranges, expected 1`,
      };
    }
  }
}

export function* checkHintStrokes(
  { writingHint }: KanjiEntry,
  { strokeCount }: TargetKanji,
): Iterable<Violation> {
  const field = 'writingHint';
  // A Japanese keyboard types full-width digits, which `\d` does not match.
  const normalizedHint = writingHint.normalize('NFKC');
  for (const [reference, digits] of normalizedHint.matchAll(STROKE_REFERENCE)) {
    if (Number(digits) > strokeCount) {
      yield { field, reason: `"${reference}" exceeds strokeCount ${strokeCount}` };
    }
  }
  for (const [reference, digits] of normalizedHint.matchAll(TOTAL_STROKE_COUNT)) {
    if (Number(digits) !== strokeCount) {
      yield { field, reason: `"${reference}" differs from strokeCount ${strokeCount}` };
    }
  }
}
