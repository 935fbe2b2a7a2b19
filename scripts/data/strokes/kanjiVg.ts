import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '../../projectPaths';

export interface KanjiVgStroke {
  path: string;
  /** The `kvg:type` attribute, such as `㇐a` or `㇔/㇒`. Empty when the source has none. */
  type: string;
}

const SVG_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/@madcat/kanjivg/dist/orig/main');
const PATH_ELEMENT = /<path id="[^"]+"(?: kvg:type="([^"]*)")? d="([^"]+)"/g;

/** The file exists only for a character that KanjiVG contains. */
export function getKanjiVgFilePath(kanjiId: string): string {
  return path.join(SVG_DIRECTORY, `${kanjiId.codePointAt(0)?.toString(16).padStart(5, '0')}.svg`);
}

export function readKanjiVgStrokes(kanjiId: string): KanjiVgStroke[] {
  const svg = readFileSync(getKanjiVgFilePath(kanjiId), 'utf8');
  return [...svg.matchAll(PATH_ELEMENT)].map(([, type = '', strokePath]) => ({
    path: strokePath,
    type,
  }));
}
