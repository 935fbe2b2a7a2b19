import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { sortKanji } from '../../lib/kanji/sortKanji';
import { MAX_ATTEMPT_COUNT } from '../../lib/storage/attemptHistory';
import type { ErrorKind } from '../../types/grading';
import type { Step } from '../../types/practice';

/** What one check shows: a pass, or a mistake of one kind. */
export type Outcome = 'pass' | ErrorKind;

/** The outcomes of a kanji's checks in each step, oldest first. */
export type KanjiPlan = Partial<Record<Step, Outcome[]>>;

/** In the order in which the kanji were practised. */
export type DemoPlan = [kanjiId: string, plan: KanjiPlan][];

const FLOWER_PLANS: KanjiPlan[] = [
  { 1: ['pass'], 2: ['order', 'pass'], 3: ['shape', 'pass'] },
  { 1: ['ending', 'pass'], 2: ['pass'], 3: ['pass'] },
  { 1: ['pass'], 2: ['pass'], 3: ['pass'] },
  { 1: ['pass'], 2: ['order', 'pass'], 3: ['missing', 'pass'] },
  { 1: ['pass'], 2: ['ending', 'pass'], 3: ['order', 'pass'] },
];

/** Keyed by index in reading order. The first five are difficult kanji (にがて); `{}` is skipped. */
const UNFINISHED_PLANS: Partial<Record<number, KanjiPlan>> = {
  2: { 1: ['pass'], 2: ['order', 'pass'], 3: ['missing', 'shape', 'tooSmall', 'order'] },
  9: { 1: ['ending', 'pass'], 2: ['order', 'direction', 'order'] },
  13: { 1: ['pass'], 2: ['pass'], 3: ['extra', 'missing', 'overshoot'] },
  21: { 1: ['ending', 'shape', 'ending'] },
  27: { 1: ['overshoot', 'pass'], 2: ['order', 'direction'] },
  6: { 1: ['pass'], 2: ['order', 'pass'] },
  17: { 1: ['pass'] },
  24: {},
  30: { 1: ['ending', 'pass'], 2: ['pass'] },
  31: {},
  34: { 1: ['direction', 'pass'] },
};
const IN_PROGRESS_KANJI_COUNT = 35;

const LAST_UNFINISHED_KANJI_ID = '亡';

/** Passes alternate with mistakes and a mistake is last, so every kanji is also difficult. */
function planFullStep(kind: ErrorKind): Outcome[] {
  return Array.from({ length: MAX_ATTEMPT_COUNT }, (_, index) => (index % 2 === 0 ? 'pass' : kind));
}

function planAllFlowers(): DemoPlan {
  return sortKanji(ALL_KANJI, 'reading').map(({ id }, index) => [
    id,
    FLOWER_PLANS[index % FLOWER_PLANS.length],
  ]);
}

export const DEMO_PLANNERS = {
  'in-progress': (): DemoPlan =>
    planAllFlowers()
      .slice(0, IN_PROGRESS_KANJI_COUNT)
      .map(([kanjiId, plan], index) => [kanjiId, UNFINISHED_PLANS[index] ?? plan]),
  'almost-complete': (): DemoPlan => [
    ...planAllFlowers().filter(([kanjiId]) => kanjiId !== LAST_UNFINISHED_KANJI_ID),
    [LAST_UNFINISHED_KANJI_ID, { 1: ['pass'], 2: ['pass'] }],
  ],
  complete: planAllFlowers,
  'full-history': (): DemoPlan =>
    ALL_KANJI.map(({ id }) => [
      id,
      { 1: planFullStep('direction'), 2: planFullStep('order'), 3: planFullStep('missing') },
    ]),
};

export type DemoName = keyof typeof DEMO_PLANNERS;
