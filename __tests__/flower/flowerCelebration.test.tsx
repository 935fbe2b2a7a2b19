import { fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { FlowerCelebration } from '../../components/panels/flower/FlowerCelebration';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { ALL_KANJI, getKanji } from '../../lib/kanji/kanjiData';
import { advanceTime } from '../support/advanceTime';
import { createProgress, FLOWER_CHECKS } from '../support/createProgress';
import { createUserStorage } from '../support/createUserStorage';
import { EMPTY_TABS } from '../support/emptyTabs';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

async function showFlower(flowerCount = 1) {
  const checks = ALL_KANJI.slice(0, flowerCount).map(({ id }) => [id, FLOWER_CHECKS]);
  const progress = createProgress(Object.fromEntries(checks));
  const props = { kanjiId: '胃', strokes: traceKanji(getKanji('胃')), onClose: jest.fn() };
  const app = await renderApp({
    initialUrl: '/flower',
    storage: createUserStorage(progress),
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

  await pressControl(/Back to List/);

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
