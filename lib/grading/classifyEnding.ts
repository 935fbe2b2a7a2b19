import type { InkStroke } from '../../types/ink';
import type { Ending } from '../../types/stroke';
import { findClearHook } from './findHook';
import { measureEnding } from './measureEnding';
import { isTap, prepareStroke } from './prepareInk';

/** Returns how a written stroke ended, independent of any model. */
export function classifyEnding(stroke: InkStroke): Ending {
  if (isTap(stroke)) return 'stop';
  const { isStop, isSweep } = measureEnding(prepareStroke(stroke));
  // A turn that comes to rest is the corner of a box, not a hook.
  if (isStop && !isSweep) return 'stop';
  if (findClearHook(stroke)) return 'hook';
  return isSweep ? 'sweep' : 'stop';
}
