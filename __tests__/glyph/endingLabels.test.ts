import { getDistance, getPolylineLength, getTurnAngle } from '../../lib/geometry/polyline';
import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { getEndingOverrides } from '../../scripts/data/strokes/endingOverrides';
import { readKanjiVgStrokes } from '../../scripts/data/strokes/kanjiVg';
import { labelEndings } from '../../scripts/data/strokes/labelEndings';

/** `name` is a kanji followed by a 1-based stroke index. */
function labelStroke(name) {
  return labelEndings(name[0], readKanjiVgStrokes(name[0]))[Number(name.slice(1)) - 1];
}

function findStrokes(predicate) {
  return ALL_KANJI.flatMap(({ id, strokes }) =>
    strokes.filter((stroke) => predicate(stroke, strokes)).map(({ index }) => `${id}${index}`),
  );
}

test.each(['探7', '疑2', '劇6', '窓5', '木2', '空5'])('labels %s as a stop', (name) => {
  expect(labelStroke(name).ending).toBe('stop');
});

test.each(['危6', '宗6', '預3', '収2', '降2', '宇3', '弓3', '氷1'])(
  'labels %s as a hook',
  (name) => {
    expect(labelStroke(name).ending).toBe('hook');
  },
);

test.each(['吸5', '班6', '遺15', '我4', '人2'])('labels %s as a sweep', (name) => {
  expect(labelStroke(name).ending).toBe('sweep');
});

test.each([
  ['a stop that ends on another stroke', '尊7'],
  ['the turn of ム', '私6'],
  ['the first stroke of 子', '存4'],
  ['the second stroke of 辶', '退8'],
  ['the left side of a lower 月', '胃6'],
  ['a final vertical', '針10'],
  ['a final vertical outside grade 6', '中4'],
  ['a side of a closed box', '困2'],
  ['the left dot of 糸', '紅5'],
  ['the last dot of 竹', '策6'],
  ['the right vertical of 艹', '若3'],
  ['the first stroke of 阝', '降1'],
])('leaves %s unchecked (%s)', (_, name) => {
  expect(labelStroke(name).ending).toBe('none');
});

test.each(['恩9', '秘6', '心3'])('trims the flick from the dot %s', (name) => {
  const { points } = labelStroke(name);

  expect(points.at(-1).y).toBeCloseTo(Math.max(...points.map(({ y }) => y)), 0);
});

test('rejects an override for a stroke that the kanji lacks', () => {
  expect(() => getEndingOverrides('探', 6)).toThrow(
    'content/ending-overrides.yaml: 探.7: exceeds the stroke count of 6',
  );
});

describe('labels of all kanji', () => {
  test('check only the ending that is drawn', () => {
    expect(
      findStrokes(({ ending, displayEnding }) => ending !== 'none' && ending !== displayEnding),
    ).toEqual([]);
  });

  test('check no stop shorter than 20 units', () => {
    expect(
      findStrokes(({ ending, points }) => ending === 'stop' && getPolylineLength(points) < 20),
    ).toEqual([]);
  });

  test('check no stop that ends on another stroke', () => {
    const isTouching = (stroke, strokes) =>
      strokes.some(
        (other) =>
          other !== stroke &&
          other.points.some((point) => getDistance(point, stroke.points.at(-1)) < 4),
      );

    expect(
      findStrokes((stroke, strokes) => stroke.ending === 'stop' && isTouching(stroke, strokes)),
    ).toEqual([]);
  });

  test('draw no stop with a hook', () => {
    const hasFinalTurn = ({ points }) =>
      Math.abs(getTurnAngle(points.at(-7), points.at(-2), points.at(-1))) > 60;

    expect(
      findStrokes((stroke) => stroke.displayEnding === 'stop' && hasFinalTurn(stroke)),
    ).toEqual([]);
  });
});
