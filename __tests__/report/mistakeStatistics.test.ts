import * as fc from 'fast-check';

import {
  findDueStrokeIndex,
  findFrequentMistake,
  sumErrorsByKind,
} from '../../lib/progress/mistakeStatistics';

function createErrors(kind, ...strokeIndices) {
  return strokeIndices.map((strokeIndex) => ({ strokeIndex, kind }));
}

describe('sumErrorsByKind', () => {
  test('adds the counts of all kanji, largest total first', () => {
    const records = [
      { errorCountsByKind: { order: 3, ending: 2 } },
      { errorCountsByKind: { ending: 2 } },
    ];

    expect(sumErrorsByKind(records).slice(0, 3)).toEqual([
      { kind: 'ending', checkCount: 4 },
      { kind: 'order', checkCount: 3 },
      { kind: 'direction', checkCount: 0 },
    ]);
  });
});

describe('findDueStrokeIndex', () => {
  test('recovers the model index of each written stroke after any omissions and additions', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('written', 'missing', 'extra')), (events) => {
        const expectedIndices = [];
        const errors = [];
        let modelIndex = 0;
        for (const kind of events) {
          if (kind !== 'extra') modelIndex += 1;
          if (kind !== 'missing') expectedIndices.push(kind === 'extra' ? undefined : modelIndex);
          if (kind === 'missing') errors.unshift({ kind, strokeIndex: modelIndex });
          if (kind === 'extra') errors.unshift({ kind, strokeIndex: expectedIndices.length });
        }

        const dueIndices = expectedIndices.map((_, index) => findDueStrokeIndex(index + 1, errors));

        expect(dueIndices).toEqual(expectedIndices);
      }),
      { seed: 1 },
    );
  });
});

describe('findFrequentMistake', () => {
  test('returns null when every check passed', () => {
    expect(findFrequentMistake([[], []])).toBeNull();
  });

  test('returns the stroke that fails in most checks, with its most frequent kind', () => {
    const errorLists = [
      createErrors('ending', 4),
      createErrors('ending', 4),
      createErrors('order', 3, 4),
      createErrors('order', 2, 3),
    ];

    expect(findFrequentMistake(errorLists)).toEqual({ strokeIndex: 4, kind: 'ending' });
  });

  test('counts an error after an omitted stroke against the model stroke', () => {
    const errorLists = [
      [...createErrors('missing', 1), ...createErrors('shape', 3)],
      [...createErrors('missing', 2), ...createErrors('shape', 3)],
    ];

    expect(findFrequentMistake(errorLists)).toEqual({ strokeIndex: 4, kind: 'shape' });
  });

  test('prefers the later check in a tie', () => {
    const errorLists = [createErrors('shape', 1), createErrors('direction', 2)];

    expect(findFrequentMistake(errorLists)).toEqual({ strokeIndex: 2, kind: 'direction' });
  });

  test.each([
    ['tooSmall', 0],
    ['extra', 7],
  ])('returns no stroke when the only error is %s', (kind, strokeIndex) => {
    expect(findFrequentMistake([createErrors(kind, strokeIndex)])).toEqual({ kind });
  });
});
