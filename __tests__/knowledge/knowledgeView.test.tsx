import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { KnowledgeView } from '../../components/panels/knowledge/KnowledgeView';
import { getPlaybackTimeline } from '../../lib/ink/playbackTimeline';
import { getKanji } from '../../lib/kanji/kanjiData';
import { getWritingLayout } from '../../lib/layout/writingLayout';
import { advanceTime } from '../support/advanceTime';
import { createUserStorage } from '../support/createUserStorage';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

const TABLET = { width: 1180, height: 756 };
const PHONE = { width: 390, height: 780 };

function createView(kanji, size = TABLET) {
  return (
    <KnowledgeView
      kanji={kanji}
      layout={getWritingLayout({ ...size, hand: 'right', hasSwitcher: true })}
    />
  );
}

function getCaption() {
  return screen.queryByText(/^\d+画目・/)?.props.children;
}

/** Runs the clock past the end of playback, and returns each distinct caption in sequence. */
async function collectCaptions(kanjiId) {
  const { durationMs } = getPlaybackTimeline(getKanji(kanjiId).strokes, false);
  const captions = [getCaption()];
  for (let elapsedMs = 0; elapsedMs < durationMs + 400; elapsedMs += 200) {
    await advanceTime(200);
    if (getCaption() !== captions.at(-1)) captions.push(getCaption());
  }
  return captions;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('opens from the step switcher', async () => {
  await renderApp({ initialUrl: '/practice/映', storage: createUserStorage() });

  fireEvent.press(await screen.findByLabelText(/Knowledge/));

  expect(screen.getByRole('img', { name: '「映」の書き順' })).toBeOnTheScreen();
});

describe('player', () => {
  const FULL_PLAYBACK = ['1画目・とめ', '2画目・はね', '3画目・とめ', undefined];

  test('plays the strokes in order on opening', async () => {
    render(createView(getKanji('寸')));

    expect(await collectCaptions('寸')).toEqual(FULL_PLAYBACK);
  });

  test('plays them again on Replay', async () => {
    render(createView(getKanji('寸')));
    await pressControl('3画目');

    await pressControl(/Replay/);

    expect(await collectCaptions('寸')).toEqual(FULL_PLAYBACK);
  });

  test('holds the next stroke on Forward', async () => {
    render(createView(getKanji('寸')));

    await pressControl(/Forward/);

    expect(await collectCaptions('寸')).toEqual(['2画目・はね']);
  });

  test('steps from the finished character back to its last stroke', async () => {
    render(createView(getKanji('寸')));
    await collectCaptions('寸');

    await pressControl(/Back/);

    expect(getCaption()).toBe('3画目・とめ');
  });

  test('shows the stroke of a pressed strip cell', async () => {
    render(createView(getKanji('臓'), PHONE));

    await pressControl('17画目');

    expect(getCaption()).toBe('17画目・はね');
  });

  test.each([
    [/Back/, '1画目'],
    [/Forward/, '3画目'],
  ])('disables %s at %s', async (buttonName, cellName) => {
    render(createView(getKanji('寸')));

    await pressControl(cellName);

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test('keeps the held stroke through a rotation', async () => {
    render(createView(getKanji('寸'), TABLET));
    await pressControl('2画目');

    screen.rerender(createView(getKanji('寸'), PHONE));

    expect(getCaption()).toBe('2画目・はね');
  });

  test('restarts for another kanji', async () => {
    render(createView(getKanji('映')));
    await pressControl('9画目');

    screen.rerender(createView(getKanji('寸')));

    expect(getCaption()).toBe('1画目・とめ');
  });
});

describe('content', () => {
  const kanji = getKanji('映');

  test.each([
    ['fact-On', 'エイ'],
    ['fact-Kun', 'うつる'],
    ['fact-Kun', '中学'],
    ['fact-Meaning', kanji.meaning],
    ['fact-Radical', 'ひへん（4画）'],
    ['fact-Strokes', '9画'],
    ['section-Usage', 'じょう'],
    ['section-Origin', kanji.origin],
    ['section-Origin', kanji.components[0].label],
  ])('shows in %s: %s', (testId, text) => {
    render(createView(kanji));

    expect(within(screen.getByTestId(testId)).getByText(text)).toBeOnTheScreen();
  });

  test('marks okurigana by more than colour', () => {
    render(createView(kanji));

    expect(screen.getByText('える')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  test('names a word with its reading for a screen reader', () => {
    render(createView(kanji));

    expect(screen.getByLabelText('映画、えいが')).toBeOnTheScreen();
  });

  test.each([TABLET, PHONE, { width: 820, height: 1116 }, { width: 844, height: 340 }])(
    'shows the player and the writing hint once in $width × $height',
    (size) => {
      render(createView(kanji, size));

      expect(screen.getByRole('img', { name: '「映」の書き順' })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /Replay/ })).toBeOnTheScreen();
      expect(screen.getByText(kanji.writingHint)).toBeOnTheScreen();
    },
  );

  test.each([
    ['fact-On', { readingDetails: [] }],
    ['fact-Kun', { readingDetails: [] }],
    ['fact-Meaning', { meaning: '' }],
    ['fact-Radical', { radical: '' }],
    ['section-Usage', { usages: [] }],
    ['section-Origin', { origin: '' }],
  ])('shows only a dash in %s for %j', (testId, missingFields) => {
    render(createView({ ...kanji, ...missingFields }));

    expect(screen.getByTestId(testId)).toHaveTextContent(/[a-z]—$/);
  });
});
