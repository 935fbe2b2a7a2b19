import { act, fireEvent, screen } from 'expo-router/testing-library';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import PagerView from 'react-native-pager-view';

import { InkGlyph } from '../../components/domain/glyph/InkGlyph';
import { LiveInk } from '../../components/domain/writing/LiveInk';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { getKanji } from '../../lib/kanji/kanjiData';
import { advanceTime } from '../support/advanceTime';
import { createUserStorage } from '../support/createUserStorage';
import { getWrittenStrokeCount, openPractice } from '../support/openPractice';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { createTouchEmitter, writeStrokes } from '../support/writeStrokes';

const STROKES = traceKanji(getKanji('寸'), { sampleRateHz: 30 });
const FIRST_STROKE = STROKES.slice(0, 1);

async function startStroke(beginPayload = {}) {
  const { emitState, emitTouch } = createTouchEmitter();
  const sendTouch = async (...parameters: Parameters<typeof emitTouch>) => {
    await act(async () => emitTouch(...parameters));
    await advanceTime(16);
  };
  await act(async () => emitState(State.UNDETERMINED, State.BEGAN, beginPayload));
  await sendTouch('down', { x: 20, y: 40 });
  await sendTouch('move', { x: 40, y: 40 });
  return sendTouch;
}

function isSwipeEnabled() {
  return screen.UNSAFE_getByType(PagerView).props.scrollEnabled;
}

/** Returns the names of the plain functions that a worklet reaches through its closures. */
function listPlainFunctions(closure: object): string[] {
  return Object.entries(closure).flatMap(([name, value]) => {
    if (typeof value !== 'function') return [];
    return value.__workletHash ? listPlainFunctions(value.__closure) : [name];
  });
}

describe('the square', () => {
  test('disables Check, Undo and Clear while it is empty', async () => {
    await openPractice('寸');

    expect(
      screen.getAllByRole('button', { name: /Check|Undo|Clear/, disabled: true }),
    ).toHaveLength(3);
  });

  test.each([
    { name: /Undo stroke/, role: 'button', expectedCount: 1 },
    { name: /Clear/, role: 'button', expectedCount: 0 },
    { name: /Next kanji/, role: 'button', expectedCount: 0 },
    { name: /Step 2/, role: 'radio', expectedCount: 0 },
  ])('holds $expectedCount of two strokes after $name', async ({ name, role, expectedCount }) => {
    await openPractice('寸');
    await writeStrokes(STROKES.slice(0, 2));

    await pressControl(name, role);

    expect(getWrittenStrokeCount()).toBe(expectedCount);
  });

  test('does not render while the pen moves', async () => {
    await openPractice('寸');
    const sendTouch = await startStroke();
    const { props } = screen.UNSAFE_getByType(InkGlyph);

    await sendTouch('move', { x: 60, y: 40 });

    expect(screen.UNSAFE_getByType(InkGlyph).props).toBe(props);
  });

  test.each([
    ['the gesture detector', () => screen.UNSAFE_getByType(GestureDetector)],
    ['the live ink', () => screen.UNSAFE_getByType(LiveInk)],
    ['Check', () => screen.getByRole('button', { name: /Check/ })],
    [
      'the last stroke number',
      () => screen.getAllByTestId('stroke-number', { includeHiddenElements: true }).at(-1),
    ],
  ])('does not render %s at the second lift-off', async (_, getElement) => {
    const strokes = traceKanji(getKanji('宇'), { sampleRateHz: 30 });
    await openPractice('宇');
    await writeStrokes(strokes.slice(0, 1));
    const { props } = getElement();

    await writeStrokes(strokes.slice(1, 2));

    expect(getElement().props === props).toBe(true);
  });

  test('captures with worklets, apart from the report to the JS thread', async () => {
    await openPractice('寸');
    const { handlers } = getByGestureTestId('writing-square') as { handlers: object };

    expect(new Set(listPlainFunctions(handlers))).toEqual(
      new Set(['scheduleOnRN', 'handleReport']),
    );
  });

  test('says why a second touch discarded the stroke', async () => {
    await openPractice('寸');
    const sendTouch = await startStroke();

    await sendTouch('down', { x: 90, y: 90 }, 1);

    expect(screen.getByText('2か所に ふれたよ')).toBeOnTheScreen();
  });

  test('discards a stroke that the system cancels, and records the next one', async () => {
    await openPractice('寸');
    const sendTouch = await startStroke();

    await sendTouch('cancel', { x: 40, y: 40 });
    await writeStrokes(FIRST_STROKE);

    expect(getWrittenStrokeCount()).toBe(1);
  });

  test.each([
    [0.7, 0.7],
    [1.4, 1],
    [NaN, undefined],
  ])('records a stylus pressure of %d as %s', async (pressure, expected) => {
    await openPractice('寸');
    const sendTouch = await startStroke({ stylusData: { pressure } });

    await sendTouch('up', { x: 60, y: 40 });

    expect(screen.UNSAFE_getByType(InkGlyph).props.strokes[0][1].pressure).toBe(expected);
  });
});

describe('the tab swipe', () => {
  test('is disabled during the first stroke', async () => {
    await openPractice('寸');

    await startStroke();

    expect(isSwipeEnabled()).toBe(false);
  });

  test('is disabled while the ink is unchecked', async () => {
    await openPractice('寸');

    await writeStrokes(FIRST_STROKE);

    expect(isSwipeEnabled()).toBe(false);
  });

  test.each([
    { name: /Check/, role: 'button' },
    { name: /Knowledge/, role: 'radio' },
    { name: /Settings/, role: 'tab' },
  ])('is enabled again after $name', async ({ name, role }) => {
    await openPractice('寸');
    await writeStrokes(FIRST_STROKE);

    await pressControl(name, role);

    expect(isSwipeEnabled()).toBe(true);
  });
});

describe('the steps', () => {
  test('Step 1 names the next stroke and its ending', async () => {
    await openPractice('寸');

    await writeStrokes(FIRST_STROKE);
    await advanceTime(100);

    expect(screen.getByText('2画目・はね')).toBeOnTheScreen();
  });

  test('Step 1 gives a hint for a stroke that Check would reject', async () => {
    await openPractice('寸');

    await writeStrokes([STROKES[1]]);
    await advanceTime(100);

    expect(screen.getByText('1画もどして 書き直そう')).toBeOnTheScreen();
  });

  test('Step 2 reveals nothing of the order', async () => {
    await openPractice('寸', [1]);

    await writeStrokes([STROKES[1]]);
    await advanceTime(100);

    expect(screen.queryAllByTestId('stroke-number', { includeHiddenElements: true })).toEqual([]);
    expect(screen.queryByText(/画目|書き直そう/)).toBeNull();
  });

  test('Step 3 reveals no glyph, radical or stroke count', async () => {
    await openPractice('宇', [1, 2]);

    expect(screen.getByRole('heading', { name: /うちゅう/ })).toBeOnTheScreen();
    expect(screen.queryByText(/宇|宀|6画/)).toBeNull();
    expect(screen.queryByLabelText(/宇|宀|6画/)).toBeNull();
  });

  test('Show order becomes Stop while it plays', async () => {
    await openPractice('寸');

    await pressControl(/Show order/);

    expect(screen.getByRole('button', { name: /Stop/ })).toBeOnTheScreen();
  });

  test('a stroke interrupts Show order', async () => {
    await openPractice('寸');
    await pressControl(/Show order/);

    await startStroke();

    expect(screen.getByRole('button', { name: /Show order/ })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('Next kanji follows the sort order', async () => {
    await openPractice('寸', [], { sortMode: 'strokes' });

    await pressControl(/Next kanji/);

    expect(screen.getByRole('heading', { name: /亡/ })).toBeOnTheScreen();
  });

  test.each([
    ['胃', /Previous kanji/],
    ['論', /Next kanji/],
  ])('on %s, %s is disabled', async (kanjiId, name) => {
    await openPractice(kanjiId);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('a tap on the current tile does not render Practice', async () => {
    await renderApp({ storage: createUserStorage() });
    await advanceTime(0);
    const { props } = screen.UNSAFE_getByType(InkGlyph);

    fireEvent.press(screen.getByLabelText('胃'));
    await advanceTime(0);

    expect(screen.UNSAFE_getByType(InkGlyph).props === props).toBe(true);
  });

  test('the first visit opens How to write', async () => {
    const app = await openPractice('寸', [], { hasSeenHowToWrite: false });

    expect(app.getPathname()).toBe('/how-to-write');
  });
});
