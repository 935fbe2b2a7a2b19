import { Path } from '@shopify/react-native-skia';
import { fireEvent, screen } from 'expo-router/testing-library';

import { ReplayedStroke } from '../../components/panels/report/ReplayedStroke';
import { palettes } from '../../constants/theme';
import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { createAppStore } from '../../lib/store/createAppStore';
import { advanceTime } from '../support/advanceTime';
import { createProgress, DIFFICULT_CHECKS } from '../support/createProgress';
import { createUserStorage } from '../support/createUserStorage';
import { EMPTY_TABS } from '../support/emptyTabs';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

/** Three strokes of 400 ms each, 400 ms apart. */
const STROKES = [0, 1, 2].map((index) => [
  { t: 800 * index, x: 20, y: 30 + 20 * index },
  { t: 800 * index + 400, x: 90, y: 30 + 20 * index },
]);
const PASS = { kanjiId: '寸', step: 1, strokes: STROKES, result: 'pass', errors: [] };
const WRONG_ORDER = {
  ...PASS,
  step: 2,
  result: 'fail',
  errors: [1, 2].map((strokeIndex) => ({ strokeIndex, kind: 'order' })),
};
const WRONG_ENDING = { ...WRONG_ORDER, errors: [{ strokeIndex: 2, kind: 'ending' }] };
const THREE_FAILS = [WRONG_ORDER, WRONG_ORDER, WRONG_ENDING];

/** Returns the storage that an earlier run of the app left after these attempts. */
async function storeAttempts(attempts) {
  const storage = createUserStorage();
  const { hydrateStore, recordAttempt, loadAttempts } = createAppStore(storage).getState();
  await hydrateStore();
  attempts.forEach((attempt) => recordAttempt(attempt));
  // A read resolves after the writes that precede it.
  await loadAttempts('寸', 1);
  return storage;
}

async function openReport(initialUrl, attempts, overrides = EMPTY_TABS) {
  return renderApp({ initialUrl, overrides, storage: await storeAttempts(attempts) });
}

async function findAndPressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function countFinishedStrokes() {
  return screen
    .UNSAFE_getAllByType(ReplayedStroke)
    .filter((stroke) => stroke.findAllByType(Path).at(-1).props.opacity.get() === 1).length;
}

describe('overview', () => {
  test('shows the empty state before any check', async () => {
    await openReport('/settings', []);

    await findAndPressButton(/Progress report/);

    expect(screen.getByText('No attempts yet')).toBeOnTheScreen();
  });

  test('counts flowers and passed steps', async () => {
    const flowerAttempts = [1, 2, 3].map((step) => ({ ...PASS, kanjiId: '干', step }));

    await openReport('/report', [PASS, ...flowerAttempts]);

    expect(screen.getByLabelText('花まる Flowers 1 / 191')).toBeOnTheScreen();
    expect(screen.getByLabelText('なぞる Step 1 2字')).toBeOnTheScreen();
    expect(screen.getByLabelText('見ないで Step 3 1字')).toBeOnTheScreen();
  });

  test('charts the checks with each kind of mistake', async () => {
    await openReport('/report', THREE_FAILS);

    expect(screen.getByLabelText('書き順 order 2回')).toBeOnTheScreen();
    expect(screen.getByLabelText('形 shape 0回')).toBeOnTheScreen();
  });

  test('names the stroke that fails most in a difficult kanji', async () => {
    await openReport('/report', THREE_FAILS);

    expect(await screen.findByRole('button', { name: '寸 2画目：書き順 order' })).toBeOnTheScreen();
  });

  test('says so when the attempts of a difficult kanji cannot be read', async () => {
    const { storage } = await openReport('/settings', THREE_FAILS);
    storage.injectFault('getItem', 'throw');

    await findAndPressButton(/Progress report/);

    expect(await screen.findByRole('button', { name: /^寸 .*Couldn't read/ })).toBeOnTheScreen();
  });

  test('opens a practised kanji that is not difficult', async () => {
    await openReport('/report', [...THREE_FAILS, { ...PASS, kanjiId: '干' }]);
    await pressControl(/Practised/, 'radio');

    await findAndPressButton(/^干/);

    expect(await screen.findByRole('heading', { name: '「干」の記録' })).toBeOnTheScreen();
  });

  test('reads the attempts of rendered kanji only when all 191 are difficult', async () => {
    const checks = Object.fromEntries(ALL_KANJI.map(({ id }) => [id, DIFFICULT_CHECKS]));
    const storage = createUserStorage(createProgress(checks));
    await renderApp({ initialUrl: '/report', storage, overrides: EMPTY_TABS });

    await advanceTime(500);

    const readCount = storage.calls.filter(({ key }) => key?.startsWith('attempts')).length;
    expect(readCount).toBeGreaterThan(0);
    expect(readCount).toBeLessThan(3 * 50);
  });
});

describe('attempts of a kanji', () => {
  test('lists each step newest first, with its results', async () => {
    await openReport('/report/寸', [PASS, WRONG_ORDER, { ...PASS, step: 2 }]);

    const thumbnails = await screen.findAllByRole('button', { name: /^ステップ\d 記録/ });

    expect(thumbnails.map(({ props }) => props.accessibilityLabel)).toEqual([
      'ステップ2 記録1 合格 Pass',
      'ステップ2 記録2 まちがいあり Fail',
      'ステップ1 記録1 合格 Pass',
    ]);
  });

  test('opens on the latest fail with its reason', async () => {
    await openReport('/report/寸', [WRONG_ORDER, PASS]);

    expect(await screen.findByText('1・2画目：書き順')).toBeOnTheScreen();
  });

  test('draws only the wrong strokes in red', async () => {
    await openReport('/report/寸', [WRONG_ORDER]);
    await screen.findByText('Replay');

    const strokes = screen.UNSAFE_getAllByType(ReplayedStroke);

    expect(strokes.map(({ props }) => props.color === palettes.fail.accent)).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('replays from the start at the recorded pace', async () => {
    await openReport('/report/寸', [WRONG_ORDER]);
    await screen.findByText('Replay');
    await advanceTime(900);

    await findAndPressButton(/Replay/);

    const finishedCounts = [];
    for (const intervalMs of [500, 400, 800, 800]) {
      await advanceTime(intervalMs);
      finishedCounts.push(countFinishedStrokes());
    }
    expect(finishedCounts).toEqual([0, 1, 2, 3]);
  });

  test('shows the attempt of a pressed thumbnail', async () => {
    await openReport('/report/寸', [PASS, WRONG_ORDER]);

    await findAndPressButton(/ステップ1 記録1/);

    expect(screen.getByText('3画とも正しく書けています')).toBeOnTheScreen();
  });

  test('shows an indicator until the read finishes', async () => {
    const { storage } = await openReport('/report', [PASS]);
    storage.injectFault('getItem', 'hang');

    await findAndPressButton(/^寸/);
    await advanceTime(1000);

    expect(screen.getByLabelText(/Loading/)).toBeOnTheScreen();
  });

  test('retries a failed read', async () => {
    const { storage } = await openReport('/report', [PASS]);
    storage.injectFault('getItem', 'throw');
    await findAndPressButton(/^寸/);
    await screen.findByText("Couldn't read the attempts");
    storage.clearFaults();

    await findAndPressButton(/Retry/);

    expect(await screen.findByText('Replay')).toBeOnTheScreen();
  });

  test('shows the empty state for a kanji without attempts', async () => {
    await openReport('/report/干', [PASS]);

    expect(await screen.findByText('No attempts yet')).toBeOnTheScreen();
  });

  test('opens Practice on the first unpassed step', async () => {
    const app = await openReport('/report/寸', [PASS, { ...WRONG_ORDER, kanjiId: '干' }], {});

    await findAndPressButton(/Practise/);

    expect(app.getPathname()).toBe('/practice');
    expect(screen.getByRole('radio', { name: /Step 2/ })).toBeChecked();
  });

  test('redirects an unknown kanji to List', async () => {
    const app = await openReport('/report/花', [PASS]);

    expect(app.getPathname()).toBe('/');
  });
});
