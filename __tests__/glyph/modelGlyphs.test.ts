import { GRID_SIZE } from '../../constants/grid';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { getNearestDistance } from '../../lib/geometry/pointDistance';
import { getDistance, getTurnAngle, resamplePolyline } from '../../lib/geometry/polyline';
import { gradeAttempt } from '../../lib/grading/gradeAttempt';
import { getArrows, NUMBER_RADIUS } from '../../lib/ink/annotations';
import { getNibOutline } from '../../lib/ink/nibOutline';
import { ALL_KANJI } from '../../lib/kanji/kanjiData';
import { getNumberAnchors } from '../../scripts/data/strokes/numberCost';
import { sampleModelStroke } from '../../scripts/sheets/sampleModelStroke';
import { isPointFilled } from './isPointFilled';

function drawGlyph({ id, strokes }) {
  const sampled = strokes.map((stroke) => ({ ...stroke, centreLine: sampleModelStroke(stroke) }));
  const arrows = getArrows(sampled);
  const anchors = getNumberAnchors(sampled.map(({ centreLine }) => centreLine));
  return sampled.map((stroke, index) => ({
    ...stroke,
    name: `${id}${stroke.index}`,
    outline: getNibOutline(stroke.centreLine),
    arrow: arrows[index],
    anchors: anchors[index],
  }));
}

const GLYPHS = ALL_KANJI.map(drawGlyph);

/** Returns names such as 臓12. `predicate` receives a stroke and the character's other strokes. */
function findStrokes(predicate) {
  return GLYPHS.flatMap((strokes) =>
    strokes.filter((stroke) =>
      predicate(
        stroke,
        strokes.filter((other) => other !== stroke),
      ),
    ),
  ).map(({ name }) => name);
}

function getStroke(name) {
  return GLYPHS.flat().find((stroke) => stroke.name === name);
}

function getEndWidthRatio({ centreLine, width }) {
  return (2 * centreLine.at(-1).radius) / width;
}

function isInsideSquare({ x, y }, margin = 0) {
  return Math.min(x, y, GRID_SIZE - x, GRID_SIZE - y) >= margin;
}

function doStrokesTouch(firstName, secondName) {
  const { outline } = getStroke(secondName);
  return getStroke(firstName).outline.some((point) => isPointFilled(point, outline));
}

describe('outlines of all kanji', () => {
  test('stay inside the square', () => {
    expect(findStrokes(({ outline }) => !outline.every((point) => isInsideSquare(point)))).toEqual(
      [],
    );
  });

  test('leave no hole along the centre line', () => {
    const hasHole = ({ centreLine, outline }) =>
      centreLine.some((point) => !isPointFilled(point, outline));

    expect(findStrokes(hasHole)).toEqual([]);
  });

  test('follow the graded points within 5 units', () => {
    const isDisplaced = ({ centreLine, points }) => {
      const gradedPoints = resamplePolyline(points, 64);
      return centreLine.some((point) => getNearestDistance(point, gradedPoints) > 5);
    };

    expect(findStrokes(isDisplaced)).toEqual([]);
  });

  test('start without a serif', () => {
    const hasSerif = ({ centreLine }) =>
      Math.abs(getTurnAngle(centreLine[0], centreLine[2], centreLine[6])) > 15;

    expect(findStrokes(hasSerif)).toEqual([]);
  });

  test('end a stop at full width', () => {
    expect(
      findStrokes((stroke) => stroke.displayEnding === 'stop' && getEndWidthRatio(stroke) < 1),
    ).toEqual([]);
  });

  test('taper a hook or a sweep to a point', () => {
    expect(
      findStrokes((stroke) => stroke.displayEnding !== 'stop' && getEndWidthRatio(stroke) > 0.25),
    ).toEqual([]);
  });
});

describe('stroke widths and caps', () => {
  test('swell before the tip of a right sweep', () => {
    const { centreLine, width } = getStroke('映9');

    expect(2 * centreLine.at(-14).radius).toBeGreaterThan(1.3 * width);
  });

  test('narrow in a dense kanji', () => {
    expect(getStroke('臓1').width).toBeLessThan(0.7 * getStroke('干1').width);
  });

  test.each([
    ['亡3', '亡2'],
    ['舌3', '舌1'],
    ['延2', '延1'],
  ])('join %s to %s', (firstName, secondName) => {
    expect(doStrokesTouch(firstName, secondName)).toBe(true);
  });

  test.each([
    ['映7', '映2'],
    ['警15', '警16'],
    ['優7', '優8'],
    ['臓8', '臓2'],
  ])('keep %s clear of %s', (firstName, secondName) => {
    expect(doStrokesTouch(firstName, secondName)).toBe(false);
  });
});

describe('stroke numbers of all kanji', () => {
  test('stay inside the square', () => {
    expect(
      findStrokes(({ numberPosition }) => !isInsideSquare(numberPosition, NUMBER_RADIUS)),
    ).toEqual([]);
  });

  test('overlap no other number', () => {
    const isOverlapping = ({ numberPosition }, others) =>
      others.some((other) => getDistance(numberPosition, other.numberPosition) < 2 * NUMBER_RADIUS);

    expect(findStrokes(isOverlapping)).toEqual([]);
  });

  test('cover no arrow shaft', () => {
    const isCovering = (stroke, others) =>
      [stroke, ...others].some(
        ({ arrow }) => getNearestDistance(stroke.numberPosition, arrow.shaft) < NUMBER_RADIUS,
      );

    expect(findStrokes(isCovering)).toEqual([]);
  });

  test('lie nearest to the entry of their own stroke', () => {
    const isAmbiguous = ({ numberPosition, anchors }, others) =>
      getNearestDistance(
        numberPosition,
        others.flatMap((other) => other.anchors),
      ) <= getNearestDistance(numberPosition, anchors);

    expect(findStrokes(isAmbiguous)).toEqual([]);
  });
});

test('gives every stroke an arrow of at least 3 units', () => {
  expect(findStrokes(({ arrow: { shaft } }) => getDistance(shaft[0], shaft.at(-1)) < 3)).toEqual(
    [],
  );
});

test.each([1, 3])('passes a tracing of the drawn model in Step %i on hard', (step) => {
  const settings = { strictness: 'hard', endingCheck: true, overshootCheck: true };
  const failures = ALL_KANJI.flatMap((kanji, index) => {
    const drawnStrokes = GLYPHS[index].map((stroke) => ({ ...stroke, points: stroke.centreLine }));
    const { errors } = gradeAttempt({
      kanji,
      strokes: traceKanji({ strokes: drawnStrokes }),
      step,
      settings,
    });
    return errors.map(({ strokeIndex, kind }) => `${kanji.id}${strokeIndex} ${kind}`);
  });

  expect(failures).toEqual([]);
});
