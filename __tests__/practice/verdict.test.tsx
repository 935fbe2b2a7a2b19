import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState } from 'react-native';

import { StrokeAnimation } from '../../components/domain/glyph/StrokeAnimation';
import { swapStrokes } from '../../dev/handwriting/injectMistakes';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { getKanji } from '../../lib/kanji/kanjiData';
import { advanceTime } from '../support/advanceTime';
import { checkStrokes, getWrittenStrokeCount, openPractice } from '../support/openPractice';
import { pressControl } from '../support/pressControl';
import { writeStrokes } from '../support/writeStrokes';

const CORRECT_STROKES = traceKanji(getKanji('寸'), { sampleRateHz: 30 });
const SWAPPED_STROKES = swapStrokes(CORRECT_STROKES, 1);

function queryMark() {
  return screen.queryByRole('img', { name: /Pass|Fail/ });
}

function resizeToPhone() {
  const layout = { width: 360, height: 590 };
  fireEvent(screen.getByTestId('writing-square'), 'layout', { nativeEvent: { layout } });
}

describe('a pass', () => {
  test('shows ○ with its haptic', async () => {
    const app = await openPractice('寸');

    await checkStrokes(CORRECT_STROKES);

    expect(queryMark()).toHaveAccessibleName(/○/);
    expect(app.playHaptic).toHaveBeenLastCalledWith('pass');
  });

  test('marks the step as passed', async () => {
    await openPractice('寸');

    await checkStrokes(CORRECT_STROKES);

    expect(screen.getByRole('radio', { name: /passed/ })).toHaveAccessibleName(/Step 1/);
  });

  test('leads to the next step', async () => {
    await openPractice('寸');
    await checkStrokes(CORRECT_STROKES);

    await pressControl(/Next step/);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/Step 2/);
  });

  test('that completes the three steps plays the flower, which leads to List', async () => {
    const app = await openPractice('寸', [1, 2]);
    await checkStrokes(CORRECT_STROKES);
    await advanceTime(1000);

    await pressControl(/Back to List/);

    expect(app.getPathname()).toBe('/');
  });

  test('does not leave a tab that was opened before the flower played', async () => {
    const app = await openPractice('寸', [1, 2]);
    await checkStrokes(CORRECT_STROKES);

    await pressControl(/Settings/, 'tab');
    await advanceTime(1000);
    await advanceTime(6000);

    expect(app.getPathname()).toBe('/settings');
  });

  test('that failed to save is saved when the app enters the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { storage } = await openPractice('寸', [1, 2]);
    storage.injectFault('setItem', 'throw');
    await checkStrokes(CORRECT_STROKES);
    storage.clearFaults();

    addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    await advanceTime(0);

    expect(storage.entries.get('progress')).toContain('"flower":true');
  });
});

describe('a fail', () => {
  test('has a bubble for each wrong stroke', async () => {
    await openPractice('寸', [1]);

    await checkStrokes(SWAPPED_STROKES);

    expect(screen.getAllByRole('button', { name: /^[12]画目 書き順 order$/ })).toHaveLength(2);
  });

  test('is announced with its reasons', async () => {
    await openPractice('寸', [1, 2]);

    await checkStrokes(CORRECT_STROKES.slice(0, 2));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '× 不合格 Fail, 3画目 画が足りない missing stroke',
    );
  });

  test('replays the model stroke of a pressed bubble', async () => {
    await openPractice('寸', [1]);
    await checkStrokes(SWAPPED_STROKES);

    await pressControl('1画目 書き順 order');

    expect(screen.UNSAFE_getByType(StrokeAnimation).props).toMatchObject({
      strokes: [{ index: 2 }],
      isSlow: true,
    });
  });

  test('removes the replay after it has finished', async () => {
    await openPractice('寸', [1]);
    await checkStrokes(CORRECT_STROKES.slice(0, 2));
    await pressControl('3画目 画が足りない missing stroke');

    await advanceTime(2000);
    await advanceTime(1000);

    expect(screen.UNSAFE_queryByType(StrokeAnimation)).toBeNull();
  });

  test('shows one error at a time on a phone', async () => {
    await openPractice('寸', [1]);
    await checkStrokes(SWAPPED_STROKES);
    resizeToPhone();

    await pressControl(/More/);

    expect(screen.getByText(/画目に書くよ/)).toHaveTextContent('この線は 1画目に書くよ');
  });

  test('is cleared with its ink by Try again', async () => {
    await openPractice('寸');
    await checkStrokes(SWAPPED_STROKES);

    await pressControl(/Try again/);

    expect(queryMark()).toBeNull();
    expect(getWrittenStrokeCount()).toBe(0);
  });

  test('offers the demonstration from the third in a row', async () => {
    await openPractice('寸');
    const offers = [];

    for (let index = 0; index < 3; index++) {
      await checkStrokes(CORRECT_STROKES.slice(0, 1));
      offers.push(screen.queryByRole('button', { name: /Watch the model/ }) !== null);
      await pressControl(/Try again/);
    }

    expect(offers).toEqual([false, false, true]);
  });
});

describe('a verdict', () => {
  test('stays after a double tap on Check', async () => {
    await openPractice('寸');
    await writeStrokes(SWAPPED_STROKES);

    await pressControl(/Check/);
    await advanceTime(250);
    await pressControl(/Try again/);

    expect(queryMark()).toBeOnTheScreen();
  });

  test('is dismissed by Undo, which keeps the other strokes', async () => {
    await openPractice('寸');
    await checkStrokes(SWAPPED_STROKES);

    await pressControl(/Undo stroke/);

    expect(queryMark()).toBeNull();
    expect(getWrittenStrokeCount()).toBe(2);
  });

  test('is dismissed by a new stroke, which can complete the character', async () => {
    await openPractice('寸');
    await checkStrokes(CORRECT_STROKES.slice(0, 2));

    await checkStrokes(CORRECT_STROKES.slice(2));

    expect(queryMark()).toHaveAccessibleName(/○/);
  });

  test('is dismissed by a settings change, which keeps the ink', async () => {
    await openPractice('寸');
    await checkStrokes(SWAPPED_STROKES);

    await pressControl(/Settings/, 'tab');
    await pressControl(/Easy/, 'radio');
    await pressControl(/Practice/, 'tab');

    expect(screen.getByRole('button', { name: /Check/ })).toBeEnabled();
    expect(getWrittenStrokeCount()).toBe(3);
  });
});
