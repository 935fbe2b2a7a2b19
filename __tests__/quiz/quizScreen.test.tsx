import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';

import { swapStrokes } from '../../dev/handwriting/injectMistakes';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { getKanji } from '../../lib/kanji/kanjiData';
import { createAppStore } from '../../lib/store/createAppStore';
import { advanceTime } from '../support/advanceTime';
import { createProgress, DIFFICULT_CHECKS, FLOWER_CHECKS } from '../support/createProgress';
import { createUserStorage } from '../support/createUserStorage';
import { EMPTY_TABS } from '../support/emptyTabs';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { createTouchEmitter, writeStrokes } from '../support/writeStrokes';

const TWO_FLOWERS = { 寸: FLOWER_CHECKS, 干: FLOWER_CHECKS };

function openQuiz(checksByKanjiId, overrides = EMPTY_TABS) {
  const storage = createUserStorage(createProgress(checksByKanjiId));
  return renderApp({ initialUrl: '/quiz', overrides, storage });
}

async function checkAnswer(kanjiId, result) {
  const strokes = traceKanji(getKanji(kanjiId), { sampleRateHz: 30 });
  await writeStrokes(result === 'pass' ? strokes : swapStrokes(strokes, 1), 'quiz-square');
  await pressControl(/Check/);
  await advanceTime(500);
}

async function finishQuiz(firstResult, secondResult, overrides?) {
  const app = await openQuiz(TWO_FLOWERS, overrides);
  await checkAnswer('寸', firstResult);
  await pressControl(/Next question/);
  await checkAnswer('干', secondResult);
  await pressControl(/See results/);
  return app;
}

async function loadStoredState(storage) {
  const store = createAppStore(storage);
  await store.getState().hydrateStore();
  return store.getState();
}

test('shows the empty state when no kanji is flowered or difficult', async () => {
  await openQuiz({ 寸: [{ step: 1 }] });

  expect(screen.getByText('Nothing to review yet')).toBeOnTheScreen();
});

test('asks with the word prompt and does not reveal the kanji', async () => {
  await openQuiz(TWO_FLOWERS);

  expect(screen.getByRole('heading', { name: /「すん」を漢字で書こう/ })).toBeOnTheScreen();
  expect(screen.queryByText(/寸/)).toBeNull();
  expect(screen.queryByLabelText(/寸/)).toBeNull();
});

test('has no Show order button', async () => {
  await openQuiz(TWO_FLOWERS);

  expect(screen.queryByRole('button', { name: /Show order/ })).toBeNull();
});

test('allows no correction after Check', async () => {
  await openQuiz(TWO_FLOWERS);

  await checkAnswer('寸', 'fail');

  expect(screen.getByRole('img', { name: /Fail/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Undo stroke/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Clear/ })).toBeDisabled();
});

test('keeps the verdict when a touch from before Check becomes a stroke after it', async () => {
  await openQuiz(TWO_FLOWERS);
  await writeStrokes(traceKanji(getKanji('寸')).slice(0, 1), 'quiz-square');
  const { emitState, emitTouch } = createTouchEmitter('quiz-square');
  await act(async () => {
    emitState(State.UNDETERMINED, State.BEGAN);
    emitTouch('down', { x: 20, y: 40 });
  });
  await pressControl(/Check/);

  await act(async () => emitTouch('move', { x: 40, y: 40 }));
  await advanceTime(16);

  expect(screen.getByRole('img', { name: /Fail/ })).toBeOnTheScreen();
});

test('keeps an answer as a Step 3 attempt when the quiz is closed midway', async () => {
  const { storage } = await openQuiz(TWO_FLOWERS);
  await checkAnswer('寸', 'pass');

  await pressControl(/Close/);

  const { loadAttempts } = await loadStoredState(storage);
  expect(await loadAttempts('寸', 3)).toMatchObject([{ result: 'pass' }]);
});

test('keeps the flower after a miss', async () => {
  const { storage } = await openQuiz(TWO_FLOWERS);

  await checkAnswer('寸', 'fail');

  const { progress } = await loadStoredState(storage);
  expect(progress.寸).toMatchObject({ flower: true, errorCountsByKind: { order: 1 } });
});

test('celebrates a pass that completes the three steps, then continues', async () => {
  await openQuiz({ 寸: [{ step: 1 }, { step: 2 }, ...DIFFICULT_CHECKS], 干: FLOWER_CHECKS });
  await checkAnswer('寸', 'pass');

  await pressControl(/Get the flower/);
  expect(screen.getByText('「寸」をおぼえたよ')).toBeOnTheScreen();
  await pressControl(/Next question/);

  expect(screen.getByRole('img', { name: /Question 2 of 2/ })).toBeOnTheScreen();
});

test('marks and scores the answers on the result sheet', async () => {
  await finishQuiz('fail', 'pass');

  expect(screen.getByRole('img', { name: '50点 Score 1 / 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^寸 まちがい Missed, 書き順/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '干 正解 Correct' })).toBeOnTheScreen();
});

test('opens the practice of a missed kanji from the result sheet', async () => {
  const app = await finishQuiz('fail', 'pass', {});
  await advanceTime(500);

  await pressControl(/^寸 まちがい/);

  expect(app.getPathname()).toBe('/practice');
  expect(screen.getByRole('heading', { name: /寸/ })).toBeOnTheScreen();
});

test('stays on the result sheet after a double tap on See results', async () => {
  const app = await finishQuiz('pass', 'pass');

  await pressControl(/Back to List/);

  expect(app.getPathname()).toBe('/quiz');
});

test('starts a new quiz from the result sheet', async () => {
  await finishQuiz('pass', 'pass');
  await advanceTime(500);

  await pressControl(/New quiz/);

  expect(screen.getByRole('img', { name: /Question 1 of 2/ })).toBeOnTheScreen();
});
