import { screen } from 'expo-router/testing-library';

import { EXAMPLE_KANJI_IDS } from '../../components/panels/howToWrite/exampleKanji';
import { traceStroke } from '../../dev/handwriting/traceKanji';
import { getKanji } from '../../lib/kanji/kanjiData';
import { EMPTY_TABS } from '../support/emptyTabs';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { writeStrokes } from '../support/writeStrokes';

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
  await pressControl(/How to write/);

  await pressControl(name);

  expect(app.getPathname()).toBe('/settings');
});
