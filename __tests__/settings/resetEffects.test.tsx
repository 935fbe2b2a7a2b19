import { fireEvent, screen } from 'expo-router/testing-library';

import { traceKanji } from '../../dev/handwriting/traceKanji';
import { getKanji } from '../../lib/kanji/kanjiData';
import { advanceTime } from '../support/advanceTime';
import { checkStrokes, getWrittenStrokeCount, openPractice } from '../support/openPractice';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { writeStrokes } from '../support/writeStrokes';

async function resetProgress() {
  await pressControl(/Settings/, 'tab');
  await pressControl(/Reset all progress/);
  const holdButton = screen.getByRole('button', { name: /Hold/ });
  const [{ name: actionName }] = holdButton.props.accessibilityActions;
  fireEvent(holdButton, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(100);
  await pressControl(/Close/);
}

test.each([
  ['checked', checkStrokes],
  ['unchecked', writeStrokes],
])('clears %s ink', async (_, enterStrokes) => {
  // A reset selects Step 1 of the first kanji, so here neither changes.
  await openPractice('胃');
  await enterStrokes(traceKanji(getKanji('胃')).slice(0, 1));

  await resetProgress();
  await pressControl(/Practice/, 'tab');

  expect(getWrittenStrokeCount()).toBe(0);
});

test("removes List's query and filter", async () => {
  await renderApp();
  await pressControl(/Search/);
  fireEvent.changeText(screen.getByRole('searchbox'), '卵');
  await pressControl(/No flower yet/, 'radio');

  await resetProgress();
  await pressControl(/List/, 'tab');

  expect(screen.getByRole('radio', { name: /All 191/ })).toBeChecked();
});

test('empties the progress report', async () => {
  await openPractice('寸', [1]);

  await resetProgress();
  await pressControl(/Progress report/);

  expect(screen.getByText('No attempts yet')).toBeOnTheScreen();
});
