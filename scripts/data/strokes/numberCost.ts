import { getNearestDistance } from '../../../lib/geometry/pointDistance';
import { getDistance, getTurnAngle, interpolatePoint } from '../../../lib/geometry/polyline';
import { getEntry, NUMBER_RADIUS } from '../../../lib/ink/annotations';
import type { NibSample } from '../../../lib/ink/nibOutline';
import type { Point } from '../../../types/geometry';

export interface AnchoredStroke {
  samples: NibSample[];
  /** From `getNumberAnchors`. */
  anchors: Point[];
}

/** Nothing farther than this from a stroke's start affects its number. All lengths are in units. */
const SEARCH_RADIUS = 16;
const STROKE_CLEARANCE = 0.4;
const ARROW_CLEARANCE = 0.6;
/** A number in line behind a stroke reads as that stroke's, so its entry extends this far back. */
const LEAD_IN_LENGTH = 3;
const CORNER_RADIUS = 4.5;
/** A number should be this much nearer to its own stroke's entry than to any other's. */
const AMBIGUITY_MARGIN = 2.5;

/** Costs are relative to one unit of distance from the stroke's start. */
const COST_WEIGHTS = {
  perDegreeOffAxis: 0.035,
  perUnitOverOwnStroke: 3,
  /** A number centred on its stroke is tidier than one that half covers it. */
  centredOnOwnStroke: 7,
  perUnitAlongOwnStroke: 0.4,
  perUnitOffCentre: 5,
  perUnitOverOtherStroke: 1,
  perUnitOverArrow: 8,
  perUnitOfAmbiguity: 8,
};

function getOverlapDepth(position: Point, samples: NibSample[]): number {
  const minDistance = NUMBER_RADIUS + STROKE_CLEARANCE;
  return samples.reduce(
    (depth, sample) => Math.max(depth, minDistance + sample.radius - getDistance(position, sample)),
    0,
  );
}

/** Returns, for each stroke, the points beside which a number reads as that stroke's. */
export function getNumberAnchors(centreLines: Point[][]): Point[][] {
  return centreLines.map((centreLine, index) => {
    const [start, second] = centreLine;
    // Behind the second stroke of 口 is also beside the first, where drill books put its number.
    const isSecondAtCorner = centreLines
      .slice(0, index)
      .some(([otherStart]) => getDistance(start, otherStart) < CORNER_RADIUS);
    const leadIn = [1, 0.5].map((fraction) =>
      interpolatePoint(start, second, (-fraction * LEAD_IN_LENGTH) / getDistance(start, second)),
    );
    return [...(isSecondAtCorner ? [] : leadIn), ...getEntry(centreLine)];
  });
}

/** Returns the cost of a number's position relative to its own stroke. */
function getAlignmentCost(position: Point, samples: NibSample[], entry: Point[]): number {
  const distance = getDistance(position, entry[0]);
  const turnAngle = Math.abs(getTurnAngle(position, entry[0], entry[1]));
  const besideCost =
    distance + COST_WEIGHTS.perUnitOverOwnStroke * getOverlapDepth(position, samples);
  const centredCost =
    COST_WEIGHTS.centredOnOwnStroke +
    COST_WEIGHTS.perUnitAlongOwnStroke * distance +
    COST_WEIGHTS.perUnitOffCentre * getNearestDistance(position, entry);
  return (
    COST_WEIGHTS.perDegreeOffAxis * Math.min(turnAngle, 180 - turnAngle) +
    Math.min(besideCost, centredCost)
  );
}

/** Returns a function that gives the cost of numbering `stroke` at a position. */
export function createCostFunction(
  stroke: AnchoredStroke,
  otherStrokes: AnchoredStroke[],
): (position: Point) => number {
  // Every second point is enough, and halves the search time.
  const isSearched = (point: Point, index: number): boolean =>
    index % 2 === 0 && getDistance(point, stroke.samples[0]) < SEARCH_RADIUS;
  const ownEntry = getEntry(stroke.samples);
  const ownSamples = stroke.samples.filter(isSearched);
  const otherSamples = otherStrokes.flatMap(({ samples }) => samples.filter(isSearched));
  const otherAnchors = otherStrokes.flatMap(({ anchors }) => anchors.filter(isSearched));
  const otherArrows = otherStrokes.flatMap(({ samples }) =>
    getEntry(samples).slice(2).filter(isSearched),
  );
  return (position) => {
    const arrowOverlap =
      NUMBER_RADIUS + ARROW_CLEARANCE - getNearestDistance(position, otherArrows);
    const ambiguity =
      AMBIGUITY_MARGIN +
      getNearestDistance(position, stroke.anchors) -
      getNearestDistance(position, otherAnchors);
    return (
      getAlignmentCost(position, ownSamples, ownEntry) +
      COST_WEIGHTS.perUnitOverOtherStroke * getOverlapDepth(position, otherSamples) +
      COST_WEIGHTS.perUnitOverArrow * Math.max(0, arrowOverlap) +
      COST_WEIGHTS.perUnitOfAmbiguity * Math.max(0, ambiguity)
    );
  };
}
