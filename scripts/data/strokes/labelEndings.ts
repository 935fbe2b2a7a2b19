import type { Ending, Stroke } from '../../../types/stroke';
import type { KanjiVgStroke } from './kanjiVg';

export type LabelledStroke = Pick<Stroke, 'path' | 'ending' | 'displayEnding'>;

const SWEEP_TYPES = /^[㇒㇏㇇㇀]/u;
const HOOK_TYPES = /^([㇚㇆㇈㇂㇙].*|㇟b?|㇖[ab]|㇕va?)$/u;

function getEndingOfType(strokeType: string): Ending {
  const [firstAlternative] = strokeType.split('/');
  if (SWEEP_TYPES.test(firstAlternative)) return 'sweep';
  return HOOK_TYPES.test(firstAlternative) ? 'hook' : 'stop';
}

export function labelEndings(_kanjiId: string, strokes: KanjiVgStroke[]): LabelledStroke[] {
  return strokes.map(({ path, type }) => {
    const ending = getEndingOfType(type);
    return { path, ending, displayEnding: ending };
  });
}
