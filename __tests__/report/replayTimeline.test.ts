import * as fc from 'fast-check';

import { getReplayTimeline, MAX_PAUSE_MS } from '../../lib/progress/replayTimeline';

const timingsArbitrary = fc.array(
  fc.record({ pauseMs: fc.integer({ min: -500, max: 4000 }), durationMs: fc.nat(3000) }),
  { minLength: 2 },
);

function createStrokes(timings) {
  let time = 987_654;
  return timings.map(({ pauseMs, durationMs }) => {
    time += pauseMs + durationMs;
    return [time - durationMs, time].map((t) => ({ t, x: 0, y: 0 }));
  });
}

function assertTimelineProperty(checkTimeline) {
  fc.assert(
    fc.property(timingsArbitrary, (timings) =>
      checkTimeline(getReplayTimeline(createStrokes(timings)), timings),
    ),
    { seed: 1 },
  );
}

test('keeps the duration of every stroke', () => {
  assertTimelineProperty(({ ranges }, timings) => {
    expect(ranges.map(({ startMs, endMs }) => endMs - startMs)).toEqual(
      timings.map(({ durationMs }) => durationMs),
    );
  });
});

test('keeps each pause, clamped between 0 and MAX_PAUSE_MS', () => {
  assertTimelineProperty(({ ranges }, timings) => {
    expect(ranges.slice(1).map(({ startMs }, index) => startMs - ranges[index].endMs)).toEqual(
      timings.slice(1).map(({ pauseMs }) => Math.min(MAX_PAUSE_MS, Math.max(0, pauseMs))),
    );
  });
});

test('starts within a second whatever the origin of the timestamps', () => {
  assertTimelineProperty(({ ranges }) => {
    expect(ranges[0].startMs).toBeLessThan(1000);
  });
});

test('lasts beyond the last lift-off', () => {
  assertTimelineProperty(({ ranges, durationMs }) => {
    expect(durationMs).toBeGreaterThan(ranges.at(-1).endMs);
  });
});
