import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import { ListPanel } from '../../components/panels/list/ListPanel';
import { listStrings } from '../../constants/strings';
import { createDemoStorage } from '../../dev/demo/createDemoStorage';
import { createMemoryStorage } from '../../dev/storage/memoryStorage';
import { useAppContext } from '../../hooks/AppProvider';
import type { AppStore } from '../../lib/store/createAppStore';
import type { AttemptResult } from '../../types/grading';
import type { Step } from '../../types/practice';
import { advanceTime } from '../support/advanceTime';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

const TILE_NAME = /^[一-龠](、|$)/;

let store: AppStore;

/** List, which also gives the test the store in which Practice records its checks. */
function ListRoute() {
  const appContext = useAppContext();
  useEffect(() => {
    store = appContext.store;
  });
  return <ListPanel />;
}

function renderList(storage = createMemoryStorage()) {
  const overrides = {
    '(tabs)/index': ListRoute,
    '(tabs)/practice': () => null,
    '(tabs)/settings': () => null,
    quiz: () => null,
  };
  return renderApp({ storage, overrides });
}

async function recordChecks(kanjiId: string, result: AttemptResult, steps: Step[]) {
  await act(async () => {
    for (const step of steps) {
      store.getState().recordAttempt({ kanjiId, step, result, strokes: [], errors: [] });
    }
  });
}

async function earnFlowerInPractice(kanjiId: string) {
  act(() => router.navigate('/practice'));
  await recordChecks(kanjiId, 'pass', [1, 2, 3]);
  act(() => router.navigate('/'));
}

async function enterQuery(query: string) {
  await pressControl(/Search/);
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

function listTileNames() {
  return screen.queryAllByLabelText(TILE_NAME).map((tile) => tile.props.accessibilityLabel);
}

describe('tiles', () => {
  test('are blank on first launch', async () => {
    await renderList();

    expect(listTileNames().slice(0, 5)).toEqual([...'胃異遺域宇']);
    expect(screen.getByRole('progressbar')).toHaveTextContent(/flowers0 \/ 191/);
  });

  test('name their passed steps', async () => {
    await renderList();

    await recordChecks('宇', 'pass', [1, 3]);

    expect(listTileNames()).toContain('宇、ステップ1・3 合格');
  });

  test('get a flower, which the counter counts, for all three steps', async () => {
    await renderList();

    await earnFlowerInPractice('宇');

    expect(listTileNames()).toContain('宇、ステップ1・2・3 合格、花まる');
    expect(screen.getByRole('progressbar')).toHaveTextContent(/flowers1 \/ 191/);
  });

  test('open Practice at the first unpassed step', async () => {
    const app = await renderList();
    await recordChecks('宇', 'pass', [1]);

    await pressControl(/^宇、/);

    expect(app.getPathname()).toBe('/practice');
    expect(store.getState()).toMatchObject({ currentKanjiId: '宇', practiceView: 2 });
  });

  test('re-render only for their own pass', async () => {
    await renderList();
    const formatTileLabel = jest.spyOn(listStrings, 'formatTileLabel');

    await recordChecks('宇', 'pass', [1]);

    expect(formatTileLabel.mock.calls.map(([kanjiId]) => kanjiId)).toEqual(['宇']);
  });
});

describe('cards', () => {
  test('start with the first kanji', async () => {
    const app = await renderList();

    await pressControl(/Start 胃/);

    expect(app.getPathname()).toBe('/practice');
  });

  test('continue the last practised kanji at its next step', async () => {
    await renderList(createDemoStorage('in-progress'));

    expect(screen.getByLabelText(/つづきから Continue 劇 ステップ2/)).toBeOnTheScreen();
  });

  test('offer the next kanji once the current one has its flower', async () => {
    await renderList();

    await earnFlowerInPractice('胃');

    expect(screen.getByLabelText(/次の字へ Continue 異/)).toBeOnTheScreen();
  });

  test('wrap around to the first kanji after the last', async () => {
    await renderList();
    act(() => store.getState().selectKanji('論'));

    await earnFlowerInPractice('論');

    expect(screen.getByLabelText(/Continue 胃/)).toBeOnTheScreen();
  });

  test('offer no review before the first flower', async () => {
    await renderList();

    expect(screen.queryByLabelText(/Review/)).toBeNull();
  });

  test('open the review quiz', async () => {
    const app = await renderList(createDemoStorage('in-progress'));

    await pressControl(/Review/);

    expect(app.getPathname()).toBe('/quiz');
  });

  test('celebrate the last flower', async () => {
    await renderList(createDemoStorage('almost-complete'));

    await earnFlowerInPractice('亡');

    expect(screen.getByRole('heading', { name: '花まる 満開！' })).toBeOnTheScreen();
  });
});

describe('sort', () => {
  test('by radical names each radical and its stroke count', async () => {
    await renderList();

    await pressControl(/Radical/, 'radio');

    expect(screen.getByRole('heading', { name: '亻 (2画) にんべん' })).toBeOnTheScreen();
  });

  test('by stroke count is kept after a restart', async () => {
    const app = await renderList();
    await pressControl(/Strokes/, 'radio');
    app.unmount();

    await renderList(app.storage);

    expect(screen.getByRole('heading', { name: '3画' })).toBeOnTheScreen();
  });

  test('has an index that jumps to a section', async () => {
    await renderList();

    await pressControl('ら行へ');

    expect(listTileNames()).toContain('卵');
  });
});

describe('filter', () => {
  test('にがて shows a kanji after its third fail', async () => {
    await renderList();
    await recordChecks('宇', 'fail', [1, 1]);
    await recordChecks('臓', 'fail', [1, 1, 1]);

    await pressControl(/Difficult 1/, 'radio');

    expect(listTileNames()).toEqual(['臓']);
  });

  test('まだの字 hides a kanji with a flower', async () => {
    await renderList(createDemoStorage('almost-complete'));

    await pressControl(/No flower yet/, 'radio');

    expect(listTileNames()).toEqual(['亡、ステップ1・2 合格']);
  });

  test('that leaves no kanji offers to show all', async () => {
    await renderList();
    await pressControl(/Difficult/, 'radio');

    await pressControl(/Show all/);

    expect(listTileNames()).toContain('胃');
  });
});

describe('search', () => {
  test('shows the grade-6 kanji of a pasted list', async () => {
    await renderList();

    await enterQuery('宇宙、映画');

    expect(listTileNames()).toEqual([...'宇映宙']);
  });

  test('says that a kanji is not taught in grade 6', async () => {
    await renderList();

    await enterQuery('花');

    expect(screen.getByText('「花」は、6年生の漢字ではないよ。')).toBeOnTheScreen();
  });

  test('leaves the text of the field as typed', async () => {
    await renderList();

    await enterQuery(' ｶﾞｋ');

    expect(screen.getByRole('searchbox').props.value).toBe(' ｶﾞｋ');
  });

  test('covers the kanji that a filter had hidden', async () => {
    await renderList();
    await pressControl(/Difficult/, 'radio');

    await enterQuery('たまご');

    expect(listTileNames()).toEqual(['卵']);
  });

  test('shows every kanji again when it is closed', async () => {
    await renderList();
    await enterQuery('たまご');

    await pressControl(/Close search/);

    expect(screen.getByRole('radio', { name: /All 191/ })).toBeChecked();
  });
});

describe('a new flower', () => {
  test('is scrolled into view', async () => {
    await renderList();

    await earnFlowerInPractice('論');

    expect(listTileNames()).toContain('論、ステップ1・2・3 合格、花まる');
  });

  test('keeps the scroll offset when it is already in view', async () => {
    await renderList();
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await earnFlowerInPractice('宇');

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('removes a query that would hide it', async () => {
    await renderList();
    await enterQuery('卵');

    await earnFlowerInPractice('宇');

    expect(listTileNames()).toContain('宇、ステップ1・2・3 合格、花まる');
  });

  test('removes the まだの字 filter but keeps a query that matches it', async () => {
    await renderList();
    await enterQuery('宇宙');
    await pressControl(/No flower yet/, 'radio');

    await earnFlowerInPractice('宇');

    expect(listTileNames()).toEqual(['宇、ステップ1・2・3 合格、花まる', '宙']);
  });

  test('does not block a filter that is chosen during its animation', async () => {
    await renderList();
    await earnFlowerInPractice('宇');

    await pressControl(/No flower yet/, 'radio');

    expect(screen.getByRole('radio', { name: /No flower yet/ })).toBeChecked();
  });

  test('stays new until List has shown it', async () => {
    await renderList();
    act(() => router.navigate('/practice'));
    await recordChecks('宇', 'pass', [1, 2, 3]);
    await advanceTime(1500);
    expect(store.getState().newFlowerKanjiId).toBe('宇');

    act(() => router.navigate('/'));
    await advanceTime(1500);

    expect(store.getState().newFlowerKanjiId).toBeNull();
  });
});
