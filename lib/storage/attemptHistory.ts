import type { Step } from '../../types/practice';
import type { Attempt } from '../../types/progress';
import { MAX_STROKE_COUNT } from '../ink/writingSession';
import type { StoredAttempt } from './schemas';
import { decodeStroke, encodeStrokes } from './strokeCodec';

/** Attempts kept per kanji and step. */
export const MAX_ATTEMPT_COUNT = 20;

/**
 * Returns the newest MAX_ATTEMPT_COUNT attempts, without decoding `storedAttempts`. Skips an id that
 * is already stored: a write that reported a failure may still have taken effect.
 */
export function appendAttempts(
  storedAttempts: StoredAttempt[],
  attempts: Attempt[],
): StoredAttempt[] {
  const storedIds = new Set(storedAttempts.map(({ id }) => id));
  const additions = attempts.filter(({ id }) => !storedIds.has(id)).map(encodeAttempt);
  return [...storedAttempts, ...additions].slice(-MAX_ATTEMPT_COUNT);
}

export function decodeAttempt(storedAttempt: StoredAttempt, kanjiId: string, step: Step): Attempt {
  return { ...storedAttempt, kanjiId, step, strokes: storedAttempt.strokes.map(decodeStroke) };
}

export function encodeAttempt(attempt: Attempt): StoredAttempt {
  return {
    id: attempt.id,
    createdAt: attempt.createdAt,
    strictness: attempt.strictness,
    result: attempt.result,
    errors: attempt.errors
      .filter(({ strokeIndex }) => strokeIndex <= MAX_STROKE_COUNT)
      .map(({ strokeIndex, kind }) => ({ strokeIndex, kind })),
    strokes: encodeStrokes(attempt.strokes.slice(0, MAX_STROKE_COUNT)),
  };
}
