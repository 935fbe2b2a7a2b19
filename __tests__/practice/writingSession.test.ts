import { IDENTITY_TRANSFORM } from '../../lib/geometry/transform';
import {
  INITIAL_WRITING_STATE,
  reduceWritingState,
  type WritingAction,
} from '../../lib/ink/writingSession';

const ADD_STROKE: WritingAction = { type: 'addStroke', stroke: [{ t: 0, x: 0, y: 0 }] };
const [PASS, FAIL] = (['pass', 'fail'] as const).map((result): WritingAction => ({
  type: 'showVerdict',
  verdict: { result, errors: [], modelToInk: IDENTITY_TRANSFORM },
}));

function applyActions(...actions: WritingAction[]) {
  return actions.reduce(reduceWritingState, INITIAL_WRITING_STATE);
}

test('refuses the 61st stroke with a notice', () => {
  const state = applyActions(...Array(61).fill(ADD_STROKE));

  expect(state.strokes).toHaveLength(60);
  expect(state.notice).toBe('strokeLimit');
});

test('removes a notice at the next finished stroke', () => {
  expect(applyActions({ type: 'cancelStroke' }, ADD_STROKE).notice).toBeNull();
});

test('returns the same state when a stroke starts with nothing to dismiss', () => {
  const state = applyActions(ADD_STROKE);

  expect(reduceWritingState(state, { type: 'startStroke' })).toBe(state);
});

test('counts fails across retries', () => {
  expect(applyActions(FAIL, { type: 'clearInk' }, FAIL).consecutiveFailCount).toBe(2);
});

test.each([PASS, { type: 'startPlayback' } as const])(
  'restarts the fail count at $type',
  (action) => {
    expect(applyActions(FAIL, FAIL, action).consecutiveFailCount).toBe(0);
  },
);

test('gives a repeated playback a new id', () => {
  const first = applyActions({ type: 'startPlayback' });
  const second = reduceWritingState(first, { type: 'startPlayback' });

  expect(second.playback?.id).not.toBe(first.playback?.id);
});
