import { GRID_SIZE } from '../../../constants/grid';
import { getDistance, getTurnAngle, interpolatePoint } from '../../../lib/geometry/polyline';
import { getEntry, hasRoomForArrow, NUMBER_RADIUS } from '../../../lib/ink/annotations';
import type { NibSample } from '../../../lib/ink/nibOutline';
import type { Point } from '../../../types/geometry';
import { roundCoordinate } from './samplePath';

interface Candidate extends Point {
  cost: number;
}

/** Candidates lie on rings around the stroke's start. All lengths are in units. */
const RING_RADII = [0.75, 2.25, 3.75, 4.5, 5.25, 6, 6.75, 8.25];
const RING_POINT_COUNT = 24;
/** Nothing farther than this from a stroke's start affects its number. */
const SEARCH_RADIUS = 16;
const EDGE_MARGIN = NUMBER_RADIUS + 1;
const MIN_NUMBER_DISTANCE = 2 * NUMBER_RADIUS + 0.1;
const STROKE_CLEARANCE = 0.4;
const ARROW_CLEARANCE = 0.6;
/** A number in line behind a stroke reads as that stroke's, so its entry extends this far back. */
const LEAD_IN_LENGTH = 3;
const CORNER_RADIUS = 4.5;
/** A number should be this much nearer to its own stroke's entry than to any other's. */
const AMBIGUITY_MARGIN = 2.5;
const REFINEMENT_PASS_COUNT = 2;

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

function getNearestDistance(position: Point, points: Point[]): number {
  return points.reduce(
    (nearest, point) => Math.min(nearest, getDistance(position, point)),
    Infinity,
  );
}

function getOverlapDepth(position: Point, samples: NibSample[]): number {
  const reach = NUMBER_RADIUS + STROKE_CLEARANCE;
  return samples.reduce(
    (depth, sample) => Math.max(depth, reach + sample.radius - getDistance(position, sample)),
    0,
  );
}

/** Returns, for each stroke, the points beside which a number reads as that stroke's. */
export function getNumberAnchors(centreLines: Point[][]): Point[][] {
  return centreLines.map((centreLine, index) => {
    const [start, second] = centreLine;
    // Left of the corner of 口 is in line with the second stroke, but drill books number the first there.
    const isSecondAtCorner = centreLines
      .slice(0, index)
      .some(([otherStart]) => getDistance(start, otherStart) < CORNER_RADIUS);
    const leadIn = [1, 0.5].map((fraction) =>
      interpolatePoint(start, second, (-fraction * LEAD_IN_LENGTH) / getDistance(start, second)),
    );
    return [...(isSecondAtCorner ? [] : leadIn), ...getEntry(centreLine)];
  });
}

function getRingPoints([start, second]: Point[]): Point[] {
  const heading = Math.atan2(second.y - start.y, second.x - start.x);
  return RING_RADII.flatMap((radius) =>
    Array.from({ length: RING_POINT_COUNT }, (_, step) => {
      const angle = heading + (2 * Math.PI * step) / RING_POINT_COUNT;
      return {
        x: roundCoordinate(start.x + radius * Math.cos(angle)),
        y: roundCoordinate(start.y + radius * Math.sin(angle)),
      };
    }),
  ).filter(({ x, y }) => Math.min(x, y, GRID_SIZE - x, GRID_SIZE - y) >= EDGE_MARGIN);
}

/** Returns the possible positions of the number of `strokes[index]`, cheapest first. */
function rankCandidates(strokes: NibSample[][], anchors: Point[][], index: number): Candidate[] {
  const stroke = strokes[index];
  const otherStrokes = strokes.filter((other) => other !== stroke);
  const [start, second] = stroke;
  const isSearched = (point: Point, pointIndex: number): boolean =>
    pointIndex % 2 === 0 && getDistance(point, start) < SEARCH_RADIUS;
  const ownEntry = getEntry(stroke);
  const ownAnchors = anchors[index];
  const ownSamples = stroke.filter(isSearched);
  const otherAnchors = anchors.flatMap((other) =>
    other === ownAnchors ? [] : other.filter(isSearched),
  );
  const otherArrows = otherStrokes.flatMap((other) => getEntry(other).slice(2).filter(isSearched));
  const otherSamples = otherStrokes.flatMap((other) => other.filter(isSearched));
  const getCost = (position: Point): number => {
    const turnAngle = Math.abs(getTurnAngle(position, start, second));
    const arrowOverlap =
      NUMBER_RADIUS + ARROW_CLEARANCE - getNearestDistance(position, otherArrows);
    const ambiguity =
      AMBIGUITY_MARGIN +
      getNearestDistance(position, ownAnchors) -
      getNearestDistance(position, otherAnchors);
    const distance = getDistance(position, start);
    const besideCost =
      distance + COST_WEIGHTS.perUnitOverOwnStroke * getOverlapDepth(position, ownSamples);
    const centredCost =
      COST_WEIGHTS.centredOnOwnStroke +
      COST_WEIGHTS.perUnitAlongOwnStroke * distance +
      COST_WEIGHTS.perUnitOffCentre * getNearestDistance(position, ownEntry);
    return (
      COST_WEIGHTS.perDegreeOffAxis * Math.min(turnAngle, 180 - turnAngle) +
      Math.min(besideCost, centredCost) +
      COST_WEIGHTS.perUnitOverOtherStroke * getOverlapDepth(position, otherSamples) +
      COST_WEIGHTS.perUnitOverArrow * Math.max(0, arrowOverlap) +
      COST_WEIGHTS.perUnitOfAmbiguity * Math.max(0, ambiguity)
    );
  };
  return getRingPoints(stroke)
    .filter((position) => hasRoomForArrow(ownEntry, position))
    .map(({ x, y }) => ({ x, y, cost: getCost({ x, y }) }))
    .sort((first, other) => first.cost - other.cost);
}

/** Gives each stroke, in `order`, its cheapest candidate that overlaps no earlier choice. */
function chooseCandidates(rankings: Candidate[][], order: number[]): Candidate[] {
  const chosen: Candidate[] = [];
  for (const index of order) {
    const isFree = (candidate: Point): boolean =>
      chosen.every((other) => getDistance(candidate, other) >= MIN_NUMBER_DISTANCE);
    chosen[index] = rankings[index].find(isFree) ?? { ...rankings[index][0], cost: Infinity };
  }
  return chosen;
}

function getTotalCost(candidates: Candidate[]): number {
  return candidates.reduce((sum, { cost }) => sum + cost, 0);
}

/** Returns the centre of each stroke's number in Step 1. */
export function getNumberPositions(strokes: NibSample[][]): Point[] {
  const anchors = getNumberAnchors(strokes);
  const rankings = strokes.map((_, index) => rankCandidates(strokes, anchors, index));
  let order = strokes.map((_, index) => index);
  let best = chooseCandidates(rankings, order);
  // Each stroke in turn tries choosing first, and keeps that priority if the total cost falls.
  for (let trial = 0; trial < REFINEMENT_PASS_COUNT * strokes.length; trial++) {
    const firstIndex = trial % strokes.length;
    const trialOrder = [firstIndex, ...order.filter((index) => index !== firstIndex)];
    const chosen = chooseCandidates(rankings, trialOrder);
    if (getTotalCost(chosen) < getTotalCost(best)) [best, order] = [chosen, trialOrder];
  }
  return best.map(({ x, y }) => ({ x, y }));
}

export function positionNumbers(_centreLines: Point[][], numberOrigins: Point[]): Point[] {
  return numberOrigins.map(({ x, y }) => ({ x: x + 2, y: y - 3 }));
}
