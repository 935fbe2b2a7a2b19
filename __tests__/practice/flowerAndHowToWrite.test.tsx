import { fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { FlowerCelebration } from '../../components/panels/flower/FlowerCelebration';
import { EXAMPLE_KANJI_IDS } from '../../components/panels/howToWrite/exampleKanji';
import { traceKanji, traceStroke } from '../../dev/handwriting/traceKanji';
import { createStorageEntries } from '../../dev/storage/createStorageEntries';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';
import { createProgress, FLOWER_CHECKS } from '../support/createProgress';
import { EMPTY_TABS } from '../support/emptyTabs';
import { renderApp } from '../support/renderApp';
import { advanceTime, writeStrokes } from '../support/writeStrokes';

describe('FlowerCelebration', () => {
  async function showFlower(flowerCount = 1) {
    const checks = ALL_KANJI.slice(0, flowerCount).map(({ id }) => [id, FLOWER_CHECKS]);
    const progress = createProgress(Object.fromEntries(checks));
    const props = { kanjiId: '胃', strokes: traceKanji(getKanji('胃')), onClose: jest.fn() };
    const app = await renderApp({
      initialUrl: '/flower',
      storage: createMemoryStorage(createStorageEntries({ progress })),
      overrides: { ...EMPTY_TABS, flower: () => <FlowerCelebration {...props} /> },
    });
    return { ...app, onClose: props.onClose };
  }

  test('names the kanji and the flower count', async () => {
    await showFlower(25);

    expect(screen.getByText('「胃」をおぼえたよ')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /25 \/ 191/ })).toBeOnTheScreen();
  });

  test('has its own title when every kanji has a flower', async () => {
    await showFlower(191);

    expect(screen.getByRole('heading', { name: '全部 花まる！' })).toBeOnTheScreen();
  });

  test('plays the flower haptic once', async () => {
    const { playHaptic } = await showFlower();

    expect(playHaptic.mock.calls).toEqual([['flower']]);
  });

  test('closes from its button before the drawing has finished', async () => {
    const { onClose } = await showFlower();

    fireEvent.press(screen.getByRole('button', { name: /Back to List/ }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("closes from Android's back button", async () => {
    const { onClose } = await showFlower();

    fireEvent(screen.UNSAFE_getByType(FlowerCelebration).findByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes by itself after six seconds', async () => {
    const { onClose } = await showFlower();

    await advanceTime(5000);
    expect(onClose).not.toHaveBeenCalled();
    await advanceTime(1000);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('How to write', () => {
  async function traceExample(ending, traceOptions = {}) {
    const stroke = getKanji(EXAMPLE_KANJI_IDS[ending]).strokes.at(-1);
    await writeStrokes([traceStroke(stroke, traceOptions)], `${ending}-square`);
  }

  test.each([
    ['stop', 'とめ できた！'],
    ['hook', 'はね できた！'],
    ['sweep', 'はらい できた！'],
  ])('confirms a %s at lift-off', async (ending, expectedText) => {
    await renderApp({ initialUrl: '/how-to-write', overrides: EMPTY_TABS });

    await traceExample(ending);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('names the ending that was read when it is not the expected one', async () => {
    await renderApp({ initialUrl: '/how-to-write', overrides: EMPTY_TABS });

    await traceExample('sweep', { ending: 'stop' });

    expect(screen.getByText('今のは「とめ」')).toBeOnTheScreen();
  });

  test('replaces the feedback after another stroke', async () => {
    await renderApp({ initialUrl: '/how-to-write', overrides: EMPTY_TABS });
    await traceExample('sweep', { ending: 'stop' });

    await traceExample('sweep');

    expect(screen.getByText('はらい できた！')).toBeOnTheScreen();
  });

  test.each([/Got it/, /Close/])('returns to Settings from the %s button', async (name) => {
    const app = await renderApp({ initialUrl: '/settings', overrides: EMPTY_TABS });
    fireEvent.press(screen.getByRole('button', { name: /How to write/ }));

    fireEvent.press(screen.getByRole('button', { name }));

    expect(app.getPathname()).toBe('/settings');
  });
});
