import { memoize } from 'micro-memoize';

import type { Kanji } from '../../types/kanji';
import type { Stroke } from '../../types/stroke';

/**
 * A record whose strokes are JSON text, parsed on first use. As objects, the 64,672 model points
 * cost 1 MB more Hermes bytecode and most of the time that loading the data takes.
 */
export interface PackedKanji extends Omit<Kanji, 'strokes'> {
  strokesJson: string;
}

interface PackedStroke extends Omit<Stroke, 'points'> {
  xValues: number[];
  yValues: number[];
}

/** Bounds the heap: parsed strokes take about 38 KB a kanji, and keep their drawn paths alive. */
const CACHED_KANJI_COUNT = 12;

const parseStrokes = memoize(
  (strokesJson: string) => (JSON.parse(strokesJson) as PackedStroke[]).map(unpackStroke),
  { maxSize: CACHED_KANJI_COUNT },
);

export function packKanji({ strokes, ...fields }: Kanji): PackedKanji {
  return { ...fields, strokesJson: JSON.stringify(strokes.map(packStroke)) };
}

export function unpackKanji({ strokesJson, ...fields }: PackedKanji): Kanji {
  const getStrokes = (): Stroke[] => parseStrokes(strokesJson);
  // Not a getter beside a spread: Babel compiles that to `Object.assign`, which would call it.
  return Object.defineProperty(fields as Kanji, 'strokes', { enumerable: true, get: getStrokes });
}

function packStroke({ points, ...fields }: Stroke): PackedStroke {
  return { ...fields, xValues: points.map(({ x }) => x), yValues: points.map(({ y }) => y) };
}

function unpackStroke({ xValues, yValues, ...fields }: PackedStroke): Stroke {
  return { ...fields, points: xValues.map((x, index) => ({ x, y: yValues[index] })) };
}
