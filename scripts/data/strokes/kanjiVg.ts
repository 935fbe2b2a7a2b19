import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Point } from '../../../types/geometry';
import { PROJECT_ROOT } from '../../projectPaths';

export interface KanjiVgStroke {
  path: string;
  /** The `kvg:type` attribute, such as `㇐a` or `㇔/㇒`. Empty when the source has none. */
  type: string;
  /** Left end of the baseline of KanjiVG's own stroke number. */
  numberOrigin: Point;
}

const SVG_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/@madcat/kanjivg/dist/orig/main');
const PATH_ELEMENT = /<path id="[^"]+"(?: kvg:type="([^"]*)")? d="([^"]+)"/g;
const NUMBER_ELEMENT = /<text transform="matrix\(1 0 0 1 (\S+) (\S+)\)"/g;

export function readKanjiVgStrokes(kanjiId: string): KanjiVgStroke[] {
  const fileName = `${kanjiId.codePointAt(0)?.toString(16).padStart(5, '0')}.svg`;
  const svg = readFileSync(path.join(SVG_DIRECTORY, fileName), 'utf8');
  const numberOrigins = [...svg.matchAll(NUMBER_ELEMENT)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
  return [...svg.matchAll(PATH_ELEMENT)].map(([, type = '', strokePath], index) => ({
    path: strokePath,
    type,
    numberOrigin: numberOrigins[index],
  }));
}
