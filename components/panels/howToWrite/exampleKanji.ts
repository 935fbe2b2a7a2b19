import type { Ending } from '../../../types/stroke';

/** For each ending, a kanji whose last stroke is a long example of it. */
export const EXAMPLE_KANJI_IDS: Record<Ending, string> = { stop: '仁', hook: '庁', sweep: '砂' };
