import * as fc from 'fast-check';

import { getNibOutline, getPartialNibOutline } from '../../lib/ink/nibOutline';
import { getPlaybackTimeline, getWrittenFraction } from '../../lib/ink/playbackTimeline';
import { getKanji } from '../../lib/kanji/kanjiData';
import { sampleModelStroke } from '../../scripts/sheets/sampleModelStroke';
import { isPointFilled } from './isPointFilled';

const { strokes } = getKanji('我');
const { timings, durationMs } = getPlaybackTimeline(strokes, false);
const HOOK_SAMPLES = sampleModelStroke(strokes[2]);

/** Returns the speed over the last tenth of a stroke's duration, relative to its mean speed. */
function getFinalSpeedRatio(timing) {
  return 10 * (1 - getWrittenFraction(timing, timing.endMs - (timing.endMs - timing.startMs) / 10));
}

test('starts a stroke only after the previous one is complete', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Math.ceil(durationMs) }), (elapsedMs) => {
      const fractions = timings.map((timing) => getWrittenFraction(timing, elapsedMs));
      return fractions
        .slice(1)
        .every((fraction, index) => fraction === 0 || fractions[index] === 1);
    }),
    { seed: 1 },
  );
});

test('completes the last stroke within the duration', () => {
  expect(getWrittenFraction(timings.at(-1), durationMs)).toBe(1);
});

test('takes twice as long when slow', () => {
  expect(getPlaybackTimeline(strokes, true).durationMs).toBeCloseTo(2 * durationMs);
});

test('slows into a stop', () => {
  expect(getFinalSpeedRatio(timings[1])).toBeLessThan(0.4);
});

test('speeds out of a sweep', () => {
  expect(getFinalSpeedRatio(timings[0])).toBeGreaterThan(1);
});

test('draws nothing of an unstarted stroke', () => {
  expect(getPartialNibOutline(HOOK_SAMPLES, 0)).toEqual([]);
});

test('draws a complete stroke as the model does', () => {
  expect(getPartialNibOutline(HOOK_SAMPLES, 1)).toEqual(getNibOutline(HOOK_SAMPLES));
});

test('fills the written part of a stroke and leaves its tip empty', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 900 }), (permille) => {
      const outline = getPartialNibOutline(HOOK_SAMPLES, permille / 1000);
      const writtenSamples = HOOK_SAMPLES.slice(
        0,
        Math.ceil((permille / 1000) * HOOK_SAMPLES.length),
      );
      return (
        writtenSamples.every((sample) => isPointFilled(sample, outline)) &&
        !isPointFilled(HOOK_SAMPLES.at(-1), outline)
      );
    }),
    { seed: 1 },
  );
});
